const TERMINATION_WINDOW_MS = 60_000;
const MAX_TERMINATION_COUNT = 3;

/** Allows only the bundled page. It compares file names, because iOS can add "/private" to the directory. */
export function isPageRequest(requestUrl: string, pageUri: string): boolean {
	return requestUrl.startsWith("file:///") && requestUrl.split("/").at(-1) === pageUri.split("/").at(-1);
}

/** A file that exhausts memory terminates the page on every load, so reloading must end. */
export function isCrashLoop(terminationTimes: number[], now: number): boolean {
	return (
		terminationTimes.filter((time) => now - time < TERMINATION_WINDOW_MS).length >= MAX_TERMINATION_COUNT
	);
}
