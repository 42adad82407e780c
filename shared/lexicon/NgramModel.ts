import type { IndexRange } from "./binarySearch";
import { CostIndex } from "./CostIndex";
import { type Lexicon, NO_WORD } from "./Lexicon";
import { type NgramRow, NgramTable } from "./NgramTable";
import { decodeProbability } from "./quantisation";
import { readSections } from "./sectionFile";
import { TOKEN_ID_LIMIT, TokenIndex } from "./TokenIndex";
import { MARKERS, tokeniseTextBeforeWord } from "./tokens";

export const NGRAM_MODEL_LAYOUT = {
	tokenWordIds: Uint32Array,
	/** Indexed by word ID, so that words without a token have a probability too. */
	unigramCosts: Uint8Array,
	/** In the order of MARKERS. */
	markerCosts: Uint8Array,
	bigramTable: Uint8Array,
	trigramTable: Uint8Array,
};

/** Enough characters to hold the two tokens of a context. */
const CONTEXT_LENGTH = 64;

/** Two words are the context. The one before shows that a number with a full stop is not a list marker. */
const CONTEXT_WORD_COUNT = 3;

/** The two tokens before a word, resolved to their table rows. */
export interface NgramContext {
	lastTokenId: number;
	bigramRow: NgramRow;
	trigramRow: NgramRow;
}

function sliceLastWords(text: string): string {
	let start = text.length;
	for (let count = 0; count < CONTEXT_WORD_COUNT; count++)
		start = text.slice(0, start).trimEnd().lastIndexOf(" ") + 1;
	return text.slice(start);
}

/** An interpolated Kneser–Ney trigram model, read in place from its binary file. */
export class NgramModel {
	readonly tokenIndex: TokenIndex;
	readonly sentenceStartContext: NgramContext;
	private readonly unigramCosts: Uint8Array;
	private readonly unigramIndex: CostIndex;
	private readonly markerCosts: Uint8Array;
	private readonly bigrams: NgramTable;
	private readonly trigrams: NgramTable;

	constructor(bytes: Uint8Array, lexicon: Lexicon) {
		const sections = readSections(bytes, NGRAM_MODEL_LAYOUT);
		this.tokenIndex = new TokenIndex(lexicon, sections.tokenWordIds);
		this.unigramCosts = sections.unigramCosts;
		this.unigramIndex = new CostIndex(sections.unigramCosts);
		this.markerCosts = sections.markerCosts;
		this.bigrams = new NgramTable(sections.bigramTable);
		this.trigrams = new NgramTable(sections.trigramTable);
		this.sentenceStartContext = this.getContext("");
	}

	getContext(textBeforeWord: string): NgramContext {
		const tokenIds = tokeniseTextBeforeWord(sliceLastWords(textBeforeWord.slice(-CONTEXT_LENGTH)))
			.slice(-2)
			.flatMap((token) => this.tokenIndex.encodeToken(token));
		const unknownId = this.tokenIndex.getMarkerId(MARKERS.unknownWord);
		return this.createContext(tokenIds.at(-2) ?? unknownId, tokenIds.at(-1) ?? unknownId);
	}

	/** Returns the context that follows `context` and then the word. */
	extendContext(context: NgramContext, wordId: number): NgramContext {
		return this.createContext(context.lastTokenId, this.tokenIndex.getTokenId(wordId));
	}

	/** Returns P(word | context), which is above 0 for every word in the lexicon. */
	getProbability(context: NgramContext, wordId: number): number {
		const tokenId = this.tokenIndex.getTokenId(wordId);
		const unigramProbability = decodeProbability(this.unigramCosts[wordId]);
		if (this.tokenIndex.getWordId(tokenId) === NO_WORD) {
			return context.trigramRow.backoffWeight * context.bigramRow.backoffWeight * unigramProbability;
		}
		return this.interpolateOrders(context, tokenId, unigramProbability);
	}

	/** Returns P(marker | context). `MARKERS.sentenceStart` stands for the end of the current sentence. */
	getMarkerProbability(context: NgramContext, marker: string): number {
		const tokenId = this.tokenIndex.getMarkerId(marker);
		const markerCost = this.markerCosts[tokenId - this.tokenIndex.wordIds.length];
		return this.interpolateOrders(context, tokenId, decodeProbability(markerCost));
	}

	/** Returns the IDs of the likeliest allowed words in `wordRange`: up to `limit` from each n-gram order. */
	findLikelyWords(
		context: NgramContext,
		wordRange: IndexRange,
		limit: number,
		isAllowed: (wordId: number) => boolean,
	): number[] {
		const { tokenIndex } = this;
		const tokenRange = tokenIndex.getTokenRange(wordRange);
		const isTokenAllowed = (tokenId: number): boolean => isAllowed(tokenIndex.getWordId(tokenId));
		const tokenIds = [
			...this.trigrams.findLikelyTokens(context.trigramRow, tokenRange, limit, isTokenAllowed),
			...this.bigrams.findLikelyTokens(context.bigramRow, tokenRange, limit, isTokenAllowed),
		];
		const wordIds = tokenIds.map((tokenId) => tokenIndex.getWordId(tokenId));
		// Without a prefix, the unigrams are the slowest to search and add nothing to a well-attested context.
		if (wordRange.end - wordRange.start === this.unigramCosts.length && wordIds.length >= limit)
			return wordIds;
		return wordIds.concat(this.unigramIndex.selectLowest(wordRange, limit, isAllowed));
	}

	private interpolateOrders(context: NgramContext, tokenId: number, unigramProbability: number): number {
		const bigramProbability = this.bigrams.getProbability(context.bigramRow, tokenId, unigramProbability);
		return this.trigrams.getProbability(context.trigramRow, tokenId, bigramProbability);
	}

	private createContext(firstTokenId: number, lastTokenId: number): NgramContext {
		return {
			lastTokenId,
			bigramRow: this.bigrams.findRow(lastTokenId),
			trigramRow: this.trigrams.findRow(firstTokenId * TOKEN_ID_LIMIT + lastTokenId),
		};
	}
}
