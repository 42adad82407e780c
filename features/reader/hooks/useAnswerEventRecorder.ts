import { useCallback, useState } from "react";
import { usePlatform } from "@/platform/PlatformContext";
import { type RecordWritingEvent, useWritingEventRecorder } from "@/shared/events/useWritingEventRecorder";
import { ensureAnswerDocument } from "../services/answerStorage";
import type { ReaderSession } from "./useReaderSession";

/** Logs events for a PDF's own Document. The first word's event can precede the first save, so it creates the row. */
export function useAnswerEventRecorder(reader: ReaderSession): RecordWritingEvent {
	const { database } = usePlatform();
	const [{ worksheet, answerDocumentId }] = useState(reader);
	const recordEvent = useWritingEventRecorder(answerDocumentId);
	return useCallback(
		(type, count) => {
			try {
				ensureAnswerDocument(database, worksheet, answerDocumentId);
				recordEvent(type, count);
			} catch (error) {
				// The answers' own save reports a storage failure to the writer.
				console.warn(`Failed to create the answer document of worksheetId ${worksheet.id}`, error);
			}
		},
		[database, worksheet, answerDocumentId, recordEvent],
	);
}
