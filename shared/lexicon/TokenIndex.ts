import { normaliseWord } from "@/shared/text/words";
import { findLowerBound, type IndexRange } from "./binarySearch";
import { type Lexicon, NO_WORD } from "./Lexicon";
import { isMarker, MARKERS } from "./tokens";
import { removePossessive, startsWithCapital } from "./wordForms";

const MARKER_TOKENS: string[] = Object.values(MARKERS);

export const TOKEN_ID_LIMIT = 2 ** 16;
export const MAX_TOKEN_WORD_COUNT = TOKEN_ID_LIMIT - MARKER_TOKENS.length;

/**
 * Gives 16-bit token IDs to the words that the language model has statistics for, in word ID order,
 * and then to the markers. Every other word shares the unknown-word or unknown-name token.
 */
export class TokenIndex {
	readonly tokenCount: number;

	constructor(
		private readonly lexicon: Lexicon,
		/** Ascending, indexed by token ID. */
		readonly wordIds: Uint32Array,
	) {
		this.tokenCount = wordIds.length + MARKER_TOKENS.length;
	}

	getMarkerId(marker: string): number {
		return this.wordIds.length + MARKER_TOKENS.indexOf(marker);
	}

	/** All spellings of a word share the statistics of the American one, so "colour" gets the ID of "color". */
	getTokenId(wordId: number): number {
		const americanId = this.lexicon.getVariantId(wordId, "US");
		const tokenId = findLowerBound(this.wordIds, americanId);
		return this.wordIds[tokenId] === americanId ? tokenId : this.getUnknownId(this.lexicon.isName(wordId));
	}

	/** Returns NO_WORD for a marker. */
	getWordId(tokenId: number): number {
		return this.wordIds[tokenId] ?? NO_WORD;
	}

	getTokenRange(wordRange: IndexRange): IndexRange {
		return {
			start: findLowerBound(this.wordIds, wordRange.start),
			end: findLowerBound(this.wordIds, wordRange.end),
		};
	}

	/** Encodes one result of `tokeniseText`. A possessive becomes two IDs: its noun and a marker. */
	encodeToken(token: string): number[] {
		if (isMarker(token)) return [this.getMarkerId(token)];
		const word = normaliseWord(token);
		const wordId = this.lexicon.findWordId(word);
		if (wordId !== NO_WORD) return [this.getTokenId(wordId)];
		const noun = removePossessive(word);
		const nounId = this.lexicon.findWordId(noun);
		const tokenId =
			nounId === NO_WORD ? this.getUnknownId(startsWithCapital(token)) : this.getTokenId(nounId);
		return noun === word ? [tokenId] : [tokenId, this.getMarkerId(MARKERS.possessive)];
	}

	private getUnknownId(isName: boolean): number {
		return this.getMarkerId(isName ? MARKERS.unknownName : MARKERS.unknownWord);
	}
}
