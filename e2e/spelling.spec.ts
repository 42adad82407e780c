import { createFormPdf } from "@/test/pdfFixtures";
import { seedDocument } from "@/test/seedRecords";
import { expect, test } from "./support/fixtures";
import { ReaderDriver } from "./support/ReaderDriver";
import { SpellingDriver } from "./support/SpellingDriver";

const SHEET_HANDLE_HEIGHT = 24;

async function writeDocument(app, text) {
	await app.launchApp({ settings: { accent: "UK", readBack: false } });
	const editor = new SpellingDriver(app);
	await editor.createDocument();
	await editor.typeText(text);
	return editor;
}

test("underlines a misspelled word only once the caret has left it", async ({ app }) => {
	const editor = await writeDocument(app, "The preshur builds untill");
	await expect(editor.misspellings).toHaveText(["preshur"]);
	await editor.typeText(" ");
	await expect(editor.misspellings).toHaveText(["preshur", "untill"]);
});

test("speaks a correction and its meaning without using it", async ({ app }) => {
	const editor = await writeDocument(app, "The preshur ");
	await editor.misspellings.tap();
	await editor.tapSheetButton("Hear pressures");
	await expect.poll(() => app.getSpokenTexts()).toEqual(["pressures", "more than one pressure"]);
	expect(await editor.getText()).toBe("The preshur ");
	expect(await editor.getEventCounts()).toEqual({ typed_word: 2, word_previewed: 1 });
});

test("corrects a word with its capital, and returns to where the writer was typing", async ({ app }) => {
	const editor = await writeDocument(app, "Preshur builds ");
	await editor.misspellings.tap();
	await editor.tapSheetButton("Pressure");
	await expect(editor.textBox).toBeFocused();
	await editor.typeText("up ");
	await editor.expectText("Pressure builds up ");
	await expect.poll(() => editor.getEventCounts()).toEqual({ typed_word: 3, spell_fix: 1 });
});

test("adds a word to My words, which survives a restart", async ({ app }) => {
	const editor = await writeDocument(app, "Zorblat met Zorblat's freind ");
	await expect(editor.misspellings).toHaveCount(3);
	await editor.misspellings.first().tap();
	await editor.tapSheetButton("Add to my words");
	await expect(editor.misspellings).toHaveText(["freind"]);
	await app.tapButtons("Back");
	await app.restartApp();
	await app.openTab("Settings");
	await app.tapButtons("My words, 1 word");
	await expect(app.getButton("Hear Zorblat")).toBeVisible();
});

test("shows a confusable word's set on a long press", async ({ app }) => {
	const editor = await writeDocument(app, "The cat is over there becuase ");
	await expect(editor.misspellings).toHaveCount(1);
	await editor.longPressWord("there");
	await expect(editor.sheet.getByText("They lost their keys.")).toBeVisible();
	await editor.tapSheetButton("their");
	await editor.expectText("The cat is over their becuase ");
});

test("steps through misspelled, confused and split words from the Document menu", async ({ app, page }) => {
	const editor = await writeDocument(app, "Their is a dog out side. I dont know Zorblat");
	await expect(editor.confusables).toHaveText(["Their", "out side"]);
	await app.tapButtons("Menu", "Check spelling, 4 words");
	for (const correction of ["There", "outside", "don't"]) await editor.tapSheetButton(correction);
	await expect(editor.sheet.getByRole("heading", { name: "Zorblat" })).toBeVisible();
	await editor.tapSheetButton("Ignore");
	await expect(page.getByText("Spelling checked. Nothing left to fix.")).toBeVisible();
	await editor.expectText("There is a dog outside. I don't know Zorblat");
});

test("shows the next word after the sheet was scrolled", async ({ app, page }) => {
	await page.setViewportSize({ width: 360, height: 640 });
	const editor = await writeDocument(app, "The preshur builds untill it bursts.");
	await app.tapButtons("Menu", "Check spelling, 2 words");
	await editor.tapSheetButton("More words");
	await editor.tapSheetButton("Ignore");
	await expect(editor.sheet.getByRole("heading", { name: "untill" })).toBeInViewport();
});

test("keeps the last word of a long document visible above its corrections", async ({ app }) => {
	const text = `${"The rock is so hot that it melts.\n".repeat(300)}It is a volcaino.`;
	await app.launchApp({ seed: (storage) => seedDocument(storage, { text }) });
	await app.openItem("Essay");
	const editor = new SpellingDriver(app);
	await editor.misspellings.tap();
	await editor.tapSheetButton("Hear volcano");
	const wordBox = await editor.misspellings.boundingBox();
	const captionBox = await editor.sheet.getByText("You wrote").boundingBox();
	await expect(editor.misspellings).toBeInViewport();
	expect(wordBox.y + wordBox.height).toBeLessThan(captionBox.y - SHEET_HANDLE_HEIGHT);
});

test("corrects a word in a PDF answer", async ({ app }) => {
	const reader = new ReaderDriver(app);
	await reader.openFile(await createFormPdf());
	await reader.getAnswer("1 (a)").tap();
	await reader.typeAnswer("The preshur ");
	const editor = new SpellingDriver(app);
	await editor.misspellings.tap();
	await editor.tapSheetButton("pressure");
	await editor.expectText("The pressure ");
	await app.tapButtons("Done");
	await expect(reader.getAnswer("1 (a)")).toHaveText("The pressure");
});
