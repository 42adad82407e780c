function handlesOwnTouches(target: EventTarget): boolean {
	return target instanceof Element && getComputedStyle(target).touchAction === "none";
}

/**
 * On a phone, a view's gesture ends when the finger lifts. Chromium would start an invisible fling, and discard the
 * tap that interrupts it.
 */
export function cancelFlingsOnGestures(): void {
	addEventListener(
		"touchmove",
		(event) => {
			if (event.composedPath().some(handlesOwnTouches)) event.preventDefault();
		},
		{ passive: false },
	);
}
