import { AUTOSAVE_DELAY_MS, AUTOSAVE_MAX_WAIT_MS, Autosave } from "./Autosave";

function createAutosave() {
	const saveValue = jest.fn();
	return { saveValue, autosave: new Autosave(saveValue) };
}

function failNextSave(saveValue) {
	jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
	saveValue.mockImplementationOnce(() => {
		throw new Error("database or disk is full");
	});
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("Autosave", () => {
	test("saves only the latest value, 2 s after the last edit", () => {
		const { autosave, saveValue } = createAutosave();
		autosave.schedule("a");
		jest.advanceTimersByTime(AUTOSAVE_DELAY_MS - 1);
		autosave.schedule("ab");
		jest.advanceTimersByTime(AUTOSAVE_DELAY_MS);
		expect(saveValue.mock.calls).toEqual([["ab"]]);
	});

	test("saves within 5 s during steady editing", () => {
		const { autosave, saveValue } = createAutosave();
		for (let elapsedMs = 0; elapsedMs < AUTOSAVE_MAX_WAIT_MS; elapsedMs += 100) {
			autosave.schedule(elapsedMs);
			jest.advanceTimersByTime(100);
		}
		expect(saveValue).toHaveBeenCalledTimes(1);
	});

	test("keeps an edit that arrives during a save unsaved", () => {
		const { autosave, saveValue } = createAutosave();
		saveValue.mockImplementationOnce(() => autosave.schedule("ab"));
		autosave.schedule("a");
		autosave.flush();
		expect(autosave.statusStore.getState()).toBe("pending");
	});

	test("stays failed while editing continues", () => {
		const { autosave, saveValue } = createAutosave();
		failNextSave(saveValue);
		autosave.schedule("a");
		autosave.flush();
		autosave.schedule("ab");
		expect(autosave.statusStore.getState()).toBe("failed");
	});

	test("retries a failed save", () => {
		const { autosave, saveValue } = createAutosave();
		failNextSave(saveValue);
		autosave.schedule("a");
		jest.advanceTimersByTime(2 * AUTOSAVE_DELAY_MS);
		expect(saveValue.mock.calls).toEqual([["a"], ["a"]]);
		expect(autosave.statusStore.getState()).toBe("saved");
	});
});
