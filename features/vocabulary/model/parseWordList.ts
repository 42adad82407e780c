import { cleanEntry, removeInvisibleCharacters } from "@/shared/vocabulary/barContent";

export const MAX_LIST_LENGTH = 10_000;

const LINE_BREAK_PATTERN = /[\n\v\f\r\u0085\u2028\u2029]/;
// An empty bullet, a rule, empty spreadsheet cells or a Markdown code fence.
const BLANK_LINE_PATTERN = /^(?:[-–—*_•,;\s]*|```\w*)$/;
// U+F020 to U+F0FF are the Symbol and Wingdings bullets that Word puts on the clipboard.
const SEPARATORS = "\\t;；|•◦▪▫‣⁃·●○■□◆➢➤►✓✔☐\\uF020-\\uF0FF";
const QUOTED_FIELD = ' *"(?:[^"]|"")+"(?= *(?:[,;\\t]|$))';
const FIELD_PATTERN = new RegExp(`${QUOTED_FIELD}|[^${SEPARATORS}]+`, "g");
// A thousands separator, as in "1,000", does not end a field.
const COMMA_FIELD_PATTERN = new RegExp(`${QUOTED_FIELD}|(?:\\d,(?=\\d{3}\\b)|[^,，、${SEPARATORS}])+`, "g");

const TYPED_BULLET_PATTERN = /^\s*(?:[-–—*+>]\s+(?:\[[ x]\]\s)?|o(?:\t| {2}))/;
const ORDINAL_PATTERN =
	/^\s*(?:\(?\d{1,3}(?:[.):](?!\d)|\t| [-–] )|\(?(?:[A-Za-z]|[ivx]+)\)|(?:[a-z]|[ivx]+)\.\s(?!\d))/;
const INLINE_NUMBER_PATTERN = /\s\(?\d{1,3}[.)]\s*(?=\p{L})/gu;
const SENTENCE_STARTER_PATTERN = /^\p{Lu}[^,;\t]*,$/u;

/** Markers that could be part of an entry ("-ing", "3 little pigs", "E. coli") count only when every line has the next one. */
const SEQUENCE_MARKERS: ((lineIndex: number) => string)[] = [
	() => "*",
	(lineIndex) => `${lineIndex + 1} `,
	(lineIndex) => `${lineIndex + 1},`,
	(lineIndex) => `${String.fromCharCode(65 + lineIndex)}.`,
	() => "-",
];

function removeSequenceMarkers(lines: string[]): string[] {
	const getMarker = SEQUENCE_MARKERS.find((getCandidate) =>
		lines.every((line, index) => line.startsWith(getCandidate(index))),
	);
	return getMarker && lines.length > 1
		? lines.map((line, index) => line.slice(getMarker(index).length))
		: lines;
}

/** Removes a leading bullet or ordinal. In a numbered line, further numbers separate entries: "1. ash 2. lava". */
function removeLineMarkers(line: string): string {
	const text = line.replace(TYPED_BULLET_PATTERN, "");
	return ORDINAL_PATTERN.test(text)
		? text.replace(ORDINAL_PATTERN, "").replace(INLINE_NUMBER_PATTERN, "\t")
		: text;
}

function removeQuotes(field: string): string {
	return /^(["“‘']).*["”’']$/.test(field) ? field.slice(1, -1).replaceAll('""', '"').trim() : field;
}

/** Removes the full stop that closes a list ("ash, lava."), unless it may belong to the entry ("e.g."). */
function removeClosingFullStop(entries: string[]): string[] {
	const lastEntry = entries.at(-1) ?? "";
	const otherEntries = entries.slice(0, -1);
	const closesList = /^[^.]+\.$/.test(lastEntry) && !otherEntries.some((entry) => entry.endsWith("."));
	return closesList ? [...otherEntries, lastEntry.slice(0, -1)] : entries;
}

/**
 * Splits a pasted list into clean entries, in order and with any duplicates.
 * A capitalised line that ends in its only comma is a sentence starter ("However,") and keeps that comma,
 * unless a comma ends every line but the last.
 */
export function parseWordList(text: string, splitsAtCommas = true): string[] {
	const rawLines = removeInvisibleCharacters(text)
		.split(LINE_BREAK_PATTERN)
		.filter((line) => !BLANK_LINE_PATTERN.test(line));
	const lines = removeSequenceMarkers(rawLines.map((line) => line.trim())).map((line) =>
		removeLineMarkers(line).trim(),
	);
	const hasCommasBetweenLines =
		lines.length > 2 && lines.every((line, index) => line.endsWith(",") === index < lines.length - 1);
	const fields = lines.flatMap((line) => {
		if (!hasCommasBetweenLines && SENTENCE_STARTER_PATTERN.test(line)) return line.match(FIELD_PATTERN) ?? [];
		return line.match(splitsAtCommas ? COMMA_FIELD_PATTERN : FIELD_PATTERN) ?? [];
	});
	return removeClosingFullStop(
		fields.map((field) => removeQuotes(cleanEntry(field))).filter((entry) => entry !== ""),
	);
}

/** Writes one entry per line, quoting those that `parseWordList` would otherwise split. */
export function formatWordList(entries: readonly string[]): string {
	return entries.map((entry) => (/[,;]/.test(entry) ? `"${entry.replaceAll('"', '""')}"` : entry)).join("\n");
}
