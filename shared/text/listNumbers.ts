import type { RichTextAttributes } from "@/db/schema/richText";

export type ListNumberType = NonNullable<RichTextAttributes["type"]>;

const ALPHABET = "abcdefghijklmnopqrstuvwxyz";
const ROMAN_VALUES = {
	m: 1000,
	cm: 900,
	d: 500,
	cd: 400,
	c: 100,
	xc: 90,
	l: 50,
	xl: 40,
	x: 10,
	ix: 9,
	v: 5,
	iv: 4,
	i: 1,
};
const MAX_ROMAN_NUMBER = 3999;

function formatLetters(number: number): string {
	if (number === 0) return "";
	const index = number - 1;
	return formatLetters(Math.floor(index / ALPHABET.length)) + ALPHABET.charAt(index % ALPHABET.length);
}

function formatRomanNumeral(number: number): string {
	let remainder = number;
	let numeral = "";
	for (const [symbol, value] of Object.entries(ROMAN_VALUES)) {
		numeral += symbol.repeat(Math.floor(remainder / value));
		remainder %= value;
	}
	return numeral;
}

/** Formats `number` as an HTML list of that `type` does, without punctuation. */
export function formatListNumber(number: number, type: RichTextAttributes["type"]): string {
	if (!type || type === "1" || number < 1) return String(number);
	const isRoman = type === "i" || type === "I";
	if (isRoman && number > MAX_ROMAN_NUMBER) return String(number);
	const label = isRoman ? formatRomanNumeral(number) : formatLetters(number);
	return type === "A" || type === "I" ? label.toUpperCase() : label;
}
