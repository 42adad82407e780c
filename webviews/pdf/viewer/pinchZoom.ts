import { flushSync } from "react-dom";
import { clampNumber } from "@/shared/math/clampNumber";
import { ZOOM_RANGE } from "@/shared/pdf/messages";
import { scroller } from "./elements";
import { scrollAnchor } from "./ScrollAnchor";
import { useViewerState } from "./viewerStore";

interface Pinch {
	x: number;
	y: number;
	distance: number;
}

function measurePinch({ touches: [first, second] }: TouchEvent): Pinch | null {
	if (!first || !second || useViewerState.getState().viewMode !== "page") return null;
	return {
		x: (first.clientX + second.clientX) / 2,
		y: (first.clientY + second.clientY) / 2,
		distance: Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY),
	};
}

/** Zooms, and scrolls so that the content between the fingers stays between them. */
function applyPinch(previous: Pinch, current: Pinch): void {
	const fractionX = (scroller.scrollLeft + previous.x) / scroller.scrollWidth;
	const fractionY = (scroller.scrollTop + previous.y) / scroller.scrollHeight;
	const requestedZoom = (useViewerState.getState().zoom * current.distance) / previous.distance;
	flushSync(() =>
		useViewerState.setState({ zoom: clampNumber(requestedZoom, ZOOM_RANGE.min, ZOOM_RANGE.max) }),
	);
	scroller.scrollTo(
		fractionX * scroller.scrollWidth - current.x,
		fractionY * scroller.scrollHeight - current.y,
	);
	scrollAnchor.capturePosition();
}

export function enablePinchZoom(onZoomChange: (zoom: number) => void): void {
	let pinch: Pinch | null = null;
	function updatePinch(event: TouchEvent): void {
		const previous = pinch;
		pinch = measurePinch(event);
		if (previous && !pinch) onZoomChange(useViewerState.getState().zoom);
		if (!previous || !pinch || event.type !== "touchmove") return;
		if (event.cancelable) event.preventDefault();
		applyPinch(previous, pinch);
	}
	for (const type of ["touchstart", "touchmove", "touchend", "touchcancel"] as const)
		scroller.addEventListener(type, updatePinch, { passive: type !== "touchmove" });
}
