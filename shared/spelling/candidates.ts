import { type Lexicon, NO_WORD } from "../lexicon/Lexicon";
import type { LanguageData } from "../lexicon/languageData";
import { MARKERS } from "../lexicon/tokens";
import type { SearchDepth } from "./SoundIndex";
import { toSearchKey } from "./WordMatcher";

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
const MAX_SPLIT_READING_LEVEL = 2;
const MIN_POSSESSIVE_PROBABILITY = 0.01;

function isCommonWord(lexicon: Lexicon, wordId: number): boolean {
	if (wordId === NO_WORD) return false;
	const word = lexicon.getWord(wordId);
	return word.length === 1 ? "ai".includes(word) : lexicon.getReadingLevel(wordId) <= MAX_SPLIT_READING_LEVEL;
}

/** Lists the pairs of common words that were run together: "alot". */
function listSplitCandidates({ lexicon, soundIndex }: LanguageData, typed: string): Candidate[] {
	const candidates: Candidate[] = [];
	for (let index = 1; index < typed.length; index++) {
		const firstId = soundIndex.findWordId(typed.slice(0, index));
		if (!isCommonWord(lexicon, firstId)) continue;
		const secondId = soundIndex.findWordId(typed.slice(index));
		if (isCommonWord(lexicon, secondId))
			candidates.push({ wordIds: [firstId, secondId], cost: MISSED_SPACE_COST });
	}
	return candidates;
}

function canBePossessive({ ngramModel }: LanguageData, wordId: number): boolean {
	const context = ngramModel.extendContext(ngramModel.sentenceStartContext, wordId);
	return ngramModel.getMarkerProbability(context, MARKERS.possessive) >= MIN_POSSESSIVE_PROBABILITY;
}

/** Lists possessives with a misspelled noun ("freind's") or without their apostrophe ("childrens"). */
function listPossessiveCandidates(
	languageData: LanguageData,
	typed: string,
	depth: SearchDepth,
): Candidate[] {
	if (!typed.endsWith("s")) return [];
	const { lexicon, soundIndex } = languageData;
	const nouns = typed.endsWith("'s")
		? soundIndex.findSimilarWords(typed.slice(0, -2), depth)
		: [{ wordId: lexicon.findWordId(typed.slice(0, -1)), cost: MISSED_POSSESSIVE_COST }];
	return nouns
		.filter(({ wordId }) => wordId !== NO_WORD && canBePossessive(languageData, wordId))
		.map(({ wordId, cost }) => ({ wordIds: [wordId], cost, isPossessive: true }));
}

/** Lists the spellings that differ only by a capital, an accent, a space or an apostrophe: "london", "dont". */
function listPunctuatedCandidates({ soundIndex }: LanguageData, typed: string): Candidate[] {
	const key = toSearchKey(typed);
	return [key, `${key.slice(0, -1)}'${key.slice(-1)}`, `${key.slice(0, -2)}'${key.slice(-2)}`]
		.map((punctuatedKey) => soundIndex.findWordId(punctuatedKey))
		.filter((wordId) => wordId !== NO_WORD)
		.map((wordId) => ({ wordIds: [wordId], cost: MISSED_PUNCTUATION_COST }));
}

/** Lists what a writer may have meant by the normalised word `typed`, in any spelling variant. */
export function listCandidates(languageData: LanguageData, typed: string, depth: SearchDepth): Candidate[] {
	const matches = languageData.soundIndex.findSimilarWords(typed, depth);
	return [
		...matches.map(({ wordId, cost }) => ({ wordIds: [wordId], cost })),
		...listPunctuatedCandidates(languageData, typed),
		...listSplitCandidates(languageData, typed),
		...listPossessiveCandidates(languageData, typed, depth),
	];
}
