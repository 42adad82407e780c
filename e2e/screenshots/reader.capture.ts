import { createQuizDocx } from "@/test/docxFixtures";
import { createFormPdf, createScannedPdf } from "@/test/pdfFixtures";
import { seedDocument, seedWorksheet } from "@/test/seedRecords";
import { expect, test } from "../support/fixtures";
import { ReaderDriver } from "../support/ReaderDriver";
import { captureScreen } from "./captureScreen";

async function pauseInParagraph(reader, text) {
	await reader.getParagraph(text).tap();
	await expect(reader.frame.locator(".spoken-word")).toBeVisible();
	await reader.app.tapButtons("Pause");
}

test("reader and answers", async ({ app, page }) => {
	const reader = new ReaderDriver(app);
	await reader.openFile(await createFormPdf(), {
		fieldValues: { boundary: "Destructive 火", checked: "Yes" },
	});
	await pauseInParagraph(reader, "Explain why");
	await captureScreen(page, "reader-page");
	await reader.selectView("Text");
	await captureScreen(page, "reader-text");
	await reader.getAnswer("1 (b)").tap();
	await reader.typeAnswer("The ash makes the soil fer");
	await captureScreen(page, "reader-answer");
	await app.tapButtons("Done");
	await reader.getAnswer("3.").tap();
	await expect(page.getByRole("radio", { name: "Mantle" })).toBeInViewport({ ratio: 1 });
	await captureScreen(page, "reader-choice");
	await app.tapButtons("Close");
	await reader.frame.getByRole("radio", { name: "Basalt" }).tap();
	await captureScreen(page, "reader-ticks");
	await reader.selectView("Page");
	await app.tapButtons("Menu");
	await expect(app.getButton("Print")).toBeInViewport();
	await captureScreen(page, "reader-menu");
	await app.tapButtons("Share");
	await expect(app.getButton("Carry on")).toBeInViewport();
	await captureScreen(page, "reader-missing-characters");
});

test("answer box on a scan", async ({ app, page }) => {
	const reader = new ReaderDriver(app);
	await reader.openFile(await createScannedPdf());
	await app.tapButtons("Add an answer box");
	await captureScreen(page, "reader-placing");
	await reader.placeBox(0.1, 0.3);
	await captureScreen(page, "reader-box");
	await app.tapButtons("Move box");
	await captureScreen(page, "reader-box-move");
	await app.tapButtons("Done", "Write");
	await reader.typeAnswer("Magma");
	await captureScreen(page, "reader-answer-picture");
});

test("Word file", async ({ app, page }) => {
	const reader = new ReaderDriver(app);
	await reader.openFile(createQuizDocx(), { format: "docx" });
	await captureScreen(page, "reader-word-page");
	await reader.selectView("Text");
	await app.tapButtons("Speed, 1.0×");
	await expect(app.getButton("More: Speed")).toBeInViewport({ ratio: 1 });
	await captureScreen(page, "reader-word-text");
});

test("unreadable file", async ({ app, page }) => {
	await app.launchApp({ seed: seedWorksheet });
	await app.openItem("Plate boundaries");
	await expect(app.getButton("Retry")).toBeVisible();
	await captureScreen(page, "reader-failed");
});

test("worksheet beside a document", async ({ app, page }) => {
	const reader = new ReaderDriver(app);
	await app.launchApp({
		seed: async (storage) => {
			await seedWorksheet(storage, { title: "Natural hazards", pageCount: 2, bytes: await createFormPdf() });
			seedDocument(storage, {
				title: "Why volcanoes erupt",
				text: "One reason is that the ash makes the soil fertile, so ",
			});
		},
	});
	await app.openItem("Why volcanoes erupt");
	await app.tapButtons("Sheet");
	await expect(page.getByRole("button", { name: "Natural hazards" })).toBeInViewport({ ratio: 1 });
	await captureScreen(page, "worksheet-picker");
	await app.openItem("Natural hazards");
	await pauseInParagraph(reader, "Explain why");
	await captureScreen(page, "worksheet-split");
	await reader.editor.focusEnd();
	await captureScreen(page, "worksheet-keyboard");
	await reader.editor.textBox.blur();
	await app.tapButtons("Full screen");
	await captureScreen(page, "worksheet-full-screen");
});
