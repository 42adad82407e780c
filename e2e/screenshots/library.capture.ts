import { seedDocument, seedVocabBar, seedWorksheet, seedWorkspace } from "@/test/seedRecords";
import { expect, test } from "../support/fixtures";
import { captureScreen } from "./captureScreen";

const HOUR_MS = 3_600_000;

async function seedLibrary(storage) {
	const now = Date.now();
	seedDocument(storage, {
		title: "Why volcanoes erupt",
		text: "word ".repeat(214),
		updatedAt: now - 120_000,
	});
	seedWorkspace(storage, { title: "Volcano essay plan", updatedAt: now - HOUR_MS });
	seedVocabBar(storage, { title: "Volcanoes", updatedAt: now - 24 * HOUR_MS });
	await seedWorksheet(storage, { title: "Plate boundaries", pageCount: 4, updatedAt: now - 72 * HOUR_MS });
	seedDocument(storage, {
		title:
			"How far does Shakespeare present ambition as the real cause of Macbeth's downfall, here and in the play as a whole?",
		text: "word ".repeat(1860),
		updatedAt: now - 300 * HOUR_MS,
	});
}

test("empty library", async ({ app, page }) => {
	await app.launchApp();
	await expect(page.getByText("Nothing here yet")).toBeVisible();
	await captureScreen(page, "library-empty");
});

test("library and its sheets", async ({ app, page }) => {
	await app.launchApp({ seed: seedLibrary });
	await expect(app.getButton("Options for Volcanoes")).toBeVisible();
	await captureScreen(page, "library");
	await app.tapButtons("Options for Why volcanoes erupt");
	await expect(app.getButton("Duplicate")).toBeInViewport();
	await captureScreen(page, "library-item-menu");
	await app.tapButtons("Rename");
	await expect(app.getButton("Save")).toBeInViewport();
	await captureScreen(page, "library-rename");
	await app.tapButtons("Close", "Options for Why volcanoes erupt", "Delete");
	await expect(app.getButton("Cancel")).toBeInViewport();
	await captureScreen(page, "library-delete");
	await app.tapButtons("Cancel", "Search");
	await page.getByRole("searchbox").fill("photosynthesis");
	await expect(page.getByText("Nothing found")).toBeVisible();
	await captureScreen(page, "library-no-results");
});
