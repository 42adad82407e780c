import { readLanguageData } from "@/scripts/language/readLanguageData";

const { lexicon, soundIndex } = readLanguageData();

function findSoundAlikes(prefix) {
	return soundIndex.findSoundAlikes(prefix).map(({ wordId }) => lexicon.getWord(wordId));
}

function findSimilarWords(word, depth) {
	return soundIndex.findSimilarWords(word, depth).map(({ wordId }) => lexicon.getWord(wordId));
}

describe("findSimilarWords", () => {
	it("finds a word that is many edits away", () => {
		expect(findSimilarWords("misalanyus", "quick")).toContain("miscellaneous");
	});

	it("searches the tries when no word with those consonants is likely", () => {
		expect(findSimilarWords("hipotamu", "quick")).toContain("hippopotamus");
	});

	it("adds to the quick search's words in a thorough one", () => {
		const quickWords = findSimilarWords("wos", "quick");
		const thoroughWords = findSimilarWords("wos", "thorough");
		expect(thoroughWords).toEqual(expect.arrayContaining(quickWords));
		expect(thoroughWords.length).toBeGreaterThan(quickWords.length);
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
