import { type Lexicon, NO_WORD } from "../lexicon/Lexicon";
import { sumLogFrequencies } from "./contextScore";

const WEIGHTS = { frequency: 0.6, excessFrequency: 0.33, readingLevel: 0.13, inflection: 0.45 };
/** Words commoner than this are misspelled less often than their frequency suggests. */
const COMMON_LOG_FREQUENCY = -8;
const INFLECTION_PATTERN = /([^su]s|ed|ing)$/;

/** Scores, in nats, how likely a writer is to have meant `wordIds`, whatever the context and the written word. */
export function scorePrior(lexicon: Lexicon, wordIds: number[]): number {
	const logFrequency = sumLogFrequencies(lexicon, wordIds);
	const lastWordId = wordIds.at(-1) ?? NO_WORD;
	return (
		WEIGHTS.frequency * logFrequency -
		WEIGHTS.excessFrequency * Math.max(0, logFrequency - COMMON_LOG_FREQUENCY) -
		WEIGHTS.readingLevel * lexicon.getReadingLevel(lastWordId) -
		(INFLECTION_PATTERN.test(lexicon.getWord(lastWordId)) ? WEIGHTS.inflection : 0)
	);
}
