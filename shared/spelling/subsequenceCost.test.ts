import { readLanguageData } from "@/scripts/language/readLanguageData";
import { Aligner } from "./Aligner";
import { END_MARK, LETTER_COSTS } from "./editCosts";
import { createSubsequenceEstimator } from "./subsequenceCost";

const { lexicon } = readLanguageData();

function estimateCost(typed, word) {
	return createSubsequenceEstimator(
		lexicon,
		new Aligner(LETTER_COSTS, typed + END_MARK),
	)(lexicon.findWordId(word));
}

test.each(["a", "lava", "characteristically"])("%s costs nothing when typed exactly", (word) => {
	expect(estimateCost(word, word)).toBe(0);
});

test.each([
	["a similar letter", "pan", "pen", "pad"],
	["a rule of several letters", "jor", "jaw", "jam"],
])("%s costs less than an unrelated one", (_title, typed, similarWord, unrelatedWord) => {
	expect(estimateCost(typed, similarWord)).toBeLessThan(estimateCost(typed, unrelatedWord));
});

test("an omitted letter costs less than an added one", () => {
	expect(estimateCost("plan", "plant")).toBeLessThan(estimateCost("plant", "plan"));
});
