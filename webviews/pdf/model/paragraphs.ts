import { getRunBounds, isSameRow } from "./bounds";
import { lineariseFormulas } from "./formulas";
import { buildLines, isSameDirection, LIST_MARKER, type Line } from "./lines";
import type { Bounds, Paragraph, TextRun } from "./pageContent";
import { sortParagraphs } from "./readingOrder";
import { convertScripts } from "./scripts";
import { joinRuns } from "./textRuns";

interface FieldArea {
	bounds: Bounds;
	isTick: boolean;
}

// Distances are multiples of the font size.
const MAX_LINE_PITCH = 1.65;
const MIN_INDENT = 0.7;
const SHORT_LINE_GAP = 8;
const HEADING_SIZE_RATIO = 1.18;
const MAX_HEADING_LENGTH = 120;

const LIST_ITEM_PATTERN = new RegExp(`^(?:\\d{1,2} )?${LIST_MARKER} `);
const TERMINATED_PATTERN = /[.?!:][”’")\]⁰¹²³⁴-⁹]*$/;

function isParagraphContinuation(previous: Line, line: Line): boolean {
	if (!isSameDirection(previous, line) || previous.block !== line.block) return false;
	const { fontSize } = previous;
	const pitch = (line.y - previous.y) / fontSize;
	if (pitch < 0.5 || LIST_ITEM_PATTERN.test(joinRuns(line.runs))) return false;
	// A tagged block may be double-spaced. A larger gap inside one is answer space.
	if (line.block) return pitch < 2 * MAX_LINE_PITCH;

	const isBelow = pitch <= MAX_LINE_PITCH && line.x < previous.endX && previous.x < line.endX;
	if (!isBelow || Math.abs(line.fontSize - fontSize) > fontSize * 0.12) return false;
	const shortfall = (line.endX - previous.endX) / fontSize;
	if (!TERMINATED_PATTERN.test(joinRuns(previous.runs))) return shortfall < SHORT_LINE_GAP;
	return line.x - previous.x < fontSize * MIN_INDENT && shortfall < SHORT_LINE_GAP / 2;
}

/** Joins lines with spaces, and rejoins a word that a hyphen split at the end of a line. */
function joinLines(lines: Line[]): TextRun[] {
	const runs: TextRun[] = [];
	for (const line of lines) {
		const [first, ...others] = line.runs.map((run) => ({ ...run }));
		if (!first) continue;
		const last = runs.at(-1);
		const isHyphenated = /\p{L}[-‐\u00AD]$/u.test(joinRuns(runs.slice(-2)));
		if (last && isHyphenated && /^\p{Ll}/u.test(first.text)) last.text = last.text.slice(0, -1);
		runs.push({ ...first, hasSpaceBefore: last !== undefined && !isHyphenated }, ...others);
	}
	return runs;
}

/** Returns the 60th percentile of the characters' font sizes, which long footnotes do not lower. */
function getBodyFontSize(runs: TextRun[]): number {
	let remainingLength = runs.reduce((sum, run) => sum + run.text.length, 0) * 0.6;
	for (const run of [...runs].sort((first, second) => first.fontSize - second.fontSize)) {
		remainingLength -= run.text.length;
		if (remainingLength <= 0) return run.fontSize;
	}
	return 0;
}

function createParagraph(lines: Line[], bodyFontSize: number): Paragraph {
	const runs = joinLines(lines);
	const text = joinRuns(runs);
	const isHeading =
		text.length <= MAX_HEADING_LENGTH &&
		!/^\p{Ll}/u.test(text) &&
		runs.every((run) => run.block?.isHeading || run.fontSize >= bodyFontSize * HEADING_SIZE_RATIO);
	return { text, runs, role: isHeading ? "heading" : "body", bounds: getRunBounds(runs) };
}

/** A checkbox's label starts a paragraph, and a line with any field ends one unless the field is a checkbox. */
function isSplitByField(previous: Line, line: Line, fields: FieldArea[]): boolean {
	const findRowField = ({ runs }: Line): FieldArea | undefined => {
		const lineBounds = getRunBounds(runs);
		return fields.find(({ bounds }) => isSameRow(bounds, lineBounds));
	};
	const [previousField, field] = [previous, line].map(findRowField);
	return previousField !== field && (field?.isTick === true || previousField?.isTick === false);
}

/** Builds a page's paragraphs in reading order, from structure tags where runs have them and from geometry elsewhere. */
export function buildParagraphs(runs: TextRun[], fields: FieldArea[] = []): Paragraph[] {
	const groups: Line[][] = [];
	for (const line of buildLines(lineariseFormulas(runs)).map(convertScripts)) {
		const group = groups.at(-1);
		const previous = group?.at(-1);
		if (
			group &&
			previous &&
			isParagraphContinuation(previous, line) &&
			!isSplitByField(previous, line, fields)
		)
			group.push(line);
		else groups.push([line]);
	}
	const bodyFontSize = getBodyFontSize(runs);
	return sortParagraphs(groups.map((lines) => createParagraph(lines, bodyFontSize)));
}
