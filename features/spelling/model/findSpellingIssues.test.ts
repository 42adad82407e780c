import { readLanguageData } from "@/scripts/language/readLanguageData";
import { SpellChecker } from "@/shared/spelling/SpellChecker";
import { findSpellingIssues } from "./findSpellingIssues";

const checker = new SpellChecker(readLanguageData(), "UK");

function describeIssues(text, range) {
	return findSpellingIssues(checker, text, range).map(({ kind, start, end }) => [
		kind,
		text.slice(start, end),
	]);
}

describe("findSpellingIssues", () => {
	it.each([
		["possessives", "The dog's bowl and the girls' coats"],
		["curly apostrophes and quotes", "‘I don’t know,’ she said."],
		["hyphenated words", "A well-known, non-stop, pre-war train"],
		["numbers and formulae", "On the 3rd we drank 250ml of H2O and CO₂."],
		["web addresses", "See https://exmple.test/wiki/volcnos or www.bbc.co.uk or nasa.gov."],
		["email addresses", "Write to jsmth@exmple.org."],
		["list labels and abbreviations", "(i) first (ii) second, i.e. later"],
		["confusable words that fit", "They left their coats over there."],
	])("accepts %s", (_title, text) => {
		expect(describeIssues(text)).toEqual([]);
	});

	it.each([
		["A well-nown fact", "misspelling", "nown"],
		["It ended.Thenn we left", "misspelling", "Thenn"],
		["We went to gether.", "misspelling", "to gether"],
		["I went out side to play.", "confusable", "out side"],
		["They forgot there own names.", "confusable", "there"],
		["It is bigger then a house.", "confusable", "then"],
	])("marks %j", (text, kind, expectedText) => {
		expect(describeIssues(text)).toEqual([[kind, expectedText]]);
	});

	it("reports only issues that start inside the range", () => {
		expect(describeIssues("freind becuase untill", { start: 7, end: 14 })).toEqual([
			["misspelling", "becuase"],
		]);
	});
});
