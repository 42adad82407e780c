/** @jest-environment jsdom */
import { createPlainBody, getPlainText } from "@/shared/text/richText";
import { EditorPageDriver } from "@/test/EditorPageDriver";
import { CONTENT_IDLE_DELAY_MS, CONTENT_MAX_WAIT_MS } from "./contentSync";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function getSentTexts(page) {
	return page.getEvents("content").map((event) => getPlainText(event.body));
}

test("opening a document sends no content", () => {
	const page = new EditorPageDriver({ text: "Rock melts." });
	jest.advanceTimersByTime(CONTENT_MAX_WAIT_MS);
	expect(getSentTexts(page)).toEqual([]);
});

test("the body is sent once typing pauses", () => {
	const page = new EditorPageDriver();
	page.typeText("Rock");
	jest.advanceTimersByTime(CONTENT_IDLE_DELAY_MS);
	expect(getSentTexts(page)).toEqual(["Rock"]);
});

test("the body is sent during steady typing", () => {
	const page = new EditorPageDriver();
	for (let elapsedMs = 0; elapsedMs < CONTENT_MAX_WAIT_MS; elapsedMs += 100) {
		page.typeText("a");
		jest.advanceTimersByTime(100);
	}
	expect(getSentTexts(page)).toHaveLength(1);
});

test("removing a format alone is sent", () => {
	const text = { type: "text", text: "Rock", marks: [{ type: "bold" }] };
	const page = new EditorPageDriver({
		body: { type: "doc", content: [{ type: "paragraph", content: [text] }] },
	});
	page.selectRange(1, 5);
	page.sendCommand({ type: "toggleFormat", format: "bold" });
	jest.advanceTimersByTime(CONTENT_IDLE_DELAY_MS);
	expect(page.getEvents("content")[0].body.content[0].content).toEqual([{ type: "text", text: "Rock" }]);
});

test("an empty list item is sent", () => {
	const page = new EditorPageDriver({ text: "Ash" });
	page.sendCommand({ type: "toggleFormat", format: "bulletList" });
	jest.advanceTimersByTime(CONTENT_IDLE_DELAY_MS);
	page.typeText("\n");
	jest.advanceTimersByTime(CONTENT_IDLE_DELAY_MS);
	expect(page.getEvents("content").at(-1).body.content[0].content).toHaveLength(2);
});

test("an edit just before another load is sent under its own contentId", () => {
	const page = new EditorPageDriver({ contentId: "first" });
	page.typeText("Rock");
	page.loadContent({ contentId: "second", body: createPlainBody("Ash") });
	expect(page.getEvents("content").map(({ contentId, body }) => [contentId, getPlainText(body)])).toEqual([
		["first", "Rock"],
	]);
});

test("a keystroke in a 20,000-word document sends under 1 kB", () => {
	const page = new EditorPageDriver({ text: `${"word ".repeat(100)}\n`.repeat(200) });
	page.events.length = 0;
	page.typeText("a");
	expect(JSON.stringify(page.events).length).toBeLessThan(1000);
});
