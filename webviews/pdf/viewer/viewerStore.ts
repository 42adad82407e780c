import type { PDFDocumentProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import { create } from "zustand";
import type { AnswerBox } from "@/db/schema/worksheets";
import type { ViewerState } from "@/shared/pdf/messages";
import type { PageContent, PageSize } from "../model/pageContent";

/** An open PDF, or the HTML of a Word file as one long page. */
export interface ViewerSource {
	content: { pdf: PDFDocumentProxy } | { html: string };
	pageCount: number;
	/** Assumed for pages that have not loaded. */
	defaultPageSize: PageSize;
	/** Also adds the page to the store's `pages`. */
	loadPage(pageIndex: number): Promise<PageContent>;
}

interface PageState {
	pages: Record<number, PageContent>;
	/** Only these pages have a canvas. */
	mountedPageIndexes: number[];
	/** This page has its overlays before it scrolls into view, so that they can be measured. */
	targetPageIndex: number;
	viewportWidth: number;
}

/** The app sends a complete ViewerState before it opens a file. */
export const useViewerState = create<ViewerState>(() => ({}) as ViewerState);

export const usePageState = create<PageState>(() => ({
	pages: {},
	mountedPageIndexes: [],
	targetPageIndex: 0,
	viewportWidth: innerWidth,
}));

export function filterBoxes(answerBoxes: AnswerBox[], pageIndex: number): AnswerBox[] {
	return answerBoxes.filter((box) => box.pageIndex === pageIndex);
}
