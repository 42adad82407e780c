import { doubleMetaphone } from "double-metaphone";
import { stemmer } from "stemmer";

const STOP_WORDS = new Set([
	"a",
	"about",
	"an",
	"and",
	"for",
	"in",
	"is",
	"of",
	"on",
	"or",
	"the",
	"to",
	"with",
]);

/** These apply to indexed words and to queries alike, so a rule that also rewrites other words does no harm. */
const AMERICAN_SPELLING_RULES: [pattern: RegExp, replacement: string][] = [
	[/(?<=...)our/, "or"], // colour
	[/(?<=..[bt])re(?=s?$)/, "er"], // centre
	[/(?<=..[iy])s(?=e|ing|ation)/, "z"], // civilisation, analyse
	[/(?<=^(?:def|off|lic)en)c/, "s"], // defence
	[/(?<=log)ue/, ""], // dialogue
	[/(?<=gram)me(?=s?$)/, ""], // programme
];

/** Splits text into lower-case words without accents or apostrophes. */
export function splitWords(text: string): string[] {
	const plainText = text
		.normalize("NFKD")
		.replace(/[\p{M}\p{Cf}'’]/gu, "")
		.toLowerCase();
	return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns a query's distinct words, without stop words unless it has no others. */
export function splitQuery(query: string): string[] {
	const words = [...new Set(splitWords(query))];
	const contentWords = words.filter((word) => !STOP_WORDS.has(word));
	return contentWords.length > 0 ? contentWords : words;
}

/** Returns a key that a word shares with its inflections, in British and American spelling. */
export function getStem(word: string): string {
	return stemmer(
		AMERICAN_SPELLING_RULES.reduce(
			(text, [pattern, replacement]) => text.replace(pattern, replacement),
			word,
		),
	);
}

/** Returns the keys that a word shares with words that sound like it or like its plural. */
export function getPhoneticKeys(word: string): string[] {
	return doubleMetaphone(word).map((code) => code.replace(/S$/, ""));
}
