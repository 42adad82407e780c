import { findLowerBound, type IndexRange } from "./binarySearch";

const BLOCK_LENGTH = 32;
/** A sort key holds a cost above this many bits of index, so that a numeric sort orders indexes by cost. */
const INDEX_BITS = 22;
const INDEX_MASK = 2 ** INDEX_BITS - 1;

/** Finds the lowest costs in a range without reading all of it, by skipping blocks whose minimum is too high. */
export class CostIndex {
	/** Computed on first use. 0 means not yet. */
	private readonly blockMinima: Uint8Array;

	constructor(private readonly costs: Uint8Array) {
		if (costs.length > INDEX_MASK)
			throw new RangeError(`costs has ${costs.length} entries, above ${INDEX_MASK}`);
		this.blockMinima = new Uint8Array(Math.ceil(costs.length / BLOCK_LENGTH));
	}

	/** Returns up to `limit` allowed indexes in `range`, lowest cost first. */
	selectLowest(range: IndexRange, limit: number, isAllowed: (index: number) => boolean): number[] {
		const { costs } = this;
		const selectedKeys: number[] = [];
		let costLimit = 256;
		for (const blockKey of this.sortBlocks(range)) {
			if (blockKey >> INDEX_BITS >= costLimit) break;
			const blockStart = (blockKey & INDEX_MASK) * BLOCK_LENGTH;
			const end = Math.min(range.end, blockStart + BLOCK_LENGTH);
			for (let index = Math.max(range.start, blockStart); index < end; index++) {
				const cost = costs[index] ?? costLimit;
				if (cost >= costLimit || !isAllowed(index)) continue;
				const key = (cost << INDEX_BITS) | index;
				selectedKeys.splice(findLowerBound(selectedKeys, key), 0, key);
				if (selectedKeys.length >= limit) costLimit = (selectedKeys[limit - 1] ?? 0) >> INDEX_BITS;
			}
		}
		return selectedKeys.slice(0, limit).map((key) => key & INDEX_MASK);
	}

	private sortBlocks({ start, end }: IndexRange): Int32Array {
		const { costs, blockMinima } = this;
		const firstBlock = Math.floor(start / BLOCK_LENGTH);
		const keys = new Int32Array(Math.ceil(end / BLOCK_LENGTH) - firstBlock);
		for (let block = firstBlock; block * BLOCK_LENGTH < end; block++) {
			blockMinima[block] ||= costs
				.subarray(block * BLOCK_LENGTH, (block + 1) * BLOCK_LENGTH)
				.reduce((minimum, cost) => Math.min(minimum, cost));
			keys[block - firstBlock] = ((blockMinima[block] ?? 0) << INDEX_BITS) | block;
		}
		return keys.sort();
	}
}
