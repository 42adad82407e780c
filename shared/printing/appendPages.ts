import { degrees, grayscale, PDFDocument, type PDFEmbeddedPage } from "@cantoo/pdf-lib";
import { getQuarterTurns, getVisibleArea } from "../pdf/pageGeometry";
import { flattenAnnotations } from "./flattenAnnotations";

// In points: the least that clears a three-line header and the page label.
const MARGINS = { top: 62, bottom: 50, side: 18 };

function addFramedPage(pdf: PDFDocument, source: PDFEmbeddedPage, quarterTurns: number): void {
	const [width, height] =
		quarterTurns % 2 === 0 ? [source.width, source.height] : [source.height, source.width];
	const portrait = pdf.getPage(0).getSize();
	const page = pdf.addPage(
		width > height ? [portrait.height, portrait.width] : [portrait.width, portrait.height],
	);
	const scale = Math.min(
		(page.getWidth() - 2 * MARGINS.side) / width,
		(page.getHeight() - MARGINS.top - MARGINS.bottom) / height,
	);
	const frame = {
		x: (page.getWidth() - width * scale) / 2,
		y: page.getHeight() - MARGINS.top - height * scale,
		width: width * scale,
		height: height * scale,
	};
	// Each clockwise turn moves the source's origin to the next corner: top left, top right, bottom right.
	const isOriginAtRight = quarterTurns >= 2;
	const isOriginAtTop = quarterTurns === 1 || quarterTurns === 2;
	page.drawPage(source, {
		x: frame.x + (isOriginAtRight ? frame.width : 0),
		y: frame.y + (isOriginAtTop ? frame.height : 0),
		xScale: scale,
		yScale: scale,
		rotate: degrees(-90 * quarterTurns),
	});
	page.drawRectangle({ ...frame, borderColor: grayscale(0.7), borderWidth: 0.5 });
}

/** Appends the pages of `appendixPdf` on the paper size of `pdf`, scaled so that a header and footer cover none of their content. */
export async function appendPages(pdf: PDFDocument, appendixPdf: Uint8Array): Promise<void> {
	// The empty password opens a file that has only an owner password.
	const pages = (await PDFDocument.load(appendixPdf, { password: "" })).getPages();
	for (const page of pages) flattenAnnotations(page);
	const boundingBoxes = pages
		.map(getVisibleArea)
		.map(({ x, y, width, height }) => ({ left: x, bottom: y, right: x + width, top: y + height }));
	const embeddedPages = await pdf.embedPages(pages, boundingBoxes);
	const quarterTurns = pages.map(getQuarterTurns);
	for (const [index, page] of embeddedPages.entries()) addFramedPage(pdf, page, quarterTurns[index] ?? 0);
}
