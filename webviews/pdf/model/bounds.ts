import type { BoxFrame } from "@/shared/pdf/answers";
import type { Bounds, PageSize, TextRun } from "./pageContent";

/** The share of the font size that letters reach above and below the baseline. */
const ASCENT = 0.8;
const DESCENT = 0.2;

export function getRunBounds(runs: TextRun[]): Bounds {
	const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
	for (const { x, y, width, fontSize, angle } of runs) {
		for (const cornerX of [x, x + width]) {
			for (const cornerY of [y - fontSize * ASCENT, y + fontSize * DESCENT]) {
				const pageX = cornerX * Math.cos(angle) - cornerY * Math.sin(angle);
				const pageY = cornerX * Math.sin(angle) + cornerY * Math.cos(angle);
				bounds.left = Math.min(bounds.left, pageX);
				bounds.right = Math.max(bounds.right, pageX);
				bounds.top = Math.min(bounds.top, pageY);
				bounds.bottom = Math.max(bounds.bottom, pageY);
			}
		}
	}
	return bounds;
}

export function getFrameBounds({ x, y, w, h }: BoxFrame, { width, height }: PageSize): Bounds {
	return { left: x * width, top: y * height, right: (x + w) * width, bottom: (y + h) * height };
}

export function isSameColumn(first: Bounds, second: Bounds): boolean {
	return first.left < second.right && second.left < first.right;
}

/** True when at least half of the shorter one's height is level with the other. */
export function isSameRow(first: Bounds, second: Bounds): boolean {
	const overlap = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
	return overlap >= Math.min(first.bottom - first.top, second.bottom - second.top) / 2;
}
