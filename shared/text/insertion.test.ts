import fc from "fast-check";
import { planInsertion } from "./insertion";

/** Applies an insertion to `markedText`, in which "|" is the caret. */
function applyInsertion(markedText, text, source, hasAutoSpace = false) {
	const [textBefore, textAfter] = markedText.split("|");
	const plan = planInsertion({ textBefore, textAfter, hasSelection: false }, text, source, hasAutoSpace);
	const keptBefore = textBefore.slice(0, textBefore.length - plan.deleteBeforeCount);
	return `${keptBefore}${plan.text}|${textAfter.slice(plan.deleteAfterCount)}`;
}

describe("planInsertion", () => {
	test.each([
		["replaces the partial word", "the pre|", "pressure", "the pressure |"],
		["replaces a misspelt partial word", "the fiz|", "physics", "the physics |"],
		["replaces a partial word with an apostrophe", "we don’|", "don't", "we don't |"],
		["capitalises the first word", "|", "the", "The |"],
		["capitalises after a sentence", "It melts. th|", "then", "It melts. Then |"],
		["capitalises after an opening quote", 'It melts. "|', "run", 'It melts. "Run |'],
		["capitalises after a list marker", "1. |", "heat", "1. Heat |"],
		["adds the space after a full stop", "It melts.|", "then", "It melts. Then |"],
		["does not capitalise after an abbreviation", "rock, e.g. |", "basalt", "rock, e.g. basalt |"],
		["keeps a typed capital", "in Ma|", "march", "in March |"],
		["keeps typed capitals", "a VOL|", "volcano", "a VOLCANO |"],
		["capitalises I", "so |", "i'm", "so I'm |"],
		["keeps the capital of a name", "in lon|", "London", "in London |"],
		["keeps inner capitals at a sentence start", "|", "pH", "pH |"],
		["reuses the following space", "a h| day", "hot", "a hot |day"],
		["adds no space before punctuation", "so h|.", "hot", "so hot|."],
		["replaces the rest of the same word", "a vol|cano is", "volcano", "a volcano |is"],
		["keeps the next word when typing in front of it", "a h|day", "hot", "a hot |day"],
		["joins after a hyphen", "well-kn|", "known", "well-known |"],
	])("a prediction %s", (_title, markedText, word, expectedText) => {
		expect(applyInsertion(markedText, word, "prediction")).toBe(expectedText);
	});

	test("a vocabulary word keeps the word before the caret", () => {
		expect(applyInsertion("It is a|", "ash cloud", "vocabulary")).toBe("It is a ash cloud |");
	});

	test.each([
		["magma |", ".", "magma.|"],
		["magma |", ",", "magma,|"],
		["magma |rises", ",", "magma, |rises"],
		["(magma |", ")", "(magma)|"],
		['"magma |', '"', '"magma"|'],
		["said |", '"', 'said "|'],
		["magma |", " ", "magma |"],
		["magma |", "i", "magma i|"],
	])("after an automatic space, %j and the key %j give %j", (markedText, key, expectedText) => {
		expect(applyInsertion(markedText, key, "key", true)).toBe(expectedText);
	});

	test("punctuation keeps a space that the writer typed", () => {
		expect(applyInsertion("about |", ".", "key", false)).toBe("about .|");
	});

	test("any sequence of inserted words is separated by single spaces", () => {
		const wordsArbitrary = fc.array(fc.stringMatching(/^[a-z]{1,9}$/), { minLength: 1 });
		fc.assert(
			fc.property(
				wordsArbitrary,
				fc.constantFrom("prediction", "vocabulary", "dictation"),
				(words, source) => {
					const markedText = words.reduce((text, word) => applyInsertion(text, word, source), "|");
					expect(markedText.toLowerCase()).toBe(`${words.join(" ")} |`);
				},
			),
			{ seed: 1 },
		);
	});
});
