/** Returns the width of `text` at a font size of 1. */
export type MeasureText = (text: string) => number;

export interface TextLayout {
	lines: string[];
	fontSize: number;
}

export interface Size {
	width: number;
	height: number;
}

/** A multiple of the font size. */
export const LINE_HEIGHT = 1.25;

const MIN_FONT_SIZE = 9;
const FONT_SIZES = [11, 10, MIN_FONT_SIZE];

/** Breaks at spaces, and inside a word only when the word is wider than a line. `maxWidth` is in multiples of the font size. */
export function wrapText(text: string, maxWidth: number, measureText: MeasureText): string[] {
	const lines: string[] = [];
	for (const paragraph of text.split("\n")) {
		const words = paragraph.match(/ +|[^ ]+/g) ?? [];
		const tokens = words.flatMap((word) => (measureText(word) > maxWidth ? Array.from(word) : word));
		let line = "";
		let lineWidth = 0;
		for (const token of tokens) {
			const tokenWidth = measureText(token);
			if (line !== "" && !token.startsWith(" ") && lineWidth + tokenWidth > maxWidth) {
				lines.push(line.trimEnd());
				line = "";
				lineWidth = 0;
			}
			line += token;
			lineWidth += tokenWidth;
		}
		lines.push(line.trimEnd());
	}
	return lines;
}

function countLines({ height }: Size, fontSize: number): number {
	return Math.floor(height / (fontSize * LINE_HEIGHT));
}

/** Returns the layout with the largest font at which all of `text` fits, or null when none does. */
export function fitText(text: string, size: Size, measureText: MeasureText): TextLayout | null {
	for (const fontSize of FONT_SIZES) {
		const lines = wrapText(text, size.width / fontSize, measureText);
		if (lines.length <= countLines(size, fontSize)) return { lines, fontSize };
	}
	return null;
}

/** Lays out as many of the first words as fit before `note`. Returns null when the note alone does not fit. */
export function fitExcerpt(
	text: string,
	note: string,
	size: Size,
	measureText: MeasureText,
): TextLayout | null {
	const visibleLines = wrapText(text, size.width / MIN_FONT_SIZE, measureText).slice(
		0,
		countLines(size, MIN_FONT_SIZE),
	);
	const words = visibleLines.join("\n").match(/\s*\S+/g) ?? [];
	for (let wordCount = words.length; wordCount > 0; wordCount--) {
		const layout = fitText(`${words.slice(0, wordCount).join("")}… ${note}`, size, measureText);
		if (layout) return layout;
	}
	return fitText(note, size, measureText);
}
