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

/** Wraps at spaces, and inside a word that is wider than the line. */
export function estimateLineCount(text: string, lineWidthEm: number, characterWidthEm: number): number {
	let lineCount = 0;
	let remainingEm = 0;
	for (const word of text.split(" ")) {
		const wordEm = estimateTextWidth(word, characterWidthEm);
		if (characterWidthEm + wordEm <= remainingEm) {
			remainingEm -= characterWidthEm + wordEm;
			continue;
		}
		const wordLineCount = Math.ceil(wordEm / lineWidthEm);
		lineCount += wordLineCount;
		remainingEm = wordLineCount * lineWidthEm - wordEm;
	}
	return lineCount;
}
