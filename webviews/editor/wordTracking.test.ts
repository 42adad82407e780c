/** @jest-environment jsdom */
import fc from "fast-check";
import { createPlainBody } from "@/shared/text/richText";
import { countWords } from "@/shared/text/words";
import { EditorPageDriver } from "@/test/EditorPageDriver";

function getEventCounts(page) {
	const counts = {};
	for (const { eventType, count } of page.getEvents("writingEvent"))
		counts[eventType] = (counts[eventType] ?? 0) + count;
	return counts;
}

function flushPage(page) {
	page.sendCommand({ type: "flush", requestId: 1 });
}

describe("typed words", () => {
	test.each([
		["words ended by spaces and Return", "|", "Hot rock, well-known.\n", 3],
		["an unfinished word", "|", "Hot ro", 1],
		["punctuation alone", "|", "- ... ", 0],
		["a word reopened with Backspace", "|", "rock \bs ", 1],
		["a word deleted before it was finished", "|", "ro\b\b ", 0],
		["letters added to an existing word", "ro|ck", "o", 0],
		["a word typed in front of another", "|rock", "hot ", 1],
		["two paragraphs joined and split again", "One\n|two", "\b\n", 0],
	])("%s", (_title, text, keys, expectedCount) => {
		const page = new EditorPageDriver({ text });
		page.typeText(keys);
		expect(getEventCounts(page).typed_word ?? 0).toBe(expectedCount);
	});

	test("a word typed over a selection is new", () => {
		const page = new EditorPageDriver({ text: "hot rock" });
		page.selectRange(1, 9);
		page.typeText("lava ");
		expect(getEventCounts(page)).toEqual({ typed_word: 1 });
	});

	test("a word that an IME rewrites while composing counts once", () => {
		const page = new EditorPageDriver();
		page.inputText("teh");
		page.inputText("the ", 3);
		expect(getEventCounts(page)).toEqual({ typed_word: 1 });
	});

	test("each word of the keyboard's dictation counts", () => {
		const page = new EditorPageDriver();
		page.inputText("the rock is very hot ");
		expect(getEventCounts(page)).toEqual({ typed_word: 5 });
	});

	test("moving the caret away logs the unfinished word", () => {
		const page = new EditorPageDriver({ text: "Hot " });
		page.typeText("rock");
		page.selectRange(1);
		expect(getEventCounts(page)).toEqual({ typed_word: 1 });
	});

	test("a word logged by a flush is not logged again", () => {
		const page = new EditorPageDriver();
		page.typeText("vol");
		flushPage(page);
		flushPage(page);
		page.typeText("cano ");
		expect(getEventCounts(page)).toEqual({ typed_word: 1 });
	});
});

test("a word finished from the predictor is not also typed", () => {
	const page = new EditorPageDriver();
	page.typeText("pre");
	page.insertText("pressure", "prediction");
	page.typeText(". ");
	expect(getEventCounts(page)).toEqual({ predicted_word: 1 });
});

test("a phrase logs each word, and finishes the typed word before it", () => {
	const page = new EditorPageDriver();
	page.typeText("The");
	page.insertText("magma chamber", "vocabulary");
	expect(getEventCounts(page)).toEqual({ typed_word: 1, vocab_word: 2 });
});

test("pasted text logs nothing", () => {
	const page = new EditorPageDriver();
	page.pasteText("three pasted words");
	page.typeText(" ");
	expect(getEventCounts(page)).toEqual({});
});

test("redo logs nothing", () => {
	const page = new EditorPageDriver();
	page.insertText("magma", "vocabulary");
	page.sendCommand({ type: "undo" });
	page.sendCommand({ type: "redo" });
	expect(getEventCounts(page)).toEqual({ vocab_word: 1 });
});

test("any mix of typing, insertions and flushes logs one event per word", () => {
	const page = new EditorPageDriver();
	const actionArbitrary = fc.oneof(
		fc.stringMatching(/^[ab.,\- \n]{1,6}$/).map((keys) => () => page.typeText(keys)),
		fc.constant(() => page.insertText("about", "prediction")),
		fc.constant(() => page.insertText("ash cloud", "vocabulary")),
		fc.constant(() => flushPage(page)),
	);
	fc.assert(
		fc.property(fc.array(actionArbitrary), (actions) => {
			page.loadContent({ body: createPlainBody("") });
			page.events.length = 0;
			for (const runAction of actions) runAction();
			flushPage(page);
			const eventCount = Object.values(getEventCounts(page)).reduce((sum, count) => sum + count, 0);
			expect(eventCount).toBe(countWords(page.getText()));
		}),
		{ seed: 1, numRuns: 60 },
	);
});
