/** @jest-environment jsdom */
import { EditorPageDriver } from "@/test/EditorPageDriver";

test("punctuation typed after an inserted word closes up", () => {
	const page = new EditorPageDriver({ text: "It is " });
	page.insertText("magma", "vocabulary");
	page.typeText(".");
	expect(page.getText()).toBe("It is magma.");
});

test("a space typed after an inserted word is not doubled", () => {
	const page = new EditorPageDriver();
	page.insertText("magma", "vocabulary");
	page.typeText(" is");
	expect(page.getText()).toBe("Magma is");
});

test("one undo restores the partial word", () => {
	const page = new EditorPageDriver();
	page.typeText("The pre");
	page.insertText("pressure", "prediction");
	page.sendCommand({ type: "undo" });
	expect(page.getText()).toBe("The pre");
});

test("undoing later typing keeps the inserted word", () => {
	const page = new EditorPageDriver();
	page.insertText("magma", "vocabulary");
	page.typeText("is");
	page.sendCommand({ type: "undo" });
	expect(page.getText()).toBe("Magma ");
});

test("an inserted word takes the chosen format", () => {
	const page = new EditorPageDriver();
	page.sendCommand({ type: "toggleFormat", format: "bold" });
	page.insertText("magma", "vocabulary");
	expect(page.getBody().content[0].content).toEqual([
		{ type: "text", text: "Magma ", marks: [{ type: "bold" }] },
	]);
});

test("an inserted word replaces the selection", () => {
	const page = new EditorPageDriver({ text: "The rock rises" });
	page.selectRange(5, 9);
	page.insertText("magma", "vocabulary");
	expect(page.getText()).toBe("The magma rises");
});

test("a dictated line break starts a paragraph", () => {
	const page = new EditorPageDriver({ text: "One. " });
	page.insertText("\nTwo", "dictation");
	expect(page.getBody().content.map((block) => block.content[0].text)).toEqual(["One.", "Two "]);
});

test.each([
	["a letter", "rock", "roc"],
	["a whole emoji", "hot👩‍🔬", "hot"],
	["a paragraph break", "one\n|two", "onetwo"],
	["nothing at the start", "|rock", "rock"],
])("deleteBackward deletes %s", (_title, text, expectedText) => {
	const page = new EditorPageDriver({ text });
	page.sendCommand({ type: "deleteBackward" });
	expect(page.getText()).toBe(expectedText);
});
