import { readLanguageData } from "@/scripts/language/readLanguageData";

const { lexicon, meanings } = readLanguageData();

describe("getMeaning", () => {
	it.each([
		["magma", "definition", "molten rock in the earth's crust"],
		["pressures", "plural", "pressure"],
		["fresher", "comparative", "fresh"],
		["hoping", "verbForm", "hope"],
		["hopping", "verbForm", "hop"],
		["saw", "past", "see"],
	])("describes %s as a %s", (word, kind, text) => {
		expect(meanings.getMeaning(lexicon.findWordId(word))).toEqual({ kind, text });
	});

	it.each([
		["a function word", "in"],
		["a word with two common senses", "plant"],
		["an adult word", "brothel"],
		["an unknown word", "zorblat"],
	])("has nothing for %s", (_title, word) => {
		expect(meanings.getMeaning(lexicon.findWordId(word))).toBeNull();
	});
});
