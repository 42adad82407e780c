export interface Point {
	x: number;
	y: number;
}

export interface Size {
	w: number;
	h: number;
}

/** A rectangle by its top-left corner and size. */
export interface Frame extends Point, Size {}

export function getCentre(frame: Frame): Point {
	"worklet";
	return { x: frame.x + frame.w / 2, y: frame.y + frame.h / 2 };
}

/** Returns the smallest frame that contains all of `frames`, or an empty frame at the origin. */
export function getBounds(frames: readonly Frame[]): Frame {
	if (frames.length === 0) return { x: 0, y: 0, w: 0, h: 0 };
	const x = Math.min(...frames.map((frame) => frame.x));
	const y = Math.min(...frames.map((frame) => frame.y));
	return {
		x,
		y,
		w: Math.max(...frames.map((frame) => frame.x + frame.w)) - x,
		h: Math.max(...frames.map((frame) => frame.y + frame.h)) - y,
	};
}

/** Returns the empty distance between two frames on each axis. It is negative where their extents overlap. */
export function getGap(first: Frame, second: Frame): Point {
	"worklet";
	return {
		x: Math.max(first.x - second.x - second.w, second.x - first.x - first.w),
		y: Math.max(first.y - second.y - second.h, second.y - first.y - first.h),
	};
}
