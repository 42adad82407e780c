/** @jest-environment jsdom */
import { EditorPageDriver } from "@/test/EditorPageDriver";

function openRestrictedPage(text) {
	return new EditorPageDriver({ text, restrictions: { isPasteRestricted: true } });
}

describe("while paste is restricted", () => {
	test("text from elsewhere is refused and reported", () => {
		const page = openRestrictedPage("");
		page.pasteText("my notes");
		expect([page.getText(), page.getEvents("pasteBlocked").length]).toEqual(["", 1]);
	});

	test("text copied in the page is accepted", () => {
		const page = openRestrictedPage("lava ");
		page.selectRange(1, 5);
		const html = page.copySelection();
		page.selectRange(6);
		page.pasteHtml(html);
		expect(page.getText()).toBe("lava lava");
	});

	test("copied text is reported for the other pages", () => {
		const page = openRestrictedPage("hot ash");
		page.selectRange(1, 8);
		page.copySelection();
		expect(page.getEvents("textCopied")).toMatchObject([{ text: "hotash" }]);
	});

	test("text that another page reported is accepted", () => {
		const page = openRestrictedPage("");
		page.sendCommand({ type: "allowPaste", texts: ["goodsoil"] });
		page.pasteText("good soil");
		expect(page.getText()).toBe("good soil");
	});

	test("a passage from the keyboard's clipboard is refused", () => {
		const page = openRestrictedPage("");
		page.inputText("Volcanoes form where two plates move apart or collide.");
		expect(page.getText()).toBe("");
	});

	test("the app's dictation is accepted", () => {
		const page = openRestrictedPage("");
		page.insertText("Volcanoes form where two plates move apart or collide.", "dictation");
		expect(page.getText()).toContain("collide.");
	});
});
