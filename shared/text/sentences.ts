import { findSpans, hasAlphanumeric, type TextSpan } from "./words";

const ABBREVIATIONS = new Set(
	"mr mrs ms mx dr st prof rev capt sgt lt col jr sr mt vs approx dept ltd inc pp vol cf".split(" "),
);
const CLOSING_MARKS = "\"'”’»)]";
const OPENING_MARKS_PATTERN = /^["'“‘«([]+/;
const LIST_MARKER_PATTERN = /^(\d{1,3}|[a-z]|[ivx]{1,4})$/i;
// One letter, or letters joined by full stops: "J", "e.g", "U.S", "a.m".
const INITIALS_PATTERN = /^(\p{L}\.)*\p{L}$/u;

function trimClosingMarks(token: string): string {
	let end = token.length;
	while (end > 0 && CLOSING_MARKS.includes(token.charAt(end - 1))) end--;
	return token.slice(0, end);
}

/** Decides whether a whitespace-delimited `token` ends a sentence when a space follows it. */
function isSentenceEnd(token: string, isFirstInLine: boolean): boolean {
	const bareToken = trimClosingMarks(token);
	if (/[?!]$/.test(bareToken)) return true;
	if (!bareToken.endsWith(".") || bareToken.endsWith("...")) return false;
	const stem = bareToken.slice(0, -1).replace(OPENING_MARKS_PATTERN, "");
	if (isFirstInLine && LIST_MARKER_PATTERN.test(stem)) return false;
	if (stem.toUpperCase() === "I") return true;
	return !INITIALS_PATTERN.test(stem) && !ABBREVIATIONS.has(stem.toLowerCase());
}

interface Sentence extends TextSpan {
	/** False when only the end of the line or of the text ended it. */
	isTerminated: boolean;
}

/** Splits text into trimmed sentences. A line break always ends one. Spans without a word are omitted. */
export function splitSentences(text: string): Sentence[] {
	const sentences: Sentence[] = [];
	for (const line of findSpans(text, /[^\n]+/g)) {
		const tokens = findSpans(line.text, /\S+/g);
		let start: number | null = null;
		for (const [index, token] of tokens.entries()) {
			start ??= line.start + token.start;
			const isTerminated = isSentenceEnd(token.text, index === 0);
			if (!isTerminated && index < tokens.length - 1) continue;
			const end = line.start + token.end;
			sentences.push({ text: text.slice(start, end), start, end, isTerminated });
			start = null;
		}
	}
	return sentences.filter((sentence) => hasAlphanumeric(sentence.text));
}

/** Returns the sentence that the last character of `textBeforeCaret`, a space or line break, has just completed. */
export function extractCompletedSentence(textBeforeCaret: string): TextSpan | null {
	if (!/^\S\s$/.test(textBeforeCaret.slice(-2))) return null;
	const sentence = splitSentences(textBeforeCaret).at(-1);
	if (sentence?.end !== textBeforeCaret.length - 1) return null;
	// A line break also confirms an abbreviation or an ellipsis as the end.
	const isConfirmedByLineBreak =
		textBeforeCaret.endsWith("\n") && /[.…]$/.test(trimClosingMarks(sentence.text));
	return sentence.isTerminated || isConfirmedByLineBreak ? sentence : null;
}

/** Decides whether a word written after `textBefore` begins a sentence. */
export function isSentenceStart(textBefore: string): boolean {
	const line = textBefore.slice(textBefore.lastIndexOf("\n") + 1);
	const lastSentence = splitSentences(line).at(-1);
	if (!lastSentence || lastSentence.isTerminated) return true;
	return /[.)]$/.test(lastSentence.text) && LIST_MARKER_PATTERN.test(lastSentence.text.slice(0, -1));
}
