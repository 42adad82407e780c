import { seedDocument } from "@/test/seedRecords";
import { EditorDriver } from "./support/EditorDriver";
import { expect, test } from "./support/fixtures";
import {
	denyPermissions,
	failRecognition,
	recordNote,
	reportTranscript,
	startDictation,
} from "./support/voice";

test.use({ permissions: ["microphone"] });

let editor;
let chip;

test.beforeEach(async ({ app }) => {
	await app.launchApp({ seed: (storage) => seedDocument(storage, { title: "Other essay" }) });
	editor = new EditorDriver(app);
	chip = editor.frame.getByRole("button", { name: "voice note" });
	await editor.createDocument();
});

test("a denied microphone is explained, and once allowed a 10-second note becomes a chip that plays", async ({
	app,
	page,
	context,
}) => {
	await denyPermissions(context);
	await app.tapButtons("Note");
	await expect(page.getByText("Penlight needs the microphone to record")).toBeVisible();
	await app.tapButtons("Open Settings");
	expect(await app.readOutput("systemSettings")).toEqual(["opened"]);

	await context.grantPermissions(["microphone"]);
	await app.tapButtons("Retry");
	await recordNote(app, 10);
	await expect(chip).toHaveAccessibleName(/^Play voice note, 0:1\d$/);
	await chip.tap();
	await expect(chip).toHaveAttribute("data-time", /0:0[1-9]/);
	expect(await editor.getEventCounts()).toEqual({ voice_note: 1 });
});

test("undo brings back a deleted chip, whose audio survives a restart", async ({ app, page }) => {
	await editor.typeText("Plan ");
	await app.tapButtons("Note");
	await recordNote(app, 3);
	await editor.focusEnd();
	await page.keyboard.press("Backspace");
	await expect(chip).toBeHidden();
	await app.tapButtons("Undo", "Back");
	await expect(app.getButton("New document")).toBeVisible();
	await app.restartApp();
	await app.openItem("Plan");
	await chip.tap();
	await expect(chip).toHaveAttribute("data-time", /0:0[12]/);
});

test("a chip cut from one document and pasted into another plays from its own copy of the audio", async ({
	app,
	page,
}) => {
	await editor.typeText("Plan ");
	await app.tapButtons("Note");
	await recordNote(app, 3);
	await editor.focusEnd();
	await page.keyboard.press("Control+a");
	await page.keyboard.press("Control+x");
	await app.tapButtons("Back");
	await app.openItem("Other essay");
	await editor.focusEnd();
	await page.keyboard.press("Control+v");
	await expect(editor.textBox).toContainText("Plan");
	await chip.tap();
	await expect(chip).toHaveAttribute("data-time", /0:0[12]/);
	expect(await app.queryDatabase("SELECT DISTINCT audioPath FROM voiceNotes")).toHaveLength(2);
});

test("dictation previews partial results and inserts final ones with punctuation", async ({ app, page }) => {
	await startDictation(app);
	await reportTranscript(page, "the Tudor period", { isFinal: false });
	await expect(page.getByText("The Tudor period")).toBeVisible();
	await editor.expectText("");
	await reportTranscript(page, "the Tudor period was", { isFinal: true });
	await editor.expectText("The Tudor period was ");
	await reportTranscript(page, " Violent full stop new paragraph why question mark", { isFinal: true });
	await editor.expectText("The Tudor period was violent.\nWhy? ");
	await expect.poll(() => editor.getEventCounts()).toEqual({ dictation: 6 });
});

test("dictated sentences are read back only when the microphone closes", async ({ app, page }) => {
	await startDictation(app);
	await reportTranscript(page, "rock melts period it rises", { isFinal: true });
	await editor.expectText("Rock melts. It rises ");
	expect(await app.getSpokenTexts()).toEqual([]);
	await app.tapButtons("Stop dictating");
	await expect.poll(() => app.getSpokenTexts()).toEqual(["Rock melts.", "It rises"]);
});

test("a failed recogniser says that dictation is unavailable and keeps what was heard", async ({
	app,
	page,
}) => {
	await startDictation(app);
	await reportTranscript(page, "rock melts", { isFinal: false });
	await failRecognition(page);
	await expect(page.getByText("Dictation isn't available right now")).toBeVisible();
	await editor.expectText("Rock melts ");
});

test("leaving the document while dictating keeps what was heard", async ({ app, page }) => {
	await startDictation(app);
	await reportTranscript(page, "lava flows", { isFinal: false });
	await app.tapButtons("Back");
	await expect(page.getByRole("button", { name: "Lava flows, " })).toBeVisible();
});

test("online dictation starts only with consent, which is asked until it is given", async ({ app, page }) => {
	await app.tapButtons("Dictate", "Not now");
	expect(await page.evaluate(() => "previewRecognition" in window)).toBe(false);
	await startDictation(app);
	await app.tapButtons("Stop dictating", "Dictate");
	await expect(page.getByText("Listening")).toBeVisible();
});
