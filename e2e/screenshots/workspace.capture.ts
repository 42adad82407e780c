import { expect, test } from "../support/fixtures";
import { holdTouch } from "../support/touch";
import { addIdea, choosePhoto, recordNote, seedCatalogueWorkspace } from "../support/workspace";
import { captureScreen } from "./captureScreen";

test.use({ permissions: ["microphone"] });

test("building a map", async ({ app, page }) => {
	await app.launchApp();
	await app.tapButtons("New workspace");
	await expect(app.getButton("Add an idea")).toBeVisible();
	await captureScreen(page, "workspace-empty");
	await addIdea(app, "Add an idea", "Volcanoes");
	await app.tapButtons("Lock");
	await addIdea(app, "Add linked idea", "Causes");
	await app.tapButtons("Add linked idea");
	await page.keyboard.type("Plates move apart");
	await captureScreen(page, "workspace-typing");
	await app.tapButtons("Done", "Fit to screen", "Volcanoes, locked");
	await addIdea(app, "Add linked idea", "Effects");
	await app.tapButtons("Voice");
	await recordNote(app, 1);
	await app.tapButtons("Fit to screen", "Volcanoes, locked");
	await choosePhoto(app, "assets/icon.png");
	await expect(page.getByTestId("canvas").locator("img")).toBeVisible();
	await app.tapButtons("Fit to screen", "Voice note");
	await captureScreen(page, "workspace");
	await app.tapButtons("More");
	await expect(app.getButton("Delete idea")).toBeInViewport();
	await captureScreen(page, "workspace-cell-menu");
	await app.tapButtons("Move or resize");
	await captureScreen(page, "workspace-arrange");
	await app.tapButtons("Done", "Outline", "Causes");
	await captureScreen(page, "workspace-outline");
});

test("a ready-made map", async ({ app, page }) => {
	const { title } = await app.launchApp({
		seed: (storage) => seedCatalogueWorkspace(storage, "ws-essay-plan"),
	});
	await app.openItem(title);
	await expect(app.getButton("My essay, locked")).toBeVisible();
	await captureScreen(page, "workspace-library");
	await app.tapButtons("First point, locked", "Link or unlink");
	await captureScreen(page, "workspace-link");
	await app.tapButtons("Cancel", "To document");
	await expect(app.getButton("Only this branch")).toBeInViewport();
	await captureScreen(page, "workspace-send");
	await app.tapButtons("Close", "Workspace options");
	await expect(app.getButton("Make a vocabulary bar")).toBeInViewport();
	await captureScreen(page, "workspace-options");
	await app.tapButtons("Close");
	await holdTouch(app.getButton("My essay, locked"), () => expect(app.getButton("Unlock")).toBeInViewport());
	await captureScreen(page, "workspace-unlock");
});
