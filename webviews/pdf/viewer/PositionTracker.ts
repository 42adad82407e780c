import debounce from "lodash.debounce";
import { flushSync } from "react-dom";
import { shallow } from "zustand/shallow";
import type { ReadingPosition } from "@/db/schema/worksheets";
import type { ViewerLocation } from "@/shared/pdf/messages";
import { hasAlphanumeric } from "@/shared/text/words";
import { hasReadableText } from "../model/readableText";
import { findParagraphElement, getVisibleHeight, pageElements, scroller } from "./elements";
import { scrollAnchor } from "./ScrollAnchor";
import { ensureRectVisible, scrollToRect } from "./scrollToRect";
import { usePageState, type ViewerSource } from "./viewerStore";

const MAX_MOUNTED_PAGE_COUNT = 3;
const SETTLE_DELAY_MS = 120;

/** Follows scrolling and resizing: it mounts the pages in view, and keeps the reading position among them. */
export class PositionTracker {
	private pendingRevealCount = 0;
	private viewportHeight = scroller.clientHeight;
	private readonly schedulePositionUpdate = debounce(() => this.movePositionIntoView(), SETTLE_DELAY_MS, {
		maxWait: 3 * SETTLE_DELAY_MS,
	});

	constructor(
		private readonly source: ViewerSource,
		private position: ReadingPosition,
		private readonly onLocationChange: (location: ViewerLocation) => void,
	) {}

	/** Requires the page elements to be rendered. */
	observeViewport(): void {
		const observer = new ResizeObserver(() => this.handleViewportChange());
		for (const element of [scroller, ...scroller.children]) observer.observe(element);
		scroller.addEventListener("scroll", () => this.handleViewportChange());
	}

	async setPosition(position: ReadingPosition): Promise<void> {
		this.position = position;
		const { paragraphs } = await this.source.loadPage(position.pageIndex);
		if (position !== this.position) return;
		const hasText =
			"pdf" in this.source.content
				? hasReadableText(paragraphs)
				: paragraphs.some(({ text }) => hasAlphanumeric(text));
		this.onLocationChange({ position, paragraphCount: paragraphs.length, hasText });
	}

	async revealPosition(position = this.position): Promise<void> {
		this.pendingRevealCount++;
		scroller.scrollTop = pageElements[position.pageIndex]?.offsetTop ?? 0;
		scrollAnchor.capturePosition();
		// Mounting comes first, so that drawing the page does not wait for text extraction.
		flushSync(() => this.mountVisiblePages());
		await this.setPosition(position);
		await this.renderOverlays(position.pageIndex);
		this.pendingRevealCount--;
		const paragraph = findParagraphElement(position);
		if (paragraph && position.paragraphIndex > 0 && position === this.position)
			scrollToRect(paragraph.getBoundingClientRect(), 0);
	}

	/** Resolves once the page's paragraphs and fields are in the DOM, whether or not it is in view. */
	async renderOverlays(pageIndex: number): Promise<void> {
		await this.source.loadPage(pageIndex);
		flushSync(() => usePageState.setState({ targetPageIndex: pageIndex }));
		await document.fonts.ready;
	}

	private handleViewportChange(): void {
		const { clientWidth, clientHeight } = scroller;
		// A WebView has no size before its first layout.
		if (clientWidth === 0 || clientHeight === 0) return;
		scrollAnchor.synchronisePosition();
		// When the keyboard or the divider takes space, the current question stays in view.
		const paragraph = findParagraphElement(this.position);
		if (paragraph && clientHeight < this.viewportHeight) ensureRectVisible(paragraph.getBoundingClientRect());
		this.viewportHeight = clientHeight;
		usePageState.setState({ viewportWidth: clientWidth });
		this.mountVisiblePages();
		this.schedulePositionUpdate();
	}

	private mountVisiblePages(): void {
		const indexes = Array.from(pageElements).flatMap((page, index) =>
			getVisibleHeight(page) > 0 ? index : [],
		);
		if (indexes.length === 0) return;
		for (const neighbourIndex of [Math.max(...indexes) + 1, Math.min(...indexes) - 1]) {
			if (indexes.length < MAX_MOUNTED_PAGE_COUNT && pageElements[neighbourIndex])
				indexes.push(neighbourIndex);
		}
		if (!shallow(indexes, usePageState.getState().mountedPageIndexes))
			usePageState.setState({ mountedPageIndexes: indexes });
	}

	private movePositionIntoView(): void {
		const paragraph = findParagraphElement(this.position);
		if (this.pendingRevealCount > 0 || (paragraph && getVisibleHeight(paragraph) > 0)) return;
		const visibleHeights = Array.from(pageElements, getVisibleHeight);
		const pageIndex = visibleHeights.indexOf(Math.max(...visibleHeights));
		const paragraphs = Array.from(pageElements[pageIndex]?.querySelectorAll("[data-paragraph]") ?? []);
		const paragraphIndex = Math.max(
			0,
			paragraphs.findIndex((element) => element.getBoundingClientRect().bottom > 0),
		);
		void this.setPosition({ pageIndex, paragraphIndex, characterOffset: 0 });
	}
}
