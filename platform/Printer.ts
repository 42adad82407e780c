/** Page dimensions in points (1/72 inch), already swapped for landscape. */
export interface PageLayout {
	width: number;
	height: number;
	margin: number;
}

export interface PrintJob {
	/** A complete document with inline images and fonts, whose `@page` rule matches `page`. */
	html: string;
	page: PageLayout;
}

/** The print methods also resolve when the user cancels, so callers announce no success. */
export interface Printer {
	/** Opens the system print dialog. */
	printHtml(job: PrintJob): Promise<void>;
	/** Opens the system print dialog. */
	printPdf(pdfBytes: Uint8Array): Promise<void>;
	/** Renders the job to PDF bytes without a dialog. */
	printToFile(job: PrintJob): Promise<Uint8Array<ArrayBuffer>>;
}
