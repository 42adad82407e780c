import type { RecordedAudio } from "@/platform/AudioRecorder";
import type { PlatformServices } from "@/platform/PlatformServices";
import type { Recording } from "@/shared/audio/recording";
import { getProfileDirectory } from "@/shared/data/storagePaths";

export interface Draft extends Recording {
	/** One level per bar of the waveform. */
	levels: number[];
}

/** Keeps a learner's last recording until it is added or deleted, so that it survives the app being killed. */
export class DraftStore {
	private readonly directory: string;
	private readonly metadataPath: string;

	constructor(
		private readonly fileStore: PlatformServices["fileStore"],
		profileId: string,
	) {
		this.directory = `${getProfileDirectory(profileId)}/voice-draft`;
		this.metadataPath = `${this.directory}/draft.json`;
	}

	async loadDraft(): Promise<Draft | null> {
		if (!(await this.fileStore.hasFile(this.metadataPath))) return null;
		// A full disk leaves the file empty.
		return JSON.parse(new TextDecoder().decode(await this.fileStore.readBytes(this.metadataPath)) || "null");
	}

	async saveDraft(audio: RecordedAudio, metadata: Omit<Draft, "audioPath">): Promise<Draft> {
		const draft = { ...metadata, audioPath: `${this.directory}/audio.${audio.extension}` };
		await this.fileStore.writeBytes(draft.audioPath, audio.bytes);
		await this.fileStore.writeBytes(this.metadataPath, new TextEncoder().encode(JSON.stringify(draft)));
		return draft;
	}

	deleteDraft(): Promise<void> {
		return this.fileStore.deleteDirectory(this.directory);
	}
}
