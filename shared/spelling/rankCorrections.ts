import { NO_WORD } from "../lexicon/Lexicon";
import type { LanguageData } from "../lexicon/languageData";
import { startsWithCapital } from "../lexicon/wordForms";
import type { SpellingVariant } from "../settings/settings";
import { hasAlphanumeric, normaliseWord } from "../text/words";
import { listCandidates } from "./candidates";
import { createContextScorer, sumLogFrequencies } from "./contextScore";
import type { ExtraWords } from "./ExtraWords";
import { scorePrior } from "./priorScore";
import type { SearchDepth } from "./SoundIndex";
import type { WordInContext } from "./spellingMessages";
import { MAX_TYPED_LENGTH } from "./WordMatcher";

export interface Correction {
	text: string;
	/** The edit cost from the written word, in nats. */
	cost: number;
	/** Combines `cost` with frequency, context and capitals. Higher is better. */
	score: number;
}

interface RankingOptions {
	variant: SpellingVariant;
	extraWords: ExtraWords;
	depth: SearchDepth;
}

const WEIGHTS = { capital: 1.5, context: 0.45 };
/** "My words" and the open bar's words score slightly above the commonest words. */
const EXTRA_WORD_SCORE = -3;
/** Beyond this cost for each letter, a word has little in common with what was written. */
const MAX_COST_PER_LETTER = 2.5;

/** Returns a function that scores a candidate's words on everything except their edit cost. */
export function createLanguageScorer(
	languageData: LanguageData,
	word: WordInContext,
): (wordIds: number[]) => number {
	const { lexicon } = languageData;
	const scoreInContext = createContextScorer(languageData, word);
	const hasContext = hasAlphanumeric(word.textBefore + word.textAfter);
	const hasCapital = startsWithCapital(word.text);
	return (wordIds) => {
		const contextGain =
			hasContext || wordIds.length > 1 ? scoreInContext(wordIds) - sumLogFrequencies(lexicon, wordIds) : 0;
		const missingCapitalRate = hasCapital ? 0 : lexicon.getCapitalRate(wordIds[0] ?? NO_WORD);
		return (
			scorePrior(lexicon, wordIds) + WEIGHTS.context * contextGain - WEIGHTS.capital * missingCapitalRate
		);
	};
}

/** Scores every candidate for `word`, best first. */
export function rankCorrections(
	languageData: LanguageData,
	word: WordInContext,
	{ variant, extraWords, depth }: RankingOptions,
): Correction[] {
	const { lexicon } = languageData;
	const typed = normaliseWord(word.text);
	if (typed.length > MAX_TYPED_LENGTH) return [];
	const scoreLanguage = createLanguageScorer(languageData, word);
	const corrections = listCandidates(languageData, typed, depth)
		.filter(({ wordIds }) => wordIds.every((wordId) => lexicon.isSuggestible(wordId, variant)))
		.map(({ wordIds, cost, isPossessive }) => ({
			text: wordIds.map((wordId) => lexicon.getDisplayWord(wordId)).join(" ") + (isPossessive ? "'s" : ""),
			cost,
			score: scoreLanguage(wordIds) - cost,
		}));
	const extraCorrections = extraWords
		.findSimilarWords(typed)
		.map(({ text, cost }) => ({ text, cost, score: EXTRA_WORD_SCORE - cost }));
	return [...corrections, ...extraCorrections]
		.filter(({ cost }) => cost <= MAX_COST_PER_LETTER * (typed.length + 1))
		.sort((first, second) => second.score - first.score);
}
