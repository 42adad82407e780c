import { readFileSync } from "node:fs";
import { storeLibraryWorkspace } from "@/features/resources/services/storeLibraryWorkspace";
import { PROFILE_ID } from "@/test/createFakeStorage";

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

/** Spreads two fingers apart around `centre`. */
export async function pinchOpen(page, centre) {
	const session = await page.context().newCDPSession(page);
	for (const [index, offset] of [30, 45, 60, 75, 90, 105, 120, 135].entries()) {
		await session.send("Input.dispatchTouchEvent", {
			type: index === 0 ? "touchStart" : "touchMove",
			touchPoints: [-offset, offset].map((offsetX) => ({ x: centre.x + offsetX, y: centre.y })),
		});
	}
	await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
