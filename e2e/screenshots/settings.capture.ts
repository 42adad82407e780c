import { expect, test } from "../support/fixtures";
import { captureScreen } from "./captureScreen";

test("settings", async ({ app, page }) => {
	await app.launchApp();
	await app.openTab("Settings");
	await expect(app.getButton("Hear this voice")).toBeVisible();
	await captureScreen(page, "settings");
	await app.tapButtons("Spelling, British");
	await expect(page.getByRole("radio", { name: "Same as the voice" })).toBeInViewport();
	await captureScreen(page, "settings-spelling");
	await app.tapButtons("Close");
	await app.getButton("About Penlight").scrollIntoViewIfNeeded();
	await captureScreen(page, "settings-lower");
	await app.tapButtons("Font, Atkinson Hyperlegible, 20");
	await captureScreen(page, "settings-font");
	await app.tapButtons("Back", "My own colours");
	await captureScreen(page, "settings-colours");
	await app.tapButtons("Back", "About Penlight");
	await captureScreen(page, "settings-about");
	await app.tapButtons("Licences");
	await captureScreen(page, "settings-licences");
	await app.tapButtons("Lexend");
	await captureScreen(page, "settings-licence-text");
});
