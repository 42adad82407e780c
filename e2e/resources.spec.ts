import { EditorDriver } from "./support/EditorDriver";
import { test } from "./support/fakeLibraryFixtures";
import { expect } from "./support/fixtures";
import { readPrintedTabs } from "./support/printedPages";
import { test as realServerTest } from "./support/serverFixtures";

const CONNECT_MESSAGE = "Connect to the internet to browse resources";

test("in airplane mode the writing tools work and Resources asks to connect", async ({ app, page }) => {
	const editor = new EditorDriver(app);
	await app.launchApp();
	await app.setAirplaneMode(true);
	await editor.createDocument();
	await editor.typeText("It is beau");
	await editor.getSuggestion("beautiful").tap();
	await editor.expectText("It is beautiful ");
	await editor.typeText(". ");
	await expect.poll(() => app.getSpokenTexts()).toEqual(["It is beautiful."]);
	await app.tapButtons("Back");
	await app.openTab("Resources");
	await expect(page.getByText(CONNECT_MESSAGE)).toBeVisible();
});

test("a downloaded bar keeps working offline", async ({ app, page }) => {
	const editor = new EditorDriver(app);
	await app.launchApp();
	await app.openTab("Resources");
	await app.tapButtons("Download Macbeth");
	await expect(app.getButton("Macbeth, English, Ages 14–16, Downloaded")).toBeVisible();
	await app.setAirplaneMode(true);
	await expect(page.getByText(CONNECT_MESSAGE)).toBeVisible();
	await app.openTab("Library");
	await editor.createDocument();
	await app.tapButtons("Words");
	await page
		.getByRole("region", { name: "Vocabulary bar" })
		.getByRole("button", { name: "Banquo", exact: true })
		.tap();
	await editor.expectText("Banquo ");
});

realServerTest("a teacher searches, downloads, writes and prints", async ({ app, page }) => {
	const editor = new EditorDriver(app);
	const panel = page.getByRole("region", { name: "Vocabulary bar" });
	await app.launchApp();
	await app.openTab("Resources");
	await page.getByRole("searchbox").fill("volcanos");
	await app.tapButtons("Volcanoes, Geography, Ages 11–14", "Download", "Write with this bar");
	await expect(editor.textBox).toBeVisible();
	await panel.getByRole("button", { name: "magma chamber", exact: true }).tap();
	await editor.expectText("Magma chamber ");
	await app.tapButtons("Print", "Print 1 page");
	expect((await readPrintedTabs(app)).Inside).toContain("magma chamber");
});

realServerTest("the link on a shared page downloads the item", async ({ app, page }) => {
	await app.launchApp();
	await app.openTab("Resources");
	await page.getByRole("searchbox").fill("Banquo");
	await app.openItem("Macbeth");
	await app.tapButtons("Share link");
	const [{ url }] = await app.readOutput("sharedLinks");
	await page.goto(url);
	const link = await page.getByRole("link", { name: "Add to Penlight" }).getAttribute("href");
	await app.launchApp({ parameters: { link } });
	await expect(app.getButton("Write with this bar")).toBeVisible();
	expect(await app.queryDatabase("SELECT title, origin FROM vocabBars")).toEqual([
		{ title: "Macbeth", origin: "library" },
	]);
});
