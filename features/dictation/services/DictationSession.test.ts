import { AudioFocus } from "@/shared/audio/AudioFocus";
import { FakeSpeechRecognizer } from "@/test/fakes/mediaDevices";
import { DictationSession, STOP_TIMEOUT_MS } from "./DictationSession";

let recognizer;
let audioFocus;
let session;
let transcripts;
let outcomes;
let reportResult;

beforeEach(async () => {
	jest.useFakeTimers();
	recognizer = new FakeSpeechRecognizer();
	audioFocus = new AudioFocus();
	session = new DictationSession(recognizer, audioFocus);
	transcripts = [];
	outcomes = [];
	await session.startListening({
		language: "en-GB",
		mode: "onDevice",
		onTranscript: (transcript) => transcripts.push(transcript),
		onEnd: (outcome) => outcomes.push(outcome),
	});
	reportResult = recognizer.activeRequest.onResult;
});

afterEach(() => jest.useRealTimers());

test("delivers final transcripts and not the partial ones before them", () => {
	reportResult("rock", false);
	reportResult("rock melts", true);
	reportResult("it", false);
	expect(transcripts).toEqual(["rock melts"]);
});

test("keeps the partial transcript when recognition fails", () => {
	reportResult("rock melts", false);
	recognizer.endRecognition("unavailable");
	expect([transcripts, outcomes]).toEqual([["rock melts"], ["unavailable"]]);
});

test("keeps the partial transcript when the final one is empty", () => {
	reportResult("rock melts", false);
	reportResult("", true);
	expect(transcripts).toEqual(["rock melts"]);
});

test("finishListening waits for the final transcript", () => {
	recognizer.stop = () => undefined;
	reportResult("rock melt", false);
	session.finishListening();
	reportResult("rock melts", true);
	recognizer.endRecognition("finished");
	expect(transcripts).toEqual(["rock melts"]);
});

test("a final transcript after stop is not delivered twice", () => {
	recognizer.abort = () => undefined;
	reportResult("rock melts", false);
	void session.stop();
	reportResult("rock melts", true);
	expect(transcripts).toEqual(["rock melts"]);
});

test("ends after a timeout when the recogniser never does", () => {
	Object.assign(recognizer, { stop: () => undefined, abort: () => undefined });
	session.finishListening();
	jest.advanceTimersByTime(2 * STOP_TIMEOUT_MS);
	expect(session.store.getState().isListening).toBe(false);
});

test("closes the microphone before other audio gets the focus", async () => {
	await audioFocus.acquire({});
	expect(recognizer.activeRequest).toBeNull();
});
