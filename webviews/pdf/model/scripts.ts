import type { Line } from "./lines";
import type { TextRun } from "./pageContent";
import { getExtent, joinRuns } from "./textRuns";

const PLAIN_CHARACTERS = "0123456789+-−–";
const SCRIPTS = {
	superscript: { characters: "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻", operator: "^" },
	subscript: { characters: "₀₁₂₃₄₅₆₇₈₉₊₋₋₋", operator: "" },
};
// Ordinal endings and marks, which read correctly as they are.
const VERBATIM_PATTERN = /^(st|nd|rd|th|[^\p{L}\p{N}]+)$/u;
const MAX_SCRIPT_SIZE_RATIO = 0.86;

type Script = keyof typeof SCRIPTS;

function getScript(run: TextRun, line: Line): Script | null {
	if (run.fontSize > line.fontSize * MAX_SCRIPT_SIZE_RATIO) return null;
	const rise = (line.y - run.y) / line.fontSize;
	if (rise > 0.2) return "superscript";
	return rise < -0.07 ? "subscript" : null;
}

function formatScript(text: string, script: Script): string {
	const { characters, operator } = SCRIPTS[script];
	const indexes = Array.from(text.replaceAll(" ", ""), (character) => PLAIN_CHARACTERS.indexOf(character));
	if (!indexes.includes(-1)) return indexes.map((index) => characters[index]).join("");
	if (VERBATIM_PATTERN.test(text)) return text;
	return text.length === 1 || text.startsWith("(") ? operator + text : `${operator}(${text})`;
}

/** Rewrites raised and lowered runs as text that keeps their meaning: "t²", "H₂O" or "3^(x – 4)". */
export function convertScripts(line: Line): Line {
	const groups: { script: Script | null; first: TextRun; runs: TextRun[] }[] = [];
	for (const run of line.runs) {
		const script = getScript(run, line);
		const group = groups.at(-1);
		if (script && group?.script === script) group.runs.push(run);
		else groups.push({ script, first: run, runs: [run] });
	}
	const runs = groups.map(({ script, first, runs }) => {
		if (!script) return first;
		// A script can have scripts of its own.
		const text = joinRuns(convertScripts({ ...line, y: first.y, fontSize: first.fontSize, runs }).runs);
		return { ...first, ...getExtent(runs), text: formatScript(text, script) };
	});
	return { ...line, runs };
}
