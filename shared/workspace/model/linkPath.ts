import { clampNumber } from "../../math/clampNumber";
import { type Frame, getCentre, getGap, type Point } from "./geometry";
import { projectPoint, type Viewport } from "./viewport";

interface LinkEnds {
	fromCellId: string;
	toCellId: string;
}

export const LINK_WIDTH = 2;
// A gap narrower than this leaves no room for a curve.
const MIN_CURVE_GAP = 36;
// Anchors shift towards the other cell by this share of the distance, so sibling links do not coincide.
const ANCHOR_SHIFT_RATIO = 0.1;
const TANGENT_RATIO = 0.6;
const ARROWHEAD_SIZE = 6;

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

function formatPoint(x: number, y: number, viewport: Viewport): string {
	"worklet";
	const screenPoint = projectPoint({ x, y }, viewport);
	return `${screenPoint.x.toFixed(1)} ${screenPoint.y.toFixed(1)}`;
}

/** `direction` is a unit vector along one axis. */
function createArrowhead({ x, y }: Point, direction: Point, viewport: Viewport): string {
	"worklet";
	const offsetX = direction.x * ARROWHEAD_SIZE;
	const offsetY = direction.y * ARROWHEAD_SIZE;
	const firstCorner = formatPoint(x - offsetX - offsetY, y - offsetY - offsetX, viewport);
	const secondCorner = formatPoint(x - offsetX + offsetY, y - offsetY + offsetX, viewport);
	return `M${firstCorner}L${formatPoint(x, y, viewport)} ${secondCorner}`;
}

/** Returns a cubic Bézier curve between the facing edges of two frames. */
function createCurve(from: Frame, to: Frame, viewport: Viewport, hasArrowhead: boolean): string {
	"worklet";
	const isVertical = isVerticalLink(from, to);
	const start = getAnchor(from, getCentre(to), isVertical);
	const end = getAnchor(to, getCentre(from), isVertical);
	const tangentX = isVertical ? 0 : (end.x - start.x) * TANGENT_RATIO;
	const tangentY = isVertical ? (end.y - start.y) * TANGENT_RATIO : 0;
	const firstControl = formatPoint(start.x + tangentX, start.y + tangentY, viewport);
	const secondControl = formatPoint(end.x - tangentX, end.y - tangentY, viewport);
	const curve = `M${formatPoint(start.x, start.y, viewport)}C${firstControl} ${secondControl} ${formatPoint(end.x, end.y, viewport)}`;
	if (!hasArrowhead) return curve;
	return curve + createArrowhead(end, { x: Math.sign(tangentX), y: Math.sign(tangentY) }, viewport);
}

/** A tree needs no arrows. Direction carries meaning once a cell has two incoming links, as in a web or a cycle. */
export function needsArrowheads(links: readonly LinkEnds[]): boolean {
	return new Set(links.map((link) => link.toCellId)).size < links.length;
}

/** Returns SVG path data for all `links`, in screen points. */
export function createLinkPath(
	links: readonly LinkEnds[],
	framesByCellId: Readonly<Record<string, Frame>>,
	viewport: Viewport,
	hasArrowheads: boolean,
): string {
	"worklet";
	let path = "M0 0";
	for (const link of links) {
		const from = framesByCellId[link.fromCellId];
		const to = framesByCellId[link.toCellId];
		if (from && to) path += createCurve(from, to, viewport, hasArrowheads);
	}
	return path;
}
