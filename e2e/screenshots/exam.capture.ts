import { mkdir, writeFile } from "node:fs/promises";
import { CANDIDATE } from "@/test/seedExam";
import { seedVocabBar } from "@/test/seedRecords";
import { endExamWithPin, launchExam, printPdf, seedPaper } from "../support/exam";
import { expect, test } from "../support/fixtures";
import { ReaderDriver } from "../support/ReaderDriver";
import { captureScreen } from "./captureScreen";

test("exam setup", async ({ app, page }) => {
	await app.launchApp({
		seed: async (storage) => {
			seedVocabBar(storage);
			seedVocabBar(storage, { title: "Sentence starters for explaining causes and consequences" });
			await seedPaper(storage);
		},
	});
	await app.tapButtons("New document", "Menu", "Exam mode", "Choose a paper, Optional");
	await captureScreen(page, "exam-setup-paper");
	await app.openItem("Geography paper 1");
	await app.tapButtons("Candidate details, Optional");
	await page.getByLabel("Name", { exact: true }).fill(CANDIDATE.name);
	await page.getByLabel("Candidate number").fill(CANDIDATE.candidateNumber);
	await captureScreen(page, "exam-setup-candidate");
	await app.tapButtons("Done");
	await page.getByText("Allowed in this exam").scrollIntoViewIfNeeded();
	await captureScreen(page, "exam-setup");
	await page.getByRole("switch", { name: "Vocabulary bars" }).tap();
	await page.getByRole("switch", { name: "Dictation" }).tap();
	await page.getByRole("checkbox", { name: "Volcanoes" }).tap();
	await captureScreen(page, "exam-setup-bars");
	await page.getByText(/^Other documents/).scrollIntoViewIfNeeded();
	await captureScreen(page, "exam-setup-checklist");
	await app.tapButtons("Start exam");
	await captureScreen(page, "exam-setup-pin");
});

test("exam", async ({ app, page }) => {
	const reader = new ReaderDriver(app);
	await launchExam(app);
	await reader.getAnswer("1 (a)").tap();
	await reader.typeAnswer("Destructive");
	await captureScreen(page, "exam-answer");
	await app.tapButtons("Done");
	await expect(app.getButton("Sheet")).toBeVisible();
	await reader.editor.focusEnd();
	await reader.editor.typeText(
		"One reason is that the ash makes the soil fertile, so farmers can grow more crops. Tourists also visit",
	);
	await captureScreen(page, "exam-keyboard");
	await app.tapButtons("Menu");
	await expect(app.getButton("End the exam")).toBeVisible();
	await captureScreen(page, "exam-menu");
	await page.keyboard.press("Escape");
	await captureScreen(page, "exam");
	await endExamWithPin(app);
	await captureScreen(page, "exam-finished");
	await mkdir("screenshots/print", { recursive: true });
	await writeFile("screenshots/print/exam-script.pdf", await printPdf(app, "Print"));
	await app.tapButtons("Read the script");
	await expect(reader.frame.getByText("Destructive")).toBeAttached();
	await captureScreen(page, "exam-script");
	await app.tapButtons("Menu");
	await expect(app.getButton("Share")).toBeVisible();
	await captureScreen(page, "exam-script-menu");
});
