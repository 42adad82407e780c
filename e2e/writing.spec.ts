import { seedDocument } from "@/test/seedRecords";
import { EditorDriver } from "./support/EditorDriver";
import { expect, test } from "./support/fixtures";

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
