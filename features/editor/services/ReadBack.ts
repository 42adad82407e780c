import { createStore } from "zustand/vanilla";
import type { AppBridge, TrackedSentence } from "@/shared/editor/messages";
import type { RecordWritingEvent } from "@/shared/events/useWritingEventRecorder";
import type { SettingsStore } from "@/shared/settings/settingsStore";
import type { SpeechController, Utterance } from "@/shared/speech/SpeechController";
import type { TextRange } from "@/shared/text/words";

interface ReadBackDependencies {
	bridge: AppBridge;
	speech: SpeechController;
	settingsStore: SettingsStore;
	recordEvent: RecordWritingEvent;
	onEmptyReading(): void;
}

/** Speaks completed sentences and words, and the readings that the Speak button starts. */
export class ReadBack {
	readonly isReadingStore = createStore<boolean>(() => false);
	private queuedSentenceCount = 0;

	constructor(private readonly dependencies: ReadBackDependencies) {}

	/** Listens to the page. The returned function stops listening and speaking. */
	connect(): () => void {
		const { bridge, speech, settingsStore } = this.dependencies;
		const unsubscribe = bridge.subscribeAll({
			wordCompleted: ({ text }) => {
				if (settingsStore.getState().speakEachWord) speech.enqueue({ text });
			},
			sentenceCompleted: ({ sentence }) => {
				if (settingsStore.getState().readBack) speech.enqueue(this.createUtterance(sentence, false));
			},
			reading: ({ sentences }) => this.speakReading(sentences),
			// Sentence IDs belong to one load of the page.
			loaded: () => this.stop(),
		});
		return () => {
			unsubscribe();
			this.stop();
		};
	}

	startReading(): void {
		this.dependencies.bridge.send({ type: "requestReading" });
	}

	/** Does nothing unless a sentence of this editor is queued, so other speech continues. */
	stop(): void {
		if (this.queuedSentenceCount > 0) void this.dependencies.speech.stop();
	}

	private speakReading(sentences: TrackedSentence[]): void {
		const { speech, onEmptyReading } = this.dependencies;
		this.stop();
		if (sentences.length === 0) onEmptyReading();
		this.isReadingStore.setState(sentences.length > 0);
		for (const [index, sentence] of sentences.entries()) {
			const utterance = this.createUtterance(sentence, true);
			if (index === 0) speech.speakNow(utterance);
			else speech.enqueue(utterance);
		}
	}

	private createUtterance({ sentenceId, text }: TrackedSentence, shouldScroll: boolean): Utterance {
		const { bridge, recordEvent } = this.dependencies;
		let hasStarted = false;
		function highlightWord(word: TextRange | null): void {
			bridge.send({ type: "highlightSentence", sentenceId, word, shouldScroll });
		}

		this.queuedSentenceCount++;
		return {
			text,
			onStart: () => {
				hasStarted = true;
				highlightWord(null);
				recordEvent("sentence_spoken");
			},
			onWord: highlightWord,
			onEnd: () => {
				if (hasStarted) bridge.send({ type: "clearHighlight" });
				this.queuedSentenceCount--;
				if (this.queuedSentenceCount === 0) this.isReadingStore.setState(false);
			},
		};
	}
}
