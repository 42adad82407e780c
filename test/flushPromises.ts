/** Runs pending promise callbacks. Requires Jest's fake timers. */
export function flushPromises() {
	return jest.advanceTimersByTimeAsync(0);
}
