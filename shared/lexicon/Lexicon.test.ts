import { readdirSync, statSync } from "node:fs";
import path from "node:path";
import { LANGUAGE_DIRECTORY, readLanguageData, readLanguageFile } from "@/scripts/language/readLanguageData";
import { convertSpelling } from "./convertSpelling";
import { isKnownWord } from "./isKnownWord";
import { Lexicon, NO_WORD } from "./Lexicon";

const { lexicon } = readLanguageData();
const wordIds = Array.from({ length: lexicon.wordCount }, (_, wordId) => wordId);

describe("Lexicon", () => {
	it("finds each word under its own ID", () => {
		expect(
			wordIds.filter((wordId) => wordId % 7 === 0 && lexicon.findWordId(lexicon.getWord(wordId)) !== wordId),
		).toEqual([]);
	});

	it.each(["", "becos", "zzzzzz", "火山"])("does not find %j", (word) => {
		expect(lexicon.findWordId(word)).toBe(NO_WORD);
	});

	it("gives the words with a prefix as one range", () => {
		const { start, end } = lexicon.findPrefixRange("volcano");
		expect(wordIds.slice(start, end)).toEqual(
			wordIds.filter((wordId) => lexicon.getWord(wordId).startsWith("volcano")),
		);
	});

	it.each(["lava", "London", "I", "I'm", "DNA", "China", "may"])(
		"displays %s with its usual capitals",
		(word) => {
			expect(lexicon.getDisplayWord(lexicon.findWordId(word.toLowerCase()))).toBe(word);
		},
	);

	it.each([
		[1, 2000],
		[2, 5000],
		[3, 10_000],
		[4, 25_000],
	])("has at level %d about %d words", (level, expectedCount) => {
		const levelIds = wordIds.filter(
			(wordId) => lexicon.isSuggestible(wordId, "UK") && lexicon.getReadingLevel(wordId) <= level,
		);
		expect(levelIds.length / expectedCount).toBeCloseTo(1, 1);
	});

	it.each(["cat", "mum", "homework", "colour"])("has %s at level 1", (word) => {
		expect(lexicon.getReadingLevel(lexicon.findWordId(word))).toBe(1);
	});

	it.each(["shit", "shittiest", "fucking", "bitches", "wankers", "retarded"])("blocks %s", (word) => {
		expect(lexicon.isBlocked(lexicon.findWordId(word))).toBe(true);
	});

	it.each([
		"slave",
		"welfare",
		"sexual",
		"reproduction",
		"nazi",
		"sperm",
		"assess",
		"spices",
		"alveoli",
		"subduction",
		"banquo",
	])("can suggest %s", (word) => {
		expect(lexicon.isSuggestible(lexicon.findWordId(word), "UK")).toBe(true);
	});

	it("rejects a truncated file", () => {
		expect(() => new Lexicon(readLanguageFile("lexicon.bin").slice(0, -100))).toThrow();
	});
});

describe("language data", () => {
	it("takes at most 16 MB", () => {
		const sizes = readdirSync(LANGUAGE_DIRECTORY).map(
			(name) => statSync(path.join(LANGUAGE_DIRECTORY, name)).size,
		);
		expect(sizes.reduce((total, size) => total + size)).toBeLessThanOrEqual(16_000_000);
	});
});

describe("isKnownWord", () => {
	it.each([
		["Volcano’s", "UK", true],
		["DON’T", "UK", true],
		["colour", "AU", true],
		["colour", "US", false],
		["color", "UK", false],
		["lory", "UK", false],
	])("%s in %s is %s", (word, variant, expectedResult) => {
		expect(isKnownWord(lexicon, word, variant)).toBe(expectedResult);
	});
});

describe("convertSpelling", () => {
	it.each([
		["Colour the centre grey.", "US", "Color the center gray."],
		["WATER VAPOUR", "US", "WATER VAPOR"],
		["my neighbour’s tyres", "US", "my neighbor’s tires"],
		["practise for 100 metres", "US", "practice for 100 meters"],
		["two analyses", "US", "two analyses"],
		["the Labour Party", "US", "the Labour Party"],
		["Colour the centre grey.", "AU", "Colour the centre grey."],
		["Colour the centre grey.", "UK", "Colour the centre grey."],
	])("writes %j in %s as %j", (text, variant, expectedText) => {
		expect(convertSpelling(lexicon, text, variant)).toBe(expectedText);
	});
});
