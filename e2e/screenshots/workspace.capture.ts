import { expect } from "../support/fixtures";
import { test } from "../support/serverFixtures";
import { holdTouch } from "../support/touch";
import { denyPermissions, recordNote } from "../support/voice";
import { addIdea, seedCatalogueWorkspace } from "../support/workspace";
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
	await app.tapButtons("Picture", "Search for a picture");
	await page.getByRole("searchbox").fill("volcano");
	await expect(page.getByText("Pictures: ")).toBeVisible();
	await captureScreen(page, "workspace-picture-results");
	await page.getByRole("dialog").getByRole("button", { name: "volcano" }).first().tap();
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

test("picture states and the longest text", async ({ app, page, context }) => {
	await denyPermissions(context);
	await app.launchApp();
	await app.tapButtons("New workspace", "Picture");
	await expect(app.getButton("Search for a picture")).toBeInViewport();
	await captureScreen(page, "workspace-picture-sources");
	await app.tapButtons("Take a photo");
	await expect(app.getButton("Open Settings")).toBeInViewport();
	await captureScreen(page, "workspace-camera-denied");
	await app.tapButtons("Close", "Picture", "Search for a picture");
	await page.getByRole("searchbox").fill("xqjvkw");
	await expect(page.getByText("No pictures found")).toBeVisible();
	await captureScreen(page, "workspace-picture-no-results");
	await app.setAirplaneMode(true);
	await page.getByRole("searchbox").fill("castle");
	await expect(page.getByText("Connect to the internet to search")).toBeVisible();
	await captureScreen(page, "workspace-picture-offline");
	await app.tapButtons("Close", "Add an idea");
	await page.keyboard.insertText(
		"Shakespeare presents ambition as the cause of Macbeth's downfall. ".repeat(8),
	);
	await expect(page.getByRole("alert")).toBeVisible();
	await captureScreen(page, "workspace-longest-text");
});
