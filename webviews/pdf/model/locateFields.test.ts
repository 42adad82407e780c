import { createPage, createRun } from "@/test/pdfPages";
import { locateFields } from "./locateFields";

function createField(kind, x, y, question = "") {
	return {
		kind,
		fieldName: `${x},${y}`,
		pageIndex: 0,
		x: x / 1000,
		y: y / 1000,
		w: 0.012,
		h: 0.012,
		question,
	};
}

test.each([
	[
		"the label to the left of a text field",
		[createRun("Name", 0, 20)],
		[createField("text", 50, 10)],
		["Name"],
	],
	[
		"the label to the right of a radio button",
		[createRun("Yes", 20, 20), createRun("No", 120, 20)],
		[createField("radio", 100, 10)],
		["No"],
	],
	[
		"the paragraphs from the question number on",
		[createRun("Section A", 0, 20), createRun("(a) Rock melts.", 0, 50), createRun("Explain why.", 0, 80)],
		[createField("text", 0, 90)],
		["(a) Rock melts.\nExplain why."],
	],
	[
		"only the text since the previous field",
		[createRun("Name a rock.", 0, 20), createRun("Name a gas.", 0, 80)],
		[createField("text", 0, 90), createField("text", 0, 30)],
		["Name a rock.", "Name a gas."],
	],
	[
		"the nearest paragraph when none is numbered",
		[createRun("Read the passage.", 0, 20), createRun("Explain why rock melts.", 0, 50)],
		[createField("text", 0, 60)],
		["Explain why rock melts."],
	],
	["the tooltip on a page without text", [], [createField("text", 0, 30, "Surname")], ["Surname"]],
])("a field's question is %s", (_name, runs, fields, expectedQuestions) => {
	expect(locateFields(createPage(runs, fields), []).map(({ question }) => question)).toEqual(
		expectedQuestions,
	);
});

test("answer boxes take their turn among form fields", () => {
	const page = createPage([], [createField("text", 0, 100), createField("text", 0, 500)]);
	const box = { fieldName: "box", pageIndex: 0, x: 0, y: 0.3, w: 0.5, h: 0.1 };
	expect(locateFields(page, [box]).map(({ kind }) => kind)).toEqual(["text", "box", "text"]);
});
