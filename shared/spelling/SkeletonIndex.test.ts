import { buildSkeletonIndex } from "@/scripts/language/buildSkeletonIndex";
import { SkeletonIndex } from "./SkeletonIndex";

/** Commonest first. */
const WORD_KEYS = [["lamp"], ["lump"], ["circus"], ["enough", "inuf"], ["strength"]];
const index = new SkeletonIndex(
	buildSkeletonIndex(WORD_KEYS.map((keys, wordId) => ({ keys, wordId, priorScore: -5 - wordId / 2 }))),
);

function findWords(searchKey, { maxCount = 5, estimateCost = () => 30 } = {}) {
	return index.findCandidates(searchKey, maxCount, estimateCost).map((wordId) => WORD_KEYS[wordId][0]);
}

test.each([
	["other letters for its consonants", "serkuss", "circus"],
	["the consonants of its sounds", "enuf", "enough"],
	["two consonants omitted", "stenth", "strength"],
	["a consonant added", "circlus", "circus"],
	["a consonant replaced", "cirpus", "circus"],
])("finds a word typed with %s", (_title, searchKey, expectedWord) => {
	expect(findWords(searchKey)).toEqual([expectedWord]);
});

test("finds nothing for consonants that no word has", () => {
	expect(findWords("bdbdb")).toEqual([]);
});

test("keeps the commonest of equally similar words", () => {
	expect(findWords("lomp", { maxCount: 1 })).toEqual(["lamp"]);
});

test("ranks a rarer word first when its estimate is much lower", () => {
	expect(findWords("lomp", { estimateCost: (wordId) => (wordId === 1 ? 30 : 60) })).toEqual(["lump", "lamp"]);
});
