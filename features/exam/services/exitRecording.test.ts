import { findActiveExamSession } from "@/db/repositories/examSessions";
import { createFakeStorage, PROFILE_ID } from "@/test/createFakeStorage";
import { FakeEventSource } from "@/test/fakes/FakeEventSource";
import { seedExam } from "@/test/seedExam";
import { recordRestart, startExitRecording } from "./exitRecording";

let services;
let stopRecording;

beforeEach(async () => {
	services = { ...(await createFakeStorage()), foreground: new FakeEventSource() };
	jest.useFakeTimers({ now: 0 });
	await seedExam(services);
	stopRecording = startExitRecording(services, PROFILE_ID);
});

afterEach(() => jest.useRealTimers());

function emitForegroundAt(time, isForeground) {
	jest.advanceTimersByTime(time - Date.now());
	services.foreground.emitValue(isForeground);
}

function restartAt(time) {
	stopRecording();
	jest.setSystemTime(time);
	recordRestart(services, PROFILE_ID);
}

function getExits() {
	return findActiveExamSession(services.database, PROFILE_ID).exits;
}

test("records each period outside the foreground", () => {
	emitForegroundAt(1000, false);
	emitForegroundAt(2000, true);
	emitForegroundAt(3000, false);
	emitForegroundAt(9000, true);
	expect(getExits()).toEqual([
		{ leftAt: 1000, returnedAt: 2000, isRestart: false },
		{ leftAt: 3000, returnedAt: 9000, isRestart: false },
	]);
});

test("repeated events are one exit", () => {
	emitForegroundAt(1000, false);
	emitForegroundAt(1100, false);
	emitForegroundAt(2000, true);
	emitForegroundAt(2100, true);
	expect(getExits()).toEqual([{ leftAt: 1000, returnedAt: 2000, isRestart: false }]);
});

test("a crash is dated from the last heartbeat", () => {
	jest.advanceTimersByTime(62_000);
	restartAt(90_000);
	expect(getExits()).toEqual([{ leftAt: 60_000, returnedAt: 90_000, isRestart: true }]);
});

test("closing the app from the background is one exit", () => {
	emitForegroundAt(1000, false);
	restartAt(90_000);
	expect(getExits()).toEqual([{ leftAt: 1000, returnedAt: 90_000, isRestart: true }]);
});
