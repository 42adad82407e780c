import { type Lexicon, NO_WORD } from "../lexicon/Lexicon";
import type { LanguageData } from "../lexicon/languageData";
import { MARKERS } from "../lexicon/tokens";
import { listKeySlipSources } from "./keySlips";
import { toSearchKey } from "./SoundIndex";

interface Candidate {
	wordIds: number[];
	/** On the scale of `SpellingMatch.cost`. */
	cost: number;
	isPossessive?: boolean;
}

/** Negative, so that a word with exactly the typed letters beats commoner words. */
const MISSED_PUNCTUATION_COST = -2;
const MISSED_SPACE_COST = 3;
const MISSED_POSSESSIVE_COST = 3;
const KEY_SLIP_COST = 4;
const MAX_SPLIT_READING_LEVEL = 2;
const MIN_POSSESSIVE_PROBABILITY = 0.01;

function isCommonWord(lexicon: Lexicon, wordId: number): boolean {
	if (wordId === NO_WORD) return false;
	const word = lexicon.getWord(wordId);
	return word.length === 1 ? "ai".includes(word) : lexicon.getReadingLevel(wordId) <= MAX_SPLIT_READING_LEVEL;
}

/** Lists the pairs of common words that were run together: "alot". */
function listSplitCandidates(lexicon: Lexicon, typed: string): Candidate[] {
	const candidates: Candidate[] = [];
	for (let index = 1; index < typed.length; index++) {
		const firstId = lexicon.findWordId(typed.slice(0, index));
		if (!isCommonWord(lexicon, firstId)) continue;
		const secondId = lexicon.findWordId(typed.slice(index));
		if (isCommonWord(lexicon, secondId))
			candidates.push({ wordIds: [firstId, secondId], cost: MISSED_SPACE_COST });
	}
	return candidates;
}

/** Lists possessives with a misspelled noun ("freind's") or without their apostrophe ("childrens"). */
function listPossessiveCandidates(
	{ lexicon, ngramModel, soundIndex }: LanguageData,
	typed: string,
): Candidate[] {
	if (!typed.endsWith("s")) return [];
	const nouns = typed.endsWith("'s")
		? soundIndex.findSimilarWords(typed.slice(0, -2))
		: [{ wordId: lexicon.findWordId(typed.slice(0, -1)), cost: MISSED_POSSESSIVE_COST }];
	const startContext = ngramModel.getContext("");
	const canBePossessive = (wordId: number): boolean =>
		ngramModel.getMarkerProbability(ngramModel.extendContext(startContext, wordId), MARKERS.possessive) >=
		MIN_POSSESSIVE_PROBABILITY;
	return nouns
		.filter(({ wordId }) => wordId !== NO_WORD && canBePossessive(wordId))
		.map(({ wordId, cost }) => ({ wordIds: [wordId], cost, isPossessive: true }));
}

/** Lists the spellings that differ only by a capital or an apostrophe: "london", "dont". */
function listPunctuatedForms(typed: string): string[] {
	return [typed, ...[-1, -2].map((index) => `${typed.slice(0, index)}'${typed.slice(index)}`)];
}

/** Lists what a writer may have meant by the normalised word `typed`, in any spelling variant. */
export function listCandidates(languageData: LanguageData, typed: string): Candidate[] {
	const { lexicon, soundIndex } = languageData;
	const createCandidates = (wordIds: number[], cost: number): Candidate[] =>
		wordIds.filter((wordId) => wordId !== NO_WORD).map((wordId) => ({ wordIds: [wordId], cost }));
	const punctuatedIds = listPunctuatedForms(typed).map((word) => lexicon.findWordId(word));
	const keySlipIds = listKeySlipSources(toSearchKey(typed)).map((key) => soundIndex.findWordId(key));
	return [
		...soundIndex.findSimilarWords(typed).map(({ wordId, cost }) => ({ wordIds: [wordId], cost })),
		...createCandidates(punctuatedIds, MISSED_PUNCTUATION_COST),
		...createCandidates(keySlipIds, KEY_SLIP_COST),
		...listSplitCandidates(lexicon, typed),
		...listPossessiveCandidates(languageData, typed),
	];
}
