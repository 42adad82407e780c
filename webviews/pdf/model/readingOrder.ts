import { isSameColumn } from "./bounds";
import type { Paragraph } from "./pageContent";

interface PendingParagraph {
	paragraph: Paragraph;
	unreadAboveCount: number;
}

// Columns whose tops differ by fewer points than this start level.
const LEVEL_TOLERANCE = 12;

function isDirectlyAbove({ bounds: upper }: Paragraph, { bounds: lower }: Paragraph): boolean {
	return upper.bottom < lower.top && isSameColumn(upper, lower);
}

function findHighestReadableIndex(pending: PendingParagraph[]): number {
	const tops = pending.map((entry) => (entry.unreadAboveCount === 0 ? entry.paragraph.bounds.top : Infinity));
	const highestTop = Math.min(...tops);
	return tops.findIndex((top) => top <= highestTop + LEVEL_TOLERANCE);
}

/** Keeps the source order, which follows columns, but defers a paragraph until everything directly above it is read. */
export function sortParagraphs(paragraphs: Paragraph[]): Paragraph[] {
	const pending = paragraphs.map((paragraph) => ({
		paragraph,
		unreadAboveCount: paragraphs.filter((other) => isDirectlyAbove(other, paragraph)).length,
	}));
	const sorted: Paragraph[] = [];
	let index = 0;
	while (pending.length > 0) {
		if (pending[index]?.unreadAboveCount !== 0) index = findHighestReadableIndex(pending);
		for (const { paragraph } of pending.splice(index, 1)) {
			sorted.push(paragraph);
			for (const entry of pending) if (isDirectlyAbove(paragraph, entry.paragraph)) entry.unreadAboveCount--;
		}
	}
	return sorted;
}
