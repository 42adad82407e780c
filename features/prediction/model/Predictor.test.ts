import { readLanguageData } from "@/scripts/language/readLanguageData";
import { listCustomWords } from "./customWords";
import { Predictor } from "./Predictor";

const languageData = readLanguageData();
const { lexicon } = languageData;
const DEFAULT_OPTIONS = { readingLevel: 5, variant: "UK" };

function predictTexts(textBefore, options = {}, predictor = new Predictor(languageData)) {
	return predictor.predictWords(textBefore, { ...DEFAULT_OPTIONS, ...options }).map(({ text }) => text);
}

/** Returns the suggestions before the first letter of `word` and after each one. */
function typeWord(textBefore, word, options = {}) {
	const predictor = new Predictor(languageData);
	return Array.from({ length: word.length + 1 }, (_, length) =>
		predictTexts(textBefore + word.slice(0, length), options, predictor),
	);
}

function createBarOptions(barEntries) {
	return { readingLevel: 1, customWords: listCustomWords(lexicon, barEntries, []) };
}

describe("ranking", () => {
	it("puts first the word that the previous two suggest", () => {
		expect(predictTexts("Once upon a ")[0]).toBe("time");
	});

	it("offers six words for an empty document", () => {
		expect(predictTexts("")).toHaveLength(6);
	});

	it.each([
		["It fell. th", "The"],
		["It fell.", "The"],
		["we flew to lond", "London"],
		["Yesterday ", "I"],
		["a big VOLC", "VOLCANO"],
		["I don’", "don't"],
	])("after %j offers %s", (text, expectedWord) => {
		expect(predictTexts(text)).toContain(expectedWord);
	});
});

describe("adaptation", () => {
	it("offers a word that the text has used", () => {
		expect(predictTexts("The magma rises. Then the m")[0]).toBe("magma");
	});

	it("reads the document beyond the caret context", () => {
		const textBefore = `${"It is hot. ".repeat(30)}We saw the c`;
		expect(predictTexts(textBefore, { documentText: `We saw the caldera.\n${textBefore}` })).toContain(
			"caldera",
		);
	});

	it("does not learn a misspelling", () => {
		expect(predictTexts("On Wensday we ran. On Wensday we swam. On Wen")).not.toContain("Wensday");
	});

	it("offers a possessive that the text has used", () => {
		expect(predictTexts("We saw the volcano’s crater and the vol")).toContain("volcano's");
	});

	it("does not learn a pronoun with an apostrophe added", () => {
		expect(predictTexts("It is your's. That is you")).not.toContain("your's");
	});

	it("does not learn profanity", () => {
		expect(predictTexts("oh shit oh shit oh shi")).not.toContain("shit");
	});
});

describe("words passed over", () => {
	it("are not offered at the next letter", () => {
		const [, firstOffer, secondOffer] = typeWord("I think ", "th");
		expect(secondOffer.filter((word) => firstOffer.includes(word))).toEqual([]);
	});

	it("stay when too few other words match", () => {
		expect(typeWord("It is ", "beau", { readingLevel: 1 }).at(-1)).toContain("beautiful");
	});

	it("do not include words that were out of view", () => {
		const predictor = new Predictor(languageData);
		const hiddenWords = predictTexts("I think t", {}, predictor).slice(1);
		predictor.setVisibleCount(1);
		expect(predictTexts("I think th", {}, predictor)).toContain(hiddenWords[0]);
	});

	it("return after a letter is deleted", () => {
		const predictor = new Predictor(languageData);
		const expectedWords = predictTexts("I think t", {}, predictor);
		predictTexts("I think th", {}, predictor);
		expect(predictTexts("I think t", {}, predictor)).toEqual(expectedWords);
	});
});

describe("sounds-like matching", () => {
	it.each([
		["fizi", "physics"],
		["nolij", "knowledge"],
		["sikol", "psychology"],
	])("typing %s offers %s", (typedText, expectedWord) => {
		expect(typeWord("I like ", typedText, { readingLevel: 3 }).at(-1)).toContain(expectedWord);
	});

	it("marks no letters of a sound-alike as typed", () => {
		expect(new Predictor(languageData).predictWords("fizi", DEFAULT_OPTIONS)).toContainEqual({
			text: "Physics",
			matchedLength: null,
		});
	});

	it("does not displace good exact matches", () => {
		expect(predictTexts("and the pre").filter((word) => word.startsWith("pre"))).toHaveLength(6);
	});
});

describe("filters", () => {
	it.each(["beau", "The magma rises. The mag", "fizi"])("offers only level 1 words after %j", (text) => {
		const levels = predictTexts(text, { readingLevel: 1 }).map((word) =>
			lexicon.getReadingLevel(lexicon.findWordId(word.toLowerCase())),
		);
		expect(levels.filter((level) => level !== 1)).toEqual([]);
	});

	it.each([
		["UK", "colour"],
		["AU", "colour"],
		["US", "color"],
	])("in %s offers only %s", (variant, expectedWord) => {
		expect(predictTexts("a bright col", { variant }).filter((word) => /^colou?r$/.test(word))).toEqual([
			expectedWord,
		]);
	});
});

describe("custom words", () => {
	it("offers a bar word above the reading level at its first letter", () => {
		expect(predictTexts("and the m", createBarOptions(["magma"]))).toContain("magma");
	});

	it("offers a bar phrase whole", () => {
		expect(predictTexts("and the py", createBarOptions(["pyroclastic flow"]))[0]).toBe("pyroclastic flow");
	});

	it("offers the rest of a bar phrase that has been started", () => {
		expect(predictTexts("The Ring ", createBarOptions(["Ring of Fire"]))).toContain("of Fire");
	});

	it("offers a bar word by its sound", () => {
		expect(predictTexts("and fotos", createBarOptions(["photosynthesis"]))).toContain("photosynthesis");
	});

	it("offers one of My words with its capitals", () => {
		const customWords = listCustomWords(lexicon, [], ["Zorblax"]);
		expect(predictTexts("I met zo", { readingLevel: 1, customWords })).toContain("Zorblax");
	});

	it("does not offer profanity from a bar", () => {
		expect(predictTexts("a load ", createBarOptions(["load of shit"]))).not.toContain("of shit");
	});
});
