import { createBodyColumns, createPlainBody, getPlainText } from "@/shared/text/richText";
import { CANDIDATE } from "@/test/seedExam";
import { createCoverSheet, createHeaderText, createWordBody } from "./scriptContent";

function parseTime(clockTime) {
	return new Date(`2027-05-14T${clockTime}`).getTime();
}

const SCRIPT = {
	candidate: CANDIDATE,
	allowed: { speech: true, spell: true },
	barTitles: [],
	exits: [],
	recoveryCodeUsedAt: null,
	startedAt: parseTime("09:00:00"),
	endedAt: parseTime("10:30:05"),
	document: createBodyColumns(createPlainBody("Rock melts.")),
};

const EXITS = [
	{ leftAt: parseTime("09:10:00"), returnedAt: parseTime("09:10:08"), isRestart: false },
	{ leftAt: parseTime("09:40:00"), returnedAt: parseTime("09:42:00"), isRestart: true },
];

test.each([
	["the times", {}, "14 May 2027\nStarted\n09:00:00\nEnded\n10:30:05\nTime taken\n1 h 30 min 5 s"],
	["a later end date", { endedAt: parseTime("08:00:00") + 86_400_000 }, "Ended\n15 May, 08:00:00"],
	["the tools allowed", {}, "Tools allowed\nSpeech, Spell check\n"],
	["that no tool was allowed", { allowed: {} }, "Tools allowed\nNone"],
	["the bars allowed", { barTitles: ["Volcanoes", undefined] }, "Volcanoes\nA bar that was later deleted"],
	["that there was no exit", {}, "Left the app\nNever"],
	["each exit", { exits: EXITS }, "2 times\n09:10:00 for 8 s\n09:40:00 for 2 min (app restarted)"],
	[
		"a use of the recovery code",
		{ recoveryCodeUsedAt: parseTime("10:29:00") },
		"PIN recovery code\nUsed at 10:29:00",
	],
])("the cover sheet lists %s", (_name, changes, expectedText) => {
	expect(getPlainText(createCoverSheet({ ...SCRIPT, ...changes }))).toContain(expectedText);
});

test("the header has a line for a missing detail", () => {
	expect(createHeaderText({ ...CANDIDATE, centreNumber: "" })).toMatch(/0412 · Centre number: _+ · Paper/);
});

test("a Word script has the paper's answers after the typed text", () => {
	const paper = {
		fieldValues: { "box-1": "Ash", boundary: "Destructive", skipped: "" },
		answerBoxes: [{ fieldName: "box-1", pageIndex: 1, y: 0.5 }],
	};
	expect(getPlainText(createWordBody({ ...SCRIPT, paper }))).toMatch(
		/^Rock melts\.\nAnswers on the exam paper\n.*\nField: boundary\nDestructive\nAnswer box on page 2\nAsh$/,
	);
});
