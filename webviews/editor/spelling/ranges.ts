import type { PositionRange } from "../documentText";

/** Puts `range` first, merged with every range that it touches. */
export function addRange(ranges: PositionRange[], range: PositionRange): PositionRange[] {
	const touching = [range, ...ranges.filter(({ from, to }) => from <= range.to && to >= range.from)];
	const merged = {
		from: Math.min(...touching.map(({ from }) => from)),
		to: Math.max(...touching.map(({ to }) => to)),
	};
	return [merged, ...ranges.filter((other) => !touching.includes(other))];
}

export function subtractRange(ranges: PositionRange[], removed: PositionRange): PositionRange[] {
	return ranges
		.flatMap(({ from, to }) => [
			{ from, to: Math.min(to, removed.from) },
			{ from: Math.max(from, removed.to), to },
		])
		.filter(({ from, to }) => from < to);
}

export function widenRange(
	{ from, to }: PositionRange,
	margin: number,
	bounds: PositionRange,
): PositionRange {
	return { from: Math.max(bounds.from, from - margin), to: Math.min(bounds.to, to + margin) };
}
