import { clampNumber, type Frame, getCentre, getGap, type Point } from "./geometry";
import { projectPoint, type Viewport } from "./viewport";

export interface LinkEnds {
	fromCellId: string;
	toCellId: string;
}

export const LINK_WIDTH = 2;
// A gap narrower than this leaves no room for a curve.
const MIN_CURVE_GAP = 20;
// Anchors shift towards the other cell by this share of the distance, so sibling links do not coincide.
const ANCHOR_SHIFT_RATIO = 0.1;

/** Prefers the narrower gap, which is the one between two rows or two columns of cells. */
function isVerticalLink(from: Frame, to: Frame): boolean {
	"worklet";
	const gap = getGap(from, to);
	return Math.min(gap.x, gap.y) < MIN_CURVE_GAP ? gap.y >= gap.x : gap.y <= gap.x;
}

function getAnchor(frame: Frame, target: Point, isVertical: boolean): Point {
	"worklet";
	const centre = getCentre(frame);
	const shiftX = clampNumber((target.x - centre.x) * ANCHOR_SHIFT_RATIO, -frame.w / 5, frame.w / 5);
	const shiftY = clampNumber((target.y - centre.y) * ANCHOR_SHIFT_RATIO, -frame.h / 5, frame.h / 5);
	if (isVertical) return { x: centre.x + shiftX, y: target.y < centre.y ? frame.y : frame.y + frame.h };
	return { x: target.x < centre.x ? frame.x : frame.x + frame.w, y: centre.y + shiftY };
}

/** Returns the four points of a cubic Bézier curve between the facing edges of two frames. */
function getCurvePoints(from: Frame, to: Frame): Point[] {
	"worklet";
	const isVertical = isVerticalLink(from, to);
	const start = getAnchor(from, getCentre(to), isVertical);
	const end = getAnchor(to, getCentre(from), isVertical);
	const middleX = (start.x + end.x) / 2;
	const middleY = (start.y + end.y) / 2;
	if (isVertical) return [start, { x: start.x, y: middleY }, { x: end.x, y: middleY }, end];
	return [start, { x: middleX, y: start.y }, { x: middleX, y: end.y }, end];
}

/** Returns SVG path data for all `links`, in screen points. */
export function createLinkPath(
	links: readonly LinkEnds[],
	framesByCellId: Readonly<Record<string, Frame>>,
	viewport: Viewport,
): string {
	"worklet";
	let path = "M0 0";
	for (const link of links) {
		const from = framesByCellId[link.fromCellId];
		const to = framesByCellId[link.toCellId];
		if (!from || !to) continue;
		const coordinates = getCurvePoints(from, to).map((point) => {
			const { x, y } = projectPoint(point, viewport);
			return `${x.toFixed(1)} ${y.toFixed(1)}`;
		});
		path += `M${coordinates[0]}C${coordinates.slice(1).join(" ")}`;
	}
	return path;
}
