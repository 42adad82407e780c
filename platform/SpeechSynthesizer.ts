export interface SpeechVoice {
	id: string;
	name: string;
	/** A language tag such as "en-GB". */
	language: string;
	isEnhanced: boolean;
}

export interface SpeechRequest {
	text: string;
	/** Undefined selects the system's default English voice. */
	voiceId: string | undefined;
	/** Multiple of normal speed, from 0.5 to 2. */
	rate: number;
	onStart(): void;
	/** Reports each word as offsets into `text`. Some Android engines never call it. */
	onBoundary(start: number, end: number): void;
	onDone(): void;
	/** The system ended the utterance early, or `stop` did. */
	onStopped(): void;
	onError(): void;
}

/** Features use `shared/speech`, which adds queueing, voice choice and timeouts to this interface. */
export interface SpeechSynthesizer {
	getVoices(): Promise<SpeechVoice[]>;
	/** May fail without calling any callback. */
	speak(request: SpeechRequest): void;
	stop(): Promise<void>;
}
