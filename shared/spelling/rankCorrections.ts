import { type Lexicon, NO_WORD } from "../lexicon/Lexicon";
import type { LanguageData } from "../lexicon/languageData";
import { startsWithCapital } from "../lexicon/wordForms";
import type { SpellingVariant } from "../settings/settings";
import { hasAlphanumeric, normaliseWord } from "../text/words";
import { listCandidates } from "./candidates";
import { createContextScorer, getJointFrequency } from "./contextScore";
import { createCostEstimator, MAX_TYPED_LENGTH } from "./SoundIndex";
import type { WordInContext } from "./spellingMessages";

export interface Correction {
	text: string;
	/** The edit cost from the written word, in nats. */
	cost: number;
	/** Combines `cost` with frequency, context and capitals. Higher is better. */
	score: number;
}

const WEIGHTS = {
	frequency: 0.6,
	excessFrequency: 0.33,
	readingLevel: 0.13,
	inflection: 0.45,
	capital: 1.5,
	context: 0.45,
};
/** Words commoner than this are misspelled less often than their frequency suggests. */
const COMMON_LOG_FREQUENCY = -8;
const INFLECTION_PATTERN = /([^su]s|ed|ing)$/;
/** "My words" and the open bar's words score slightly above the commonest words. */
const EXTRA_WORD_SCORE = -3;
/** Beyond this cost for each letter, a word has little in common with what was written. */
const MAX_COST_PER_LETTER = 2.5;

/** Scores how likely a writer is to have meant `wordIds`, whatever the context and the written word. */
function scorePrior(lexicon: Lexicon, wordIds: number[]): number {
	const logFrequency = Math.log(getJointFrequency(lexicon, wordIds));
	const lastWordId = wordIds.at(-1) ?? NO_WORD;
	return (
		WEIGHTS.frequency * logFrequency -
		WEIGHTS.excessFrequency * Math.max(0, logFrequency - COMMON_LOG_FREQUENCY) -
		WEIGHTS.readingLevel * lexicon.getReadingLevel(lastWordId) -
		(INFLECTION_PATTERN.test(lexicon.getWord(lastWordId)) ? WEIGHTS.inflection : 0)
	);
}

/** Returns a function that scores a candidate's words on everything except their edit cost. */
export function createLanguageScorer(
	languageData: LanguageData,
	word: WordInContext,
): (wordIds: number[]) => number {
	const { lexicon } = languageData;
	const scoreInContext = createContextScorer(languageData, word);
	const hasContext = hasAlphanumeric(word.textBefore + word.textAfter);
	return (wordIds) => {
		const contextGain =
			hasContext || wordIds.length > 1
				? scoreInContext(wordIds) - Math.log(getJointFrequency(lexicon, wordIds))
				: 0;
		const missingCapitalRate = startsWithCapital(word.text)
			? 0
			: lexicon.getCapitalRate(wordIds[0] ?? NO_WORD);
		return (
			scorePrior(lexicon, wordIds) + WEIGHTS.context * contextGain - WEIGHTS.capital * missingCapitalRate
		);
	};
}

/** Scores every candidate for `word`, best first. `extraWords` maps normalised forms to words as written. */
export function rankCorrections(
	languageData: LanguageData,
	word: WordInContext,
	variant: SpellingVariant,
	extraWords: Map<string, string>,
): Correction[] {
	const { lexicon } = languageData;
	const typed = normaliseWord(word.text);
	if (typed.length > MAX_TYPED_LENGTH) return [];
	const scoreLanguage = createLanguageScorer(languageData, word);
	const corrections = listCandidates(languageData, typed)
		.filter(({ wordIds }) => wordIds.every((wordId) => lexicon.isSuggestible(wordId, variant)))
		.map(({ wordIds, cost, isPossessive }) => ({
			text: wordIds.map((wordId) => lexicon.getDisplayWord(wordId)).join(" ") + (isPossessive ? "'s" : ""),
			cost,
			score: scoreLanguage(wordIds) - cost,
		}));

	const estimateCost = createCostEstimator(typed);
	for (const [extraWord, text] of extraWords) {
		if (Math.abs(extraWord.length - typed.length) > 3 || lexicon.isBlocked(lexicon.findWordId(extraWord)))
			continue;
		const cost = estimateCost(extraWord);
		corrections.push({ text, cost, score: EXTRA_WORD_SCORE - cost });
	}
	return corrections
		.filter(({ cost }) => cost <= MAX_COST_PER_LETTER * (typed.length + 1))
		.sort((first, second) => second.score - first.score);
}
