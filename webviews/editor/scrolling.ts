import { Plugin, PluginKey, type PluginView } from "@tiptap/pm/state";
import type { EditorView } from "@tiptap/pm/view";
import { obstructionsStore } from "./pageSettings";
import { type Band, findVisibleBand } from "./visibleBand";

const LINE_MARGIN = 12;

/** Its state counts the transactions that asked to scroll to the selection. */
const scrollRequestsKey = new PluginKey<number>("scrollRequests");

export function getScroller(view: EditorView): HTMLElement {
	return view.dom.parentElement as HTMLElement;
}

function getVisibleBand(view: EditorView): Band {
	const column = (view.dom.firstElementChild ?? view.dom).getBoundingClientRect();
	return findVisibleBand(getScroller(view).clientHeight, column, obstructionsStore.getState());
}

/** Scrolls by the shortest distance that puts the line at `position` inside the visible band. */
export function scrollToPosition(view: EditorView, position: number): void {
	const band = getVisibleBand(view);
	const line = view.coordsAtPos(position);
	const spareHeight = band.bottom - band.top - (line.bottom - line.top);
	const margin = Math.min(LINE_MARGIN, spareHeight / 2);
	const overflowBelow = Math.max(0, line.bottom + margin - band.bottom);
	const overflowAbove = Math.max(0, band.top + margin - line.top);
	if (overflowBelow !== overflowAbove) getScroller(view).scrollTop += overflowBelow - overflowAbove;
}

function observeVisibleBand(view: EditorView): PluginView {
	const scroller = getScroller(view);
	let previousBand: Band = { top: 0, bottom: Number.POSITIVE_INFINITY };
	let previousWidth = 0;
	let caretScrollTop: number | null = null;

	function scrollToCaret(): void {
		scrollToPosition(view, view.state.selection.head);
		caretScrollTop = scroller.scrollTop;
	}

	/** Pads the text, so that its first and last lines can scroll into the band. */
	function updateInsets(): void {
		const band = getVisibleBand(view);
		scroller.style.setProperty("--inset-top", `${band.top}px`);
		scroller.style.setProperty("--inset-bottom", `${scroller.clientHeight - band.bottom}px`);
		// A band that only grows taller hides nothing, so the writer's scroll position is kept.
		const hasShrunk = band.top > previousBand.top || band.bottom < previousBand.bottom;
		// During a rotation the band can be shorter than a line, which leaves the caret clipped once it grows.
		const isFollowingCaret = scroller.scrollTop === caretScrollTop;
		if (hasShrunk || isFollowingCaret || scroller.clientWidth !== previousWidth) scrollToCaret();
		previousBand = band;
		previousWidth = scroller.clientWidth;
	}

	const resizeObserver = new ResizeObserver(updateInsets);
	resizeObserver.observe(scroller);
	const unsubscribe = obstructionsStore.subscribe(updateInsets);
	document.fonts.addEventListener("loadingdone", scrollToCaret);
	return {
		update: (_view, previousState) => {
			if (scrollRequestsKey.getState(view.state) !== scrollRequestsKey.getState(previousState))
				scrollToCaret();
		},
		destroy: () => {
			resizeObserver.disconnect();
			unsubscribe();
			document.fonts.removeEventListener("loadingdone", scrollToCaret);
		},
	};
}

/** Keeps the caret's line clear of the keyboard and of every obstruction. */
export function createScrollingPlugin(): Plugin<number> {
	return new Plugin<number>({
		key: scrollRequestsKey,
		state: {
			init: () => 0,
			apply: (transaction, requestCount) => (transaction.scrolledIntoView ? requestCount + 1 : requestCount),
		},
		// Replaces ProseMirror's scrolling, which ignores obstructions and does nothing without a DOM selection.
		props: { handleScrollToSelection: () => true },
		view: observeVisibleBand,
	});
}
