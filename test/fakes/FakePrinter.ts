export class FakePrinter {
	htmlJobs = [];
	printedPdfs = [];
	fileJobs = [];
	/** The bytes that `printToFile` returns. */
	renderedPdf = new Uint8Array();

	async printHtml(job) {
		this.htmlJobs.push(job);
	}

	async printPdf(pdfBytes) {
		this.printedPdfs.push(pdfBytes);
	}

	async printToFile(job) {
		this.fileJobs.push(job);
		return this.renderedPdf;
	}
}
