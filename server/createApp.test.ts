import { createUniqueEmail, readFailure } from "./test/requests";
import { startTestServer } from "./test/TestServer";

const PREVIEW_ORIGIN = "http://localhost:8090";

let server;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.close());

describe("the error handler", () => {
	it("answers 404 for an unknown path", async () => {
		const failure = await readFailure(await server.sendRequest("GET", "/missing"));
		expect(failure).toMatchObject({ status: 404, code: "notFound" });
	});

	it("answers 400 for malformed JSON", async () => {
		const headers = { "Content-Type": "application/json" };
		const response = await server.sendRequest("POST", "/auth/request", { headers, body: "{" });
		expect(await readFailure(response)).toMatchObject({ status: 400, code: "invalidRequest" });
	});

	it("answers 400 for a malformed path", async () => {
		const failure = await readFailure(await server.sendRequest("GET", "/items/vb-volcanoes%"));
		expect(failure).toMatchObject({ status: 400, code: "invalidRequest" });
	});

	it("answers 429 beyond RATE_LIMIT_PER_MINUTE", async () => {
		const replica = await server.startReplica({ RATE_LIMIT_PER_MINUTE: "1" });
		await replica.getJson("/library");
		const failure = await readFailure(await replica.sendRequest("GET", "/library"));
		await replica.stopListening();
		expect(failure).toMatchObject({ status: 429, code: "rateLimited" });
	});
});

describe("a request from another origin", () => {
	it("may PUT with a token and If-Match", async () => {
		const { headers } = await server.sendRequest("OPTIONS", "/backup/document/essay", {
			headers: {
				Origin: PREVIEW_ORIGIN,
				"Access-Control-Request-Method": "PUT",
				"Access-Control-Request-Headers": "authorization,if-match",
			},
		});
		expect(Object.fromEntries(headers)).toMatchObject({
			"access-control-allow-origin": "*",
			"access-control-allow-methods": expect.stringContaining("PUT"),
			"access-control-allow-headers": "authorization,if-match",
		});
	});

	it("may read the ETag", async () => {
		const { headers } = await server.sendRequest("GET", "/library", { headers: { Origin: PREVIEW_ORIGIN } });
		expect(headers.get("Access-Control-Expose-Headers")).toContain("ETag");
	});
});

describe("while the database restarts", () => {
	let token;
	beforeEach(async () => {
		token = await server.signIn(createUniqueEmail());
		await server.putBackupItem(token, "/backup/document/before", "before");
		await server.database.setAvailable(false);
	});
	afterEach(() => server.database.setAvailable(true));

	it("GET /health answers 503, and 200 afterwards", async () => {
		expect((await server.sendRequest("GET", "/health")).status).toBe(503);
		await server.database.setAvailable(true);
		expect((await server.sendRequest("GET", "/health")).status).toBe(200);
	});

	it("an upload is refused as unavailable", async () => {
		const failure = await readFailure(await server.putBackupItem(token, "/backup/document/during", "text"));
		expect(failure).toMatchObject({ status: 503, code: "unavailable" });
	});

	it("a refused upload can be retried afterwards", async () => {
		await server.putBackupItem(token, "/backup/document/during", "text");
		await server.database.setAvailable(true);
		await server.putBackupItem(token, "/backup/document/during", "text");
		expect((await server.getJson("/backup", token)).map((entry) => entry.id)).toEqual(["before", "during"]);
	});
});
