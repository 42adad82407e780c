import { createStore } from "zustand/vanilla";
import type { SpeechController } from "@/shared/speech/SpeechController";
import type { TextRange } from "@/shared/text/words";

export interface ReadingState<Sentence> {
	status: "idle" | "playing" | "paused";
	/** Null while idle. */
	sentence: Sentence | null;
	/** The spoken word, as offsets into `sentence.text`. Null until the engine reports one. */
	word: TextRange | null;
}

interface SentenceSource<Sentence> {
	/** Null ends the reading. */
	getNextSentence(sentence: Sentence): Sentence | null | Promise<Sentence | null>;
}

const IDLE_STATE = { status: "idle", sentence: null, word: null } as const;

/** Reads sentence after sentence. Android has no pause API, so `resume` restarts from the last reported word. */
export class ReadingSession<Sentence extends { text: string }> {
	readonly store = createStore<ReadingState<Sentence>>(() => IDLE_STATE);
	/** Incremented by each command, which invalidates the callbacks of earlier utterances. */
	private generation = 0;

	constructor(
		private readonly speech: Pick<SpeechController, "speakNow" | "enqueue" | "stop">,
		private readonly source: SentenceSource<Sentence>,
	) {}

	start(sentence: Sentence): void {
		this.speakSentence(sentence, null, "speakNow");
	}

	pause(): void {
		if (this.store.getState().status !== "playing") return;
		this.cancelUtterance();
		this.store.setState({ status: "paused" });
	}

	resume(): void {
		const { status, sentence, word } = this.store.getState();
		if (status === "paused" && sentence) this.speakSentence(sentence, word, "speakNow");
	}

	stop(): void {
		this.cancelUtterance();
		this.store.setState(IDLE_STATE);
	}

	private cancelUtterance(): void {
		this.generation++;
		if (this.store.getState().status === "playing") void this.speech.stop();
	}

	private speakSentence(sentence: Sentence, word: TextRange | null, method: "speakNow" | "enqueue"): void {
		const generation = ++this.generation;
		const offset = word?.start ?? 0;
		this.store.setState({ status: "playing", sentence, word });
		this.speech[method]({
			text: sentence.text.slice(offset),
			onWord: ({ start, end }) => this.store.setState({ word: { start: offset + start, end: offset + end } }),
			onEnd: (outcome) => {
				if (generation !== this.generation) return;
				// After an interruption by other audio, or a failure, the listener can resume.
				if (outcome === "finished") void this.continueAfter(sentence, generation);
				else this.store.setState({ status: "paused" });
			},
		});
	}

	private async continueAfter(sentence: Sentence, generation: number): Promise<void> {
		const nextSentence = await this.source.getNextSentence(sentence);
		if (generation !== this.generation) return;
		if (nextSentence) this.speakSentence(nextSentence, null, "enqueue");
		else this.store.setState(IDLE_STATE);
	}
}
