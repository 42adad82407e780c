/** @jest-environment jsdom */
import { EditorPageDriver } from "@/test/EditorPageDriver";

/** Opens a plan with the sections "Causes" and "Effects", and types "X" at the caret. */
function typeIntoPlan(causesContent) {
	const createHeading = (text) => ({
		type: "heading",
		attrs: { level: 2 },
		content: [{ type: "text", text }],
	});
	const content = [
		createHeading("Causes"),
		{ type: "paragraph", content: causesContent },
		createHeading("Effects"),
		{ type: "paragraph" },
	];
	const page = new EditorPageDriver({ body: { type: "doc", content } });
	page.typeText("X");
	return page.getText();
}

test("the caret starts in the first section without text", () => {
	expect(typeIntoPlan([])).toContain("Causes\nX\nEffects");
});

test("the caret starts at the end when the earlier sections have text", () => {
	expect(typeIntoPlan([{ type: "text", text: "Heat" }])).toBe("Causes\nHeat\nEffects\nX");
});
