import { createHash, randomBytes } from "node:crypto";
import { BACKUP_KINDS, MAX_BACKUP_ACCOUNT_BYTES, MAX_BACKUP_ITEM_BYTES } from "../../api/contract/backup";
import { createUniqueEmail, getSortedStatuses, readFailure } from "../test/requests";
import { startTestServer } from "../test/TestServer";

const ITEM_PATH = "/backup/document/essay";

let server;
let replica;
let token;
beforeAll(async () => {
	server = await startTestServer();
	replica = await server.startReplica();
});
beforeEach(async () => {
	token = await server.signIn(createUniqueEmail());
});
afterAll(async () => {
	await replica.stopListening();
	await server.close();
});

function putItem(body, headers) {
	return server.putBackupItem(token, ITEM_PATH, body, headers);
}

/** Stores `body` and returns its ETag. */
async function seedItem(body) {
	return (await putItem(body)).headers.get("ETag");
}

function getItem() {
	return server.sendRequest("GET", ITEM_PATH, { token });
}

async function readItemText() {
	return (await getItem()).text();
}

function deleteItem(headers) {
	return server.sendRequest("DELETE", ITEM_PATH, { token, headers });
}

describe("PUT /backup/:kind/:id", () => {
	it.each([0, 1000, MAX_BACKUP_ITEM_BYTES])("stores %i bytes unchanged", async (byteCount) => {
		const bytes = randomBytes(byteCount);
		await putItem(bytes);
		expect(bytes.equals(Buffer.from(await (await getItem()).arrayBuffer()))).toBe(true);
	});

	it("keeps one ID apart under every kind", async () => {
		for (const kind of BACKUP_KINDS) await server.putBackupItem(token, `/backup/${kind}/shared-id`, kind);
		const entries = await server.getJson("/backup", token);
		expect(new Set(entries.map((entry) => entry.kind))).toEqual(new Set(BACKUP_KINDS));
	});

	it.each([
		["the ETag", (etag) => etag],
		["the ETag as a proxy weakened it", (etag) => `W/${etag}`],
	])("replaces an item when If-Match holds %s", async (_description, formatEtag) => {
		await putItem("second", { "If-Match": formatEtag(await seedItem("first")) });
		expect(await readItemText()).toBe("second");
	});

	describe.each([
		["without If-Match", {}],
		["with a stale If-Match", { "If-Match": '"stale"' }],
	])("over a stored item %s", (_description, headers) => {
		beforeEach(() => seedItem("stored"));

		it("answers 412 for different bytes", async () => {
			const failure = await readFailure(await putItem("different", headers));
			expect(failure).toMatchObject({ status: 412, code: "preconditionFailed" });
		});

		it("keeps the stored bytes", async () => {
			await putItem("different", headers);
			expect(await readItemText()).toBe("stored");
		});

		it("acknowledges the same bytes with the stored entry", async () => {
			const [expectedEntry] = await server.getJson("/backup", token);
			expect(await (await putItem("stored", headers)).json()).toEqual(expectedEntry);
		});
	});

	it("accepts one of several replacements that reach different processes together", async () => {
		const headers = { "If-Match": await seedItem("first") };
		const uploads = [server, replica, server, replica].map((target, index) =>
			target.putBackupItem(token, ITEM_PATH, `edit ${index}`, headers),
		);
		expect(getSortedStatuses(await Promise.all(uploads))).toEqual([200, 412, 412, 412]);
	});

	it("stores an edit of an item that another device deleted", async () => {
		const etag = await seedItem("first");
		await deleteItem();
		await putItem("edited", { "If-Match": etag });
		expect(await readItemText()).toBe("edited");
	});

	it("answers 413 for an item over 30 MB", async () => {
		const failure = await readFailure(await putItem(Buffer.alloc(MAX_BACKUP_ITEM_BYTES + 1)));
		expect(failure).toMatchObject({ status: 413, code: "itemTooLarge" });
	});

	it.each([
		["kind", "/backup/pin/essay"],
		["id", "/backup/document/my%20essay"],
		["id", `/backup/document/${"a".repeat(101)}`],
	])("answers 400 naming %s for %s", async (parameter, path) => {
		const failure = await readFailure(await server.putBackupItem(token, path, "text"));
		expect(failure).toMatchObject({ status: 400, message: expect.stringMatching(`^${parameter}: `) });
	});

	it("answers 400 for a body that is not sent as bytes", async () => {
		expect((await putItem("{}", { "Content-Type": "application/json" })).status).toBe(400);
	});
});

describe("an account with an item of 10 bytes and 10 bytes free", () => {
	let etag;
	beforeEach(async () => {
		etag = await seedItem(Buffer.alloc(10));
		await server.queryDatabase("update accounts set used_bytes = $1", [MAX_BACKUP_ACCOUNT_BYTES - 10]);
	});

	it("refuses a new item of 11 bytes", async () => {
		const response = await server.putBackupItem(token, "/backup/picture/new", Buffer.alloc(11));
		expect(await readFailure(response)).toMatchObject({ status: 413, code: "quotaExceeded" });
	});

	it("accepts a replacement of 20 bytes", async () => {
		expect((await putItem(Buffer.alloc(20), { "If-Match": etag })).status).toBe(200);
	});

	it("accepts a new item of 20 bytes after a deletion", async () => {
		await deleteItem();
		expect((await server.putBackupItem(token, "/backup/picture/new", Buffer.alloc(20))).status).toBe(200);
	});

	it("accepts one of two concurrent items of 10 bytes", async () => {
		const uploads = [server, replica].map((target, index) =>
			target.putBackupItem(token, `/backup/picture/${index}`, Buffer.alloc(10)),
		);
		expect(getSortedStatuses(await Promise.all(uploads))).toEqual([200, 413]);
	});
});

describe("GET /backup", () => {
	it("lists only the IDs that start with the prefix", async () => {
		await putItem("text");
		await server.putBackupItem(token, "/backup/document/poem", "text");
		expect(await server.getJson("/backup?prefix=ess", token)).toMatchObject([{ id: "essay" }]);
	});

	it("lists each item's kind, ID, size, ETag and time", async () => {
		await putItem("text");
		expect(await server.getJson("/backup", token)).toEqual([
			{
				kind: "document",
				id: "essay",
				size: 4,
				etag: `"${createHash("sha256").update("text").digest("hex")}"`,
				updatedAt: expect.stringMatching(/^\d{4}-.+Z$/),
			},
		]);
	});
});

describe("GET /backup/:kind/:id", () => {
	it("sends the item's ETag", async () => {
		const etag = await seedItem("text");
		expect((await getItem()).headers.get("ETag")).toBe(etag);
	});

	it("forbids caching", async () => {
		await putItem("text");
		expect((await getItem()).headers.get("Cache-Control")).toBe("no-store");
	});
});

describe("DELETE /backup/:kind/:id", () => {
	it("deletes an item without If-Match", async () => {
		await putItem("text");
		await deleteItem();
		expect((await getItem()).status).toBe(404);
	});

	it("deletes an item whose ETag If-Match holds", async () => {
		await deleteItem({ "If-Match": await seedItem("text") });
		expect((await getItem()).status).toBe(404);
	});

	it("answers 412 for a stale If-Match", async () => {
		await putItem("text");
		expect((await deleteItem({ "If-Match": '"stale"' })).status).toBe(412);
	});

	it("succeeds when it is repeated", async () => {
		const headers = { "If-Match": await seedItem("text") };
		await deleteItem(headers);
		expect((await deleteItem(headers)).status).toBe(204);
	});
});

describe("another account", () => {
	let otherToken;
	beforeEach(async () => {
		await putItem("mine");
		otherToken = await server.signIn(createUniqueEmail());
	});

	it("does not list the item", async () => {
		expect(await server.getJson("/backup", otherToken)).toEqual([]);
	});

	it("cannot read the item", async () => {
		expect((await server.sendRequest("GET", ITEM_PATH, { token: otherToken })).status).toBe(404);
	});

	it("cannot delete the item", async () => {
		await server.sendRequest("DELETE", ITEM_PATH, { token: otherToken });
		expect(await readItemText()).toBe("mine");
	});

	it("stores its own item under the same ID", async () => {
		await server.putBackupItem(otherToken, ITEM_PATH, "theirs");
		const otherResponse = await server.sendRequest("GET", ITEM_PATH, { token: otherToken });
		expect([await readItemText(), await otherResponse.text()]).toEqual(["mine", "theirs"]);
	});
});

it.each([
	["GET", "/backup"],
	["GET", ITEM_PATH],
	["PUT", ITEM_PATH],
	["DELETE", ITEM_PATH],
])("%s %s answers 401 without a token", async (method, path) => {
	const failure = await readFailure(await server.sendRequest(method, path));
	expect(failure).toMatchObject({ status: 401, code: "unauthorized" });
});
