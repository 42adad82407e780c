import { findLowerBound } from "../lexicon/binarySearch";
import { FORBIDDEN_COST } from "./editCosts";

interface BeamEntry {
	id: number;
	score: number;
}

/** An entry is stored as one integer: an ID in this many low bits, and its score above them. */
export const ENTRY_ID_BITS = 19;
const ENTRY_ID_MASK = (1 << ENTRY_ID_BITS) - 1;

/** A priority queue that yields at most `size` IDs, none more than `scoreMargin` worse than the best. */
export class Beam {
	/** Only a lower score can enter. */
	scoreLimit = FORBIDDEN_COST;
	/** Ascending. The first `takenCount` have been yielded, and still count towards `size`. */
	private readonly entries: number[] = [];
	private readonly entriesById = new Map<number, number>();
	private takenCount = 0;

	constructor(
		private readonly size: number,
		private readonly scoreMargin: number,
	) {}

	/** Adds an ID or lowers its score. `score` must not be below that of an entry already taken. */
	addEntry(id: number, score: number): void {
		if (score >= this.scoreLimit) return;
		const { entries, size } = this;
		const entry = (score << ENTRY_ID_BITS) | id;
		const previousEntry = this.entriesById.get(id);
		if (previousEntry !== undefined) {
			if (previousEntry <= entry) return;
			const previousIndex = entries.indexOf(previousEntry);
			if (previousIndex >= 0) entries.splice(previousIndex, 1);
		}
		this.entriesById.set(id, entry);
		entries.splice(findLowerBound(entries, entry), 0, entry);
		if (entries.length > size) entries.pop();

		const worstScore =
			entries.length === size ? (entries[size - 1] as number) >> ENTRY_ID_BITS : this.scoreLimit;
		this.scoreLimit = Math.min(this.scoreLimit, score + this.scoreMargin, worstScore);
	}

	/** Returns the best entry that has not been taken, or null. */
	takeEntry(): BeamEntry | null {
		const entry = this.entries[this.takenCount];
		if (entry === undefined || entry >> ENTRY_ID_BITS > this.scoreLimit) return null;
		this.takenCount++;
		return { id: entry & ENTRY_ID_MASK, score: entry >> ENTRY_ID_BITS };
	}

	/** Returns the entries that have not been taken, best first. */
	takeEntries(): BeamEntry[] {
		const entries: BeamEntry[] = [];
		for (let entry = this.takeEntry(); entry; entry = this.takeEntry()) entries.push(entry);
		return entries;
	}
}
