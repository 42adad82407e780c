import { type Lexicon, NO_WORD } from "../lexicon/Lexicon";
import type { LanguageData } from "../lexicon/languageData";
import { MARKERS } from "../lexicon/tokens";
import { startsWithCapital } from "../lexicon/wordForms";
import type { SpellingVariant } from "../settings/settings";
import { hasAlphanumeric, normaliseWord } from "../text/words";
import { createContextScorer, getJointFrequency } from "./contextScore";
import { createCostEstimator } from "./SoundIndex";
import type { WordInContext } from "./spellingMessages";

export interface Correction {
	text: string;
	/** The edit cost from the written word, in nats. */
	cost: number;
	/** Combines `cost` with frequency, context and capitals. Higher is better. */
	score: number;
}

interface Candidate {
	wordIds: number[];
	cost: number;
	isPossessive?: boolean;
}

const WEIGHTS = { frequency: 0.7, context: 0.6, capitalMismatch: 1.6 };
/** The commonest words are misspelled less often than their frequency suggests. */
const MAX_FREQUENCY = 1e-3;
/** The frequency given to "My words" and to the open bar's words. */
const EXTRA_WORD_FREQUENCY = 1e-3;
const MISSED_SPACE_COST = 3;
/** Beyond this cost for each letter, a word has little in common with what was written. */
const MAX_COST_PER_LETTER = 2.5;

function isCommonWord(lexicon: Lexicon, wordId: number): boolean {
	return (
		wordId !== NO_WORD && lexicon.getReadingLevel(wordId) <= (lexicon.getWord(wordId).length <= 2 ? 1 : 3)
	);
}

/** Lists the pairs of common words that were run together: "alot". */
function listSplitCandidates(lexicon: Lexicon, typed: string): Candidate[] {
	const candidates: Candidate[] = [];
	for (let index = 1; index < typed.length; index++) {
		const wordIds = [typed.slice(0, index), typed.slice(index)].map((part) => lexicon.findWordId(part));
		if (wordIds.every((wordId) => isCommonWord(lexicon, wordId)))
			candidates.push({ wordIds, cost: MISSED_SPACE_COST });
	}
	return candidates;
}

/** Lists possessives with a misspelled noun ("freind's") or without their apostrophe ("childrens"). */
function listPossessiveCandidates(
	{ lexicon, ngramModel, soundIndex }: LanguageData,
	typed: string,
): Candidate[] {
	if (typed.endsWith("'s")) {
		return soundIndex
			.findSimilarWords(typed.slice(0, -2))
			.map(({ wordId, cost }) => ({ wordIds: [wordId], cost, isPossessive: true }));
	}
	const nounId = typed.endsWith("s") ? lexicon.findWordId(typed.slice(0, -1)) : NO_WORD;
	if (nounId === NO_WORD) return [];
	const context = ngramModel.extendContext(ngramModel.getContext(""), nounId);
	const cost = -Math.log(ngramModel.getMarkerProbability(context, MARKERS.possessive));
	return [{ wordIds: [nounId], cost, isPossessive: true }];
}

/** Returns a function that scores words by their frequency, and by how much the context raises or lowers it. */
function createLanguageScorer(
	languageData: LanguageData,
	word: WordInContext,
): (wordIds: number[]) => number {
	const { lexicon } = languageData;
	const scoreInContext = createContextScorer(languageData, word);
	const hasContext = hasAlphanumeric(word.textBefore + word.textAfter);
	return (wordIds) => {
		const frequency = getJointFrequency(lexicon, wordIds);
		const contextGain = hasContext || wordIds.length > 1 ? scoreInContext(wordIds) - Math.log(frequency) : 0;
		return WEIGHTS.frequency * Math.log(Math.min(frequency, MAX_FREQUENCY)) + WEIGHTS.context * contextGain;
	};
}

/** Scores every candidate for `word`, best first. `extraWords` maps normalised forms to words as written. */
export function rankCorrections(
	languageData: LanguageData,
	word: WordInContext,
	variant: SpellingVariant,
	extraWords: Map<string, string>,
): Correction[] {
	const { lexicon, soundIndex } = languageData;
	const typed = normaliseWord(word.text);
	const scoreLanguage = createLanguageScorer(languageData, word);
	const candidates: Candidate[] = [
		...soundIndex.findSimilarWords(typed).map(({ wordId, cost }) => ({ wordIds: [wordId], cost })),
		...listSplitCandidates(lexicon, typed),
		...listPossessiveCandidates(languageData, typed),
	];
	const corrections = candidates
		.filter(({ wordIds }) => wordIds.every((wordId) => lexicon.isSuggestible(wordId, variant)))
		.map(({ wordIds, cost, isPossessive }) => {
			const capitalMismatch = startsWithCapital(word.text)
				? 0
				: lexicon.getCapitalRate(wordIds[0] ?? NO_WORD);
			return {
				text: wordIds.map((wordId) => lexicon.getDisplayWord(wordId)).join(" ") + (isPossessive ? "'s" : ""),
				cost,
				score: scoreLanguage(wordIds) - cost - WEIGHTS.capitalMismatch * capitalMismatch,
			};
		});

	const estimateCost = createCostEstimator(typed);
	for (const [extraWord, text] of extraWords) {
		if (Math.abs(extraWord.length - typed.length) > 3 || lexicon.isBlocked(lexicon.findWordId(extraWord)))
			continue;
		const cost = estimateCost(extraWord);
		corrections.push({ text, cost, score: WEIGHTS.frequency * Math.log(EXTRA_WORD_FREQUENCY) - cost });
	}
	return corrections
		.filter(({ cost }) => cost <= MAX_COST_PER_LETTER * (typed.length + 1))
		.sort((first, second) => second.score - first.score);
}
