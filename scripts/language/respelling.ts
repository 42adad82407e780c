import { dictionary } from "cmu-pronouncing-dictionary";

/**
 * ARPAbet sounds that are not simply their own lowercase letter. Short vowels are lowercase, long vowels are
 * capitals, and "@" is the unstressed vowel of "about".
 */
const SYMBOLS_BY_SOUND: Record<string, string> = {
	AA: "o",
	AE: "a",
	AH: "u",
	AH0: "@",
	AO: "Q",
	AW: "W",
	AY: "I",
	CH: "C",
	DH: "T",
	EH: "e",
	ER: "R",
	EY: "A",
	HH: "h",
	IH: "i",
	IY: "E",
	JH: "j",
	NG: "N",
	OW: "O",
	OY: "Y",
	SH: "S",
	TH: "T",
	UH: "V",
	UW: "U",
	ZH: "S",
};

/** The pronouncing dictionary is American. These rewrite the regular British endings. */
const AMERICAN_SPELLINGS: [RegExp, string][] = [
	[/(?<=..)our/, "or"],
	[/(?<=...[iy])s(?=e|ing|ation)/, "z"],
	[/(?<=[bt])re(?=s?$)/, "er"],
	[/ll(?=ed|ing|er|ous)/, "l"],
	[/ence(?=s?$)/, "ense"],
	[/[ao]e(?=..)/, "e"],
];

/** Returns one symbol for each sound of a lowercase word ("knowledge" is "nol@j"), or "" when it is unlisted. */
export function respellWord(word: string): string {
	const spellings = [word, ...AMERICAN_SPELLINGS.map(([pattern, ending]) => word.replace(pattern, ending))];
	const listedSpelling = spellings.find((spelling) => Object.hasOwn(dictionary, spelling));
	const sounds = dictionary[listedSpelling ?? ""]?.split("#")[0]?.match(/[A-Z]+\d?/g) ?? [];
	return sounds
		.map((sound) => SYMBOLS_BY_SOUND[sound] ?? SYMBOLS_BY_SOUND[sound.slice(0, 2)] ?? sound.toLowerCase())
		.join("");
}
