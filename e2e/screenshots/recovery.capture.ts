import { seedDocument, seedVocabBar } from "@/test/seedRecords";
import { causeRenderError } from "../support/causeRenderError";
import { EditorDriver } from "../support/EditorDriver";
import { test } from "../support/fixtures";
import { captureScreen } from "./captureScreen";

test("crash", async ({ app, page }) => {
	await app.launchApp({ seed: seedVocabBar });
	await new EditorDriver(app).createDocument();
	await causeRenderError(app);
	await captureScreen(page, "recovery-crash");
});

test("unreadable and missing documents", async ({ app, page }) => {
	await app.launchApp({
		seed: (storage) => seedDocument(storage, { body: { type: "doc", content: [{ type: "unknownNode" }] } }),
	});
	await app.openItem("Essay");
	await page.getByText("This writing can't be shown").waitFor();
	await captureScreen(page, "recovery-unreadable-document");
	await app.tapButtons("Back", "Options for Essay", "Rename");
	await page.getByRole("textbox", { name: "Name" }).fill("Volcano essay");
	await app.tapButtons("Close");
	await app.getButton("Keep editing").waitFor();
	await captureScreen(page, "recovery-unsaved-name");
	await app.tapButtons("Don't save");

	// A direct query raises no change notification, so the Library still lists the document.
	await app.queryDatabase("DELETE FROM documents");
	await app.openItem("Essay");
	await page.getByText("This document isn't here").waitFor();
	await captureScreen(page, "recovery-missing-document");
});
