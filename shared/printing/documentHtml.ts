import escapeHtml from "escape-html";
import type { PageLayout } from "@/platform/Printer";
import { renderRichTextHtml } from "../html/renderRichTextHtml";
import { OUTPUT_STYLE, type OutputDocument } from "./OutputDocument";
import { createPageCss } from "./paper";

// Word's line spacing multiplies the font's own line height, which is 1.15 for Arial.
const DEFAULT_LINE_HEIGHT = 1.32;
const DOUBLE_LINE_HEIGHT = 2.3;

function renderPage(title: string, page: PageLayout, css: string, bodyHtml: string): string {
	return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>
${createPageCss(page)}
body{margin:0;color:#000;font-family:${OUTPUT_STYLE.fontFamily},Helvetica,sans-serif;font-variant-ligatures:none;overflow-wrap:break-word}
${css}</style></head><body>${bodyHtml}</body></html>`;
}

function createDocumentCss(page: PageLayout, isDoubleSpaced: boolean | undefined): string {
	const { fontSize, headingSizes, paragraphGap, headingGap, listIndent, cellPadding, headerCellColour } =
		OUTPUT_STYLE;
	return `body{font-size:${fontSize}pt;line-height:${DEFAULT_LINE_HEIGHT}}
main{line-height:${isDoubleSpaced ? DOUBLE_LINE_HEIGHT : DEFAULT_LINE_HEIGHT}}
section{break-after:page}
p,h1,h2,h3{margin:0 0 ${paragraphGap}pt;white-space:pre-wrap}
h1,h2,h3{margin-top:${headingGap}pt;break-after:avoid}
${headingSizes.map((size, index) => `h${index + 1}{font-size:${size}pt}`).join("")}
:first-child{margin-top:0}
ol,ul{margin:0;padding-left:${listIndent}pt}
table{width:calc(100% - 1pt);margin-bottom:${paragraphGap}pt;border-collapse:collapse;table-layout:fixed}
tr{break-inside:avoid}
td,th{padding:${cellPadding}pt ${cellPadding}pt 0;border:0.75pt solid #000;font-weight:normal;text-align:left;vertical-align:top}
th{background:${headerCellColour}}
sup,sub{line-height:0}
img{max-width:100%;max-height:${page.height - 2 * page.margin - headingGap}pt;height:auto;object-fit:contain}`;
}

/** Returns the black-on-white page that is printed and exported as a PDF. */
export function renderDocumentHtml(output: OutputDocument, page: PageLayout): string {
	const { title, body, pictures, coverSheet, isDoubleSpaced } = output;
	const coverHtml = coverSheet ? `<section>${renderRichTextHtml(coverSheet, pictures)}</section>` : "";
	const bodyHtml = `${coverHtml}<main>${renderRichTextHtml(body, pictures)}</main>`;
	return renderPage(title, page, createDocumentCss(page, isDoubleSpaced), bodyHtml);
}

/** Returns a page that is empty except for `headerText`, within `OUTPUT_STYLE.pageMargin` of its top edge. */
export function renderHeaderHtml(headerText: string, page: PageLayout): string {
	const { marginFontSize, pageMargin } = OUTPUT_STYLE;
	const css = `body{padding:${pageMargin / 3}pt ${pageMargin / 2}pt 0;font-size:${marginFontSize}pt;line-height:1.2;text-align:center}`;
	return renderPage(headerText, page, css, escapeHtml(headerText));
}
