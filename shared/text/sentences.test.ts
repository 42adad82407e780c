import fc from "fast-check";
import { extractCompletedSentence, splitSentences } from "./sentences";
import { countWords } from "./words";

describe("extractCompletedSentence", () => {
	it.each([
		["Lava is hot. ", "Lava is hot."],
		["Ash fell. Was it safe? ", "Was it safe?"],
		["Run!\n", "Run!"],
		["She shouted “Look out!” ", "She shouted “Look out!”"],
		["We asked Dr. Patel about it. ", "We asked Dr. Patel about it."],
		["It rose by 2.5. ", "It rose by 2.5."],
		["Title\nit erupted in 1980. ", "it erupted in 1980."],
		["Neither could I. ", "Neither could I."],
		["They moved to the U.K.\n", "They moved to the U.K."],
		["Lava is hot.\u00a0", "Lava is hot."],
	])("returns the last sentence of %j", (text, expectedSentence) => {
		expect(extractCompletedSentence(text)?.text).toBe(expectedSentence);
	});

	it.each([
		"We saw Mr. ",
		"Gases, e.g. ",
		"It is 3.14 ",
		"1. ",
		"Method\nb. ",
		"Poems by T. ",
		"And then... ",
		"? ",
		"Lava is hot.  ",
		"Lava is hot ",
		"Lava is hot.",
		"A heading\n",
	])("returns null after %j", (text) => {
		expect(extractCompletedSentence(text)).toBeNull();
	});
});

describe("splitSentences", () => {
	const arbitraryText = fc
		.array(fc.constantFrom("lava", "Mr", "3", ".", "?", "”", " ", " ", "\n"), { maxLength: 40 })
		.map((parts) => parts.join(""));

	it("ends a sentence at a terminator or a line break", () => {
		expect(splitSentences("Volcanoes\nRock melts. It rises").map((sentence) => sentence.text)).toEqual([
			"Volcanoes",
			"Rock melts.",
			"It rises",
		]);
	});

	it("keeps every word", () => {
		fc.assert(
			fc.property(arbitraryText, (text) => {
				const joinedText = splitSentences(text)
					.map((sentence) => sentence.text)
					.join(" ");
				expect(countWords(joinedText)).toBe(countWords(text));
			}),
			{ seed: 1 },
		);
	});
});
