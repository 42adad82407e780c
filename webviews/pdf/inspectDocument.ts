import type { PDFDocumentLoadingTask, PDFDocumentProxy } from "pdfjs-dist/types/src/display/api";
import type { PdfInspection } from "@/shared/pdf/messages";
import { createPageExtractor } from "./extractPage";
import { hasReadableText } from "./model/readableText";

// Bounds the time spent on a long scan. The samples are spread over the whole file.
const MAX_SAMPLED_PAGE_COUNT = 20;

async function hasTextPage(pdf: PDFDocumentProxy): Promise<boolean> {
	const extractPage = createPageExtractor(pdf);
	const stride = Math.ceil(pdf.numPages / MAX_SAMPLED_PAGE_COUNT);
	for (let pageIndex = 0; pageIndex < pdf.numPages; pageIndex += stride) {
		if (hasReadableText((await extractPage(pageIndex)).paragraphs)) return true;
	}
	return false;
}

export async function inspectDocument(loadingTask: PDFDocumentLoadingTask): Promise<PdfInspection> {
	try {
		const pdf = await loadingTask.promise;
		// Rejects when the page tree is empty or broken.
		await pdf.getPage(1);
		const fields: Record<string, { type?: string }[]> = (await pdf.getFieldObjects()) ?? {};
		// A name without a typed widget is only the parent of other fields.
		const fieldCount = Object.values(fields).filter((widgets) => widgets.some(({ type }) => type)).length;
		return { outcome: "readable", pageCount: pdf.numPages, fieldCount, hasText: await hasTextPage(pdf) };
	} catch (error) {
		return {
			outcome: error instanceof Error && error.name === "PasswordException" ? "protected" : "damaged",
		};
	} finally {
		await loadingTask.destroy();
	}
}
