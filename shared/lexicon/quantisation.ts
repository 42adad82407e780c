import { clampNumber } from "../math/clampNumber";

const STEPS_PER_NAT = 12;
const MAX_COST = 255;

const PROBABILITIES_BY_COST = Float64Array.from({ length: MAX_COST + 1 }, (_, cost) =>
	Math.exp(-cost / STEPS_PER_NAT),
);

/** Stores a probability in one byte as a cost: its scaled negative logarithm. The floor is about 6e-10. */
export function encodeProbability(probability: number): number {
	return clampNumber(Math.round(-Math.log(probability) * STEPS_PER_NAT), 0, MAX_COST);
}

export function decodeProbability(cost = MAX_COST): number {
	return PROBABILITIES_BY_COST[cost] ?? 0;
}

export function decodeLogProbability(cost = MAX_COST): number {
	return -cost / STEPS_PER_NAT;
}
