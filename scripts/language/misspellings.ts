import { readFileSync } from "node:fs";
import { normaliseWord } from "@/shared/text/words";

export interface MisspellingRow {
	misspelling: string;
	/** Normalised. */
	expected: string;
	textBefore: string;
}

/** Reads a file with a header, then tab-separated misspelling, expected and left_context. */
export function readMisspellings(filePath: string): MisspellingRow[] {
	const [, ...lines] = readFileSync(filePath, "utf8").split(/\r?\n/);
	return lines.flatMap((line) => {
		const [misspelling, expected, leftContext] = line.split("\t");
		if (!misspelling || !expected) return [];
		return {
			misspelling,
			expected: normaliseWord(expected),
			textBefore: leftContext ? `${leftContext} ` : "",
		};
	});
}
