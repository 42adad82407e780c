import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import * as Print from "expo-print";
import type { Printer, PrintJob } from "../Printer";
import { isPrintCancellation } from "./printErrors";

/** `margins` applies on iOS. Android takes its margins from the HTML's `@page` rule. */
function createPageOptions({ html, page }: PrintJob): Print.FilePrintOptions {
	const { width, height, margin } = page;
	const margins = { top: margin, right: margin, bottom: margin, left: margin };
	// Without `textZoom`, Android scales the printed text by the system font size.
	return { html, width, height, margins, textZoom: 100 };
}

async function openPrintDialog(options: Print.PrintOptions): Promise<void> {
	try {
		await Print.printAsync(options);
	} catch (error) {
		if (!isPrintCancellation(error)) throw error;
	}
}

export const printer: Printer = {
	printHtml: (job) =>
		openPrintDialog({
			...createPageOptions(job),
			orientation: job.page.width > job.page.height ? "landscape" : "portrait",
		}),
	printPdf: async (pdfBytes) => {
		// Android resolves when the dialog opens and reads the file later, so it stays in the cache.
		const file = new File(Paths.cache, `${randomUUID()}.pdf`);
		file.create();
		file.write(pdfBytes);
		await openPrintDialog({ uri: file.uri });
	},
	printToFile: async (job) => {
		const { uri } = await Print.printToFileAsync(createPageOptions(job));
		const file = new File(uri);
		const pdfBytes = await file.bytes();
		file.delete();
		return pdfBytes;
	},
};
