import { clampNumber } from "@/shared/math/clampNumber";

const LEVEL_BAR_COUNT = 40;

// Room noise on a phone's microphone is around this level.
const SILENCE_DB = -55;

/** Maps dBFS to a level from 0 to 1. */
export function normaliseLevel(levelDb: number): number {
	return clampNumber(1 - levelDb / SILENCE_DB, 0, 1);
}

/** Returns the newest levels, one per bar, so that the meter scrolls from right to left. */
export function getRecentLevels(levels: readonly number[]): number[] {
	return Array.from(
		{ length: LEVEL_BAR_COUNT },
		(_, index) => levels[levels.length - LEVEL_BAR_COUNT + index] ?? 0,
	);
}

/** Returns the peak of each bar's share of a whole recording. */
export function summariseLevels(levels: readonly number[]): number[] {
	const levelsPerBar = levels.length / LEVEL_BAR_COUNT;
	return Array.from({ length: LEVEL_BAR_COUNT }, (_, index) =>
		Math.max(0, ...levels.slice(Math.floor(index * levelsPerBar), Math.ceil((index + 1) * levelsPerBar))),
	);
}
