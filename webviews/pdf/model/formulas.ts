import { buildLines, isSameDirection } from "./lines";
import type { TextRun } from "./pageContent";
import { convertScripts } from "./scripts";
import { getExtent, joinRuns } from "./textRuns";

// Distances are multiples of the font size.
const MAX_FORMULA_HEIGHT = 2.5;
const MAX_FRACTION_OFFSET = 1.5;
const MAX_FRACTION_GAP = 1.5;
const BASELINE_TOLERANCE = 0.25;
const CENTRE_TOLERANCE = 0.3;

// Text without long words, as opposed to a table cell with two centred lines.
const EXPRESSION_PATTERN = /^(?!.*\p{L}{4})/u;

/** An equation editor draws symbols font by font, so a formula is sorted from left to right. A diagram's labels stand alone. */
function arrangeFigure(runs: TextRun[]): TextRun[] {
	const baselines = runs.map((run) => run.y);
	const fontSize = Math.max(...runs.map((run) => run.fontSize));
	const isFormula = Math.max(...baselines) - Math.min(...baselines) <= fontSize * MAX_FORMULA_HEIGHT;
	if (!isFormula) return runs.map((run) => ({ ...run, block: undefined }));
	if (!EXPRESSION_PATTERN.test(runs.map((run) => run.text).join(" "))) return runs;
	return runs.map((run) => ({ ...run, hasSpaceBefore: false })).sort((first, second) => first.x - second.x);
}

function arrangeFigures(runs: TextRun[]): TextRun[] {
	const groups: TextRun[][] = [];
	for (const run of runs) {
		const group = groups.at(-1);
		if (run.figure && group?.[0]?.figure === run.figure) group.push(run);
		else groups.push([run]);
	}
	return groups.flatMap((group) => (group.length > 1 ? arrangeFigure(group) : group));
}

/** Returns the runs from `startIndex` that closely follow `anchor` but are not on its baseline. */
function takeStackedRuns(runs: TextRun[], startIndex: number, anchor: TextRun): TextRun[] {
	const { fontSize } = anchor;
	const startX = anchor.x + anchor.width;
	const stackedRuns: TextRun[] = [];
	let endX = startX;
	for (let run = runs[startIndex]; run; run = runs[startIndex + stackedRuns.length]) {
		const offset = Math.abs(run.y - anchor.y) / fontSize;
		const isOnBaseline = offset < BASELINE_TOLERANCE && run.fontSize > fontSize * 0.86;
		const isNear =
			offset <= MAX_FRACTION_OFFSET && run.x > startX - 1 && run.x < endX + fontSize * MAX_FRACTION_GAP;
		if (isOnBaseline || !isNear || run.block !== anchor.block || !isSameDirection(run, anchor)) break;
		stackedRuns.push(run);
		endX = Math.max(endX, run.x + run.width);
	}
	return stackedRuns;
}

function formatOperand(runs: TextRun[]): string {
	const text = buildLines(runs)
		.map((line) => joinRuns(convertScripts(line).runs))
		.join(" ");
	return /[ +\-−–]/.test(text) ? `(${text})` : text;
}

/** Returns null unless the runs are a numerator centred over a denominator. */
function createFraction(stackedRuns: TextRun[], anchor: TextRun): TextRun | null {
	const tolerance = anchor.fontSize * BASELINE_TOLERANCE;
	const numerator = stackedRuns.filter((run) => run.y < anchor.y - tolerance);
	const denominator = stackedRuns.filter((run) => !numerator.includes(run));
	if (numerator.length === 0 || !denominator.some((run) => run.y > anchor.y + tolerance)) return null;

	const upper = getExtent(numerator);
	const lower = getExtent(denominator);
	const extent = getExtent(stackedRuns);
	const centreOffset = Math.abs(upper.x + upper.width / 2 - lower.x - lower.width / 2);
	const isScriptPair =
		/\p{L}$/u.test(anchor.text) && extent.x - anchor.x - anchor.width < anchor.fontSize * 0.1;
	const text = `${formatOperand(numerator)}/${formatOperand(denominator)}`;
	const isMathematics = EXPRESSION_PATTERN.test(text) || stackedRuns.every((run) => run.figure);
	if (centreOffset > anchor.fontSize * CENTRE_TOLERANCE || isScriptPair || !isMathematics) return null;
	return { ...anchor, ...extent, text, hasSpaceBefore: true };
}

/** Puts formulas in reading order, and replaces each stacked fraction with one run such as "(x + 1)/2". */
export function lineariseFormulas(sourceRuns: TextRun[]): TextRun[] {
	const runs = arrangeFigures(sourceRuns);
	for (const [index, anchor] of runs.entries()) {
		const stackedRuns = takeStackedRuns(runs, index + 1, anchor);
		const fraction = createFraction(stackedRuns, anchor);
		if (fraction) runs.splice(index + 1, stackedRuns.length, fraction);
	}
	return runs;
}
