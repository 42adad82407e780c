import { startFakeLibraryServer } from "@/dev/fakeLibrary/server";
import { startLocalServer } from "@/dev/localServer";
import { createApiClient } from "./client";
import { fetchLibraryFile, searchLibrary } from "./library";
import { downloadPicture, searchPictures } from "./pictures";

let server;
afterEach(() => server.close());

/** Returns a client of a server that answers with `handleRequest`. */
async function createStubbedClient(handleRequest) {
	server = await startLocalServer(handleRequest);
	return createApiClient(server.url);
}

function createResponder(status, body) {
	return (_request, response) => response.writeHead(status).end(body);
}

function ignoreRequest() {}

describe("createApiClient", () => {
	it.each([
		["quotaExceeded", 413, '{"code":"quotaExceeded","message":"full"}'],
		["itemTooLarge", 413, "<h1>Request Entity Too Large</h1>"],
		["serverError", 502, "<h1>Bad Gateway</h1>"],
	])("rejects with %s for status %i and the body %s", async (expectedCode, status, body) => {
		const client = await createStubbedClient(createResponder(status, body));
		await expect(client.get("/")).rejects.toMatchObject({ name: "ApiError", code: expectedCode });
	});

	it("rejects with unreachable when the connection is lost", async () => {
		const client = await createStubbedClient((request) => request.socket.destroy());
		await expect(client.get("/")).rejects.toMatchObject({ code: "unreachable" });
	});

	it("waits 10 seconds by default", async () => {
		expect((await createStubbedClient(ignoreRequest)).defaults.timeout).toBe(10_000);
	});

	it("rejects with timeout when the server does not answer", async () => {
		const client = await createStubbedClient(ignoreRequest);
		await expect(client.get("/", { timeout: 20 })).rejects.toMatchObject({ code: "timeout" });
	});

	it("rejects with cancelled when the signal aborts", async () => {
		const controller = new AbortController();
		const client = await createStubbedClient(() => controller.abort());
		await expect(client.get("/", { signal: controller.signal })).rejects.toMatchObject({ code: "cancelled" });
	});
});

describe("library requests", () => {
	let client;
	beforeEach(async () => {
		server = await startFakeLibraryServer();
		client = createApiClient(server.url);
	});

	it("searchLibrary sends its query", async () => {
		expect(await searchLibrary(client, { subject: "Work and life" })).toMatchObject([
			{ id: "vb-work-emails" },
		]);
	});

	it("fetchLibraryFile returns the item's content", async () => {
		expect(await fetchLibraryFile(client, "vb-volcanoes")).toEqual(server.files[0]);
	});

	it("fetchLibraryFile rejects a file that exceeds a limit", async () => {
		server.files[0].tabs[0].words.push("x".repeat(41));
		await expect(fetchLibraryFile(client, "vb-volcanoes")).rejects.toMatchObject({ code: "invalidResponse" });
	});
});

describe("behind a captive portal", () => {
	it.each([
		["searchLibrary", (client) => searchLibrary(client, {})],
		["searchPictures", (client) => searchPictures(client, "volcano")],
		["downloadPicture", (client) => downloadPicture(client, { url: "/pictures/volcano.png" })],
	])("%s rejects with invalidResponse", async (_name, sendRequest) => {
		const client = await createStubbedClient(createResponder(200, "<h1>Sign in to Wi-Fi</h1>"));
		await expect(sendRequest(client)).rejects.toMatchObject({ code: "invalidResponse" });
	});
});
