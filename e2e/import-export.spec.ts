import { readFile } from "node:fs/promises";
import { readDocx } from "@/shared/docx/docx";
import { createDocumentPdf } from "@/shared/printing/createDocumentPdf";
import { getPlainText } from "@/shared/text/richText";
import { createQuizDocx, PNG_BYTES } from "@/test/docxFixtures";
import { createBody } from "@/test/richTextNodes";
import { seedDocument } from "@/test/seedRecords";
import { EditorDriver } from "./support/EditorDriver";
import { expect, test } from "./support/fixtures";
import { pickFile } from "./support/pickFile";
import { readPdfPages } from "./support/readPdfPages";

const OPEN_BUTTON = "Open a Word or PDF file";

async function readDownload(page, startDownload) {
	const [download] = await Promise.all([page.waitForEvent("download"), startDownload()]);
	return new Uint8Array(await readFile(await download.path()));
}

async function readDocxBody(bytes) {
	return (await readDocx(bytes, { createId: () => "picture-1" })).body;
}

async function openEssay(app, columns) {
	await app.launchApp({ seed: (storage) => seedDocument(storage, columns) });
	await app.openItem("Essay");
	const editor = new EditorDriver(app);
	await expect(editor.textBox).toContainText("Rock melts.");
	return editor;
}

test("an edited Word file keeps its structure and question numbers when saved", async ({ app, page }) => {
	await app.launchApp();
	await pickFile(app, OPEN_BUTTON, "Quiz.docx", createQuizDocx());
	await app.tapButtons("Edit a copy");
	const editor = new EditorDriver(app);
	await expect(editor.frame.getByRole("img", { name: "A volcano" })).toBeVisible();
	await editor.focusEnd();
	await editor.typeText(" Heat");

	const savedBytes = await readDownload(page, () => app.tapButtons("Menu", "Save as", "Word file (.docx)"));
	const originalJson = JSON.stringify(await readDocxBody(createQuizDocx()));
	expect(await readDocxBody(savedBytes)).toEqual(JSON.parse(originalJson.replace("rise?", "rise? Heat")));
});

test("an unsupported file is refused, and another can be chosen", async ({ app, page }) => {
	await app.launchApp();
	await pickFile(app, OPEN_BUTTON, "Photo.png", PNG_BYTES);
	await expect(page.getByText("This file type isn't supported")).toBeVisible();
	await pickFile(app, "Choose another file", "Quiz", createQuizDocx());
	await expect(page.getByRole("dialog", { name: "Quiz" })).toContainText("Added to your Library");
});

test("a damaged PDF gets its own message", async ({ app, page }) => {
	await app.launchApp();
	await pickFile(app, OPEN_BUTTON, "Paper.PDF", Buffer.from("%PDF-1.7\ntruncated"));
	await expect(page.getByText("This file is damaged and can't be opened")).toBeVisible();
});

test("a file from another app opens above the current document", async ({ app }) => {
	const editor = await openEssay(app);
	await app.openLink(`content://preview/Quiz.docx#${Buffer.from(createQuizDocx()).toString("base64")}`);
	await app.tapButtons("Edit a copy");
	await expect(editor.textBox).toContainText("What is magma?");
	await app.tapButtons("Back");
	await editor.expectText("Rock melts.");
});

test("a shared PDF has selectable text and numbered pages", async ({ app, page }) => {
	await openEssay(app, { text: "Rock melts.\n".repeat(40) });
	const pageTexts = await readPdfPages(
		await readDownload(page, () => app.tapButtons("Menu", "Share", "PDF (.pdf)")),
	);
	expect(pageTexts).toEqual([
		expect.stringMatching(/^Rock melts.*Page 1 of 2$/),
		expect.stringMatching(/^Rock melts.*Page 2 of 2$/),
	]);
});

test("Print includes the words that were just typed", async ({ app }) => {
	const editor = await openEssay(app);
	await editor.focusEnd();
	await editor.typeText(" Lava");
	await app.tapButtons("Menu", "Print");
	await expect.poll(() => app.readOutput("printedPdfBase64")).toHaveLength(1);
	const [base64] = await app.readOutput("printedPdfBase64");
	expect(await readPdfPages(new Uint8Array(Buffer.from(base64, "base64")))).toEqual([
		expect.stringContaining("Rock melts. Lava"),
	]);
});

test("a failed write to the saved copy is retried after a restart", async ({ app, page }) => {
	await openEssay(app, { sourceUri: "download:Essay.docx", sourceFormat: "docx" });
	await page.evaluate(() => localStorage.setItem("previewProviderState", "failing"));
	await app.tapButtons("Menu", "Save");
	await expect(page.getByText("Saved on this device; cloud copy will retry")).toBeVisible();

	await page.evaluate(() => localStorage.removeItem("previewProviderState"));
	const retriedBytes = await readDownload(page, () => app.restartApp());
	expect(getPlainText(await readDocxBody(retriedBytes))).toBe("Rock melts.");
});

test("a PDF repeats non-Latin header text on the cover sheet and every page", async ({ pdfRenderer }) => {
	const printToFile = async ({ html }) =>
		new Uint8Array(await (await fetch(pdfRenderer.url, { method: "POST", body: html })).arrayBuffer());
	const output = {
		title: "Script",
		body: createBody("Answer"),
		pictures: [],
		coverSheet: createBody("Cover"),
		headerText: "Łucja Иванова",
	};
	const pdfBytes = await createDocumentPdf({ printer: { printToFile }, regionCode: "GB" }, output);
	expect(await readPdfPages(pdfBytes)).toEqual([
		"CoverPage 1 of 2Łucja Иванова",
		"AnswerPage 2 of 2Łucja Иванова",
	]);
});
