import { seedWorkspace } from "@/test/seedRecords";
import { EditorDriver } from "./support/EditorDriver";
import { expect } from "./support/fixtures";
import { test } from "./support/serverFixtures";
import { dragByTouch, flickByTouch, holdTouch } from "./support/touch";
import { recordNote } from "./support/voice";
import { addIdea, choosePhoto, pinchOpen } from "./support/workspace";

test.use({ permissions: ["microphone"] });

async function openSeededWorkspace(app) {
	await app.launchApp({ seed: seedWorkspace });
	await app.openItem("Essay plan");
	await expect(app.getButton("Causes")).toBeVisible();
}

test("a locked cell keeps its position when dragged", async ({ app }) => {
	await openSeededWorkspace(app);
	await app.tapButtons("Causes", "Lock");
	const cell = app.getButton("Causes, locked");
	const expectedBox = await cell.boundingBox();
	await dragByTouch(cell, 70, 140);
	await expect
		.poll(() => app.queryDatabase("SELECT x, y FROM cells WHERE locked"))
		.toEqual([{ x: 0, y: 130 }]);
	expect(await cell.boundingBox()).toEqual(expectedBox);
});

test("unlocking takes a long press and then Unlock, with haptic feedback", async ({ app, page }) => {
	await openSeededWorkspace(app);
	await app.tapButtons("Causes", "Lock", "Locked");
	await expect(page.getByText("To unlock this idea, press and hold it.")).toBeVisible();
	await holdTouch(app.getButton("Causes, locked"), () => expect(app.getButton("Unlock")).toBeVisible());
	await app.tapButtons("Unlock");
	await expect(app.getButton("Causes")).toBeVisible();
	expect(await app.readOutput("haptics")).toEqual(["lock", "longPress", "unlock"]);
});

test("a link follows a cell during its drag, and one undo reverts the drag", async ({ app, page }) => {
	await openSeededWorkspace(app);
	const linkPath = page.getByTestId("canvas").locator("path").last();
	const originalPath = await linkPath.getAttribute("d");
	await holdTouch(app.getButton("Causes"), async (moveFinger) => {
		for (const offset of [20, 40, 60, 80]) await moveFinger(offset, offset);
		await expect(linkPath).not.toHaveAttribute("d", originalPath);
	});
	await expect.poll(() => app.queryDatabase("SELECT x, y FROM cells")).toContainEqual({ x: 80, y: 210 });
	await app.tapButtons("Undo");
	await expect(linkPath).toHaveAttribute("d", originalPath);
});

test("Undo works straight after a cell is flicked", async ({ app }) => {
	await openSeededWorkspace(app);
	await flickByTouch(app.getButton("Causes"), 0, 150);
	await app.tapButtons("Undo");
	await expect(app.getButton("Redo")).toBeEnabled();
});

test("the handle resizes the selected cell", async ({ app, page }) => {
	await openSeededWorkspace(app);
	await app.tapButtons("Causes");
	await dragByTouch(page.getByTestId("resize-handle"), 50, 40);
	await expect.poll(() => app.getButton("Causes").boundingBox()).toMatchObject({ width: 200, height: 96 });
});

test("the canvas pans and zooms, and Fit to screen restores the view", async ({ app, page }) => {
	await openSeededWorkspace(app);
	const getCellBox = () => app.getButton("Causes").boundingBox();
	const fittedBox = await getCellBox();
	await dragByTouch(page.getByTestId("canvas"), 100, 0);
	await expect.poll(async () => (await getCellBox()).x).toBeGreaterThan(fittedBox.x + 50);
	await pinchOpen(page, { x: 195, y: 400 });
	await expect.poll(async () => (await getCellBox()).width).toBeGreaterThan(fittedBox.width * 1.5);
	await app.tapButtons("Fit to screen");
	await expect.poll(getCellBox).toEqual(fittedBox);
});

test("a cell written with the predictor in the outline is on the map after a restart", async ({
	app,
	page,
}) => {
	await openSeededWorkspace(app);
	await app.tapButtons("Outline", "Causes", "Add linked idea");
	await page.keyboard.type("Many peo");
	await app.tapButtons("people");
	await page.keyboard.type("left.");
	await app.tapButtons("Done");
	await expect(page.getByText("Saved", { exact: true })).toBeVisible();
	await app.restartApp();
	await app.openItem("Essay plan");
	await expect(app.getButton("Many people left.")).toBeVisible();
});

test("a branch becomes a document with its voice note and photo", async ({ app }) => {
	await openSeededWorkspace(app);
	await app.tapButtons("Outline", "Causes", "Voice");
	await recordNote(app, 1);
	await choosePhoto(app, "assets/icon.png");
	await expect(app.page.getByTestId("workspace-page").locator("img")).toBeVisible();
	await app.tapButtons("Causes", "To document", "Only this branch");
	const { frame } = new EditorDriver(app);
	await expect(frame.getByRole("heading")).toHaveText(["Causes"]);
	await expect(frame.getByRole("button", { name: "Play voice note" })).toBeVisible();
	await expect(frame.locator("img.picture")).toHaveAttribute("src", /^data:image\/png/);
});

test("a searched picture is credited, and shows offline once chosen", async ({ app, page }) => {
	await openSeededWorkspace(app);
	await app.tapButtons("Picture", "Search for a picture");
	await page.getByRole("searchbox").fill("volcano");
	await expect(page.getByText(/Pictures: .*CC BY/)).toBeVisible();
	await page.getByRole("dialog").getByRole("button", { name: "volcano" }).first().tap();
	await app.tapButtons("Back");
	await expect(page.getByText("3 ideas")).toBeVisible();
	await app.restartApp();
	await app.setAirplaneMode(true);
	await app.openItem("Essay plan");
	await expect(page.getByTestId("canvas").locator("img")).toHaveJSProperty("naturalWidth", 512);
});

test("a map's words become a vocabulary bar", async ({ app }) => {
	await openSeededWorkspace(app);
	await app.tapButtons("Workspace options", "Make a vocabulary bar");
	await expect(app.getButton("Hear Causes")).toBeVisible();
});

test("a downloaded workspace is answered and sent to a document", async ({ app, page }) => {
	await app.launchApp();
	await app.openTab("Resources");
	await page.getByRole("radio", { name: "Workspaces" }).tap();
	await page.getByRole("searchbox").fill("essay plan");
	await page.getByRole("button", { name: /^Essay plan/ }).tap();
	await app.tapButtons("Download", "Open workspace", "Introduction, locked");
	await addIdea(app, "Add linked idea", "Ambition destroys him");
	await app.tapButtons("To document", "The whole map");
	const { frame } = new EditorDriver(app);
	await expect(frame.getByRole("heading")).toHaveText([
		"My essay",
		"Introduction",
		"First point",
		"Second point",
		"Third point",
		"Conclusion",
	]);
	await expect(frame.getByRole("list").first()).toContainText("Ambition destroys him");
});
