export interface RecordedAudio {
	bytes: Uint8Array;
	/** The file extension, without a dot. */
	extension: string;
}

export interface ActiveRecording {
	/** `isCapturing` turns false when a call pauses the recording. `levelDb` is in dBFS, at most 0. */
	getStatus(): { isCapturing: boolean; durationMs: number; levelDb: number };
	/** Releases the microphone and restores full playback volume, also when it rejects. */
	stop(): Promise<RecordedAudio>;
}

export interface AudioRecorder {
	/** Shows the system prompt where that is still possible, and resolves to whether the microphone is allowed. */
	requestPermission(): Promise<boolean>;
	startRecording(): Promise<ActiveRecording>;
}
