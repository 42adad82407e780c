import type { ActiveDocument, EventCounts, MinuteActivity } from "@/db/repositories/writingActivity";
import type { WritingEventType } from "@/db/schema/writingEvents";

export const WORD_SOURCES = ["typed_word", "predicted_word", "vocab_word", "dictation"] as const;
export const TOOL_EVENT_TYPES = ["sentence_spoken", "spell_fix", "voice_note"] as const;

const MINUTE_MS = 60_000;
// A longer gap between two events is a break, and none of it counts as writing.
const MAX_WRITING_GAP_MS = 2 * MINUTE_MS;
const MAX_TIMELINE_POINTS = 40;

/** Running totals after `minuteCount` minutes of writing. */
export type TimelinePoint = { minuteCount: number; wordCount: number; assistedWordCount: number };

export interface WritingSummary {
	counts: EventCounts;
	wordCount: number;
	/** Rounded, and at least 1 once there is a word. */
	minuteCount: number;
	/** The share of words typed without help, from 0 to 100. */
	typedPercentage: number;
	timeline: TimelinePoint[];
}

export interface DocumentSummary extends ActiveDocument, WritingSummary {}

function countWrittenWords(counts: EventCounts): number {
	return WORD_SOURCES.reduce((total, source) => total + counts[source], 0);
}

function sumCounts(minutes: readonly MinuteActivity[]): EventCounts {
	const sumType = (type: WritingEventType): number =>
		minutes.reduce((total, minute) => total + minute[type], 0);
	return {
		typed_word: sumType("typed_word"),
		predicted_word: sumType("predicted_word"),
		vocab_word: sumType("vocab_word"),
		dictation: sumType("dictation"),
		spell_fix: sumType("spell_fix"),
		sentence_spoken: sumType("sentence_spoken"),
		word_previewed: sumType("word_previewed"),
		voice_note: sumType("voice_note"),
	};
}

/** `minutes` must be in time order. */
export function summariseWriting(minutes: readonly MinuteActivity[]): WritingSummary {
	const sampleInterval = Math.ceil(minutes.length / MAX_TIMELINE_POINTS);
	const totals: TimelinePoint = { minuteCount: 0, wordCount: 0, assistedWordCount: 0 };
	const timeline = [{ ...totals }];
	let previousEventAt = Number.NEGATIVE_INFINITY;
	for (const [index, minute] of minutes.entries()) {
		const startAt = minute.firstAt - previousEventAt <= MAX_WRITING_GAP_MS ? previousEventAt : minute.firstAt;
		const wordCount = countWrittenWords(minute);
		totals.minuteCount += (minute.lastAt - startAt) / MINUTE_MS;
		totals.wordCount += wordCount;
		totals.assistedWordCount += wordCount - minute.typed_word;
		previousEventAt = minute.lastAt;
		// Sampling counts back from the last minute, so the timeline always ends on the totals.
		if ((minutes.length - 1 - index) % sampleInterval === 0) timeline.push({ ...totals });
	}

	const counts = sumCounts(minutes);
	const { wordCount } = totals;
	return {
		counts,
		wordCount,
		minuteCount: Math.max(Math.round(totals.minuteCount), wordCount > 0 ? 1 : 0),
		typedPercentage: wordCount > 0 ? Math.round((100 * counts.typed_word) / wordCount) : 0,
		timeline,
	};
}
