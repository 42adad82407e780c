import { pageElements, scroller } from "./elements";

/** Keeps the top of the viewport on the same content when pages load, reflow or zoom. WebKit has no `overflow-anchor`. */
class ScrollAnchor {
	private pageIndex = 0;
	private pageFraction = 0;
	private contentHeight = 0;

	capturePosition(): void {
		const { scrollTop } = scroller;
		this.contentHeight = scroller.scrollHeight;
		this.pageIndex = Array.from(pageElements).findLastIndex((element) => element.offsetTop <= scrollTop + 1);
		const page = pageElements[this.pageIndex];
		this.pageFraction = page ? (scrollTop - page.offsetTop) / page.offsetHeight : 0;
	}

	/** Restores the captured position if the layout has changed since, and otherwise captures the current one. */
	synchronisePosition(): void {
		const page = pageElements[this.pageIndex];
		if (page && this.contentHeight !== scroller.scrollHeight)
			scroller.scrollTop = page.offsetTop + this.pageFraction * page.offsetHeight;
		this.capturePosition();
	}
}

export const scrollAnchor = new ScrollAnchor();
