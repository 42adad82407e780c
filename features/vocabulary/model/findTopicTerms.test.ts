import { readLanguageData } from "@/scripts/language/readLanguageData";
import { VOLCANO_PASSAGE } from "@/test/vocabularySamples";
import { findTopicTerms } from "./findTopicTerms";

const { lexicon } = readLanguageData();
const terms = findTopicTerms(VOLCANO_PASSAGE, lexicon);

describe("findTopicTerms", () => {
	it("ranks a repeated rare word first", () => {
		expect(terms[0]).toBe("magma");
	});

	it.each([
		["a repeated phrase", "magma chamber"],
		["a phrase that occurs once as an object", "pyroclastic flow"],
		["a name with its capitals", "Mount Vesuvius"],
		["a sentence's first word without its capital", "volcanoes"],
	])("finds %s", (_kind, expectedTerm) => {
		expect(terms).toContain(expectedTerm);
	});

	it.each([
		["a function word", "through"],
		["a common word", "people"],
		["a subject and its verb", "magma rises"],
		["the singular of a listed plural", "volcano"],
		["part of a name", "Mount"],
	])("omits %s", (_kind, unexpectedTerm) => {
		expect(terms).not.toContain(unexpectedTerm);
	});

	it("omits an entry that the bar has", () => {
		expect(findTopicTerms(VOLCANO_PASSAGE, lexicon, ["Magma"])).not.toContain("magma");
	});

	it("omits blocked words", () => {
		expect(findTopicTerms("The shit basalt. The shit basalt.", lexicon).join(" ")).not.toContain("shit");
	});

	it("rejoins the lines and words that a PDF breaks", () => {
		const wrappedPassage = VOLCANO_PASSAGE.replaceAll("magma chamber", "magma\r\ncham-\r\nber").replace(
			"flow",
			"ﬂow",
		);
		expect(findTopicTerms(wrappedPassage, lexicon)).toEqual(terms);
	});

	it("ignores web addresses", () => {
		expect(findTopicTerms("See https://example.org/geology/basalt", lexicon)).toEqual([]);
	});
});
