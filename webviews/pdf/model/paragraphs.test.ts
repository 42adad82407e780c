import { createRun } from "@/test/pdfPages";
import { buildParagraphs } from "./paragraphs";

const SMALL = { fontSize: 6 };
const BLOCK = { block: { isHeading: false } };
const FIGURE = { figure: {} };

test.each([
	[
		"joins the lines of a paragraph",
		[createRun("Rock melts deep", 0, 10), createRun("underground.", 0, 22)],
		["Rock melts deep underground."],
	],
	[
		"splits at a blank line",
		[createRun("Rock melts", 0, 10), createRun("Lava cools", 0, 34)],
		["Rock melts", "Lava cools"],
	],
	[
		"splits at an indent",
		[createRun("Rock melts.", 0, 10), createRun("Lava cools", 15, 22)],
		["Rock melts.", "Lava cools"],
	],
	[
		"splits at a question number",
		[createRun("(a) Name a rock", 0, 10), createRun("(b) Name a gas", 0, 22)],
		["(a) Name a rock", "(b) Name a gas"],
	],
	[
		"keeps a distant question number",
		[createRun("1.", 0, 10), createRun("Name a rock", 40, 10)],
		["1. Name a rock"],
	],
	["splits table cells", [createRun("Rock", 0, 10), createRun("Basalt", 100, 10)], ["Rock", "Basalt"]],
	[
		"rejoins a hyphenated word",
		[createRun("An active vol-", 0, 10), createRun("cano", 0, 22)],
		["An active volcano"],
	],
	[
		"keeps a hyphen before a capital",
		[createRun("the mid-", 0, 10), createRun("Atlantic", 0, 22)],
		["the mid-Atlantic"],
	],
	["joins runs within a word", [createRun("ma", 0, 10), createRun("gma", 10, 10)], ["magma"]],
	[
		"reads one column after the other",
		[createRun("A", 0, 10), createRun("B", 0, 50), createRun("C", 300, 10), createRun("D", 300, 50)],
		["A", "B", "C", "D"],
	],
	[
		"reads a footer that was drawn first last",
		[createRun("Footer", 0, 900), createRun("Body", 0, 10)],
		["Body", "Footer"],
	],
	[
		"keeps a double-spaced tagged block",
		[createRun("Rock", 0, 10, BLOCK), createRun("melts", 0, 34, BLOCK)],
		["Rock melts"],
	],
	["raises a power", [createRun("3t", 0, 10), createRun("2", 10, 6, SMALL)], ["3t²"]],
	[
		"lowers a subscript",
		[createRun("H", 0, 10), createRun("2", 5, 12, SMALL), createRun("O", 8, 10)],
		["H₂O"],
	],
	["brackets a long power", [createRun("3", 0, 10), createRun("x – 4", 5, 6, SMALL)], ["3^(x – 4)"]],
	["leaves an ordinal ending", [createRun("1", 0, 10), createRun("st", 5, 6, SMALL)], ["1st"]],
	[
		"writes a fraction on one line",
		[createRun("Solve", 0, 20), createRun("x + 1", 30, 13), createRun("2", 40, 27), createRun("= 3", 60, 20)],
		["Solve (x + 1)/2 = 3"],
	],
	[
		"sorts a formula that was drawn font by font",
		[createRun("=", 8, 10, FIGURE), createRun("y", 0, 10, FIGURE), createRun("2", 16, 10, FIGURE)],
		["y = 2"],
	],
])("buildParagraphs %s", (_name, runs, expectedTexts) => {
	expect(buildParagraphs(runs).map(({ text }) => text)).toEqual(expectedTexts);
});

test("buildParagraphs gives each checkbox its own label", () => {
	const fields = [2, 14].map((top) => ({
		isTick: true,
		bounds: { left: 0, top, right: 10, bottom: top + 10 },
	}));
	expect(buildParagraphs([createRun("Basalt", 14, 10), createRun("Chalk", 14, 22)], fields)).toHaveLength(2);
});

test("buildParagraphs marks larger text as a heading", () => {
	const runs = [
		createRun("Rocks", 0, 20, { fontSize: 18 }),
		createRun("Rock melts deep underground.", 0, 50),
	];
	expect(buildParagraphs(runs).map(({ role }) => role)).toEqual(["heading", "body"]);
});
