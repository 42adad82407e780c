import { isSentenceStart } from "./sentences";
import type { CaretContext, InsertionSource } from "./TextTarget";

/** Replaces the selection, widened by both counts, with `text`. The caret ends after `text`. */
export interface InsertionPlan {
	deleteBeforeCount: number;
	deleteAfterCount: number;
	text: string;
	/** True when `text` ends in a space that the writer did not type. */
	hasAutoSpace: boolean;
}

const PARTIAL_WORD_PATTERN = /\p{L}[\p{L}\p{M}'’]*$/u;
const WORD_REMAINDER_PATTERN = /^[\p{L}\p{M}]+/u;
const CLOSING_PUNCTUATION_PATTERN = /^[.,!?;:…)\]”’%]/;
// The start of the text, whitespace, an opening mark, or a hyphen or slash that joins two words.
const NO_SPACE_NEEDED_PATTERN = /(?:^|\s|[([“‘]|(?:^|[\s([])["']|\S[-/])$/;
const PRONOUN_I_PATTERN = /^i(?=$|\s|['’](?:m|d|ll|ve)\b)/;

/** Returns the letters before the caret that a prediction completes and replaces. */
export function getPartialWord(textBefore: string): string {
	return PARTIAL_WORD_PATTERN.exec(textBefore.slice(textBefore.lastIndexOf(" ") + 1))?.[0] ?? "";
}

/** Leaves a first word with capitals of its own, such as "pH", unchanged. */
function capitaliseFirstWord(text: string): string {
	return /^\S*\p{Lu}/u.test(text) ? text : text.replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
}

/** Returns `text` with the capitals of `partialWord`, of a sentence start and of "I". Names keep their own. */
export function matchCapitals(text: string, partialWord: string, textBeforeWord: string): string {
	if (/^\p{Lu}{2,}$/u.test(partialWord)) return text.toUpperCase();
	const needsCapital =
		/^\p{Lu}/u.test(partialWord) || PRONOUN_I_PATTERN.test(text) || isSentenceStart(textBeforeWord);
	return needsCapital ? capitaliseFirstWord(text) : text;
}

/** Decides whether `text` attaches to the word before it. A straight quote does when one is open in the line. */
function startsWithClosingMark(text: string, textBefore: string): boolean {
	if (!text.startsWith('"')) return CLOSING_PUNCTUATION_PATTERN.test(text);
	const line = textBefore.slice(textBefore.lastIndexOf("\n") + 1);
	return line.split('"').length % 2 === 0;
}

function planKeyInsertion(context: CaretContext, key: string, hasAutoSpace: boolean): InsertionPlan {
	const { textBefore, textAfter } = context;
	const replacesAutoSpace =
		hasAutoSpace && textBefore.endsWith(" ") && (key === " " || startsWithClosingMark(key, textBefore));
	// In front of a word, the space moves after the punctuation instead of disappearing.
	const text = replacesAutoSpace && /^[\p{L}\p{N}]/u.test(textAfter) ? `${key.trimEnd()} ` : key;
	return {
		deleteBeforeCount: replacesAutoSpace ? 1 : 0,
		deleteAfterCount: 0,
		text,
		hasAutoSpace: /\S $/.test(text),
	};
}

/**
 * Computes the edit that inserts `text` at the caret.
 * `hasAutoSpace` is the previous plan's value while the text and caret are unchanged since, and otherwise false.
 */
export function planInsertion(
	context: CaretContext,
	text: string,
	source: InsertionSource,
	hasAutoSpace = false,
): InsertionPlan {
	if (source === "key") return planKeyInsertion(context, text, hasAutoSpace);

	const partialWord = source === "prediction" ? getPartialWord(context.textBefore) : "";
	const wordRemainder = (partialWord && WORD_REMAINDER_PATTERN.exec(context.textAfter)?.[0]) || "";
	// Letters after the caret are replaced only when they belong to `text`. Otherwise they are the next word.
	const remainderLength = text.toLowerCase().endsWith(wordRemainder.toLowerCase()) ? wordRemainder.length : 0;
	const textBefore = context.textBefore.slice(0, context.textBefore.length - partialWord.length);
	const textAfter = context.textAfter.slice(remainderLength);

	const closesUp = startsWithClosingMark(text, textBefore) || text.startsWith("\n");
	const leadingSpace = closesUp || NO_SPACE_NEEDED_PATTERN.test(textBefore) ? "" : " ";
	const trailingSpace = startsWithClosingMark(textAfter, textBefore) || text.endsWith("\n") ? "" : " ";
	return {
		deleteBeforeCount: partialWord.length + (closesUp && textBefore.endsWith(" ") ? 1 : 0),
		deleteAfterCount: remainderLength + (textAfter.startsWith(" ") ? 1 : 0),
		text: leadingSpace + matchCapitals(text, partialWord, textBefore) + trailingSpace,
		hasAutoSpace: trailingSpace !== "",
	};
}
