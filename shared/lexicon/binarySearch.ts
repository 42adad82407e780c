/** A run of consecutive IDs or array indexes. `end` is exclusive. */
export interface IndexRange {
	start: number;
	end: number;
}

/** Returns the first index from `start` to `end` whose value is at least `target`, or `end`. */
export function findLowerBound(
	sortedValues: ArrayLike<number>,
	target: number,
	start = 0,
	end = sortedValues.length,
): number {
	let low = start;
	let high = end;
	while (low < high) {
		const middle = (low + high) >>> 1;
		if ((sortedValues[middle] as number) < target) low = middle + 1;
		else high = middle;
	}
	return low;
}
