import { isSameRow } from "./bounds";
import type { PageContent, Paragraph } from "./pageContent";

/** The share of the page's height, at the top and at the bottom, where running headers can be. */
const MARGIN_FRACTION = 0.13;
const PAGE_NUMBER_PATTERN = /^(page )?\d+( of \d+)?$/i;
// These can start or end every page of a paper, and are content.
const QUESTION_PATTERN = /^(question|task|exercise|problem|q) ?\d|^\(?\d+[.)] |\bmarks?\b|\?$/i;

function maskNumbers(text: string): string {
	return text.replace(/\d+/g, "#");
}

/** True when two texts are equal but for one number, which can be the page number. */
function isRepeatedText(first: string, second: string): boolean {
	if (maskNumbers(first) !== maskNumbers(second)) return false;
	const secondNumbers = second.match(/\d+/g) ?? [];
	return (first.match(/\d+/g) ?? []).filter((number, index) => number !== secondNumbers[index]).length <= 1;
}

function isRunningHeader(
	{ text, bounds }: Paragraph,
	page: PageContent,
	nearbyPages: PageContent[],
): boolean {
	const margin = page.height * MARGIN_FRACTION;
	if ((bounds.bottom > margin && bounds.top < page.height - margin) || QUESTION_PATTERN.test(text))
		return false;
	if (!/\p{L}/u.test(text) && !PAGE_NUMBER_PATTERN.test(text)) return false;
	return nearbyPages.some(({ paragraphs }) =>
		paragraphs.some((other) => isSameRow(other.bounds, bounds) && isRepeatedText(other.text, text)),
	);
}

/** Marks margin text that `nearbyPages` repeat at the same height, and moves it to the end of the page. */
export function markRunningHeaders(page: PageContent, nearbyPages: PageContent[]): PageContent {
	const headers = new Set(
		page.paragraphs.filter((paragraph) => isRunningHeader(paragraph, page, nearbyPages)),
	);
	return {
		...page,
		paragraphs: [
			...page.paragraphs.filter((paragraph) => !headers.has(paragraph)),
			...Array.from(headers, (paragraph) => ({ ...paragraph, role: "marginal" as const })),
		],
	};
}
