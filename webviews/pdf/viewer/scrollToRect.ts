import { scroller } from "./elements";
import { scrollAnchor } from "./ScrollAnchor";

const MARGIN_PX = 12;

/** `topFraction` is where in the viewport the top of `rect` goes, as far as the whole of it then fits. */
export function scrollToRect(rect: DOMRect, topFraction: number): void {
	const freeHeight = scroller.clientHeight - rect.height - MARGIN_PX;
	scroller.scrollTop +=
		rect.top - Math.max(MARGIN_PX, Math.min(freeHeight, scroller.clientHeight * topFraction));
	scrollAnchor.capturePosition();
}

/** Scrolls only on an axis where part of `rect` is outside the viewport. */
export function ensureRectVisible(rect: DOMRect): void {
	if (rect.left < 0 || rect.right > scroller.clientWidth) scroller.scrollLeft += rect.left - MARGIN_PX;
	if (rect.top < 0 || rect.bottom > scroller.clientHeight - MARGIN_PX) scrollToRect(rect, 0.2);
}
