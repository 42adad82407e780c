import { buildTrie } from "@/scripts/language/buildTrie";
import { NO_WORD } from "../lexicon/Lexicon";
import { Aligner } from "./Aligner";
import { END_MARK, LETTER_COSTS } from "./editCosts";
import { Trie } from "./Trie";

/** The repeated key stands for homophones. */
const KEYS = ["jump", "jumped", "jumped", "phone", "photograph", "letter", "from"];
const NO_PRUNING = { beamSizes: [100], scoreMargin: 1000, resultCount: 100 };
const trie = new Trie(
	buildTrie(KEYS.map((key, wordId) => ({ key, wordId, frequency: 0.1 ** (wordId + 1) }))),
);

describe("findWordId", () => {
	it.each([
		["phone", 3],
		["jump", 0],
		["pho", NO_WORD],
		["phones", NO_WORD],
	])("maps %s to %i", (key, expectedId) => {
		expect(trie.findWordId(key)).toBe(expectedId);
	});
});

describe("findNearestWords", () => {
	it.each(["jumpt", "fotograf", "leter", "form"])(
		"gives the aligner's costs for %s without pruning",
		(typed) => {
			const aligner = new Aligner(LETTER_COSTS, typed + END_MARK);
			const expectedCosts = new Map(KEYS.map((key, wordId) => [wordId, aligner.alignText(key)]));
			expect(trie.findNearestWords(aligner, NO_PRUNING)).toEqual(expectedCosts);
		},
	);

	it("completes a prefix with its commonest words first", () => {
		const aligner = new Aligner(LETTER_COSTS, "pho");
		const costs = trie.findNearestWords(aligner, { ...NO_PRUNING, scoreMargin: 15 });
		expect([...costs.keys()].map((wordId) => KEYS[wordId])).toEqual(["phone", "photograph"]);
	});
});
