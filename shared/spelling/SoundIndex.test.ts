import { readLanguageData } from "@/scripts/language/readLanguageData";

const { lexicon, soundIndex } = readLanguageData();

function findSoundAlikes(prefix) {
	return soundIndex.findSoundAlikes(prefix).map(({ wordId }) => lexicon.getWord(wordId));
}

describe("findSimilarWords", () => {
	it("finds a word that is many edits away", () => {
		const words = soundIndex.findSimilarWords("misalanyus").map(({ wordId }) => lexicon.getWord(wordId));
		expect(words).toContain("miscellaneous");
	});
});

describe("findSoundAlikes", () => {
	it.each([
		["fizi", "physics"],
		["nolij", "knowledge"],
		["sikol", "psychology"],
	])("matches %s to %s", (prefix, expectedWord) => {
		expect(findSoundAlikes(prefix)).toContain(expectedWord);
	});

	it("leaves out words that start with the prefix", () => {
		expect(findSoundAlikes("pres").filter((word) => word.startsWith("pres"))).toEqual([]);
	});

	it.each(["", "привет", "a".repeat(500)])("finds nothing for unsearchable input %#", (prefix) => {
		expect(findSoundAlikes(prefix)).toEqual([]);
	});
});
