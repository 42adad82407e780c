import { startFakeLibraryServer } from "@/dev/fakeLibrary/server";
import { test as appTest } from "./fixtures";

/** Points the app at a fake library server of the test's own, whose `files` and `isFailing` it may change. */
export const test = appTest.extend({
	// biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
	fakeLibrary: async ({}, use) => {
		const fakeLibrary = await startFakeLibraryServer();
		await use(fakeLibrary);
		await fakeLibrary.close();
	},
	apiUrl: ({ fakeLibrary }, use) => use(fakeLibrary.url),
});
