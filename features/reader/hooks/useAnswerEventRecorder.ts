import { useCallback, useState } from "react";
import { usePlatform } from "@/platform/PlatformContext";
import { type RecordWritingEvent, useWritingEventRecorder } from "@/shared/events/useWritingEventRecorder";
import { ensureAnswerDocument } from "../services/answerStorage";
import type { ReaderSession } from "./useReaderSession";

/** Logs events for a PDF's own Document. The first word's event can precede the first save, so it creates the row. */
export function useAnswerEventRecorder(reader: ReaderSession): RecordWritingEvent {
	const services = usePlatform();
	// Each save replaces `reader.worksheet`, and the recorder must keep its identity.
	const [worksheet] = useState(reader.worksheet);
	return useWritingEventRecorder(
		useCallback(() => ensureAnswerDocument(services, worksheet), [services, worksheet]),
	);
}
