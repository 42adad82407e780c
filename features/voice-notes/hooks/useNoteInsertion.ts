import { insertVoiceNote } from "@/db/repositories/media";
import type { Document } from "@/db/schema/documents";
import { usePlatform } from "@/platform/PlatformContext";
import { assignToDocument, copyRecording, type Recording } from "@/shared/audio/recording";
import { getItemDirectory } from "@/shared/data/storagePaths";
import type { AppBridge } from "@/shared/editor/messages";
import type { RecordWritingEvent } from "@/shared/events/useWritingEventRecorder";

/** The part of an open document that a voice note needs. */
export interface NoteDocument {
	details: Pick<Document, "id" | "profileId">;
	editor: { bridge: AppBridge; flush(): Promise<unknown> };
	ensureStored(): void;
	recordEvent: RecordWritingEvent;
}

/** Returns a function that stores a recording with the document and inserts its chip at the caret. */
export function useNoteInsertion({
	details,
	editor,
	ensureStored,
	recordEvent,
}: NoteDocument): (recording: Recording) => Promise<void> {
	const services = usePlatform();
	return async (recording) => {
		ensureStored();
		const note = await copyRecording(services, recording, getItemDirectory(details.profileId, details.id));
		insertVoiceNote(services.database, assignToDocument(note, details.id));
		editor.bridge.send({ type: "insertVoiceNote", voiceNoteId: note.id });
		recordEvent("voice_note");
		// Saves the chip before the recorder deletes its draft.
		await editor.flush();
	};
}
