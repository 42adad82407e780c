import { Aligner } from "./Aligner";
import { createEditModel, END_MARK } from "./editCosts";

const COSTS = createEditModel({
	substitution: 40,
	gap: 30,
	transposition: 10,
	omittedDouble: 4,
	addedDouble: 6,
	rules: { "": { e: 8 }, f: { ph: 2 }, t$: { ed$: 12 } },
});

describe("Aligner", () => {
	it.each([
		["identical text", "lava", "lava", 0],
		["an unlisted substitution", "lana", "lava", 40],
		["an unlisted insertion", "larva", "lava", 30],
		["a listed omission", "hom", "home", 8],
		["a transposition", "form", "from", 10],
		["a missed double", "leter", "letter", 4],
		["an added double", "untill", "until", 6],
		["a rule of several letters", "graf", "graph", 2],
		["an insertion after a rule", "grafxs", "graphs", 32],
		["a rule for a word's end", "jumpt", "jumped", 12],
		["an edit of the first letter, at one and a half times", "fone", "phone", 3],
	])("costs %s", (_title, typed, intended, expectedCost) => {
		expect(new Aligner(COSTS, typed + END_MARK).alignText(intended)).toBe(expectedCost);
	});

	it.each(["jumpt$", "jum"])("gives the same costs for %s whatever it aligned before", (typed) => {
		const words = ["jumped", "jump", "jumper", "jumped", "", "lump"];
		const aligner = new Aligner(COSTS, typed);
		expect(words.map((word) => aligner.alignText(word))).toEqual(
			words.map((word) => new Aligner(COSTS, typed).alignText(word)),
		);
	});

	it("charges nothing for the untyped ending of a prefix", () => {
		expect(new Aligner(COSTS, "graf").alignText("graphical")).toBe(2);
	});
});
