import { READING_LEVELS, type Settings } from "@/shared/settings/settings";
import type { WritingSummary } from "./writingSummary";

export const MIN_WORD_COUNT = 50;
const HIGH_CORRECTION_RATE = 0.15;
const LOW_CORRECTION_RATE = 0.05;
// Keeps one correction among a handful of typed words from counting as a high rate.
const MIN_CORRECTION_COUNT_TO_RAISE = 5;
const INDEPENDENT_TYPED_PERCENTAGE = 75;

type SupportSettings = Pick<Settings, "isPredictorVisible" | "readBack" | "speakEachWord" | "readingLevel">;

interface SupportChange {
	name:
		| "showPredictor"
		| "hidePredictor"
		| "enableReadBack"
		| "enableWordSpeech"
		| "disableWordSpeech"
		| "setReadingLevel";
	settings: Partial<SupportSettings>;
}

export interface SupportSuggestion {
	verdict: "insufficient" | "raise" | "keep" | "lower";
	reason: "fewWords" | "manyCorrections" | "supportInUse" | "someCorrections" | "independent";
	/** Null when no change is suggested, or no further step exists in that direction. */
	change: SupportChange | null;
}

function changeReadingLevel(settings: SupportSettings, offset: number): SupportChange | null {
	const readingLevel = READING_LEVELS.find((level) => level === settings.readingLevel + offset);
	return readingLevel ? { name: "setReadingLevel", settings: { readingLevel } } : null;
}

function getNextIncrease(settings: SupportSettings): SupportChange | null {
	if (!settings.isPredictorVisible) return { name: "showPredictor", settings: { isPredictorVisible: true } };
	if (!settings.readBack) return { name: "enableReadBack", settings: { readBack: true } };
	if (!settings.speakEachWord) return { name: "enableWordSpeech", settings: { speakEachWord: true } };
	return changeReadingLevel(settings, -1);
}

function getNextDecrease(settings: SupportSettings): SupportChange | null {
	if (settings.speakEachWord) return { name: "disableWordSpeech", settings: { speakEachWord: false } };
	if (!settings.isPredictorVisible) return null;
	return (
		changeReadingLevel(settings, 1) ?? { name: "hidePredictor", settings: { isPredictorVisible: false } }
	);
}

export function suggestSupport(
	{ counts, wordCount, typedPercentage }: WritingSummary,
	settings: SupportSettings,
): SupportSuggestion {
	if (wordCount < MIN_WORD_COUNT) return { verdict: "insufficient", reason: "fewWords", change: null };
	const correctionRate = counts.spell_fix / Math.max(counts.typed_word, 1);
	if (correctionRate >= HIGH_CORRECTION_RATE && counts.spell_fix >= MIN_CORRECTION_COUNT_TO_RAISE) {
		return { verdict: "raise", reason: "manyCorrections", change: getNextIncrease(settings) };
	}
	if (typedPercentage < INDEPENDENT_TYPED_PERCENTAGE)
		return { verdict: "keep", reason: "supportInUse", change: null };
	if (correctionRate >= LOW_CORRECTION_RATE)
		return { verdict: "keep", reason: "someCorrections", change: null };
	return { verdict: "lower", reason: "independent", change: getNextDecrease(settings) };
}
