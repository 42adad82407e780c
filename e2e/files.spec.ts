import { PDFDocument } from "@cantoo/pdf-lib";
import { createDocx, createListItemXml, createNumberingXml } from "@/test/docxFixtures";
import { createFormPdf, createScannedPdf, createTextPdf } from "@/test/pdfFixtures";
import { seedDocument, seedWorksheet } from "@/test/seedRecords";
import { expect, test } from "./support/fixtures";
import { pickFile } from "./support/pickFile";
import { ReaderDriver } from "./support/ReaderDriver";
import { dragByTouch, flickByTouch } from "./support/touch";

const LONG_FILE_PAGES = Array.from({ length: 30 }, (_, index) => [`This is part ${index + 1} of the story.`]);

test("an answer typed into a worksheet's field is there after reopening", async ({ app }) => {
	const reader = new ReaderDriver(app);
	await app.launchApp({ seed: (storage) => seedDocument(storage, { title: "Essay" }) });
	await app.openItem("Essay");
	await app.tapButtons("Sheet");
	await pickFile(app, "Open file", "Paper.pdf", await createFormPdf());
	await reader.getAnswer("1 (a)").tap();
	await reader.typeAnswer("Destructive");
	await app.tapButtons("Done");
	await expect(app.getButton("Sheet")).toBeVisible();

	await app.restartApp();
	await app.openItem("Essay");
	await expect(reader.getAnswer("1 (a)")).toHaveText("Destructive");
});

test("Play reads on across pages and highlights the spoken word", async ({ app }) => {
	const reader = new ReaderDriver(app);
	await reader.openFile(
		await createTextPdf([["Deep under the ground, rock melts. Magma rises."], ["Lava cools."]]),
	);
	await app.tapButtons("Play");
	await expect(reader.frame.locator(".spoken-word")).toBeInViewport();
	await expect
		.poll(() => app.getSpokenTexts())
		.toEqual(["Deep under the ground, rock melts.", "Magma rises.", "Lava cools."]);
});

test("a tap on a Word file's question reads it with its number", async ({ app }) => {
	const reader = new ReaderDriver(app);
	const bytes = createDocx(createListItemXml("What is magma?") + createListItemXml("What is lava?"), {
		numbering: createNumberingXml(["decimal", "%1."]),
	});
	await reader.openFile(bytes, { format: "docx", viewMode: "text" });
	await reader.getParagraph("What is lava?").tap();
	await expect.poll(() => app.getSpokenTexts()).toEqual(["2. What is lava?"]);
});

test("a placed answer box keeps its frame and its answer", async ({ app }) => {
	const reader = new ReaderDriver(app);
	await reader.openFile(await createTextPdf([["1. What is magma?", "2. What is lava?"]]));
	await reader.placeBox(0.3, 0.21);
	const box = reader.getAnswer("1. What is magma?");
	const placedFrame = await box.boundingBox();
	await dragByTouch(reader.frame.locator(".resize-handle"), -80, 0);
	await dragByTouch(box, 40, 0);
	await app.tapButtons("Write");
	await reader.typeAnswer("Melted rock");
	await app.tapButtons("Done");
	await expect(app.getButton("Write")).toBeVisible();

	await app.restartApp();
	await app.openItem("Plate boundaries");
	await expect(box).toHaveText("Melted rock");
	expect(await box.boundingBox()).toMatchObject({
		x: expect.closeTo(placedFrame.x + 40, -0.5),
		width: expect.closeTo(placedFrame.width - 80, -0.5),
	});
});

test("a button works straight after a box is flicked", async ({ app }) => {
	const reader = new ReaderDriver(app);
	await reader.openFile(await createTextPdf([["1. What is magma?"]]));
	await reader.placeBox(0.3, 0.21);
	await flickByTouch(reader.getAnswer("1. What is magma?"), 0, 150);
	await app.tapButtons("Write");
	await expect(reader.editor.frame.getByRole("textbox", { name: "Your answer" })).toBeFocused();
});

test("a saved copy has the answers of every kind of field", async ({ app, page }) => {
	const reader = new ReaderDriver(app);
	await reader.openFile(await createFormPdf(), { viewMode: "text" });
	await reader.frame.getByRole("radio", { name: "Basalt" }).tap();
	await reader.frame.getByRole("checkbox", { name: "I have checked my work" }).tap();
	await reader.getAnswer("3.").tap();
	await page.getByRole("radio", { name: "Mantle" }).tap();
	await reader.getAnswer("1 (b)").tap();
	await reader.typeAnswer("Soil π ≤ ł");
	await app.tapButtons("Next answer");
	await reader.editor.expectText("");
	await reader.typeAnswer("Ash");
	await app.tapButtons("Done");

	const form = (await PDFDocument.load(await reader.downloadFile("Menu", "Save a copy"))).getForm();
	expect([
		form.getTextField("reasons").getText(),
		form.getTextField("effects").getText(),
		form.getRadioGroup("rock").getSelected(),
		form.getDropdown("layer").getSelected(),
		form.getCheckBox("checked").isChecked(),
	]).toEqual(["Soil π ≤ ł", "Ash", "Basalt", ["Mantle"], true]);
});

test("the Reader reopens at the page where it was left", async ({ app, page }) => {
	const reader = new ReaderDriver(app);
	await reader.openFile(await createTextPdf(LONG_FILE_PAGES));
	await reader.frame.getByRole("region", { name: "Page 20" }).evaluate((section) => section.scrollIntoView());
	await expect(page.getByText("Page 20 of 30")).toBeVisible();
	await reader.selectView("Text");
	await app.tapButtons("Back");
	await app.openItem("Plate boundaries");
	await expect(reader.getParagraph("part 20")).toBeInViewport();
});

test("a long file has at most three drawn pages", async ({ app }) => {
	const reader = new ReaderDriver(app);
	await reader.openFile(await createTextPdf(LONG_FILE_PAGES));
	const section = reader.frame.getByRole("region", { name: "Page 20" });
	await section.scrollIntoViewIfNeeded();
	await expect(section.locator("canvas")).toBeVisible();
	await expect(reader.frame.locator("canvas")).toHaveCount(3);
});

test("a pinch enlarges the page", async ({ app, page }) => {
	const reader = new ReaderDriver(app);
	await reader.openFile(await createFormPdf());
	const session = await page.context().newCDPSession(page);
	for (const [type, spread] of [
		["touchStart", 40],
		["touchMove", 60],
		["touchMove", 80],
	]) {
		const touchPoints = [-spread, spread].map((offset, id) => ({ id, x: 195 + offset, y: 400 }));
		await session.send("Input.dispatchTouchEvent", { type, touchPoints });
	}
	await expect
		.poll(async () => (await reader.frame.locator("section").first().boundingBox()).width)
		.toBeGreaterThan(700);
});

test("a scan is displayed, with a notice that it has no text", async ({ app, page }) => {
	const reader = new ReaderDriver(app);
	await reader.openFile(await createScannedPdf());
	await expect(reader.frame.locator("canvas")).toBeVisible();
	await expect(page.getByText("No readable text found")).toBeVisible();
});

test.describe("beside a document", () => {
	test.use({ hasSimulatedKeyboard: true });
	test.beforeEach(async ({ app }) => {
		await app.launchApp({
			seed: async (storage) => {
				const worksheet = await seedWorksheet(storage, { bytes: await createFormPdf() });
				seedDocument(storage, { title: "Essay", worksheetId: worksheet.id });
			},
		});
		await app.openItem("Essay");
	});

	test("the current question stays visible when the keyboard opens", async ({ app }) => {
		const reader = new ReaderDriver(app);
		const question = reader.getParagraph("Which layer");
		await question.evaluate((element) => element.scrollIntoView({ block: "end" }));
		await question.tap();
		const getViewportHeight = () => question.evaluate(() => innerHeight);
		const initialHeight = await getViewportHeight();
		await reader.editor.focusEnd();
		await expect.poll(getViewportHeight).toBeLessThan(initialHeight);
		await expect(question).toBeInViewport({ ratio: 0.9 });
	});

	test("dragging the divider resizes the worksheet", async ({ app }) => {
		const divider = app.getButton("Change the worksheet's size");
		await expect(app.getButton("Play")).toBeEnabled();
		const { y: initialY } = await divider.boundingBox();
		await dragByTouch(divider, 0, 100);
		await expect.poll(async () => (await divider.boundingBox()).y).toBeGreaterThan(initialY + 60);
	});

	test("a change of layout restarts neither page", async ({ app, page }) => {
		const reader = new ReaderDriver(app);
		await expect(reader.getAnswer("1 (a)")).toBeVisible();
		const frames = page.frames();
		await app.tapButtons("Full screen", "Leave full screen", "Sheet", "Sheet");
		await page.setViewportSize({ width: 1180, height: 820 });
		await expect.poll(async () => (await reader.editor.textBox.boundingBox()).x).toBeGreaterThan(400);
		expect(frames.filter((frame) => frame.isDetached())).toEqual([]);
	});
});
