/** @jest-environment jsdom */
import { EditorPageDriver } from "@/test/EditorPageDriver";

const MARK_TYPES = ["bold", "italic", "underline", "strike", "highlight", "superscript", "subscript"];
const PICTURE = { type: "picture", attrs: { pictureId: "picture-1" } };

function createParagraph(...content) {
	return { type: "paragraph", attrs: { textAlign: null }, content };
}

function createBody(...content) {
	return { type: "doc", content };
}

test("every node, mark and attribute of a stored body survives loading", () => {
	const paragraph = createParagraph({ type: "text", text: "Rock" });
	const listItem = { type: "listItem", content: [paragraph] };
	const createRow = (type) => ({
		type: "tableRow",
		content: [{ type, attrs: { colspan: 2, rowspan: 1 }, content: [paragraph] }],
	});
	const body = createBody(
		{ ...paragraph, type: "heading", attrs: { level: 2, textAlign: "center" } },
		createParagraph(...MARK_TYPES.map((type) => ({ type: "text", text: type, marks: [{ type }] }))),
		createParagraph(PICTURE, { type: "hardBreak" }, { type: "voiceNote", attrs: { voiceNoteId: "note-1" } }),
		{ type: "bulletList", content: [listItem] },
		{ type: "orderedList", attrs: { start: 3, type: "a" }, content: [listItem] },
		{ type: "table", content: [createRow("tableHeader"), createRow("tableCell")] },
	);
	expect(new EditorPageDriver({ body }).getBody()).toEqual(body);
});

test("an unreadable body is reported instead of being replaced by an empty one", () => {
	jest.spyOn(console, "error").mockImplementationOnce(() => undefined);
	const page = new EditorPageDriver({ body: createBody({ type: "equation" }) });
	expect(page.events.map((event) => event.type)).toEqual(["ready", "loadFailed"]);
});

test("a picture can be copied within its document", () => {
	const page = new EditorPageDriver({ body: createBody(createParagraph(PICTURE)) });
	page.selectRange(1, 2);
	const html = page.copySelection();
	page.selectRange(2);
	page.pasteHtml(html);
	expect(page.getBody()).toEqual(createBody(createParagraph(PICTURE, PICTURE)));
});

test("plain-text mode drops pasted formatting", () => {
	const page = new EditorPageDriver({ isPlainText: true });
	page.pasteHtml("<h1><b>Ash</b></h1>");
	expect(page.getBody()).toEqual(createBody({ type: "paragraph", content: [{ type: "text", text: "Ash" }] }));
});

test("a read-only page refuses an inserted word", () => {
	const page = new EditorPageDriver({ text: "Ash", restrictions: { isReadOnly: true } });
	page.insertText("cloud", "vocabulary");
	expect(page.getText()).toBe("Ash");
});
