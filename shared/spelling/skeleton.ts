/** Letters and sound symbols that count as one consonant. */
const CONSONANT_CLASSES = ["b", "p", "ckqxszSC", "gj", "d", "tT", "fv", "l", "m", "nN", "rR"];
/** These count only as the first symbol of a word. */
const INITIAL_CLASSES = ["aeiouyAEIOUQVWY@", "h", "w"];
const INITIAL_SYMBOLS = INITIAL_CLASSES.join("");
const CLASS_RADIX = 16;
/** Few words share this many classes, so later ones are not encoded. */
const ENCODED_LENGTH = 5;

const DIGITS_BY_SYMBOL = new Map(
	[...CONSONANT_CLASSES, ...INITIAL_CLASSES].flatMap((symbols, index) =>
		Array.from(symbols, (symbol) => [symbol, (index + 1).toString(CLASS_RADIX)] as const),
	),
);

/**
 * Reduces a spelling or a respelling to its consonant classes, as one hexadecimal digit each. Adjacent symbols of
 * one class count once, so "sercus", "cirkuss" and "circus" have the same skeleton.
 */
export function getSkeleton(text: string): string {
	let skeleton = "";
	let previousDigit = "";
	for (let index = 0; index < text.length; index++) {
		const symbol = text.charAt(index);
		const digit = DIGITS_BY_SYMBOL.get(symbol) ?? "";
		if (digit !== previousDigit && (index === 0 || !INITIAL_SYMBOLS.includes(symbol))) skeleton += digit;
		previousDigit = digit;
	}
	return skeleton;
}

/** Lists the skeletons that lack one of the encoded classes of `skeleton`. */
export function listShorterSkeletons(skeleton: string): string[] {
	return skeleton
		.split("", ENCODED_LENGTH)
		.map((_, index) => skeleton.slice(0, index) + skeleton.slice(index + 1));
}

export function encodeSkeleton(skeleton: string): number {
	return Number.parseInt(`0${skeleton.slice(0, ENCODED_LENGTH)}`, CLASS_RADIX);
}
