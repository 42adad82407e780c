import type { SpeechSynthesizer } from "@/platform/SpeechSynthesizer";
import type { TextRange } from "../text/words";

export type SpeechOutcome = "finished" | "cancelled" | "failed";

// expo-speech reports nothing when a voice is unknown or Android's engine has shut down.
export const START_TIMEOUT_MS = 4000;
// Android drops text above 4,000 characters without a callback. Chunks end at whitespace where there is any.
const CHUNK_PATTERN = /[\s\S]{1,3500}(?:\s|$)|[\s\S]{1,3500}/g;

interface SpeakTextOptions {
	text: string;
	voiceId: string | undefined;
	rate: number;
	signal: AbortSignal;
	onStart(): void;
	onWord(range: TextRange): void;
}

function speakChunk(
	synthesizer: SpeechSynthesizer,
	{ text, voiceId, rate, signal, onStart, onWord }: SpeakTextOptions,
): Promise<SpeechOutcome> {
	if (signal.aborted) return Promise.resolve("cancelled");
	return new Promise((resolve) => {
		let isSettled = false;
		const startTimer = setTimeout(() => settleOutcome("failed"), START_TIMEOUT_MS);

		// The first outcome wins, because iOS can report a stop as onDone.
		function settleOutcome(outcome: SpeechOutcome): void {
			isSettled = true;
			clearTimeout(startTimer);
			resolve(outcome);
		}

		signal.addEventListener("abort", () => settleOutcome("cancelled"));
		synthesizer.speak({
			text,
			voiceId,
			rate,
			onStart: () => {
				clearTimeout(startTimer);
				if (!isSettled) onStart();
			},
			onBoundary: (start, end) => {
				if (!isSettled) onWord({ start, end });
			},
			onDone: () => settleOutcome("finished"),
			onStopped: () => settleOutcome("cancelled"),
			onError: () => settleOutcome("failed"),
		});
	});
}

/** Speaks text of any length with one voice. Aborting `signal` silences the callbacks; the caller stops the synthesizer. */
export async function speakText(
	synthesizer: SpeechSynthesizer,
	options: SpeakTextOptions,
): Promise<SpeechOutcome> {
	for (const { 0: text, index: offset } of options.text.matchAll(CHUNK_PATTERN)) {
		const outcome = await speakChunk(synthesizer, {
			...options,
			text,
			onStart: () => {
				if (offset === 0) options.onStart();
			},
			onWord: ({ start, end }) => options.onWord({ start: offset + start, end: offset + end }),
		});
		if (outcome !== "finished") return outcome;
	}
	return "finished";
}
