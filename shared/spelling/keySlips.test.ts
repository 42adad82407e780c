import { buildTrie } from "@/scripts/language/buildTrie";
import { findKeySlips } from "./keySlips";
import { Trie } from "./Trie";

const WORDS = ["word", "house", "peninsula"];
const trie = new Trie(buildTrie(WORDS.map((key, wordId) => ({ key, wordId, frequency: 0.001 }))));

test.each([
	["a neighbouring key", "wprd", ["word"]],
	["a distant key", "wzrd", []],
	["a neighbouring key as well", "hoiuse", ["house"]],
	["swapped keys", "ohuse", ["house"]],
	["a missed key in a long word", "peninula", ["peninsula"]],
	["a missed key in a short word", "wod", []],
	["two slips", "wprs", []],
])("%s in %s gives %j", (_title, typed, expectedWords) => {
	expect(findKeySlips(trie, typed).map(({ wordId }) => WORDS[wordId])).toEqual(expectedWords);
});
