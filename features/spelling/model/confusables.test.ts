import { readLanguageData } from "@/scripts/language/readLanguageData";
import { isKnownWord } from "@/shared/lexicon/isKnownWord";
import { findWords, normaliseWord } from "@/shared/text/words";
import confusableSets from "./confusableSets.json";
import { listConfusableIds } from "./confusables";

const { lexicon } = readLanguageData();
const entries = confusableSets.flatMap(Object.entries);

describe("confusable sets", () => {
	it("use each word in its example", () => {
		const hasWord = ([word, example]) =>
			findWords(normaliseWord(example)).some(({ text }) => text === normaliseWord(word));
		expect(entries.filter((entry) => !hasWord(entry))).toEqual([]);
	});

	it("are written in correct British spelling", () => {
		const words = entries.flatMap(([, example]) => findWords(example));
		expect(words.filter(({ text }) => !isKnownWord(lexicon, text, "UK"))).toEqual([]);
	});
});

describe("listConfusableIds", () => {
	it.each([
		["They’re", "UK", ["their", "there"]],
		["through", "UK", ["threw", "thorough", "though", "thought"]],
		["practice", "UK", ["practise"]],
		["practice", "US", []],
		["volcano", "UK", []],
	])("lists the alternatives to %s in %s spelling", (word, variant, expectedWords) => {
		expect(listConfusableIds(lexicon, word, variant).map((wordId) => lexicon.getWord(wordId))).toEqual(
			expectedWords,
		);
	});
});
