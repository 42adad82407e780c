import { seedDocument } from "@/test/seedRecords";
import { EditorDriver } from "../support/EditorDriver";
import { expect, test } from "../support/fixtures";
import {
	denyPermissions,
	failRecognition,
	reportTranscript,
	startDictation,
	waitForRecordedDuration,
} from "../support/voice";
import { captureScreen } from "./captureScreen";

test.use({ permissions: ["microphone"] });

test.beforeEach(async ({ app }) => {
	const text = "Deep under the ground it is so hot that rock melts. This melted rock is called magma. ";
	await app.launchApp({ seed: (storage) => seedDocument(storage, { title: "Why volcanoes erupt", text }) });
	await app.openItem("Why volcanoes erupt");
	await new EditorDriver(app).focusEnd();
});

test("voice notes", async ({ app, page, context }) => {
	await app.tapButtons("Note");
	await expect(app.getButton("Record")).toBeInViewport();
	await captureScreen(page, "voice-ready");
	await app.tapButtons("Record");
	await waitForRecordedDuration(page, 3);
	await captureScreen(page, "voice-recording");
	await app.tapButtons("Stop recording", "Listen back");
	await captureScreen(page, "voice-review");
	await app.tapButtons("Add note");
	await expect(page.getByRole("dialog")).toBeHidden();
	await captureScreen(page, "voice-chip");
	await denyPermissions(context);
	await app.tapButtons("Note");
	await expect(app.getButton("Open Settings")).toBeInViewport();
	await captureScreen(page, "voice-denied");
});

test("dictation", async ({ app, page }) => {
	await app.tapButtons("Dictate");
	await expect(app.getButton("Not now")).toBeInViewport();
	await captureScreen(page, "dictation-consent");
	await app.tapButtons("Not now");
	await startDictation(app);
	await reportTranscript(page, "it rises through the crust comma and the pressure builds up", {
		isFinal: false,
	});
	await captureScreen(page, "dictation-listening");
	await failRecognition(page);
	await captureScreen(page, "dictation-unavailable");
});
