import { findLowerBound, type IndexRange } from "./binarySearch";

const STEPS_PER_NAT = 12;
const MAX_COST = 255;

const PROBABILITIES_BY_COST = Float64Array.from({ length: MAX_COST + 1 }, (_, cost) =>
	Math.exp(-cost / STEPS_PER_NAT),
);

/** Stores a probability in one byte as a cost: its scaled negative logarithm. The floor is about 6e-10. */
export function encodeProbability(probability: number): number {
	return Math.max(0, Math.min(MAX_COST, Math.round(-Math.log(probability) * STEPS_PER_NAT)));
}

export function decodeProbability(cost = MAX_COST): number {
	return PROBABILITIES_BY_COST[cost] ?? 0;
}

/** Returns up to `limit` allowed indexes in `range`, lowest cost first. */
export function selectLowestCosts(
	costs: Uint8Array,
	{ start, end }: IndexRange,
	limit: number,
	isAllowed: (index: number) => boolean,
): number[] {
	const indexes: number[] = [];
	const selectedCosts: number[] = [];
	let costLimit = MAX_COST + 1;
	for (let index = start; index < end; index++) {
		const cost = costs[index] ?? MAX_COST;
		if (cost >= costLimit || !isAllowed(index)) continue;
		const rank = findLowerBound(selectedCosts, cost + 1);
		indexes.splice(rank, 0, index);
		selectedCosts.splice(rank, 0, cost);
		costLimit = selectedCosts[limit - 1] ?? costLimit;
	}
	return indexes.slice(0, limit);
}
