import { insertUserWord } from "@/db/repositories/userWords";
import { PROFILE_ID } from "@/test/createFakeStorage";
import { createFormPdf } from "@/test/pdfFixtures";
import { seedDocument } from "@/test/seedRecords";
import { expect, test } from "../support/fixtures";
import { ReaderDriver } from "../support/ReaderDriver";
import { SpellingDriver } from "../support/SpellingDriver";
import { captureScreen } from "./captureScreen";

const TEXT =
	"Deep under the ground it is so hot that rock melts. It rises through the crust and the preshur builds up untill it bursts. Their is a lot of ash on Mount Qzxjkvw.";

test("corrections", async ({ app, page }) => {
	await app.launchApp({
		seed: (storage) => seedDocument(storage, { title: "Why volcanoes erupt", text: TEXT }),
	});
	await app.openItem("Why volcanoes erupt");
	const editor = new SpellingDriver(app);

	async function captureSheet(title, name) {
		await expect(editor.sheet.getByRole("heading", { name: title })).toBeInViewport();
		await app.getButton("Close").tap({ trial: true });
		await captureScreen(page, name);
	}

	await editor.misspellings.first().tap();
	await captureSheet("preshur", "spelling-corrections");
	await editor.tapSheetButton("More words");
	await captureScreen(page, "spelling-more-words");
	await editor.tapSheetButton("Back to the first words");
	await editor.tapSheetButton("pressure");
	await app.tapButtons("Menu", "Check spelling, 3 words", "Next word");
	await captureSheet("Their", "spelling-confusables");
	await app.tapButtons("Next word");
	await captureSheet("Qzxjkvw", "spelling-no-corrections");
	await app.tapButtons("Next word");
	await expect(editor.sheet).toBeHidden();
	await captureScreen(page, "spelling-checked");
	await editor.longPressWord("ground");
	await captureSheet("ground", "spelling-similar-words");
});

test("my words", async ({ app, page }) => {
	const words = ["Aoife", "Llanfairpwllgwyngyllgogerychwyrndrobwll"];
	await app.launchApp({
		seed: ({ database }) => words.map((word) => insertUserWord(database, PROFILE_ID, word)),
	});
	await app.openTab("Settings");
	await app.tapButtons("My words, 2 words");
	await page.getByLabel("New word").fill("two words");
	await page.keyboard.press("Enter");
	await captureScreen(page, "my-words");
	for (const word of words) await app.tapButtons(`Delete ${word}`, "Delete");
	await expect(page.getByText("It will be taken out")).toBeHidden();
	await captureScreen(page, "my-words-empty");
});

test("corrections in a PDF answer", async ({ app, page }) => {
	const reader = new ReaderDriver(app);
	await reader.openFile(await createFormPdf());
	await reader.getAnswer("1 (a)").tap();
	await reader.typeAnswer("The plates push together, and over many years the preshur ");
	await new SpellingDriver(app).misspellings.tap();
	await app.getButton("Ignore").tap({ trial: true });
	await captureScreen(page, "spelling-answer");
});
