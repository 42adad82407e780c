import type { RichTextNode } from "@/db/schema/richText";
import { i18next } from "@/locales/i18n";
import type { PageLayout } from "@/platform/Printer";
import type { EmbeddedPicture } from "../text/EmbeddedPicture";
import { createPageLayout, getDefaultPaperSize } from "./paper";

/** The content of a printout, a PDF or a Word file. */
export interface OutputDocument {
	title: string;
	body: RichTextNode;
	pictures: readonly EmbeddedPicture[];
	/** A `doc` node that fills a page of its own before `body`. */
	coverSheet?: RichTextNode;
	/** Repeated at the top of every page, in any script. Three lines fit. */
	headerText?: string;
	isDoubleSpaced?: boolean;
	/** Pages that follow `body`, with the same header and page numbers. Only a PDF includes them. */
	appendixPdf?: Uint8Array;
}

/** The look that every output format shares. Lengths are in points. */
export const OUTPUT_STYLE = {
	fontFamily: "Arial",
	fontSize: 12,
	headingSizes: [20, 16, 13],
	marginFontSize: 10,
	paragraphGap: 8,
	headingGap: 14,
	listIndent: 28,
	cellPadding: 5,
	pageMargin: 72,
	headerCellColour: "#EEEEEE",
} as const;

export function getDocumentPageLayout(regionCode: string | null): PageLayout {
	return createPageLayout(getDefaultPaperSize(regionCode), "portrait", OUTPUT_STYLE.pageMargin);
}

export function formatPageLabel(pageNumber: number | string, pageCount: number | string): string {
	return i18next.t("files:pageLabel", { pageNumber, pageCount });
}
