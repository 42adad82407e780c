import { splitSentences } from "@/shared/text/sentences";
import { findSpans, findWords } from "@/shared/text/words";

/** Tokens that are context for the language model but are never suggested. */
export const MARKERS = {
	unknownWord: "<unknown>",
	unknownName: "<name>",
	sentenceStart: "<start>",
	possessive: "<possessive>",
	number: "<number>",
	comma: "<comma>",
	hyphen: "<hyphen>",
	openingQuote: "<quote>",
	closingQuote: "</quote>",
	clauseBreak: "<break>",
} as const;

const SYMBOL_PATTERN = /\d+(?:[.,:]\d+)*|[,;:(—–"“”-]/g;

export function isMarker(token: string): boolean {
	return token.startsWith("<");
}

function classifySymbol(symbol: string, previousCharacter: string): string {
	const isAfterSpace = previousCharacter.trim() === "";
	if (symbol === ",") return MARKERS.comma;
	if (symbol === "-" && !isAfterSpace) return MARKERS.hyphen;
	if ('"“”'.includes(symbol)) return isAfterSpace ? MARKERS.openingQuote : MARKERS.closingQuote;
	return /\d/.test(symbol) ? MARKERS.number : MARKERS.clauseBreak;
}

function findMarkers(sentence: string, start: number, end: number): string[] {
	const gap = sentence.slice(start, end);
	if (gap === " ") return [];
	return findSpans(gap, SYMBOL_PATTERN).map((symbol) =>
		classifySymbol(symbol.text, sentence.charAt(start + symbol.start - 1)),
	);
}

/** Splits text into words, as they are written, and markers. Training and prediction both use it. */
export function tokeniseText(text: string): string[] {
	const tokens: string[] = [];
	for (const { text: sentence } of splitSentences(text)) {
		tokens.push(MARKERS.sentenceStart);
		let offset = 0;
		for (const word of findWords(sentence)) {
			tokens.push(...findMarkers(sentence, offset, word.start), word.text);
			offset = word.end;
		}
		tokens.push(...findMarkers(sentence, offset, sentence.length));
	}
	return tokens;
}

/** Tokenises text that a word is about to follow, so a finished sentence is followed by a sentence start. */
export function tokeniseTextBeforeWord(text: string): string[] {
	return tokeniseText(`${text}x`).slice(0, -1);
}
