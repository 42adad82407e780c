/** @jest-environment jsdom */
import { EditorPageDriver } from "@/test/EditorPageDriver";

function createPictureHtml(mediaId) {
	return `<p>Ash<span data-media-type="picture" data-media-id="${mediaId}"></span></p>`;
}

test("another document's picture is pasted under the ID of its copy", () => {
	const page = new EditorPageDriver();
	page.pasteHtml(createPictureHtml("source"));
	const [{ html, mediaIds }] = page.getEvents("mediaCopyRequested");
	page.sendCommand({ type: "pasteWithMedia", html, copies: [{ sourceId: mediaIds[0], copyId: "copy" }] });
	expect(page.getBody().content[0].content).toEqual([
		{ type: "text", text: "Ash" },
		{ type: "picture", attrs: { pictureId: "copy" } },
	]);
});

test("a picture that the app could not copy is reported, and the text is pasted", () => {
	const page = new EditorPageDriver();
	const copies = [{ sourceId: "deleted", copyId: null }];
	page.sendCommand({ type: "pasteWithMedia", html: createPictureHtml("deleted"), copies });
	expect([page.getText(), page.getEvents("mediaNotPasted").length]).toEqual(["Ash", 1]);
});

test.each([
	["from another app", {}, '<p>Ash<img src="ash.png"></p>'],
	["pasted into plain text", { isPlainText: true }, createPictureHtml("foreign")],
])("a picture %s is reported, and the text is pasted", (_title, options, html) => {
	const page = new EditorPageDriver(options);
	page.pasteHtml(html);
	expect([page.getText(), page.getEvents("mediaNotPasted").length]).toEqual(["Ash", 1]);
});

test("no copy is requested while paste is restricted", () => {
	const page = new EditorPageDriver({ restrictions: { isPasteRestricted: true } });
	page.sendCommand({ type: "allowPaste", texts: ["Ash"] });
	page.pasteHtml(createPictureHtml("notes"));
	expect([page.getText(), page.getEvents("mediaCopyRequested")]).toEqual(["Ash", []]);
});
