import type { Rectangle } from "@/shared/editor/messages";

/** A horizontal strip of the WebView, in points from its top edge. */
export interface Band {
	top: number;
	bottom: number;
}

/** Returns the tallest band of `height` in which no obstruction overlaps the text column. */
export function findVisibleBand(
	height: number,
	column: { left: number; right: number },
	obstructions: Rectangle[],
): Band {
	const overlapping = obstructions
		.filter(({ x, w }) => x < column.right && x + w > column.left)
		.sort((first, second) => first.y - second.y);
	const bands: Band[] = [];
	let top = 0;
	for (const { y, h } of overlapping) {
		bands.push({ top, bottom: Math.min(y, height) });
		top = Math.max(top, y + h);
	}
	bands.push({ top, bottom: height });
	return bands.reduce((tallest, band) =>
		band.bottom - band.top > tallest.bottom - tallest.top ? band : tallest,
	);
}
