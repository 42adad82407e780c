import type { VoiceNote } from "@/db/schema/media";
import type { PlatformServices } from "@/platform/PlatformServices";
import { copyFileToDirectory } from "../data/copyFileToDirectory";

/** Audio in the file store: the recorder's draft, or a stored voice note. */
export type Recording = Pick<VoiceNote, "audioPath" | "durationSec">;

export type OwnerlessVoiceNote = Recording & Pick<VoiceNote, "id" | "createdAt">;

export interface RecorderProps {
	isVisible: boolean;
	onClose(): void;
	/** Must copy `recording`, whose file is deleted afterwards. A rejection keeps it in the recorder. */
	onAccept(recording: Recording): Promise<void>;
}

/** Copies `recording` into `itemDirectory` and returns the columns of a new voice note for it. */
export async function copyRecording(
	services: Pick<PlatformServices, "fileStore" | "createId">,
	recording: Recording,
	itemDirectory: string,
): Promise<OwnerlessVoiceNote> {
	return {
		id: services.createId(),
		audioPath: await copyFileToDirectory(services, recording.audioPath, itemDirectory),
		durationSec: recording.durationSec,
		createdAt: Date.now(),
	};
}

export function assignToDocument(voiceNote: OwnerlessVoiceNote, documentId: string): VoiceNote {
	return { ...voiceNote, ownerType: "document", ownerId: documentId, documentId, workspaceId: null };
}
