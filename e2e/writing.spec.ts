import { readLanguageData } from "@/scripts/language/readLanguageData";
import { normaliseWord } from "@/shared/text/words";
import { seedDocument } from "@/test/seedRecords";
import { EditorDriver } from "./support/EditorDriver";
import { expect, test } from "./support/fixtures";
import { dragByTouch } from "./support/touch";

async function startNewDocument(app, launchOptions) {
	const editor = new EditorDriver(app);
	await app.launchApp(launchOptions);
	await editor.createDocument();
	return editor;
}

async function openSeededDocument(app, text) {
	const editor = new EditorDriver(app);
	await app.launchApp({ seed: (storage) => seedDocument(storage, { title: "Essay", text }) });
	await app.openItem("Essay");
	await editor.textBox.waitFor();
	return editor;
}

test("a fresh install shows the empty Library with its create buttons", async ({ app, page }) => {
	await app.launchApp();
	await expect(page.getByText("Nothing here yet")).toBeVisible();
	for (const name of ["New document", "New workspace", "New vocabulary bar"])
		await expect(app.getButton(name)).toBeVisible();
});

test("a finished sentence is read back on its own", async ({ app }) => {
	const editor = await startNewDocument(app);
	await editor.typeText("Cats\nThe cat sat. ");
	await expect.poll(() => app.getSpokenTexts()).toEqual(["The cat sat."]);
});

test("at reading level 1 the predictor offers only level-1 words", async ({ app }) => {
	const { lexicon } = readLanguageData();
	const editor = await startNewDocument(app, { settings: { readingLevel: 1 } });
	await editor.typeText("beau");
	await editor.getSuggestion("beautiful").waitFor();
	const words = await editor.suggestions.allTextContents();
	const levels = words.map((word) => lexicon.getReadingLevel(lexicon.findWordId(normaliseWord(word))));
	expect(new Set(levels)).toEqual(new Set([1]));
});

test("a suggestion's speaker icon speaks the word without inserting it", async ({ app }) => {
	const editor = await startNewDocument(app, { settings: { readingLevel: 1 } });
	await editor.typeText("A beau");
	await app.tapButtons("Hear beautiful");
	await expect.poll(() => app.getSpokenTexts()).toEqual(["beautiful"]);
	await editor.expectText("A beau");
});

test("typing continues after a tapped suggestion, and punctuation closes up", async ({ app }) => {
	const editor = await startNewDocument(app);
	await editor.typeText("It is beau");
	await editor.getSuggestion("beautiful").tap();
	await editor.expectText("It is beautiful ");
	await editor.typeText(".");
	await editor.expectText("It is beautiful.");
});

test("a word from a new vocabulary bar is inserted and logged as vocab_word", async ({ app, page }) => {
	const editor = new EditorDriver(app);
	await app.launchApp();
	await app.tapButtons("New vocabulary bar");
	await page.getByRole("textbox", { name: "Title" }).fill("Geography");
	await app.tapButtons("Rename tab");
	await page.getByRole("textbox", { name: "Tab name" }).fill("Volcano");
	await app.tapButtons("Save");
	await page.getByRole("textbox", { name: "Add a word or phrase" }).fill("magma");
	await page.keyboard.press("Enter");
	await app.tapButtons("Back");

	await editor.createDocument();
	await editor.typeText("Hot ");
	await app.tapButtons("Words");
	await page.getByRole("tab", { name: "Volcano" }).tap();
	await app.tapButtons("magma");
	await editor.expectText("Hot magma ");
	await expect.poll(() => editor.getEventCounts()).toEqual({ typed_word: 1, vocab_word: 1 });
});

test("the predictor keeps its moved and resized frame when the document is reopened", async ({ app }) => {
	const { predictor } = await openSeededDocument(app, "Rock melts.");
	const initialFrame = await predictor.boundingBox();
	await dragByTouch(app.getButton("Resize predictor"), -100, -60);
	await dragByTouch(app.getButton("Move predictor"), 40, -200);
	await expect.poll(async () => (await predictor.boundingBox()).y).toBeLessThan(initialFrame.y - 200);
	const movedFrame = await predictor.boundingBox();
	expect(movedFrame.width).toBeLessThan(initialFrame.width);

	await app.restartApp();
	await app.openItem("Essay");
	await expect.poll(() => predictor.boundingBox()).toEqual(movedFrame);
});

test.describe("with the keyboard up", () => {
	test.use({ hasSimulatedKeyboard: true });

	test("the caret's line stays above the predictor at the end of a long document", async ({ app, page }) => {
		const editor = await openSeededDocument(app, "Rock melts.\n".repeat(60));
		await editor.focusEnd();
		await expect(page.getByTestId("simulated-keyboard")).toBeVisible();
		await editor.typeText("\nLast line");
		const lastLine = editor.frame.getByText("Last line");
		await expect(lastLine).toBeInViewport();
		await expect(async () => {
			const { y, height } = await lastLine.boundingBox();
			expect(y + height).toBeLessThanOrEqual((await editor.predictor.boundingBox()).y);
		}).toPass();
	});
});

test("formatted writing typed just before Back is there after a restart", async ({ app, page }) => {
	const editor = await startNewDocument(app);
	await app.tapButtons("Formatting", "Heading");
	await app.getButton("Heading 1").waitFor();
	await editor.typeText("Volcanoes\nIt is ");
	await page.getByRole("switch", { name: "Bold" }).tap();
	await expect(page.getByRole("switch", { name: "Bold" })).toBeChecked();
	await editor.typeText("hot");
	await app.tapButtons("Back");
	await app.getButton("Options for Volcanoes").waitFor();
	await app.restartApp();
	await app.openItem("Volcanoes");
	await expect
		.poll(() => editor.textBox.innerHTML())
		.toBe("<h1>Volcanoes</h1><p>It is <strong>hot</strong></p>");
});

test("a restarted WebView shows the latest writing", async ({ app, page }) => {
	const editor = await startNewDocument(app);
	await editor.typeText("Rock melts");
	await editor.waitUntilSaved();
	await Promise.all([page.waitForEvent("framenavigated"), editor.textBox.evaluate(() => location.reload())]);
	await editor.expectText("Rock melts");
});

test("words composed by an IME are counted and read back", async ({ app, page }) => {
	const editor = await startNewDocument(app);
	const session = await page.context().newCDPSession(page);
	for (const [word, ending] of [
		["Rock", " "],
		["melts", ". "],
	]) {
		for (const text of [word.slice(0, 2), word])
			await session.send("Input.imeSetComposition", {
				text,
				selectionStart: text.length,
				selectionEnd: text.length,
			});
		for (const text of [word, ...ending]) await page.keyboard.insertText(text);
	}
	await expect.poll(() => editor.getEventCounts()).toEqual({ typed_word: 2, sentence_spoken: 1 });
});

test("Speak highlights what it reads until Stop", async ({ app }) => {
	const editor = await openSeededDocument(app, "Rock melts deep under the ground. ".repeat(40));
	const spokenSentence = editor.frame.locator(".spoken-sentence");
	await app.tapButtons("Speak");
	await expect(spokenSentence.first()).toBeInViewport();
	await app.tapButtons("Stop");
	await expect(spokenSentence).toHaveCount(0);
});

test("Find and replace changes every match", async ({ app, page }) => {
	const editor = await openSeededDocument(app, "Hot lava.\nCold lava.");
	await app.tapButtons("Menu", "Find and replace");
	await page.getByRole("textbox", { name: "Find" }).fill("lava");
	await page.getByRole("textbox", { name: "Replace with" }).fill("rock");
	await app.tapButtons("All");
	await editor.expectText("Hot rock.\nCold rock.");
});
