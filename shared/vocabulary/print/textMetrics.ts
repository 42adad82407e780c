import { countWrappedLines } from "../../text/countWrappedLines";

const NARROW_CHARACTERS = "fijlrt.,'’";
const WIDE_CHARACTERS = "mwMW@%&…—";
// From here on, Unicode holds symbols, emoji and East Asian scripts, which fallback fonts draw at full width.
const FIRST_FULL_WIDTH_CHARACTER = "\u2190";

/** Returns a multiple of the font's typical lowercase width. */
function getRelativeWidth(character: string): number {
	if (NARROW_CHARACTERS.includes(character)) return 0.7;
	if (WIDE_CHARACTERS.includes(character)) return 1.8;
	if (character >= FIRST_FULL_WIDTH_CHARACTER) return 2.4;
	return character >= "a" && character <= "z" ? 1.05 : 1.35;
}

/** Returns a generous width in ems. */
export function estimateTextWidth(text: string, characterWidthEm: number): number {
	let relativeWidth = 0;
	for (const character of text) relativeWidth += getRelativeWidth(character);
	return relativeWidth * characterWidthEm;
}

export function estimateLineCount(text: string, lineWidthEm: number, characterWidthEm: number): number {
	return countWrappedLines(text, {
		lineWidth: lineWidthEm,
		spaceWidth: characterWidthEm,
		measureWord: (word) => estimateTextWidth(word, characterWidthEm),
	});
}
