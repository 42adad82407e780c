import { seedDocument } from "@/test/seedRecords";
import { expect, test } from "./support/fixtures";

test("a renamed item keeps its name after a restart", async ({ app, page }) => {
	await app.launchApp({ seed: (storage) => seedDocument(storage, { title: "Essay" }) });
	await app.tapButtons("Options for Essay", "Rename");
	await page.getByRole("textbox", { name: "Name" }).fill("Macbeth and ambition");
	await app.tapButtons("Save");
	await app.restartApp();
	await expect(app.getButton("Options for Macbeth and ambition")).toBeVisible();
});

test("settings are kept after a restart", async ({ app, page }) => {
	await app.launchApp();
	await app.openTab("Settings");
	await page.getByRole("radio", { name: "Australian" }).tap();
	await app.restartApp();
	await app.openTab("Settings");
	await expect(page.getByRole("radio", { name: "Australian" })).toBeChecked();
});

test("Back closes a sheet", async ({ app, page }) => {
	await app.launchApp({ seed: (storage) => seedDocument(storage, { title: "Essay" }) });
	await app.tapButtons("Options for Essay");
	await expect(app.getButton("Duplicate")).toBeVisible();
	await page.keyboard.press("Escape");
	await expect(app.getButton("Duplicate")).toBeHidden();
});
