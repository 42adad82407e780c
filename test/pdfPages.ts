import { buildParagraphs } from "@/webviews/pdf/model/paragraphs";

/** A run whose characters are each half the font size wide. */
export function createRun(text, x, y, { fontSize = 10, ...properties } = {}) {
	const width = (text.length * fontSize) / 2;
	return { text, x, y, width, fontSize, angle: 0, fontFamily: "serif", hasSpaceBefore: false, ...properties };
}

/** A page of 1,000 by 1,000 points, so that fractions of it are easy to read. */
export function createPage(runs, fields = []) {
	return { width: 1000, height: 1000, paragraphs: buildParagraphs(runs), fields };
}
