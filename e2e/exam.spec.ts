import { strFromU8, unzipSync } from "fflate";
import { seedAdultPin } from "@/test/seedAdultPin";
import { chooseNewPin, enterPin } from "./support/adultPin";
import { EditorDriver } from "./support/EditorDriver";
import { endExamWithPin, launchExam, printPdf, seedPaper } from "./support/exam";
import { expect, test } from "./support/fixtures";
import { ReaderDriver } from "./support/ReaderDriver";
import { readPdfPages } from "./support/readPdfPages";
import { SpellingDriver } from "./support/SpellingDriver";

async function writeInDocument(app, text) {
	const editor = new EditorDriver(app);
	await editor.frame.getByRole("textbox", { name: "Your writing" }).focus();
	await editor.typeText(text);
}

/** Leaves the answer editor open. */
async function writeAnswer(app, text) {
	const reader = new ReaderDriver(app);
	await reader.getAnswer("1 (a)").tap();
	await reader.typeAnswer(text);
}

function getToolNames(page) {
	return page
		.getByRole("toolbar", { name: "Writing tools" })
		.getByRole("button")
		.evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
}

test("an exam without prediction hides the predictor, survives a restart and ends only with the PIN", async ({
	app,
	page,
}) => {
	const editor = new EditorDriver(app);
	await app.launchApp();
	await editor.createDocument();
	await expect(editor.predictor).toBeVisible();
	await app.tapButtons("Menu", "Exam mode");
	await expect(page.getByRole("switch", { checked: true })).toHaveAccessibleName("Speech");
	await app.tapButtons("Start exam", "Set a PIN");
	await chooseNewPin(app);
	await expect(app.getButton("End")).toBeVisible();
	await writeInDocument(app, "Rock mel");
	await expect(editor.predictor).toBeHidden();

	await app.restartApp();
	await app.tapButtons("End");
	await enterPin(app, "0000");
	await expect(page.getByText("That PIN didn't work")).toBeVisible();
	await app.tapButtons("Cancel");
	await endExamWithPin(app);
	await app.tapButtons("Done");
	await expect(page.getByRole("tab", { name: "Resources" })).toBeVisible();
});

test("a paper that was used before starts unanswered", async ({ app, page }) => {
	await app.launchApp({
		seed: async (storage) => {
			await seedAdultPin(storage);
			await seedPaper(storage, { fieldValues: { boundary: "Destructive" } });
		},
	});
	await app.tapButtons("New document", "Menu", "Exam mode");
	await enterPin(app);
	await app.tapButtons("Choose a paper, Optional");
	await app.openItem("Geography paper 1");
	await app.tapButtons("Candidate details, Optional");
	await page.getByLabel("Candidate number").fill("0412");
	await app.tapButtons("Done", "Start exam");
	await expect(new ReaderDriver(app).getAnswer("1 (a)")).toHaveText("Write your answer");
});

test("a restart reopens the exam with every answer, and never shows the Library", async ({ app, page }) => {
	await page.addInitScript(() => {
		window.hasShownTabs = false;
		new MutationObserver(() => {
			window.hasShownTabs ||= document.querySelector('[role="tab"]') !== null;
		}).observe(document, { childList: true, subtree: true });
	});
	await launchExam(app);
	await writeInDocument(app, "Rock melts");
	await writeAnswer(app, "Destructive");
	await app.tapButtons("Done");
	await expect
		.poll(() =>
			app.queryDatabase("SELECT id FROM documents WHERE plainText IN ('Rock melts', 'Destructive')"),
		)
		.toHaveLength(2);

	await app.restartApp();
	await expect(new ReaderDriver(app).getAnswer("1 (a)")).toHaveText("Destructive");
	await new EditorDriver(app).expectText("Rock melts");
	expect(await page.evaluate(() => window.hasShownTabs)).toBe(false);
});

test("text copied before the exam cannot be pasted into the document or an answer", async ({ app, page }) => {
	const editor = new EditorDriver(app);
	await launchExam(app);
	for (const writeText of [writeInDocument, writeAnswer]) {
		await writeText(app, "Mine");
		await editor.pasteData({ "text/plain": "Revision notes" });
		await expect(page.getByText("In an exam you can only paste")).toBeVisible();
		await editor.expectText("Mine");
	}
});

test("text cut from an answer can be pasted into the document", async ({ app, page }) => {
	await launchExam(app);
	await writeAnswer(app, "Good soil");
	await page.keyboard.press("Shift+Home");
	await page.keyboard.press("ControlOrMeta+x");
	await app.tapButtons("Done");
	await writeInDocument(app, "Reason: ");
	await page.keyboard.press("ControlOrMeta+v");
	await new EditorDriver(app).expectText("Reason: Good soil");
});

test("disallowed tools are hidden and inactive in the document and in an answer", async ({ app, page }) => {
	const editor = new SpellingDriver(app);
	await launchExam(app, { allowed: { speech: false } });
	for (const [writeText, expectedToolNames] of [
		[writeInDocument, ["Sheet", "Menu"]],
		[writeAnswer, ["Done"]],
	]) {
		await writeText(app, "The volcanoe erupts. It");
		expect(await getToolNames(page)).toEqual(expectedToolNames);
		await expect(editor.predictor).toBeHidden();
		await expect(editor.misspellings).toHaveCount(0);
		await expect(editor.textBox).toHaveAttribute("spellcheck", "false");
	}
	await app.tapButtons("Done");
	await new ReaderDriver(app).getParagraph("Section A").tap();
	await endExamWithPin(app);
	expect(await app.getSpokenTexts()).toEqual([]);
});

test("allowed tools work in an answer, with only the allowed bars", async ({ app, page }) => {
	const editor = new SpellingDriver(app);
	await launchExam(app, {
		allowed: { prediction: true, spell: true, vocab: true },
		allowedBarIds: ["volcanoes"],
	});
	await writeAnswer(app, "It is becuase of heat. ");
	await expect(editor.suggestions.first()).toBeVisible();
	await expect(editor.misspellings).toHaveText("becuase");
	await expect.poll(() => app.getSpokenTexts()).toEqual(["It is becuase of heat."]);
	await app.tapButtons("Words", "Volcanoes, change bar");
	await expect(page.getByRole("dialog")).toContainText("Volcanoes");
	await expect(page.getByRole("dialog")).not.toContainText(/Revision notes|Create|Browse/);
});

test("the printed script has the cover sheet, the text and the answered paper, with details on every page", async ({
	app,
}) => {
	await launchExam(app);
	await writeInDocument(app, "Rock melts");
	await writeAnswer(app, "Destructive");
	await endExamWithPin(app);
	const pageTexts = await readPdfPages(await printPdf(app, "Print"));
	expect(pageTexts).toEqual([
		expect.stringMatching(/Exam cover sheet.*Tools allowed.*Speech.*app restarted/),
		expect.stringContaining("Rock melts"),
		expect.stringMatching(/Section A.*Destructive/),
		expect.stringContaining("Section B"),
	]);
	for (const [index, text] of pageTexts.entries()) {
		expect(text).toContain(`Page ${index + 1} of 4`);
		expect(text).toContain("Name: Learner A · Candidate number: 0412");
	}
});

test("a script opened from the Library is read-only and saves in the script layout", async ({
	app,
	page,
}) => {
	const reader = new ReaderDriver(app);
	await launchExam(app);
	await writeAnswer(app, "Destructive");
	await endExamWithPin(app);
	await app.restartApp();
	await app.openItem("Geography 1 script");
	await expect(reader.editor.textBox).toHaveAttribute("contenteditable", "false");
	await expect(page.getByText(/^Read only/)).toBeVisible();
	const parts = unzipSync(await reader.downloadFile("Menu", "Save as", "Word file (.docx)"));
	expect(strFromU8(parts["word/document.xml"])).toMatch(/Exam cover sheet.*Destructive/);
	expect(strFromU8(parts["word/header1.xml"])).toContain("Learner A");
});
