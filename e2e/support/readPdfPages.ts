/** Returns the text of each page. */
export async function readPdfPages(data) {
	const { getDocument } = await import("pdfjs-dist/legacy/build/pdf.mjs");
	const pdf = await getDocument({ data, verbosity: 0 }).promise;
	const pageTexts = [];
	for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
		const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
		pageTexts.push(items.map((item) => item.str).join(""));
	}
	await pdf.destroy();
	return pageTexts;
}
