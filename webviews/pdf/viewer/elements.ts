import type { ReadingPosition } from "@/db/schema/worksheets";

export const scroller = document.getElementById("root") as HTMLElement;

/** A live collection, in page order. */
export const pageElements = scroller.getElementsByTagName("section");

export function findParagraphElement({
	pageIndex,
	paragraphIndex,
}: Pick<ReadingPosition, "pageIndex" | "paragraphIndex">): Element | null {
	return pageElements[pageIndex]?.querySelector(`[data-paragraph="${paragraphIndex}"]`) ?? null;
}

/** The number of CSS pixels of `element`'s height that are inside the viewport. */
export function getVisibleHeight(element: Element): number {
	const { top, bottom } = element.getBoundingClientRect();
	return Math.min(bottom, scroller.clientHeight) - Math.max(top, 0);
}
