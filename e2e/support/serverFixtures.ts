import { startTestServer } from "@/server/test/TestServer";
import { test as appTest, createServerFixture } from "./fixtures";

/** Points the app at the real server. A worker's tests share its database, so each signs in with its own email. */
export const test = appTest.extend({
	server: createServerFixture(startTestServer),
	apiUrl: ({ server }, use) => use(server.url),
});
