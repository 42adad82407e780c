import { useMemo } from "react";
import { prepareWritingEventInsert } from "@/db/repositories/writingEvents";
import type { WritingEventType } from "@/db/schema/writingEvents";
import { usePlatform } from "@/platform/PlatformContext";

/** Logs `count` events (1 by default) at the current time. Events hold no text. */
export type RecordWritingEvent = (type: WritingEventType, count?: number) => void;

/** `getDocumentId` returns the ID of a stored document, and must keep its identity between renders. */
export function useWritingEventRecorder(getDocumentId: () => string): RecordWritingEvent {
	const { database, createId } = usePlatform();
	return useMemo(() => {
		const insertEvents = prepareWritingEventInsert(database);
		return (type, count = 1) => {
			try {
				const documentId = getDocumentId();
				insertEvents(
					Array.from({ length: count }, () => ({ id: createId(), documentId, type, at: Date.now() })),
				);
			} catch (error) {
				// A storage failure must not interrupt typing. The document's own save reports it to the writer.
				console.warn(`Failed to record a writing event of type ${type}`, error);
			}
		};
	}, [database, createId, getDocumentId]);
}
