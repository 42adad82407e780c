import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { setTimeout as delay } from "node:timers/promises";
import { spawnServerProcess } from "../dev/serverProcess";
import { beginUpload, createUniqueEmail } from "./test/requests";
import { TestClient } from "./test/TestClient";
import { startTestServer } from "./test/TestServer";

const ITEM_PATH = "/backup/document/essay";
const POLL_INTERVAL_MS = 10;

let server;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.close());

it("exits with the names of missing variables", () => {
	const result = spawnSync(process.execPath, ["--import", "tsx", "main.ts"], {
		cwd: __dirname,
		env: { ...server.environment, SMTP_URL: "" },
		encoding: "utf8",
	});
	expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining("SMTP_URL: is not set") });
});

describe("the server process", () => {
	let serverProcess;
	let client;
	beforeEach(async () => {
		serverProcess = await spawnServerProcess(server.environment);
		client = new TestClient(serverProcess.url, server.inbox);
	});
	afterEach(() => serverProcess.stop("SIGKILL"));

	async function waitForLogLine(text) {
		while (!serverProcess.logLines.some((line) => line.includes(text))) await delay(POLL_INTERVAL_MS);
	}

	it("finishes an upload in progress before it exits on SIGTERM", async () => {
		const upload = await beginUpload(client.url + ITEM_PATH, await client.signIn(createUniqueEmail()), 4);
		const exitCode = serverProcess.stop("SIGTERM");
		await waitForLogLine("Shutting down");
		const [response] = await once(upload.end("text"), "response");
		expect([response.statusCode, await exitCode]).toEqual([200, 0]);
	});

	it("stores no part of an upload when it is killed", async () => {
		const token = await client.signIn(createUniqueEmail());
		const upload = await beginUpload(client.url + ITEM_PATH, token, 8);
		await new Promise((resolve) => upload.write("half", resolve));
		await Promise.all([once(upload, "error"), serverProcess.stop("SIGKILL")]);
		expect(await server.getJson("/backup", token)).toEqual([]);
	});

	it("logs requests and failures without personal data", async () => {
		const email = createUniqueEmail();
		const token = await client.signIn(email);
		await client.getJson("/library?q=bereavement");
		await server.queryDatabase("alter table backup_items add constraint failing_write check (id <> 'diary')");
		await client.putBackupItem(token, "/backup/document/diary", "private writing");
		await serverProcess.stop();
		const log = serverProcess.logLines.join("\n");
		const code = server.inbox.getLatestCode(email);
		expect(log).toMatch(/\/auth\/verify.*failing_write/s);
		expect(log).not.toMatch(new RegExp(`${email}|${token}|\\b${code}\\b|bereavement|private writing`));
	});
});
