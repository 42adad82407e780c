import { findLowerBound } from "../lexicon/binarySearch";
import { FORBIDDEN_COST } from "./editCosts";

/** An entry is one integer: a node index in this many low bits, and its score above them. */
export const NODE_INDEX_BITS = 19;
const NODE_INDEX_MASK = (1 << NODE_INDEX_BITS) - 1;

/** A priority queue that yields at most `size` trie nodes, none more than `scoreMargin` worse than the best. */
export class Beam {
	/** Only a lower score can enter. */
	scoreLimit = FORBIDDEN_COST;
	/** Ascending. The first `takenCount` have been yielded, and still count towards `size`. */
	private readonly entries: number[] = [];
	private readonly entriesByNode = new Map<number, number>();
	private takenCount = 0;

	constructor(
		private readonly size: number,
		private readonly scoreMargin: number,
	) {}

	/** Adds a node or lowers its score. `score` must not be below that of a node already taken. */
	addNode(nodeIndex: number, score: number): void {
		if (score >= this.scoreLimit) return;
		const { entries, size } = this;
		const entry = (score << NODE_INDEX_BITS) | nodeIndex;
		const previousEntry = this.entriesByNode.get(nodeIndex);
		if (previousEntry !== undefined) {
			if (previousEntry <= entry) return;
			const previousIndex = entries.indexOf(previousEntry);
			if (previousIndex >= 0) entries.splice(previousIndex, 1);
		}
		this.entriesByNode.set(nodeIndex, entry);
		entries.splice(findLowerBound(entries, entry), 0, entry);
		if (entries.length > size) entries.pop();

		const worstScore =
			entries.length === size ? (entries[size - 1] as number) >> NODE_INDEX_BITS : this.scoreLimit;
		this.scoreLimit = Math.min(this.scoreLimit, score + this.scoreMargin, worstScore);
	}

	/** Returns the best node that has not been taken, or null. */
	takeNode(): { nodeIndex: number; score: number } | null {
		const entry = this.entries[this.takenCount];
		if (entry === undefined || entry >> NODE_INDEX_BITS > this.scoreLimit) return null;
		this.takenCount++;
		return { nodeIndex: entry & NODE_INDEX_MASK, score: entry >> NODE_INDEX_BITS };
	}
}
