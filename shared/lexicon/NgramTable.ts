import { findLowerBound, type IndexRange } from "./binarySearch";
import { CostIndex } from "./CostIndex";
import { decodeProbability } from "./quantisation";
import { readSections, type Sections } from "./sectionFile";

/** A sparse matrix in compressed row form: one row per context, one entry per token seen after it. */
export const NGRAM_TABLE_LAYOUT = {
	contextKeys: Uint32Array,
	rowOffsets: Uint32Array,
	backoffCosts: Uint8Array,
	tokenIds: Uint16Array,
	costs: Uint8Array,
};

export interface NgramRow extends IndexRange {
	/** The probability mass that this row leaves to the next shorter context. */
	backoffWeight: number;
}

const EMPTY_ROW: NgramRow = { start: 0, end: 0, backoffWeight: 1 };

/** The bigrams or the trigrams of the language model. */
export class NgramTable {
	private readonly sections: Sections<typeof NGRAM_TABLE_LAYOUT>;
	private readonly costIndex: CostIndex;

	constructor(bytes: Uint8Array) {
		this.sections = readSections(bytes, NGRAM_TABLE_LAYOUT);
		this.costIndex = new CostIndex(this.sections.costs);
	}

	findRow(contextKey: number): NgramRow {
		const { contextKeys, rowOffsets, backoffCosts } = this.sections;
		const index = findLowerBound(contextKeys, contextKey);
		if (contextKeys[index] !== contextKey) return EMPTY_ROW;
		return {
			start: rowOffsets[index] ?? 0,
			end: rowOffsets[index + 1] ?? 0,
			backoffWeight: decodeProbability(backoffCosts[index]),
		};
	}

	/** Interpolates the row's own estimate with `backoffProbability`, that of the next shorter context. */
	getProbability(row: NgramRow, tokenId: number, backoffProbability: number): number {
		const { tokenIds, costs } = this.sections;
		const index = findLowerBound(tokenIds, tokenId, row.start, row.end);
		const isListed = index < row.end && tokenIds[index] === tokenId;
		return (isListed ? decodeProbability(costs[index]) : 0) + row.backoffWeight * backoffProbability;
	}

	findLikelyTokens(
		row: NgramRow,
		tokenRange: IndexRange,
		limit: number,
		isAllowed: (tokenId: number) => boolean,
	): number[] {
		const { tokenIds } = this.sections;
		const start = findLowerBound(tokenIds, tokenRange.start, row.start, row.end);
		const end = findLowerBound(tokenIds, tokenRange.end, start, row.end);
		const getTokenId = (index: number): number => tokenIds[index] ?? 0;
		return this.costIndex
			.selectLowest({ start, end }, limit, (index) => isAllowed(getTokenId(index)))
			.map(getTokenId);
	}
}
