import { PDFDocument } from "@cantoo/pdf-lib";
import { seedDocument, seedVocabBar } from "@/test/seedRecords";
import { LARGEST_TABS, VOLCANO_TABS } from "@/test/vocabularySamples";
import { EditorDriver } from "./support/EditorDriver";
import { expect, test } from "./support/fixtures";
import { readPrintedTabs, waitForPrintJob } from "./support/printedPages";
import { holdTouch } from "./support/touch";

function seedDocumentWithBar(storage, text = "") {
	seedDocument(storage, { text, vocabBarId: seedVocabBar(storage, { tabs: VOLCANO_TABS }).id });
}

test("Print on a vocabulary bar sends the grid with its tabs to the print dialog", async ({ app }) => {
	await app.launchApp({ seed: seedDocumentWithBar });
	await app.openItem("Essay");
	await app.tapButtons("Print", "Print 1 page");
	expect(await readPrintedTabs(app)).toEqual(VOLCANO_TABS);
});

test("12 tabs of 60 long phrases overflow no printed page", async ({ app, page, pdfRenderer }) => {
	await app.launchApp({
		seed: (storage) => seedVocabBar(storage, { tabs: LARGEST_TABS }),
		settings: { font: "serif" },
	});
	await app.openItem("Volcanoes");
	await app.tapButtons("Print");
	const printButton = page.getByRole("button", { name: /^Print \d+ pages$/ });
	const expectedPageCount = Number((await printButton.getAttribute("aria-label")).match(/\d+/));
	await printButton.tap();
	const response = await fetch(pdfRenderer.url, { method: "POST", body: (await waitForPrintJob(app)).html });
	expect((await PDFDocument.load(await response.arrayBuffer())).getPageCount()).toBe(expectedPageCount);
});

test("a sentence finished from the bar is read back", async ({ app, page }) => {
	await app.launchApp({ seed: seedDocumentWithBar });
	await app.openItem("Essay");
	await expect(new EditorDriver(app).textBox).toBeVisible();
	await app.tapButtons("magma", "Comma");
	await page.getByRole("tab", { name: "Eruptions" }).tap();
	await app.tapButtons("ash cloud", "Full stop");
	await expect.poll(() => app.getSpokenTexts()).toEqual(["Magma, ash cloud."]);
});

test("dragging a word's handle reorders the tab", async ({ app, page }) => {
	await app.launchApp({
		seed: (storage) => seedVocabBar(storage, { tabs: { Inside: ["magma", "crust", "vent"] } }),
	});
	await app.openItem("Volcanoes");
	await app.tapButtons("Hear vent");
	const getLastRowTop = async () => (await app.getButton("Edit vent").boundingBox()).y;
	const initialTop = await getLastRowTop();
	await holdTouch(page.getByTestId("drag-handle-magma"), async (moveFinger) => {
		for (let offsetY = 0; offsetY <= 130; offsetY += 5) await moveFinger(0, offsetY);
		await expect.poll(getLastRowTop).toBeLessThan(initialTop);
	});
	await expect
		.poll(() => app.queryDatabase("SELECT words FROM vocabTabs"))
		.toEqual([{ words: '["crust","vent","magma"]' }]);
});

test.describe("with the on-screen keyboard", () => {
	test.use({ hasSimulatedKeyboard: true });

	test("a bar created from the empty panel opens in the same document", async ({ app, page }) => {
		const editor = new EditorDriver(app);
		await app.launchApp();
		await editor.createDocument();
		await editor.typeText("Hot ");
		await app.tapButtons("Words", "Create", "Paste a list");
		await page.getByRole("textbox", { name: "Your list" }).fill("1. magma\n2. lava");
		await app.tapButtons("Add 2 words", "Back", "lava");
		await editor.expectText("Hot lava ");
	});

	test("the caret stays visible when the panel replaces the keyboard", async ({ app }) => {
		const editor = new EditorDriver(app);
		await app.launchApp({
			seed: (storage) => seedDocumentWithBar(storage, `${"Rock melts.\n".repeat(40)}Last line`),
		});
		await app.openItem("Essay");
		await editor.focusEnd();
		await expect(app.getButton("Full stop")).toBeHidden();
		await app.tapButtons("Words");
		await expect(app.getButton("Full stop")).toBeVisible();
		await expect(editor.frame.locator(".drawn-caret")).toBeInViewport();
	});
});
