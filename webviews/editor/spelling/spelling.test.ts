/** @jest-environment jsdom */
import fc from "fast-check";
import { findWords } from "@/shared/text/words";
import { EditorPageDriver } from "@/test/EditorPageDriver";

beforeEach(() => jest.useFakeTimers());

/** Plays the app until the page asks nothing more. Any word with "z" is misspelled. Returns the requests. */
function answerRequests(page) {
	const requests = [];
	for (;;) {
		jest.advanceTimersByTime(20);
		const requestIndex = page.events.findIndex(({ type }) => type === "spellingCheckRequested");
		if (requestIndex < 0) return requests;
		const [{ requestId, text, range }] = page.events.splice(requestIndex, 1);
		const issues = findWords(text)
			.filter((word) => word.text.includes("z") && word.start >= range.start && word.start < range.end)
			.map((word) => ({ kind: "misspelling", key: word.text, start: word.start, end: word.end }));
		requests.push({ text, range });
		page.sendCommand({ type: "setSpellingIssues", requestId, issues });
	}
}

function runCommands(page, ...commands) {
	return commands.flatMap((command) => {
		page.sendCommand(command);
		return answerRequests(page);
	});
}

function openCheckedPage(options) {
	const page = new EditorPageDriver(options);
	runCommands(page, { type: "setSpellingEnabled", isEnabled: true });
	return page;
}

function getUnderlinedWords() {
	return Array.from(document.querySelectorAll(".misspelling"), (element) => element.textContent);
}

const LONG_TEXT = `${"The rock is hot. ".repeat(500)}zed`;
const START_REVIEW = { type: "startSpellingReview" };

describe("underlines", () => {
	test.each([
		["wait while a word is typed", "|", "zip zap", ["zip"]],
		["wait after an apostrophe", "|", "zidn'", []],
		["appear after punctuation", "|", "zip.", ["zip"]],
		["appear after Return", "|", "zip\n", ["zip"]],
		["leave a word that is edited again", "zip |", "\b", []],
		["cover loaded text in every paragraph", "a zip\n\nzap b", "", ["zip", "zap"]],
	])("%s", (_title, text, keys, expectedWords) => {
		const page = openCheckedPage({ text });
		page.typeText(keys);
		answerRequests(page);
		expect(getUnderlinedWords()).toEqual(expectedWords);
	});

	test("appear when the caret moves away", () => {
		const page = openCheckedPage({ text: "hot |" });
		page.typeText("zip");
		page.selectRange(1);
		answerRequests(page);
		expect(getUnderlinedWords()).toEqual(["zip"]);
	});

	test("disappear when spelling is turned off", () => {
		runCommands(openCheckedPage({ text: "zip" }), { type: "setSpellingEnabled", isEnabled: false });
		expect(getUnderlinedWords()).toEqual([]);
	});

	test("match a full check after any edits", () => {
		const page = openCheckedPage({ text: "hot zip rock ".repeat(40) });
		const keys = fc.string({ unit: fc.constantFrom("a", "z", " ", ".", "\n"), maxLength: 5 });
		const property = fc.property(fc.nat(), fc.nat(3), keys, (offset, deletedCount, typedKeys) => {
			const position = offset % (page.view.state.doc.content.size - deletedCount);
			fc.pre(
				[position, position + deletedCount].every(
					(end) => page.view.state.doc.resolve(end).parent.isTextblock,
				),
			);
			page.selectRange(position, position + deletedCount);
			page.inputText("");
			page.typeText(typedKeys);
			answerRequests(page);
			runCommands(page, { type: "countSpellingIssues" });
			expect(getUnderlinedWords()).toEqual(page.getText().match(/\w*z\w*/g));
		});
		fc.assert(property, { seed: 1, numRuns: 60, endOnFailure: true });
	});
});

describe("check requests", () => {
	test("cover a long paragraph in bounded chunks", () => {
		const page = new EditorPageDriver({ text: LONG_TEXT });
		const requests = runCommands(page, { type: "setSpellingEnabled", isEnabled: true });
		expect(Math.max(...requests.map(({ text }) => text.length))).toBeLessThan(1000);
		expect(getUnderlinedWords()).toEqual(["zed"]);
	});

	test("start near the caret", () => {
		const page = new EditorPageDriver({ text: `Introduction. ${LONG_TEXT}|` });
		const [firstRequest] = runCommands(page, { type: "setSpellingEnabled", isEnabled: true });
		expect(firstRequest.text).not.toContain("Introduction");
	});

	test("about distant text share a redraw", () => {
		const page = new EditorPageDriver({ text: LONG_TEXT });
		const dispatch = jest.spyOn(page.view, "dispatch");
		const requests = runCommands(page, { type: "setSpellingEnabled", isEnabled: true });
		expect(dispatch.mock.calls.length).toBeLessThan(requests.length / 2);
	});

	test("cover only the text around an edit", () => {
		const page = openCheckedPage({ text: LONG_TEXT });
		page.typeText(" lava ");
		const checkedLength = answerRequests(page).reduce(
			(total, { range }) => total + range.end - range.start,
			0,
		);
		expect(checkedLength).toBeLessThan(100);
	});

	test("ignore a reply about text that has since changed", () => {
		const page = new EditorPageDriver({ text: "|zip" });
		page.sendCommand({ type: "setSpellingEnabled", isEnabled: true });
		jest.advanceTimersByTime(20);
		page.typeText("hot ");
		page.selectRange(1);
		answerRequests(page);
		expect(getUnderlinedWords()).toEqual(["zip"]);
	});
});

describe("a review", () => {
	const REPLACE_WORD = { type: "replaceSelectedWord", text: "lava" };

	test("selects each underlined word in order, then finishes", () => {
		const page = openCheckedPage({ text: "zip and\nzap" });
		runCommands(page, START_REVIEW, { type: "skipSelectedWord" }, REPLACE_WORD);
		expect(page.getEvents("spellingWordSelected").map(({ word }) => word.text)).toEqual(["zip", "zap"]);
		expect(page.getEvents("spellingReviewFinished")).toMatchObject([{ issueCount: 1 }]);
	});

	test("starts at the first error when the end was checked first", () => {
		const page = new EditorPageDriver({ text: `zip ${LONG_TEXT}|` });
		page.sendCommand({ type: "setSpellingEnabled", isEnabled: true });
		runCommands(page, START_REVIEW);
		expect(page.getEvents("spellingWordSelected").map(({ word }) => word.text)).toEqual(["zip"]);
	});

	test("accepts every use of a word at once", () => {
		runCommands(openCheckedPage({ text: "zip zap zip" }), START_REVIEW, { type: "acceptSelectedWord" });
		expect(getUnderlinedWords()).toEqual(["zap"]);
	});

	test("makes a correction that undoes in one step", () => {
		const page = openCheckedPage({ text: "|" });
		page.typeText("hot zava");
		runCommands(page, START_REVIEW, REPLACE_WORD);
		expect(page.getText()).toBe("hot lava");
		runCommands(page, { type: "undo" });
		expect(page.getText()).toBe("hot zava");
	});

	test("keeps the corrected word's formatting", () => {
		const createBody = (text) => ({
			type: "doc",
			content: [{ type: "paragraph", content: [{ type: "text", text, marks: [{ type: "bold" }] }] }],
		});
		const page = openCheckedPage({ body: createBody("zava") });
		runCommands(page, START_REVIEW, REPLACE_WORD);
		expect(page.getBody()).toMatchObject(createBody("lava"));
	});
});
