import type { Node } from "@tiptap/pm/model";
import type { EditorState } from "@tiptap/pm/state";
import { extractCompletedSentence, splitSentences } from "@/shared/text/sentences";
import type { TextSpan } from "@/shared/text/words";
import { listTextBlocks, type PositionRange } from "./documentText";

export interface SentenceRange extends PositionRange {
	text: string;
}

// Bounds the work of one keystroke in a very long paragraph.
const MAX_SENTENCE_LENGTH = 3000;

function toSentenceRange({ text, start, end }: TextSpan, offset: number): SentenceRange {
	return { text, from: offset + start, to: offset + end };
}

/** Returns the sentences that the spaces and line breaks inside `insertedRange` complete. */
export function findCompletedSentences(doc: Node, insertedRange: PositionRange): SentenceRange[] {
	return listTextBlocks(doc, insertedRange).flatMap(({ text, start }) => {
		const line = `${text}\n`;
		const insertedStart = Math.max(0, insertedRange.from - start);
		const spaces = line.slice(insertedStart, insertedRange.to - start).matchAll(/\s/g);
		return Array.from(spaces).flatMap((space) => {
			const end = insertedStart + space.index + 1;
			const offset = Math.max(0, end - MAX_SENTENCE_LENGTH);
			const sentence = extractCompletedSentence(line.slice(offset, end));
			return sentence ? [toSentenceRange(sentence, start + offset)] : [];
		});
	});
}

/** Returns the last sentence before the caret in its paragraph, unless it has a terminator. */
export function findUnterminatedSentence({ doc, selection }: EditorState): SentenceRange | undefined {
	const [block] = listTextBlocks(doc, selection);
	const sentence = block && splitSentences(block.text.slice(0, selection.from - block.start)).at(-1);
	return block && sentence?.isTerminated === false ? toSentenceRange(sentence, block.start) : undefined;
}

function listSentences(doc: Node, range: PositionRange): SentenceRange[] {
	return listTextBlocks(doc, range).flatMap(({ text, start }) => {
		const offset = Math.max(0, range.from - start);
		return splitSentences(text.slice(offset, range.to - start)).map((sentence) =>
			toSentenceRange(sentence, start + offset),
		);
	});
}

/** Returns the selection, or the sentences from the caret's onward, or all of them when the caret is at the end. */
export function findSentencesToRead({ doc, selection }: EditorState): SentenceRange[] {
	const selectedSentences = listSentences(doc, selection);
	if (selectedSentences.length > 0) return selectedSentences;
	const sentences = listSentences(doc, { from: 0, to: doc.content.size });
	const isCaretAtEnd = sentences.every((sentence) => sentence.to <= selection.from);
	return isCaretAtEnd ? sentences : sentences.filter((sentence) => sentence.to >= selection.from);
}
