import { clampNumber } from "../../math/clampNumber";
import { type Frame, getCentre, type Point, type Size } from "./geometry";

/** Maps canvas points to screen points: screen = canvas × `scale` + (`x`, `y`). */
export interface Viewport extends Point {
	scale: number;
}

const MIN_SCALE = 0.05;
const MAX_SCALE = 3;
const SCREEN_MARGIN = 16;

export function projectPoint(point: Point, viewport: Viewport): Point {
	"worklet";
	return { x: point.x * viewport.scale + viewport.x, y: point.y * viewport.scale + viewport.y };
}

export function unprojectPoint(screenPoint: Point, viewport: Viewport): Point {
	"worklet";
	return {
		x: (screenPoint.x - viewport.x) / viewport.scale,
		y: (screenPoint.y - viewport.y) / viewport.scale,
	};
}

export function projectFrame(frame: Frame, viewport: Viewport): Frame {
	"worklet";
	const { x, y } = projectPoint(frame, viewport);
	return { x, y, w: frame.w * viewport.scale, h: frame.h * viewport.scale };
}

/** Multiplies the scale by `factor`, keeping the canvas point under `focalPoint` in position. */
export function zoomViewport(viewport: Viewport, factor: number, focalPoint: Point): Viewport {
	"worklet";
	const scale = clampNumber(viewport.scale * factor, MIN_SCALE, MAX_SCALE);
	const anchor = unprojectPoint(focalPoint, viewport);
	return { scale, x: focalPoint.x - anchor.x * scale, y: focalPoint.y - anchor.y * scale };
}

/** Centres `bounds` on the screen at the largest scale, up to `maxScale`, that shows all of it. */
export function fitViewport(bounds: Frame, screenSize: Size, maxScale: number): Viewport {
	const fittingScale = Math.min(
		maxScale,
		(screenSize.w - 2 * SCREEN_MARGIN) / Math.max(1, bounds.w),
		(screenSize.h - 2 * SCREEN_MARGIN) / Math.max(1, bounds.h),
	);
	const scale = clampNumber(fittingScale, MIN_SCALE, MAX_SCALE);
	const centre = getCentre(bounds);
	return { scale, x: screenSize.w / 2 - centre.x * scale, y: screenSize.h / 2 - centre.y * scale };
}

/** Pans by the shortest distance that brings `frame` on screen. */
export function revealFrame(viewport: Viewport, frame: Frame, screenSize: Size): Viewport {
	const { x, y, w, h } = projectFrame(frame, viewport);
	return {
		scale: viewport.scale,
		x: viewport.x + clampNumber(x, SCREEN_MARGIN, screenSize.w - SCREEN_MARGIN - w) - x,
		y: viewport.y + clampNumber(y, SCREEN_MARGIN, screenSize.h - SCREEN_MARGIN - h) - y,
	};
}
