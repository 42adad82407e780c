import { isCrashLoop, isPageRequest } from "./pdfHostPolicy";

test.each([
	["file:///var/app/index.html", true],
	["file:///private/var/app/index.html", true],
	["file:///var/app/penlight.db", false],
	["https://example.com/index.html", false],
])("isPageRequest(%s) is %s", (requestUrl, expected) => {
	expect(isPageRequest(requestUrl, "file:///var/app/index.html")).toBe(expected);
});

test.each([
	["one termination", [100_000], false],
	["three within a minute", [60_000, 80_000, 100_000], true],
	["three over a longer time", [1_000, 80_000, 100_000], false],
])("isCrashLoop after %s", (_name, terminationTimes, expected) => {
	expect(isCrashLoop(terminationTimes, 100_000)).toBe(expected);
});
