/** UTF-16 offsets into a string. `end` is exclusive. */
export interface TextRange {
	start: number;
	end: number;
}

export interface TextSpan extends TextRange {
	text: string;
}

const WORD_PATTERN = /\p{L}[\p{L}\p{M}]*(?:['’]\p{L}[\p{L}\p{M}]*)*/gu;
const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;
const COUNTED_WORD_PATTERN = /[\p{L}\p{N}]\S*/gu;

/** `pattern` must be global and must not match "". Unlike `matchAll`, this does not copy the pattern on each call. */
export function findSpans(text: string, pattern: RegExp): TextSpan[] {
	const spans: TextSpan[] = [];
	for (let match = pattern.exec(text); match; match = pattern.exec(text))
		spans.push({ text: match[0], start: match.index, end: pattern.lastIndex });
	return spans;
}

/** Finds the words that prediction and spelling work on: runs of letters with inner apostrophes. */
export function findWords(text: string): TextSpan[] {
	return findSpans(text, WORD_PATTERN);
}

/** The lookup form of a word: composed, lowercase, with straight apostrophes. */
export function normaliseWord(word: string): string {
	return word.normalize("NFC").toLowerCase().replaceAll("’", "'");
}

export function hasAlphanumeric(text: string): boolean {
	return ALPHANUMERIC_PATTERN.test(text);
}

/** Counts as word processors do: each whitespace-separated token that has a letter or a digit. */
export function countWords(text: string): number {
	return text.match(COUNTED_WORD_PATTERN)?.length ?? 0;
}
