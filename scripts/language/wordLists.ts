import { readFileSync } from "node:fs";
import path from "node:path";

/** Reads the whitespace-separated entries of a file in data/, without its comment lines. */
export function readWordList(fileName: string): string[] {
	return readFileSync(path.join(__dirname, "data", fileName), "utf8")
		.replace(/^#.*/gm, "")
		.trim()
		.split(/\s+/);
}

/** Reads the rows after the header of a table that has no quoted delimiters in the columns used. */
export function readTableRows(filePath: string, delimiter: string): string[][] {
	const [, ...lines] = readFileSync(filePath, "utf8").trim().split(/\r?\n/);
	return lines.map((line) => line.split(delimiter));
}
