import { PDFDocument } from "@cantoo/pdf-lib";
import { createDocx, createParagraphXml, createQuizDocx, PNG_BYTES } from "@/test/docxFixtures";
import { seedDocument } from "@/test/seedRecords";
import { expect, test } from "../support/fixtures";
import { pickFile } from "../support/pickFile";
import { captureScreen } from "./captureScreen";

const LONG_NAME =
	"Year 8 Geography end of unit assessment on volcanoes and plate boundaries (foundation).pdf";

async function createBlankPdf(pageCount) {
	const pdf = await PDFDocument.create();
	for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) pdf.addPage();
	return pdf.save();
}

async function captureSheet(app, lastButtonName, name) {
	await expect(app.getButton(lastButtonName)).toBeInViewport({ ratio: 1 });
	await captureScreen(app.page, name);
}

test("opening files", async ({ app }) => {
	await app.launchApp({ seed: seedDocument });
	await pickFile(app, "Open file", "Volcano quiz.docx", createQuizDocx());
	await captureSheet(app, "Edit a copy", "open-word");
	await app.tapButtons("Close");
	await pickFile(app, "Open file", "Holiday photo.png", PNG_BYTES);
	await captureSheet(app, "Choose another file", "open-unsupported");
	await pickFile(app, "Choose another file", "Encyclopedia.pdf", await createBlankPdf(1001));
	await expect(app.page.getByText("This file is too long")).toBeVisible();
	await captureSheet(app, "Choose another file", "open-too-long");
	await pickFile(app, "Choose another file", LONG_NAME, await createBlankPdf(1));
	await captureSheet(app, "Use as a worksheet", "open-scan");
	await app.tapButtons("Close");
	await pickFile(
		app,
		"Open file",
		"Textbook.docx",
		createDocx(createParagraphXml("Rock melts.").repeat(150_000)),
	);
	await captureSheet(app, "Cancel", "open-progress");
});

test("saving a document", async ({ app, page }) => {
	await app.launchApp({
		seed: (storage) => seedDocument(storage, { sourceUri: "download:Essay.docx", sourceFormat: "docx" }),
	});
	await app.openItem("Essay");
	await app.tapButtons("Menu");
	await captureSheet(app, "Print", "save-menu");
	await app.tapButtons("Save as");
	await captureSheet(app, "PDF (.pdf)", "save-format");
	await page.evaluate(() => localStorage.setItem("previewProviderState", "revoked"));
	await app.tapButtons("Close", "Menu", "Save");
	await captureSheet(app, "Not now", "save-no-access");
	await page.evaluate(() => localStorage.setItem("previewProviderState", "failing"));
	await app.tapButtons("Not now", "Menu", "Save");
	await expect(page.getByText("cloud copy will retry")).toBeVisible();
	await captureScreen(page, "save-retry");
});
