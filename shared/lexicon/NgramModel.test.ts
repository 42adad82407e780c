import { readLanguageData } from "@/scripts/language/readLanguageData";
import { MARKERS, tokeniseTextBeforeWord } from "./tokens";

const { lexicon, ngramModel } = readLanguageData();

function getProbability(textBeforeWord, word) {
	return ngramModel.getProbability(ngramModel.getContext(textBeforeWord), lexicon.findWordId(word));
}

describe("tokeniseTextBeforeWord", () => {
	it.each([
		["", "<start>"],
		["It fell. ", "<start> It fell <start>"],
		["In 1066, Mr. ", "<start> In <number> <comma> Mr"],
		["She said “well-", "<start> She said <quote> well <hyphen>"],
	])("tokenises %j", (text, expectedTokens) => {
		expect(tokeniseTextBeforeWord(text).join(" ")).toBe(expectedTokens);
	});
});

describe("NgramModel", () => {
	it.each(["", "one of the ", "xqzt "])("has probabilities that sum to about 1 after %j", (text) => {
		const context = ngramModel.getContext(text);
		let total = 0;
		for (const marker of Object.values(MARKERS)) total += ngramModel.getMarkerProbability(context, marker);
		for (let wordId = 0; wordId < lexicon.wordCount; wordId++) {
			if (lexicon.isValidIn(wordId, "US")) total += ngramModel.getProbability(context, wordId);
		}
		expect(total).toBeCloseTo(1, 1);
	});

	it("uses the word before the last", () => {
		expect(getProbability("upon a ", "time")).toBeGreaterThan(10 * getProbability("bought a ", "time"));
	});

	it("gives British spellings the statistics of American ones", () => {
		expect(getProbability("my favourite ", "colour")).toBeCloseTo(getProbability("my favorite ", "color"), 5);
	});

	it("extends a context as if the word were in the text", () => {
		const context = ngramModel.extendContext(ngramModel.getContext("one of "), lexicon.findWordId("the"));
		expect(context).toEqual(ngramModel.getContext("one of the "));
	});
});
