import { expect } from "./fixtures";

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
	await expect(app.page.getByRole("dialog")).toBeHidden();
}

/** Granting an empty list denies every permission. */
export async function denyPermissions(context) {
	await context.clearPermissions();
	await context.grantPermissions([]);
}

/** Starts the learner's first dictation, which asks for consent. */
export async function startDictation(app) {
	await app.tapButtons("Dictate", "Use online dictation");
	await app.page.waitForFunction(() => window.previewRecognition);
}

export function reportTranscript(page, transcript, { isFinal }) {
	return page.evaluate((result) => window.previewRecognition.onResult(...result), [transcript, isFinal]);
}

export function failRecognition(page) {
	return page.evaluate(() => window.previewRecognition.onEnd("unavailable"));
}
