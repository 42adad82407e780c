import type { PDFDocumentProxy, PDFPageProxy, TextContent } from "pdfjs-dist/types/src/display/api";
import { getFrameBounds } from "./model/bounds";
import { isTickField } from "./model/locateFields";
import type { PageContent } from "./model/pageContent";
import { buildParagraphs } from "./model/paragraphs";
import { markRunningHeaders } from "./model/runningHeaders";
import { collectTextRuns } from "./model/textRuns";
import { collectFields } from "./model/widgets";

// Books alternate their left and right headers, so a header can repeat only two pages away.
const NEARBY_PAGE_OFFSETS = [-2, -1, 1, 2];

/** Replaces `getTextContent`, which iterates a ReadableStream asynchronously and so throws in WebKit. */
async function readTextContent(page: PDFPageProxy): Promise<Pick<TextContent, "items" | "styles">> {
	const stream: ReadableStream<TextContent> = page.streamTextContent({ includeMarkedContent: true });
	const reader = stream.getReader();
	const chunks: TextContent[] = [];
	for (let result = await reader.read(); !result.done; result = await reader.read())
		chunks.push(result.value);
	return {
		items: chunks.flatMap((chunk) => chunk.items),
		styles: Object.assign({}, ...chunks.map((chunk) => chunk.styles)),
	};
}

/** Extracts one page without marking its running headers. */
async function extractPage(pdf: PDFDocumentProxy, pageIndex: number): Promise<PageContent> {
	const page = await pdf.getPage(pageIndex + 1);
	const viewport = page.getViewport({ scale: 1 / page.userUnit });
	const [textContent, structTree, annotations] = await Promise.all([
		readTextContent(page),
		page.getStructTree(),
		page.getAnnotations(),
	]);
	const runs = collectTextRuns(textContent, structTree, (x, y) => viewport.convertToViewportPoint(x, y));
	const fields = collectFields(annotations, pageIndex, viewport);
	const fieldAreas = fields.map((field) => ({
		bounds: getFrameBounds(field, viewport),
		isTick: isTickField(field),
	}));
	return {
		width: viewport.width,
		height: viewport.height,
		paragraphs: buildParagraphs(runs, fieldAreas),
		fields,
	};
}

/** A damaged page counts as a blank A4 page, so that the rest of the file stays readable. */
function createBlankPage(pageIndex: number, error: unknown): PageContent {
	console.warn(`Failed to extract pageIndex ${pageIndex}`, error);
	return { width: 595, height: 842, paragraphs: [], fields: [] };
}

/** Returns a function that extracts a page on demand and marks its running headers. */
export function createPageExtractor(pdf: PDFDocumentProxy): (pageIndex: number) => Promise<PageContent> {
	const cache: Promise<PageContent>[] = [];
	function extractOnce(pageIndex: number): Promise<PageContent> {
		cache[pageIndex] ??= extractPage(pdf, pageIndex).catch((error) => createBlankPage(pageIndex, error));
		return cache[pageIndex];
	}
	return async (pageIndex) => {
		const nearbyIndexes = NEARBY_PAGE_OFFSETS.map((offset) => pageIndex + offset).filter(
			(index) => index >= 0 && index < pdf.numPages,
		);
		return markRunningHeaders(
			await extractOnce(pageIndex),
			await Promise.all(nearbyIndexes.map(extractOnce)),
		);
	};
}
