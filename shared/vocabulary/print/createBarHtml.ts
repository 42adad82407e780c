import { colord } from "colord";
import escapeHtml from "escape-html";
import { i18next } from "@/locales/i18n";
import { ON_TILE_COLOUR } from "@/ui/tokens/colours";
import { createPageCss } from "../../printing/paper";
import type { BarContent } from "../barContent";
import { formatAgeBand } from "../formatAgeBand";
import {
	getContentSize,
	getTitleFontSize,
	PRINT_METRICS,
	type PrintBlock,
	type PrintStyle,
	paginateBar,
} from "./paginateBar";

export const PRINT_FONT_FAMILY = "Writer";

function createStyleSheet(title: string, { page, fontSize }: PrintStyle): string {
	const metrics = PRINT_METRICS;
	const border = `${metrics.borderWidth}pt solid var(--line)`;
	return `${createPageCss(page)}
*{box-sizing:border-box;margin:0}
body{color:${ON_TILE_COLOUR};font:${fontSize}pt/${metrics.lineHeightEm} "${PRINT_FONT_FAMILY}",sans-serif;font-variant-ligatures:none;overflow-wrap:anywhere;-webkit-text-size-adjust:100%}
.page{position:relative;min-height:${getContentSize(page).height}pt;padding-bottom:${metrics.footerHeight}pt}
.page+.page{page-break-before:always}
header{display:flex;align-items:flex-end}
h1{flex:1;font-size:${getTitleFontSize(title)}pt}
.name{display:flex;width:${metrics.nameFieldWidth}pt;padding:0 0 3pt 12pt;font-size:11pt}
.name::after{content:"";flex:1;margin-left:5pt;border-bottom:0.75pt solid}
section{padding-top:${metrics.blockGap}pt;page-break-inside:avoid}
.heading{display:flex;align-items:baseline}
h2{padding:${metrics.headingPadding}pt ${metrics.headingIndent}pt;border:${border};border-bottom:0;border-radius:9pt 9pt 0 0;background:var(--fill);font-size:1em}
small{flex:none;margin-left:8pt;font-size:10pt}
.grid{border:${border};border-radius:0 9pt 9pt 9pt}
.row{display:flex}
.row+.row{border-top:0.75pt solid var(--line)}
.cell{flex:1;min-width:0;display:flex;align-items:center;justify-content:center;padding:0 ${metrics.cellPaddingEm}em;text-align:center}
.cell+.cell{border-left:0.75pt solid var(--line)}
footer{position:absolute;right:0;bottom:0;left:0;display:flex;justify-content:space-between;font-size:10pt}`;
}

/** A dark shade of the tab's colour. A black-and-white copier drops lines in the pale colour itself. */
function getLineColour(tabColour: string): string {
	return colord({ ...colord(tabColour).toHsl(), s: 55, l: 30 }).toHex();
}

function createBlockHtml({ tab, isContinuation, columnCount, rows }: PrintBlock): string {
	const rowsHtml = rows.map(({ words, height }) => {
		const cells = Array.from(
			{ length: columnCount },
			(_, index) => `<div class="cell">${escapeHtml(words[index] ?? "")}</div>`,
		);
		return `<div class="row" style="min-height:${height}pt">${cells.join("")}</div>`;
	});
	const label = isContinuation ? `<small>${escapeHtml(i18next.t("vocabulary:print.continued"))}</small>` : "";
	return `<section style="--fill:${colord(tab.colour).toHex()};--line:${getLineColour(tab.colour)}">
<div class="heading"><h2>${escapeHtml(tab.name)}</h2>${label}</div>
<div class="grid">${rowsHtml.join("")}</div>
</section>`;
}

function createFooterHtml({ subject, ageBand }: BarContent, pageNumber: number, pageCount: number): string {
	const source = [subject, ageBand && formatAgeBand(ageBand)].filter(Boolean).join(" · ");
	const credit = i18next.t("vocabulary:print.footer", { pageNumber, count: pageCount });
	return `<footer><span>${escapeHtml(source)}</span><span>${escapeHtml(credit)}</span></footer>`;
}

/** Returns a complete HTML document. `fontFaceCss` defines PRINT_FONT_FAMILY. */
export function createBarHtml(bar: BarContent, style: PrintStyle, fontFaceCss: string): string {
	const title = escapeHtml(bar.title);
	const pagesHtml = paginateBar(bar, style).map(
		(blocks, pageIndex, pages) => `<div class="page">
<header><h1>${title}</h1><div class="name">${escapeHtml(i18next.t("vocabulary:print.name"))}</div></header>
${blocks.map(createBlockHtml).join("")}
${createFooterHtml(bar, pageIndex + 1, pages.length)}
</div>`,
	);
	return `<!DOCTYPE html>
<html lang="en">
<head><meta charset="utf-8"><title>${title}</title><style>${fontFaceCss}
${createStyleSheet(bar.title, style)}</style></head>
<body>${pagesHtml.join("")}</body>
</html>`;
}
