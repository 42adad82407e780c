import type { TextRun } from "./pageContent";
import { joinRuns } from "./textRuns";

/** Consecutive runs on one baseline, on the axes of `TextRun`. `y` and `fontSize` are those of its main text. */
export interface Line extends Pick<TextRun, "x" | "y" | "angle" | "fontSize" | "block"> {
	endX: number;
	runs: TextRun[];
}

// Distances are multiples of the font size.
const WORD_GAP = 0.18;
const COLUMN_GAP = 1.8;
const MARKER_GAP = 5;
const BASELINE_TOLERANCE = 0.55;

/** A bullet, or a number or letter such as "3.", "b)" or "(iv)". */
export const LIST_MARKER = String.raw`(?:[•◦▪●○■‣]|\(?(?:\d{1,3}|[a-zA-Z]|[ivx]{1,4})[.)])`;
const ONLY_MARKERS_PATTERN = new RegExp(`^(?:${LIST_MARKER} ?){1,3}$`);

export function isSameDirection(first: Pick<TextRun, "angle">, second: Pick<TextRun, "angle">): boolean {
	return Math.abs(first.angle - second.angle) < 0.05;
}

function isLineContinuation(line: Line, run: TextRun): boolean {
	const fontSize = Math.max(line.fontSize, run.fontSize);
	if (!isSameDirection(line, run) || Math.abs(run.y - line.y) > fontSize * BASELINE_TOLERANCE) return false;
	const gap = (run.x - line.endX) / fontSize;
	if (run.x < line.x) return false;
	if (run.block === line.block && gap < COLUMN_GAP) return true;
	return gap < MARKER_GAP && ONLY_MARKERS_PATTERN.test(joinRuns(line.runs));
}

/** Groups runs into lines. A wide gap, as between table cells or columns, starts a new line. */
export function buildLines(runs: TextRun[]): Line[] {
	const lines: Line[] = [];
	for (const run of runs) {
		const { x, y, angle, fontSize, block } = run;
		const line = lines.at(-1);
		if (!line || !isLineContinuation(line, run)) {
			lines.push({ x, y, angle, fontSize, block, endX: x + run.width, runs: [run] });
			continue;
		}
		const hasSpaceBefore = run.hasSpaceBefore || x - line.endX > line.fontSize * WORD_GAP;
		line.runs.push({ ...run, hasSpaceBefore });
		line.endX = Math.max(line.endX, x + run.width);
		line.block = block;
		if (fontSize > line.fontSize) Object.assign(line, { y, fontSize });
	}
	return lines;
}
