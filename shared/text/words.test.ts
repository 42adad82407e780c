import { countWords, findWords, normaliseWord } from "./words";

describe("findWords", () => {
	it.each([
		["The cat sat.", ["The", "cat", "sat"]],
		["don’t 'quote' dogs'", ["don’t", "quote", "dogs"]],
		["well-known café, 1066", ["well", "known", "café"]],
	])("splits %s", (text, expectedWords) => {
		expect(findWords(text).map((word) => word.text)).toEqual(expectedWords);
	});

	it("reports offsets", () => {
		expect(findWords(" lava!")).toEqual([{ text: "lava", start: 1, end: 5 }]);
	});
});

describe("normaliseWord", () => {
	it("lowercases and straightens apostrophes", () => {
		expect(normaliseWord("Don’t")).toBe("don't");
	});
});

describe("countWords", () => {
	it.each([
		["", 0],
		["A well-known fact - in 1066.", 5],
		["one\ntwo\u00a0three", 3],
	])("counts %j as %d", (text, expectedCount) => {
		expect(countWords(text)).toBe(expectedCount);
	});
});
