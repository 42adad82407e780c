import { readLanguageData } from "@/scripts/language/readLanguageData";
import { matchWrittenStyle, SpellChecker } from "./SpellChecker";

const languageData = readLanguageData();
const checker = new SpellChecker(languageData, "UK", ["Mount Zorblat"]);

function suggestWords(text, textBefore = "", textAfter = "") {
	return checker.suggestCorrections({ text, textBefore, textAfter }).map((correction) => correction.text);
}

describe("isMisspelled", () => {
	it.each([
		"colour",
		"COLOUR",
		"dog's",
		"don’t",
		"London",
		"zorblat",
		"Zorblat's",
		"x",
		"привет",
		"cafe\u0301",
	])("accepts %s", (word) => {
		expect(checker.isMisspelled(word)).toBe(false);
	});

	it.each(["freind", "freind's", "color", "dont", "alot", "london", "i", "i'm"])("rejects %s", (word) => {
		expect(checker.isMisspelled(word)).toBe(true);
	});

	it("follows the spelling variant", () => {
		expect(new SpellChecker(languageData, "US").isMisspelled("color")).toBe(false);
	});
});

describe("suggestCorrections", () => {
	it.each([
		["preshur", "pressure"],
		["sikology", "psychology"],
		["enuf", "enough"],
		["dont", "don't"],
		["ive", "I've"],
		["alot", "a lot"],
		["to gether", "together"],
		["wprd", "word"],
		["hoiuse", "house"],
		["hte", "the"],
		["cafe", "café"],
		["color", "colour"],
		["london", "London"],
		["freind's", "friend's"],
		["childrens", "children's"],
		["zorblatt", "Zorblat"],
	])("corrects %s to %s", (misspelling, expectedWord) => {
		expect(suggestWords(misspelling)[0]).toBe(expectedWord);
	});

	it.each([
		["Then she ", " that", "said"],
		["Please ", " me a letter", "send"],
	])("ranks by the context %j _ %j", (textBefore, textAfter, expectedWord) => {
		expect(suggestWords("sed", textBefore, textAfter)[0]).toBe(expectedWord);
	});

	it("lists at most six", () => {
		expect(suggestWords("wos")).toHaveLength(6);
	});

	it("never offers profanity, even from My words", () => {
		const corrections = new SpellChecker(languageData, "UK", ["shit"]).suggestCorrections({
			text: "shitt",
			textBefore: "",
			textAfter: "",
		});
		expect(corrections.map(({ text }) => text)).not.toContain("shit");
	});

	it("does not match My words to a word in another alphabet", () => {
		const word = { text: "привет", textBefore: "", textAfter: "" };
		expect(new SpellChecker(languageData, "UK", ["Aoife"]).suggestCorrections(word)).toEqual([]);
	});

	it("does not offer one of My words in another alphabet", () => {
		const word = { text: "ee", textBefore: "", textAfter: "" };
		const corrections = new SpellChecker(languageData, "UK", ["да"]).suggestMoreCorrections(
			word,
			suggestWords("ee"),
		);
		expect(corrections.map(({ text }) => text)).not.toContain("да");
	});

	it("offers nothing for random letters", () => {
		expect(suggestWords("qzxjkvw")).toEqual([]);
	});
});

describe("suggestMoreCorrections", () => {
	it("lists six words that were not offered", () => {
		const offeredWords = suggestWords("wos");
		const corrections = checker.suggestMoreCorrections(
			{ text: "wos", textBefore: "", textAfter: "" },
			offeredWords,
		);
		expect(new Set([...offeredWords, ...corrections.map(({ text }) => text)]).size).toBe(12);
	});
});

describe("findCloseCorrection", () => {
	it.each([
		["volcanoe", "volcano"],
		["volcano", null],
		["pahoehoeite", null],
	])("maps %s to %s", (word, expectedWord) => {
		expect(checker.findCloseCorrection(word)).toBe(expectedWord);
	});
});

describe("matchWrittenStyle", () => {
	it.each([
		["friend", "freind", "friend"],
		["friend", "Freind", "Friend"],
		["friend", "FREIND", "FRIEND"],
		["London", "lundon", "London"],
		["didn't", "dind’t", "didn’t"],
	])("writes %s like %s", (correction, writtenWord, expectedText) => {
		expect(matchWrittenStyle(correction, writtenWord)).toBe(expectedText);
	});
});
