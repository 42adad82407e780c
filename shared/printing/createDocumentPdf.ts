import type { PlatformServices } from "@/platform/PlatformServices";
import type { PageLayout, Printer } from "@/platform/Printer";
import { type Task, yieldProgress } from "../tasks/task";
import { renderDocumentHtml, renderHeaderHtml } from "./documentHtml";
import { getDocumentPageLayout, type OutputDocument } from "./OutputDocument";

/** The system renderer has fonts for every script, whereas the standard PDF fonts cover only Latin-1. */
function renderHeaderPdf(printer: Printer, headerText: string, bodyPage: PageLayout): Promise<Uint8Array> {
	const page = { ...bodyPage, margin: 0 };
	return printer.printToFile({ html: renderHeaderHtml(headerText, page), page });
}

/** Returns a page-numbered PDF with selectable text, on the region's paper size. */
export async function createDocumentPdf(
	{ printer, regionCode }: Pick<PlatformServices, "printer" | "regionCode">,
	output: OutputDocument,
	task: Task = {},
): Promise<Uint8Array> {
	const page = getDocumentPageLayout(regionCode);
	await yieldProgress(task, 0.2);
	const bodyPdf = await printer.printToFile({ html: renderDocumentHtml(output, page), page });
	const headerPdf = output.headerText ? await renderHeaderPdf(printer, output.headerText, page) : undefined;
	await yieldProgress(task, 0.7);
	// The inline require keeps pdf-lib from being evaluated at start-up.
	const { stampPages }: typeof import("./stampPages") = require("./stampPages");
	return stampPages(bodyPdf, headerPdf, output.appendixPdf);
}
