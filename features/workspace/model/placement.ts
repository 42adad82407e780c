import { clampNumber } from "@/shared/math/clampNumber";
import { type Frame, getCentre, getGap, type Point, type Size } from "@/shared/workspace/model/geometry";

/** Cells stay within this distance of the origin on both axes. */
export const CANVAS_EXTENT = 10_000;

const MIN_CELL_GAP = 14;
const LINK_LENGTH = 72;
const SEARCH_STEP = 20;
const DIRECTION_COUNT = 16;
/** Clockwise from straight up. */
const DIRECTIONS = Array.from({ length: DIRECTION_COUNT }, (_, index) => {
	const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
	return { x: Math.sin(angle), y: -Math.cos(angle) };
});
// Steep diagonals fit two branches above a cell and two below it on a phone's screen.
const PREFERRED_DIRECTION_X = 0.4;

export function clampToCanvas({ x, y, w, h }: Frame): Frame {
	"worklet";
	return {
		x: clampNumber(x, -CANVAS_EXTENT, CANVAS_EXTENT - w),
		y: clampNumber(y, -CANVAS_EXTENT, CANVAS_EXTENT - h),
		w,
		h,
	};
}

export function createCentredFrame(centre: Point, { w, h }: Size): Frame {
	return { x: Math.round(centre.x - w / 2), y: Math.round(centre.y - h / 2), w, h };
}

export function isFrameFree(frame: Frame, obstacles: readonly Frame[]): boolean {
	return obstacles.every((obstacle) => {
		const gap = getGap(frame, obstacle);
		return Math.max(gap.x, gap.y) >= MIN_CELL_GAP;
	});
}

/** Searches outwards from `frame` in growing circles. */
export function findNearestFreeFrame(frame: Frame, obstacles: readonly Frame[]): Frame {
	const centre = getCentre(frame);
	for (let radius = 0; radius < CANVAS_EXTENT; radius += SEARCH_STEP) {
		for (const { x, y } of DIRECTIONS) {
			const candidate = clampToCanvas(
				createCentredFrame({ x: centre.x + x * radius, y: centre.y + y * radius }, frame),
			);
			if (isFrameFree(candidate, obstacles)) return candidate;
		}
	}
	return clampToCanvas(frame);
}

/** Scores `direction` higher the closer it points to one of `neighbours`. */
function getDirectionCost(direction: Point, origin: Point, neighbours: readonly Frame[]): number {
	const cosines = neighbours.map(getCentre).map(({ x, y }) => {
		const distance = Math.hypot(x - origin.x, y - origin.y) || 1;
		return (direction.x * (x - origin.x) + direction.y * (y - origin.y)) / distance;
	});
	return Math.max(-1, ...cosines) + Math.abs(Math.abs(direction.x) - PREFERRED_DIRECTION_X);
}

/** Finds free space next to `parent`, facing away from the `neighbours` that it already links to. */
export function findChildFrame(
	size: Size,
	parent: Frame,
	neighbours: readonly Frame[],
	obstacles: readonly Frame[],
): Frame {
	const origin = getCentre(parent);
	const radiusX = (parent.w + size.w) / 2 + LINK_LENGTH;
	const radiusY = (parent.h + size.h) / 2 + LINK_LENGTH;
	const freeFrame = DIRECTIONS.map((direction) => ({
		...direction,
		cost: getDirectionCost(direction, origin, neighbours),
	}))
		.sort((first, second) => first.cost - second.cost)
		.map(({ x, y }) =>
			clampToCanvas(createCentredFrame({ x: origin.x + x * radiusX, y: origin.y + y * radiusY }, size)),
		)
		.find((frame) => isFrameFree(frame, obstacles));
	return freeFrame ?? findNearestFreeFrame(createCentredFrame(origin, size), obstacles);
}
