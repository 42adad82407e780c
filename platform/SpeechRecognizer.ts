/** "online" sends audio to the recognition service of the phone's maker. */
type RecognitionMode = "onDevice" | "online";

export type RecognitionOutcome = "finished" | "denied" | "unavailable";

export interface RecognitionRequest {
	/** A language tag such as "en-GB". */
	language: string;
	mode: RecognitionMode;
	/** A partial transcript replaces the previous one. A final transcript ends its segment, and more may follow. */
	onResult(transcript: string, isFinal: boolean): void;
	/** Called once, after the microphone has closed and full playback volume is restored. */
	onEnd(outcome: RecognitionOutcome): void;
}

export interface SpeechRecognizer {
	/** Resolves to the most private mode that supports `language`, or null when the device has no recogniser. */
	getMode(language: string): Promise<RecognitionMode | null>;
	requestPermission(mode: RecognitionMode): Promise<boolean>;
	start(request: RecognitionRequest): void;
	/** Closes the microphone and asks for a last final result. */
	stop(): void;
	/** Closes the microphone without waiting for a result. */
	abort(): void;
}
