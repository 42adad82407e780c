import type { ReadingPosition } from "@/db/schema/worksheets";
import type { Direction, Sentence } from "@/shared/pdf/messages";
import { splitSentences } from "@/shared/text/sentences";
import type { Paragraph } from "./pageContent";

interface PagedText {
	pageCount: number;
	loadPage(pageIndex: number): Promise<{ paragraphs: Pick<Paragraph, "text" | "role">[] }>;
}

export function listSentences(paragraphText: string, pageIndex: number, paragraphIndex: number): Sentence[] {
	return splitSentences(paragraphText).map(({ text, start, end }) => ({
		text,
		start,
		end,
		pageIndex,
		paragraphIndex,
	}));
}

function comparePosition(sentence: Sentence, characterOffset: number, position: ReadingPosition): number {
	return (
		sentence.pageIndex - position.pageIndex ||
		sentence.paragraphIndex - position.paragraphIndex ||
		characterOffset - position.characterOffset
	);
}

/** Loads only the pages between `position` and the result. Skips running headers. */
export async function findSentence(
	{ pageCount, loadPage }: PagedText,
	position: ReadingPosition,
	direction: Direction,
): Promise<Sentence | null> {
	for (let { pageIndex } = position; pageIndex >= 0 && pageIndex < pageCount; pageIndex += direction) {
		const { paragraphs } = await loadPage(pageIndex);
		const sentences = paragraphs.flatMap(({ text, role }, paragraphIndex) =>
			role === "marginal" ? [] : listSentences(text, pageIndex, paragraphIndex),
		);
		const sentence =
			direction === 1
				? sentences.find((candidate) => comparePosition(candidate, candidate.end, position) > 0)
				: sentences.findLast((candidate) => comparePosition(candidate, candidate.start, position) < 0);
		if (sentence) return sentence;
	}
	return null;
}
