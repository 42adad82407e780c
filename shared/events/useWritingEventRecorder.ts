import { useMemo } from "react";
import { prepareWritingEventInsert } from "@/db/repositories/writingEvents";
import type { WritingEventType } from "@/db/schema/writingEvents";
import { usePlatform } from "@/platform/PlatformContext";

/** Logs `count` events (1 by default) at the current time. Events hold no text. */
export type RecordWritingEvent = (type: WritingEventType, count?: number) => void;

/** The document's row must exist before the first event. */
export function useWritingEventRecorder(documentId: string): RecordWritingEvent {
	const { database, createId } = usePlatform();
	return useMemo(() => {
		const insertEvents = prepareWritingEventInsert(database);
		return (type, count = 1) => {
			try {
				insertEvents(
					Array.from({ length: count }, () => ({ id: createId(), documentId, type, at: Date.now() })),
				);
			} catch (error) {
				// A storage failure must not interrupt typing. The document's own save reports it to the writer.
				console.warn(`Failed to record ${type} for documentId ${documentId}`, error);
			}
		};
	}, [database, createId, documentId]);
}
