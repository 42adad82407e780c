import { readDocx } from "@/shared/docx/docx";
import { getPlainText } from "@/shared/text/richText";
import { createFormPdf, createTextPdf } from "@/test/pdfFixtures";
import { VOLCANO_PASSAGE } from "@/test/vocabularySamples";
import { chooseNewPin, enterPin } from "./support/adultPin";
import { endExamWithPin, printPdf } from "./support/exam";
import { expect, test } from "./support/fixtures";
import { ESSAY_CORRECTIONS, ESSAY_QUESTION, ESSAY_SECTIONS } from "./support/journeyTexts";
import { pickFile } from "./support/pickFile";
import { readPrintedTabs } from "./support/printedPages";
import { ReaderDriver } from "./support/ReaderDriver";
import { readPdfPages } from "./support/readPdfPages";
import { SpellingDriver } from "./support/SpellingDriver";
import { test as realServerTest } from "./support/serverFixtures";
import { addIdea } from "./support/workspace";

test.use({ hasSimulatedKeyboard: true });
test.describe.configure({ timeout: 240_000 });

async function submitName(app, name, submitLabel) {
	await app.page.getByRole("textbox", { name: "Name" }).fill(name);
	await app.tapButtons(submitLabel);
}

realServerTest(
	"a learner answers a worksheet with a planned essay and hands it in as Word",
	async ({ app, page }) => {
		const editor = new SpellingDriver(app);
		const reader = new ReaderDriver(app);
		await app.launchApp();

		await test.step("download a bar", async () => {
			await app.openTab("Resources");
			await page.getByRole("searchbox").fill("volcanos");
			await app.tapButtons("Download Volcanoes");
			await expect(page.getByText("Volcanoes is in your Library")).toBeVisible();
			await page.keyboard.press("Enter");
			await app.openTab("Library");
		});

		await test.step("plan in a mind map", async () => {
			await app.tapButtons("New workspace");
			await addIdea(app, "Add an idea", "Living with volcanoes");
			for (const { heading } of ESSAY_SECTIONS) {
				await addIdea(app, "Add linked idea", heading);
				await app.tapButtons("Living with volcanoes");
			}
			await app.tapButtons("To document", "The whole map");
			await expect(editor.textBox).toContainText("Living with volcanoes");
		});

		await test.step("open the worksheet and hear its question", async () => {
			await app.tapButtons("Sheet");
			await pickFile(app, "Open file", "Volcano homework.pdf", await createTextPdf([[ESSAY_QUESTION]]));
			await reader.getParagraph("Explain why").tap();
			await expect.poll(async () => (await app.getSpokenTexts()).join(" ")).toContain(ESSAY_QUESTION);
		});

		await test.step("write each section", async () => {
			for (const [index, { starter, text }] of ESSAY_SECTIONS.entries()) {
				await editor.textBox.locator("p").nth(index).tap();
				await expect(page.getByTestId("simulated-keyboard")).toBeVisible();
				await app.tapButtons("Words");
				await app.openTab("Starters");
				await app.tapButtons(starter, "Show keyboard");
				await expect(editor.textBox).toBeFocused();
				// Whole sentences, as a keyboard commits them from voice or swipe input, keep the test short.
				for (const sentence of text.split(/(?<=\. )/)) await page.keyboard.insertText(sentence);
			}
			await editor.typeText("That is very impor");
			await editor.getSuggestion("important").tap();
			await expect(editor.textBox).toContainText("very important");
			await editor.typeText(".");
		});

		await test.step("correct the spelling", async () => {
			await app.tapButtons("Menu", "Check spelling, 12 words");
			for (const [misspelling, correction] of Object.entries(ESSAY_CORRECTIONS)) {
				await expect(editor.sheet.getByRole("heading", { name: misspelling })).toBeVisible();
				await editor.tapSheetButton(correction);
			}
			await expect(page.getByText("Spelling checked. Nothing left to fix.")).toBeVisible();
		});

		await test.step("hand it in", async () => {
			const bytes = await reader.downloadFile("Menu", "Share", "Word file (.docx)");
			const essayText = getPlainText((await readDocx(new Uint8Array(bytes), {})).body);
			for (const { heading, starter, text } of ESSAY_SECTIONS) {
				const correctedText = text.replace(/\w+/g, (word) => ESSAY_CORRECTIONS[word] ?? word);
				expect(essayText).toContain(`${heading}\n${starter} ${correctedText.trim()}`);
			}
			expect(essayText.split(/\s+/).length).toBeGreaterThanOrEqual(300);
		});
	},
);

test.describe("on a tablet", () => {
	test.use({ viewport: { width: 1180, height: 820 } });

	test("a teacher sets up three learners, prints a bar, runs an exam and reads the analytics", async ({
		app,
		page,
	}) => {
		const reader = new ReaderDriver(app);
		const { editor } = reader;
		await app.launchApp();

		await test.step("add the learners", async () => {
			await app.tapButtons("Learners: Me", "Options for Me", "Rename");
			await submitName(app, "Learner A", "Save");
			await app.tapButtons("Add a learner");
			await submitName(app, "Learner B", "Add");
			await app.tapButtons("Set a PIN");
			await chooseNewPin(app);
			await app.tapButtons("Add a learner");
			await submitName(app, "Learner C", "Add");
			await app.tapButtons("Back");
		});

		await test.step("build a bar from a passage, print it and give it to everyone", async () => {
			await app.tapButtons("New vocabulary bar");
			await page.getByRole("textbox", { name: "Title" }).fill("Volcanoes");
			await app.tapButtons("From a passage");
			await page.getByRole("textbox", { name: "Passage" }).fill(VOLCANO_PASSAGE);
			await app.tapButtons("Find topic words", "Tick the top 12", "Add 12 words", "Print", "Print 1 page");
			expect((await readPrintedTabs(app))["Key words"]).toContain("magma");
			await app.tapButtons("Back", "Options for Volcanoes", "Copy to other learners");
			await enterPin(app);
			await app.tapButtons("Copy");
			await expect(page.getByText("Copied to 2 learners")).toBeVisible();
		});

		await test.step("start an exam for another learner", async () => {
			await app.tapButtons("Learners: Learner A");
			await enterPin(app);
			await page.getByRole("radio", { name: "Learner B" }).tap();
			await expect(app.getButton("Learners: Learner B")).toBeVisible();
			await app.tapButtons("New document", "Menu", "Exam mode");
			await enterPin(app);
			await page.getByRole("switch", { name: "Vocabulary bars" }).tap();
			await page.getByRole("checkbox", { name: "Volcanoes" }).tap();
			await app.tapButtons("Choose a paper, Optional");
			await pickFile(app, "Open file", "Geography paper 1.pdf", await createFormPdf());
			await expect(app.getButton("Remove the paper")).toBeVisible();
			await app.tapButtons("Candidate details, Added");
			await page.getByLabel("Candidate number").fill("0412");
			await app.tapButtons("Done", "Start exam");
		});

		await test.step("answer, with a restart in the middle", async () => {
			await reader.getAnswer("1 (a)").tap();
			await reader.typeAnswer("A destructive boundary");
			await app.tapButtons("Done");
			await expect(app.getButton("Sheet")).toBeVisible();
			await app.restartApp();
			await expect(reader.getAnswer("1 (a)")).toHaveText("A destructive boundary");
			await reader.getAnswer("1 (b)").tap();
			await reader.typeAnswer("They heat their homes with ");
			await app.tapButtons("Words", "magma", "Full stop");
			await editor.expectText("They heat their homes with magma. ");
			await endExamWithPin(app);
		});

		await test.step("print the script", async () => {
			const pdfBytes = await printPdf(app, "Print");
			expect((await readPdfPages(pdfBytes)).join("")).toMatch(
				/Learner B.*0412.*app restarted.*A destructive boundary.*They heat their homes with magma\./,
			);
		});

		await test.step("read the analytics", async () => {
			await app.tapButtons("Analytics");
			await enterPin(app);
			await expect(page.getByText("9 words")).toBeVisible();
		});
	});
});

test("an adult writes a job application offline in large text and shares it as a PDF", async ({
	app,
	page,
}) => {
	const editor = new SpellingDriver(app);
	await app.launchApp({ parameters: { fontScale: "2" } });
	await app.setAirplaneMode(true);

	await test.step("choose font size 48", async () => {
		await app.openTab("Settings");
		await app.tapButtons("Font, Atkinson Hyperlegible, 40");
		const slider = page.getByRole("slider", { name: "Text size" });
		const { width, height } = await slider.boundingBox();
		await slider.tap({ position: { x: width - 1, y: height / 2 } });
		await expect(app.getButton("More: Text size")).toBeDisabled();
		await app.tapButtons("Back");
		await app.openTab("Library");
	});

	await test.step("write with the predictor and the spell checker", async () => {
		await editor.createDocument();
		await expect(editor.textBox).toHaveCSS("font-size", "48px");
		await editor.typeText("Dear Sir or Madam,\nI would like to apply for the job of kitchen assis");
		await editor.getSuggestion("assistant").tap();
		await expect(editor.textBox).toContainText("kitchen assistant");
		await editor.typeText(". I have two years of experiance. ");
		await editor.misspellings.tap();
		await editor.tapSheetButton("experience");
		await expect(editor.textBox).toBeFocused();
		await editor.typeText("I can start now.\nYours faithfully");
		await expect(editor.frame.getByText("Yours faithfully")).toBeInViewport({ ratio: 0.9 });
	});

	await test.step("share it", async () => {
		await app.tapButtons("Menu", "Share", "File name, Dear Sir or Madam,");
		await submitName(app, "Job application", "Save");
		const download = page.waitForEvent("download");
		const bytes = await new ReaderDriver(app).downloadFile("PDF (.pdf)");
		expect((await download).suggestedFilename()).toBe("Job application.pdf");
		expect(await readPdfPages(new Uint8Array(bytes))).toEqual([
			expect.stringMatching(
				/^Dear Sir.*kitchen assistant\. I have two years of experience\..*Yours faithfully/,
			),
		]);
	});
});
