import { readFileSync } from "node:fs";
import { storeLibraryWorkspace } from "@/shared/workspace/storeLibraryWorkspace";
import { PROFILE_ID } from "@/test/createFakeStorage";
import { expect } from "./fixtures";

export function seedCatalogueWorkspace(storage, itemId) {
	const file = JSON.parse(readFileSync(`server/catalogue/workspaces/${itemId}.json`, "utf8"));
	storeLibraryWorkspace(storage, PROFILE_ID, file);
	return file;
}

/** Taps `buttonName`, which must add a text cell, and gives the cell `text`. */
export async function addIdea(app, buttonName, text) {
	await app.tapButtons(buttonName);
	await app.page.getByRole("textbox", { name: "Your idea" }).fill(text);
	await app.tapButtons("Done");
}

export async function choosePhoto(app, file) {
	const fileChooser = app.page.waitForEvent("filechooser");
	await app.tapButtons("Picture", "Choose a photo");
	await (await fileChooser).setFiles(file);
}

/** Waits until the open recorder's timer shows at least `durationSec`. */
export async function waitForRecordedDuration(page, durationSec) {
	const readSeconds = async () => Number((await page.getByRole("timer").textContent()).split(":")[1]);
	await expect.poll(readSeconds, { intervals: [100] }).toBeGreaterThanOrEqual(durationSec);
}

/** Records in the open recorder, and adds the note. */
export async function recordNote(app, durationSec) {
	await app.tapButtons("Record");
	await waitForRecordedDuration(app.page, durationSec);
	await app.tapButtons("Stop recording", "Add note");
}
