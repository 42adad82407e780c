import { createStore } from "zustand/vanilla";
import type { RecognitionOutcome, RecognitionRequest, SpeechRecognizer } from "@/platform/SpeechRecognizer";
import type { AudioClient, AudioFocus } from "@/shared/audio/AudioFocus";

export const STOP_TIMEOUT_MS = 2000;

interface DictationRequest extends Pick<RecognitionRequest, "language" | "mode"> {
	/** Receives each final transcript, and a partial one that the end of listening cuts short. */
	onTranscript(transcript: string): void;
	onEnd(outcome: RecognitionOutcome, hasTranscript: boolean): void;
}

interface DictationRun {
	request: DictationRequest;
	/** Results are ignored once the run is aborted, because its partial transcript has been delivered. */
	phase: "starting" | "listening" | "finishing" | "aborted";
	hasTranscript: boolean;
	stopTimer?: ReturnType<typeof setTimeout>;
	endListeners: (() => void)[];
}

/** Listens while holding the audio focus. Everything heard is delivered exactly once, however listening ends. */
export class DictationSession implements AudioClient {
	readonly store = createStore(() => ({ isListening: false, partialTranscript: "" }));
	private activeRun: DictationRun | null = null;

	constructor(
		private readonly recognizer: SpeechRecognizer,
		private readonly audioFocus: AudioFocus,
	) {}

	async startListening(request: DictationRequest): Promise<void> {
		if (this.activeRun) return;
		const run: DictationRun = { request, phase: "starting", hasTranscript: false, endListeners: [] };
		this.activeRun = run;
		this.store.setState({ isListening: true });
		await this.audioFocus.acquire(this);
		if (this.activeRun !== run) return;
		run.phase = "listening";
		this.recognizer.start({
			language: request.language,
			mode: request.mode,
			onResult: (transcript, isFinal) => this.handleResult(run, transcript, isFinal),
			onEnd: (outcome) => this.endRun(run, outcome),
		});
	}

	/** Closes the microphone, and gives the recogniser `STOP_TIMEOUT_MS` to deliver its final transcript. */
	finishListening(): void {
		const run = this.activeRun;
		if (run?.phase !== "listening") {
			void this.stop();
			return;
		}
		run.phase = "finishing";
		run.stopTimer = setTimeout(() => void this.stop(), STOP_TIMEOUT_MS);
		this.recognizer.stop();
	}

	/** Delivers the partial transcript synchronously, and resolves once the microphone has closed. */
	async stop(): Promise<void> {
		const run = this.activeRun;
		if (!run) return;
		const ended = new Promise<void>((resolve) => run.endListeners.push(resolve));
		if (run.phase === "starting") this.endRun(run, "finished");
		else if (run.phase !== "aborted") this.abortRun(run);
		await ended;
	}

	private abortRun(run: DictationRun): void {
		this.deliverTranscript(run);
		run.phase = "aborted";
		clearTimeout(run.stopTimer);
		run.stopTimer = setTimeout(() => this.endRun(run, "finished"), STOP_TIMEOUT_MS);
		this.recognizer.abort();
	}

	private handleResult(run: DictationRun, transcript: string, isFinal: boolean): void {
		if (this.activeRun !== run || run.phase === "aborted") return;
		// Android can follow a useful partial transcript with an empty final one.
		if (transcript !== "") this.store.setState({ partialTranscript: transcript });
		if (isFinal) this.deliverTranscript(run);
	}

	private deliverTranscript(run: DictationRun): void {
		const { partialTranscript } = this.store.getState();
		if (partialTranscript === "") return;
		this.store.setState({ partialTranscript: "" });
		run.hasTranscript = true;
		run.request.onTranscript(partialTranscript);
	}

	private endRun(run: DictationRun, outcome: RecognitionOutcome): void {
		if (this.activeRun !== run) return;
		clearTimeout(run.stopTimer);
		this.deliverTranscript(run);
		this.activeRun = null;
		this.store.setState({ isListening: false });
		this.audioFocus.release(this);
		// Android reports a client error when it is stopped, which is no failure for the writer.
		run.request.onEnd(run.phase === "listening" ? outcome : "finished", run.hasTranscript);
		for (const listener of run.endListeners) listener();
	}
}
