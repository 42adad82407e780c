import { seedVocabBar } from "@/test/seedRecords";
import { expect } from "../support/fixtures";
import { test } from "../support/serverFixtures";
import { captureScreen } from "./captureScreen";

function seedDownloads(storage) {
	seedVocabBar(storage, { origin: "library", libraryItemId: "vb-ancient-egypt", libraryItemVersion: 1 });
	seedVocabBar(storage, { origin: "library", libraryItemId: "vb-a-christmas-carol", libraryItemVersion: 0 });
}

async function captureWithText(page, text, screenName) {
	await expect(page.getByText(text).last()).toBeInViewport();
	await captureScreen(page, `resources-${screenName}`);
}

test("browsing", async ({ app, page }) => {
	await app.launchApp({ seed: seedDownloads });
	const heldRequest = new Promise((resolve) => page.route("**/library?*", resolve, { times: 1 }));
	await app.openTab("Resources");
	await captureWithText(page, "Loading resources", "loading");
	await (await heldRequest).continue();
	await captureWithText(page, "A Christmas Carol", "bars");
	await app.tapButtons("Filter by age, All ages");
	await captureWithText(page, /^Adult$/, "ages");
	await page.getByRole("radio", { name: "Ages 11–14" }).tap();
	await page.getByRole("searchbox").fill("xylophone");
	await captureWithText(page, "Nothing found", "no-results");
	await page.getByRole("searchbox").blur();
	await app.setAirplaneMode(true);
	await captureWithText(page, "Retry", "offline");
});

test("previews", async ({ app, page }) => {
	await app.launchApp({ seed: seedDownloads, parameters: { link: "penlight://library/vb-missing" } });
	await captureWithText(page, "That resource isn't here", "not-found");
	await app.tapButtons("Browse resources");
	await app.openItem("A Christmas Carol");
	await captureWithText(page, "There is a new version", "new-version");
	await app.tapButtons("Back");
	await page.getByRole("searchbox").fill("magma");
	await app.openItem("Volcanoes");
	await captureWithText(page, "Try the words", "bar");
	await app.openLink("penlight://library/ws-water-cycle");
	await captureWithText(page, "Open workspace", "workspace");
});
