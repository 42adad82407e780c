/** @jest-environment jsdom */
import { EditorPageDriver } from "@/test/EditorPageDriver";

function getCompletedSentences(page) {
	return page.getEvents("sentenceCompleted").map((event) => event.sentence.text);
}

function requestReading(page) {
	page.sendCommand({ type: "requestReading" });
	return page.getEvents("reading")[0].sentences.map((sentence) => sentence.text);
}

function getHighlightedText(className) {
	return Array.from(document.getElementsByClassName(className), (element) => element.textContent).join("");
}

describe("sentence completion", () => {
	test.each([
		["a space", "It rains. |", "The cat sat. ", ["The cat sat."]],
		["Return", "|", "Is it hot?\n", ["Is it hot?"]],
		["a closing quote", "|", 'He said "Stop!" ', ['He said "Stop!"']],
		["the middle of a document", "One. |Three.\nFour.", "Two. ", ["Two."]],
		["several sentences", "|", "One. Two. Three. ", ["One.", "Two.", "Three."]],
		["a second space or Return", "|", "One.  \n", ["One."]],
		["abbreviations and numbers", "|", "1. Mr. Li, e.g. 3.14 ", []],
		["deleting back to a sentence end", "One. T|", "\b", []],
	])("with %s", (_title, text, keys, expectedSentences) => {
		const page = new EditorPageDriver({ text });
		page.typeText(keys);
		expect(getCompletedSentences(page)).toEqual(expectedSentences);
	});

	test("follows a space that came with an inserted word", () => {
		const page = new EditorPageDriver({ text: "Rock melts." });
		page.insertText("then", "prediction");
		expect(getCompletedSentences(page)).toEqual(["Rock melts."]);
	});

	test("follows an on-screen full stop", () => {
		const page = new EditorPageDriver({ text: "It is magma " });
		page.insertText(". ", "key");
		expect(getCompletedSentences(page)).toEqual(["It is magma."]);
	});

	test("follows each sentence of a dictation", () => {
		const page = new EditorPageDriver();
		page.insertText("rock melts.\nIt rises.", "dictation");
		expect(getCompletedSentences(page)).toEqual(["Rock melts.", "It rises."]);
	});

	test("ignores a paste", () => {
		const page = new EditorPageDriver();
		page.pasteText("One. Two. ");
		expect(getCompletedSentences(page)).toEqual([]);
	});

	test("ignores an undo", () => {
		const page = new EditorPageDriver({ text: "One. " });
		page.typeText("\b");
		page.sendCommand({ type: "undo" });
		expect(getCompletedSentences(page)).toEqual([]);
	});

	test("ignores text that Backspace lifts out of a list", () => {
		const page = new EditorPageDriver({ text: "|One. Two." });
		page.sendCommand({ type: "toggleFormat", format: "bulletList" });
		page.typeText("\b");
		expect(getCompletedSentences(page)).toEqual([]);
	});
});

test("a word is completed by the space after it", () => {
	const page = new EditorPageDriver();
	page.typeText("Hot ma");
	page.insertText("magma", "prediction");
	page.typeText("ris");
	expect(page.getEvents("wordCompleted").map((event) => event.text)).toEqual(["Hot", "magma"]);
});

describe("a reading", () => {
	test("starts at the caret's sentence", () => {
		const page = new EditorPageDriver({ text: "One. Tw|o.\nThree" });
		expect(requestReading(page)).toEqual(["Two.", "Three"]);
	});

	test("starts at the top when the caret is at the end", () => {
		const page = new EditorPageDriver({ text: "One. Two. \n|" });
		expect(requestReading(page)).toEqual(["One.", "Two."]);
	});

	test("covers only the selection", () => {
		const page = new EditorPageDriver({ text: "Hot rock melts. It rises." });
		page.selectRange(5, 19);
		expect(requestReading(page)).toEqual(["rock melts.", "It"]);
	});
});

test("the highlight follows its sentence when text is typed before it", () => {
	const page = new EditorPageDriver();
	page.typeText("Rock melts. ");
	page.selectRange(1);
	page.typeText("Title\n");
	const { sentenceId } = page.getEvents("sentenceCompleted")[0].sentence;
	page.sendCommand({
		type: "highlightSentence",
		sentenceId,
		word: { start: 5, end: 10 },
		shouldScroll: false,
	});
	expect([getHighlightedText("spoken-sentence"), getHighlightedText("spoken-word")]).toEqual([
		"Rock melts.",
		"melts",
	]);
});
