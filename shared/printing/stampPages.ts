import { PDFDocument, type PDFEmbeddedPage, StandardFonts } from "@cantoo/pdf-lib";
import { appendPages } from "./appendPages";
import { formatPageLabel, OUTPUT_STYLE } from "./OutputDocument";

/** Embeds the top margin of the first page of `headerPdf`. */
async function embedHeader(pdf: PDFDocument, headerPdf: Uint8Array): Promise<PDFEmbeddedPage> {
	const page = (await PDFDocument.load(headerPdf)).getPage(0);
	const { width, height } = page.getSize();
	return pdf.embedPage(page, {
		left: 0,
		right: width,
		top: height,
		bottom: height - OUTPUT_STYLE.pageMargin,
	});
}

/** Draws "Page 1 of 6", and the header if given, in the margins of every page of both files. The system renderers cannot. */
export async function stampPages(
	bodyPdf: Uint8Array,
	headerPdf: Uint8Array | undefined,
	appendixPdf: Uint8Array | undefined,
): Promise<Uint8Array> {
	const pdf = await PDFDocument.load(bodyPdf, { updateMetadata: false });
	if (appendixPdf) await appendPages(pdf, appendixPdf);
	const font = await pdf.embedFont(StandardFonts.Helvetica);
	const header = headerPdf && (await embedHeader(pdf, headerPdf));
	const size = OUTPUT_STYLE.marginFontSize;
	const pages = pdf.getPages();
	for (const [index, page] of pages.entries()) {
		const label = formatPageLabel(index + 1, pages.length);
		const x = (page.getWidth() - font.widthOfTextAtSize(label, size)) / 2;
		page.drawText(label, { x, y: OUTPUT_STYLE.pageMargin / 2, font, size });
		if (header)
			page.drawPage(header, { x: (page.getWidth() - header.width) / 2, y: page.getHeight() - header.height });
	}
	return pdf.save({ useObjectStreams: false });
}
