import { type Lexicon, NO_WORD } from "../lexicon/Lexicon";
import type { LanguageData } from "../lexicon/languageData";
import { isMarker, tokeniseText } from "../lexicon/tokens";
import { normaliseWord } from "../text/words";
import type { WordInContext } from "./spellingMessages";

/** A word is part of the trigrams of this many later tokens. */
const FOLLOWING_TOKEN_COUNT = 2;

/** Returns the log frequency that a sequence of words would have if they were independent. */
export function sumLogFrequencies(lexicon: Lexicon, wordIds: number[]): number {
	return wordIds.reduce((sum, wordId) => sum + lexicon.getLogFrequency(wordId), 0);
}

function listFollowingTokens(textAfter: string): string[] {
	if (textAfter.trim() === "") return [];
	// The placeholder words stand for the scored word and the next one, so that a full stop yields a sentence start.
	const tokens = tokeniseText(`word${textAfter.split("\n")[0]} Word`);
	return tokens.slice(2, -1).slice(0, FOLLOWING_TOKEN_COUNT);
}

/**
 * Returns a function that gives about ln P(words | text on both sides). It divides out the frequency of the
 * following words, so that its results are on the scale of log frequencies.
 */
export function createContextScorer(
	{ lexicon, ngramModel }: LanguageData,
	{ textBefore, textAfter }: WordInContext,
): (wordIds: number[]) => number {
	const startContext = ngramModel.getContext(textBefore);
	const followingIds: number[] = [];
	let followingMarker: string | null = null;
	for (const token of listFollowingTokens(textAfter)) {
		const wordId = lexicon.findWordId(normaliseWord(token));
		if (isMarker(token)) followingMarker = token;
		if (wordId === NO_WORD) break;
		followingIds.push(wordId);
	}

	const followingFrequency = Math.exp(sumLogFrequencies(lexicon, followingIds));
	return (wordIds) => {
		const sequence = wordIds.concat(followingIds);
		let context = startContext;
		let probability = 1 / followingFrequency;
		for (let index = 0; index < sequence.length; index++) {
			const wordId = sequence[index] as number;
			probability *= ngramModel.getProbability(context, wordId);
			if (followingMarker || index < sequence.length - 1) context = ngramModel.extendContext(context, wordId);
		}
		return Math.log(
			probability * (followingMarker ? ngramModel.getMarkerProbability(context, followingMarker) : 1),
		);
	};
}
