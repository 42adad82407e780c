import { fromByteArray } from "base64-js";
import type { Printer, PrintJob } from "@/platform/Printer";
import { recordOutput } from "../outputLog";
import { previewOptions } from "../previewOptions";

/** Opens the browser's print dialog for a document, from a hidden frame. */
function openPrintDialog(content: Blob): void {
	// An automated browser has no dialog; tests read the output log.
	if (navigator.webdriver) return;
	const frame = document.createElement("iframe");
	frame.hidden = true;
	frame.src = URL.createObjectURL(content);
	frame.onload = () => frame.contentWindow?.print();
	document.body.append(frame);
}

async function printToFile(job: PrintJob): Promise<Uint8Array<ArrayBuffer>> {
	const response = await fetch(previewOptions.pdfRendererUrl, { method: "POST", body: job.html });
	if (!response.ok)
		throw new Error(`PDF renderer at ${previewOptions.pdfRendererUrl} returned status ${response.status}`);
	return new Uint8Array(await response.arrayBuffer());
}

export const printer: Printer = {
	printHtml: async (job) => {
		recordOutput("printedHtml", job);
		openPrintDialog(new Blob([job.html], { type: "text/html;charset=utf-8" }));
	},
	printPdf: async (pdfBytes) => {
		recordOutput("printedPdfBase64", fromByteArray(pdfBytes));
		openPrintDialog(new Blob([pdfBytes.slice()], { type: "application/pdf" }));
	},
	printToFile,
};
