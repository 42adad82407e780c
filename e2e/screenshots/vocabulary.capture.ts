import { seedDocument, seedVocabBar } from "@/test/seedRecords";
import { LARGEST_TABS, VOLCANO_PASSAGE, VOLCANO_TABS } from "@/test/vocabularySamples";
import { EditorDriver } from "../support/EditorDriver";
import { expect, test } from "../support/fixtures";
import { captureScreen } from "./captureScreen";

const LONG_TITLE = "The causes and consequences of the Industrial Revolution now";

function seedBars(storage) {
	seedVocabBar(storage, { title: LONG_TITLE, tabs: LARGEST_TABS, updatedAt: 1 });
	const bar = seedVocabBar(storage, {
		tabs: { ...VOLCANO_TABS, Mine: ["erruption", "lava", "basalt"], Spare: [] },
	});
	seedDocument(storage, { title: "Why volcanoes erupt", text: VOLCANO_PASSAGE, vocabBarId: bar.id });
}

async function captureWithButton(app, buttonName, screenName) {
	await expect(app.getButton(buttonName).last()).toBeInViewport({ ratio: 0.9 });
	await captureScreen(app.page, `vocabulary-${screenName}`);
}

test("panel", async ({ app, page }) => {
	await app.launchApp({ seed: seedBars });
	await app.openItem("Why volcanoes erupt");
	await expect(new EditorDriver(app).textBox).toBeVisible();
	await captureWithButton(app, "Full stop", "panel");
	await app.tapButtons("Print");
	await captureWithButton(app, "Print 1 page", "print");
	await app.tapButtons("Close");
	await app.openTab("Spare");
	await captureWithButton(app, "Add words", "panel-empty-tab");
	await app.tapButtons("Volcanoes, change bar");
	await captureWithButton(app, "Create", "panel-picker");
	await page.getByRole("radio", { name: LONG_TITLE }).tap();
	await expect(page.getByText("Choose a bar")).toBeHidden();
	await captureWithButton(app, "Full stop", "panel-longest");
});

test("empty panel and new bar", async ({ app, page }) => {
	await app.launchApp();
	await new EditorDriver(app).createDocument();
	await app.tapButtons("Words");
	await captureWithButton(app, "Create", "panel-empty");
	await app.tapButtons("Create");
	await captureWithButton(app, "Paste a list", "editor-new");
	await page.getByRole("textbox", { name: "Title" }).fill(`${LONG_TITLE} and then`);
	await page
		.getByRole("textbox", { name: "Add a word or phrase" })
		.fill("magma, lava, ash cloud, crater, a phrase that is far too long to fit on one tile");
	await captureWithButton(app, "Split into 5 words", "editor-limits");
	await app.tapButtons("Split into 5 words");
	await captureWithButton(app, "Add 4 words", "list");
});

test("editor", async ({ app, page }) => {
	await app.launchApp({ seed: seedBars });
	await app.openItem("Volcanoes");
	await captureWithButton(app, "Edit magma", "editor");
	await app.openTab("Mine");
	await expect(page.getByText("Did you mean")).toBeVisible();
	await captureWithButton(app, "Edit lava", "editor-notes");
	await app.tapButtons("Edit erruption");
	await captureWithButton(app, "Save", "editor-word");
	await app.tapButtons("Close", "Tab options");
	await captureWithButton(app, "Delete tab", "editor-tab");
	await app.tapButtons("Close");
	await app.openTab("Inside");
	await page.getByRole("textbox", { name: "Add a word or phrase" }).fill("caldera");
	await page.keyboard.press("Enter");
	await captureWithButton(app, "Edit caldera", "editor-keyboard");
});

test("words from a passage", async ({ app }) => {
	await app.launchApp({ seed: seedBars });
	await app.tapButtons("New vocabulary bar", "From a passage");
	await expect(app.getButton("Pick a document")).toBeEnabled();
	await captureWithButton(app, "Pick a document", "passage");
	await app.tapButtons("Pick a document");
	await captureWithButton(app, /^Why volcanoes erupt/, "passage-documents");
	await app.openItem("Why volcanoes erupt");
	await app.tapButtons("Tick the top 12");
	await captureWithButton(app, "Add 12 words", "passage-terms");
});

test.describe("on a phone in landscape", () => {
	test.use({ viewport: { width: 844, height: 390 }, safeAreaInsets: { left: 47, right: 47, bottom: 21 } });

	test("panel and editor", async ({ app }) => {
		await app.launchApp({ seed: seedBars });
		await app.openItem("Why volcanoes erupt");
		await expect(new EditorDriver(app).textBox).toBeVisible();
		await captureWithButton(app, "Full stop", "panel-landscape");
		await app.tapButtons("Edit bar");
		await captureWithButton(app, "Paste a list", "editor-landscape");
	});
});
