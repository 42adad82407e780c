import { formatTranscript } from "./formatTranscript";

function formatAfter(textBefore, transcript) {
	return formatTranscript(transcript, { textBefore, isLowercaseWord: (word) => word !== "London" });
}

test.each([
	["rock melts full stop it rises full stop", "Rock melts. It rises."],
	["rock melts period it rises Period", "Rock melts. It rises."],
	["first comma it melts", "First, it melts"],
	["why question mark because i said so exclamation mark", "Why? Because I said so!"],
	["the end full stop new paragraph next", "The end.\nNext"],
	["I live in London period", "I live in London."],
	["the film was long period", "The film was long."],
	["it took a long time period", "It took a long time."],
	["I like that period", "I like that."],
	["it was the Tudor period period", "It was the Tudor period."],
])("converts the commands in %j", (transcript, expectedText) => {
	expect(formatAfter("", transcript)).toBe(expectedText);
});

test.each([
	"The Tudor period was violent",
	"It was built in the Victorian period",
	"The Edo period lasted for centuries",
	"It rained for a very long period",
	"During this period people starved",
	"We have maths in the third period",
	"The car came to a full stop",
	"Put a comma here",
	"Start a new paragraph for each idea",
])("leaves the words of %j alone", (transcript) => {
	expect(formatAfter("", transcript)).toBe(transcript);
});

test.each([
	["It melts and ", " Then it rises", "then it rises"],
	["We went to ", "London by train", "London by train"],
	["It melts. ", "then it rises", "Then it rises"],
	["In the Tudor ", "Period people walked", "period people walked"],
	["It melts ", "Full stop", "."],
])("after %j, formats %j as %j", (textBefore, transcript, expectedText) => {
	expect(formatAfter(textBefore, transcript)).toBe(expectedText);
});

test("keeps punctuation and paragraphs that the recogniser has already converted", () => {
	expect(formatAfter("", "Rock melts.\n\nIt rises, slowly.")).toBe("Rock melts.\nIt rises, slowly.");
});
