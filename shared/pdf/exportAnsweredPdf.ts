import type { Worksheet } from "@/db/schema/worksheets";
import { i18next } from "@/locales/i18n";
import type { FileStore } from "@/platform/FileStore";
import type { FilledPdf, PdfProcessor, PdfTaskOptions } from "./PdfProcessor";

/** Returns a copy of a PDF worksheet with its answers written in. Report `missingCharacters` before handing it over. */
export async function exportAnsweredPdf(
	{ fileStore, pdfProcessor }: { fileStore: FileStore; pdfProcessor: Pick<PdfProcessor, "fillPdf"> },
	{ filePath, fieldValues, answerBoxes }: Worksheet,
	options?: PdfTaskOptions,
): Promise<FilledPdf> {
	const bytes = await fileStore.readBytes(filePath);
	if (Object.keys(fieldValues).length === 0) return { bytes, missingCharacters: [] };
	const labels = i18next.t("filledPdf", { ns: "reader", returnObjects: true });
	return pdfProcessor.fillPdf(bytes, { fieldValues, answerBoxes, labels }, options);
}
