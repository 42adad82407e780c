const WIDE_CHARACTER_PATTERN = /[mwMW@%&…—]/;
const CAPITAL_OR_DIGIT_PATTERN = /[\p{Lu}\d]/u;
// From here on, Unicode holds symbols, emoji and East Asian scripts, which fallback fonts draw at full width.
const FIRST_FULL_WIDTH_CHARACTER = "\u2190";
const FULL_WIDTH_EM = 1.3;

function estimateCharacterWidth(character: string, characterWidthEm: number): number {
	if (character >= FIRST_FULL_WIDTH_CHARACTER) return FULL_WIDTH_EM;
	if (WIDE_CHARACTER_PATTERN.test(character)) return characterWidthEm * 1.8;
	return CAPITAL_OR_DIGIT_PATTERN.test(character) ? characterWidthEm * 1.35 : characterWidthEm;
}

/** Returns a generous width in ems, given the width of a typical lowercase letter. */
export function estimateTextWidth(text: string, characterWidthEm: number): number {
	let widthEm = 0;
	for (const character of text) widthEm += estimateCharacterWidth(character, characterWidthEm);
	return widthEm;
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
