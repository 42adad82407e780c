import { AudioFocus } from "@/shared/audio/AudioFocus";
import { FakeFileStore } from "@/test/fakes/FakeFileStore";
import { FakeAudioRecorder } from "@/test/fakes/mediaDevices";
import { DraftStore } from "./DraftStore";
import { RecorderSession } from "./RecorderSession";

let audioRecorder;
let audioFocus;
let fileStore;
let session;

async function openSession() {
	session = new RecorderSession({
		audioRecorder,
		audioFocus,
		draftStore: new DraftStore(fileStore, "profile"),
	});
	await session.openRecorder();
}

async function recordUntil(status) {
	await session.startRecording();
	Object.assign(audioRecorder.status, status);
	await jest.advanceTimersToNextTimerAsync();
}

beforeEach(async () => {
	jest.useFakeTimers();
	audioRecorder = new FakeAudioRecorder();
	audioFocus = new AudioFocus();
	fileStore = new FakeFileStore();
	await openSession();
});

afterEach(() => jest.useRealTimers());

test("reports a denied microphone", async () => {
	audioRecorder.isPermitted = false;
	await openSession();
	expect(session.store.getState().phase).toBe("denied");
});

test("stops at three minutes", async () => {
	await recordUntil({ durationMs: 180_050 });
	expect(session.store.getState()).toMatchObject({ reason: "limit", draft: { durationSec: 180 } });
});

test("keeps the recording when a call interrupts it", async () => {
	await recordUntil({ durationMs: 7000, isCapturing: false });
	expect(session.store.getState()).toMatchObject({ reason: "interrupted", draft: { durationSec: 7 } });
});

test("closes the microphone before other audio gets the focus", async () => {
	await recordUntil({ durationMs: 2000 });
	await audioFocus.acquire({});
	expect(audioRecorder.isMicrophoneOpen).toBe(false);
});

test("closes the microphone when it is stopped while starting", async () => {
	void session.startRecording();
	await session.stop();
	expect(audioRecorder.isMicrophoneOpen).toBe(false);
});

test("offers an interrupted recording again after a restart", async () => {
	await recordUntil({ durationMs: 5000 });
	await session.stop();
	await openSession();
	expect(session.store.getState()).toMatchObject({ reason: "recovered", draft: { durationSec: 5 } });
});

test("recording again replaces the draft", async () => {
	await recordUntil({ durationMs: 5000, isCapturing: false });
	await recordUntil({ durationMs: 2000, isCapturing: false });
	expect(session.store.getState().draft.durationSec).toBe(2);
});

test("a double tap adds the draft once", async () => {
	await recordUntil({ durationMs: 5000, isCapturing: false });
	const addDraft = jest.fn(async () => true);
	await Promise.all([session.settleDraft(addDraft), session.settleDraft(addDraft)]);
	expect(addDraft).toHaveBeenCalledTimes(1);
});

test("keeps the draft when adding it fails", async () => {
	await recordUntil({ durationMs: 5000, isCapturing: false });
	await session.settleDraft(async () => false);
	expect(await fileStore.hasFile(session.store.getState().draft.audioPath)).toBe(true);
});
