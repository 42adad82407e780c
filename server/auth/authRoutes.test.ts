import { startMailCatcher } from "../../dev/mailCatcher";
import { openDatabase } from "../db/database";
import { createUniqueEmail, getSortedStatuses, readFailure } from "../test/requests";
import { startTestServer } from "../test/TestServer";
import { deleteExpiredRows } from "./expiredRows";

let server;
let replica;
let email;
beforeAll(async () => {
	server = await startTestServer();
	replica = await server.startReplica({ TRUSTED_PROXIES: "127.0.0.1" });
});
beforeEach(async () => {
	email = createUniqueEmail();
	await server.queryDatabase(
		"delete from accounts; delete from sign_in_codes; delete from code_request_counters",
	);
});
afterAll(async () => {
	await replica.stopListening();
	await server.close();
});

function postCodeRequest(address, target = server, headers = {}) {
	return target.sendRequest("POST", "/auth/request", { json: { email: address }, headers });
}

function getWrongCode(code) {
	return code === "000000" ? "000001" : "000000";
}

/** Sends `requestCount` requests at once, alternating between the two servers. */
function sendConcurrently(requestCount, sendRequest) {
	return Promise.all(
		Array.from({ length: requestCount }, (_, index) => sendRequest(index % 2 ? replica : server)),
	);
}

/** Moves expiry times back, as if `interval` had passed. */
function advanceTime(table, interval) {
	return server.queryDatabase(`update ${table} set expires_at = expires_at - $1::interval`, [interval]);
}

async function getBackupStatus(token) {
	return (await server.sendRequest("GET", "/backup", { token })).status;
}

describe("POST /auth/request", () => {
	it("mails a 6-digit code from MAIL_FROM", async () => {
		await postCodeRequest(email);
		expect(server.inbox.messages.at(-1)).toMatchObject({
			recipient: email,
			sender: "penlight@example.com",
			code: expect.stringMatching(/^\d{6}$/),
		});
	});

	it("answers alike with and without an account", async () => {
		await server.signIn(email);
		const responses = [await postCodeRequest(email), await postCodeRequest(createUniqueEmail())];
		expect(getSortedStatuses(responses)).toEqual([204, 204]);
	});

	it.each(["", "name", "one@example.com, two@example.com", undefined])(
		"answers 400 for the email %j",
		async (address) => {
			const failure = await readFailure(await postCodeRequest(address));
			expect(failure).toMatchObject({ status: 400, message: expect.stringMatching(/^email: /) });
		},
	);

	it("allows an email 5 requests in 15 minutes across processes", async () => {
		const responses = await sendConcurrently(7, (target) => postCodeRequest(email, target));
		expect(getSortedStatuses(responses)).toEqual([204, 204, 204, 204, 204, 429, 429]);
	});

	it("says in Retry-After when a refused email may ask again", async () => {
		await sendConcurrently(5, (target) => postCodeRequest(email, target));
		const response = await postCodeRequest(email);
		expect(Math.ceil(response.headers.get("Retry-After") / 60)).toBe(15);
	});

	it("allows a refused email to ask again after 15 minutes", async () => {
		await sendConcurrently(6, (target) => postCodeRequest(email, target));
		await advanceTime("code_request_counters", "15 minutes");
		expect((await postCodeRequest(email)).status).toBe(204);
	});

	describe("after 2,000 requests from one IP address", () => {
		const forwardedFor = { "X-Forwarded-For": "203.0.113.7" };
		beforeEach(async () => {
			await postCodeRequest(createUniqueEmail());
			await server.queryDatabase("update code_request_counters set request_count = 2000");
		});

		it("refuses a new email", async () => {
			expect(await readFailure(await postCodeRequest(email))).toMatchObject({
				status: 429,
				code: "rateLimited",
			});
		});

		it("ignores X-Forwarded-For by default", async () => {
			expect((await postCodeRequest(email, server, forwardedFor)).status).toBe(429);
		});

		it("accepts another client of a trusted proxy", async () => {
			expect((await postCodeRequest(email, replica, forwardedFor)).status).toBe(204);
		});
	});

	it("answers 503 when the SMTP server is down", async () => {
		const mailCatcher = await startMailCatcher();
		const target = await server.startReplica({ SMTP_URL: mailCatcher.url });
		await mailCatcher.close();
		const failure = await readFailure(await postCodeRequest(email, target));
		await target.stopListening();
		expect(failure).toMatchObject({ status: 503, code: "unavailable" });
	});
});

describe("POST /auth/verify", () => {
	let code;
	beforeEach(async () => {
		code = await server.requestCode(email);
	});

	it("returns a token that every process accepts", async () => {
		const { token } = await (await replica.verifyCode(email, code)).json();
		expect(await getBackupStatus(token)).toBe(200);
	});

	it("answers 401 for a wrong code", async () => {
		const failure = await readFailure(await server.verifyCode(email, getWrongCode(code)));
		expect(failure).toEqual({ status: 401, code: "invalidCode", message: "That code didn't work" });
	});

	it("answers for another email's code as for a wrong code", async () => {
		const expectedFailure = await readFailure(await server.verifyCode(email, getWrongCode(code)));
		expect(await readFailure(await server.verifyCode(createUniqueEmail(), code))).toEqual(expectedFailure);
	});

	it("ignores case and stray spaces in the email", async () => {
		const typedEmail = `\u00A0${email.toUpperCase().replace("@", " @")}\u200B `;
		expect((await server.verifyCode(typedEmail, code)).status).toBe(200);
	});

	it("ignores spaces in the code", async () => {
		expect((await server.verifyCode(email, `${code.slice(0, 3)} ${code.slice(3)}\n`)).status).toBe(200);
	});

	it("accepts a code once when it arrives at several processes together", async () => {
		const responses = await sendConcurrently(4, (target) => target.verifyCode(email, code));
		expect(getSortedStatuses(responses)).toEqual([200, 401, 401, 401]);
	});

	it.each([
		[200, 4],
		[401, 5],
	])(
		"answers %i for the right code after %i concurrent wrong tries",
		async (expectedStatus, attemptCount) => {
			await sendConcurrently(attemptCount, (target) => target.verifyCode(email, getWrongCode(code)));
			expect((await server.verifyCode(email, code)).status).toBe(expectedStatus);
		},
	);

	it("compares only 5 of 20 concurrent tries", async () => {
		await sendConcurrently(20, (target) => target.verifyCode(email, getWrongCode(code)));
		expect(await server.queryDatabase("select attempt_count from sign_in_codes")).toEqual([
			{ attempt_count: 5 },
		]);
	});

	it.each([
		[200, "9 minutes"],
		[401, "10 minutes"],
	])("answers %i after %s", async (expectedStatus, interval) => {
		await advanceTime("sign_in_codes", interval);
		expect((await server.verifyCode(email, code)).status).toBe(expectedStatus);
	});

	it("accepts a resent code after the first is void", async () => {
		await sendConcurrently(5, (target) => target.verifyCode(email, getWrongCode(code)));
		expect((await server.verifyCode(email, await server.requestCode(email))).status).toBe(200);
	});

	it("stores no readable code", async () => {
		const [row] = await server.queryDatabase("select * from sign_in_codes");
		expect(Object.values(row).join()).not.toContain(code);
	});
});

describe("a session", () => {
	let token;
	beforeEach(async () => {
		token = await server.signIn(email);
	});

	it("is stored without a readable token", async () => {
		const [row] = await server.queryDatabase("select * from sessions");
		expect(Object.values(row).join()).not.toContain(token);
	});

	it("expires after 180 days", async () => {
		await advanceTime("sessions", "4320 hours");
		expect(await getBackupStatus(token)).toBe(401);
	});

	it("is revoked by signing out", async () => {
		await replica.sendRequest("DELETE", "/auth/session", { token });
		expect(await getBackupStatus(token)).toBe(401);
	});

	it("survives signing out on another device", async () => {
		await server.sendRequest("DELETE", "/auth/session", { token: await server.signIn(email) });
		expect(await getBackupStatus(token)).toBe(200);
	});

	it("is deleted by deleteExpiredRows only once it has expired", async () => {
		await advanceTime("sessions", "1 year");
		await server.signIn(email);
		const database = openDatabase(server.database.url);
		await deleteExpiredRows(database);
		await database.$client.end();
		const rows = await server.queryDatabase("select expires_at > now() as is_active from sessions");
		expect(rows).toEqual([{ is_active: true }]);
	});
});

describe("DELETE /account", () => {
	it.each(["accounts", "sessions", "sign_in_codes", "backup_items"])(
		"leaves nothing in %s",
		async (table) => {
			const token = await server.signIn(email);
			await server.putBackupItem(token, "/backup/document/essay", "text");
			await server.requestCode(email);
			await server.sendRequest("DELETE", "/account", { token });
			expect(await server.queryDatabase(`select * from ${table}`)).toEqual([]);
		},
	);

	it("keeps another account's items", async () => {
		const otherToken = await server.signIn(createUniqueEmail());
		await server.putBackupItem(otherToken, "/backup/document/essay", "text");
		await server.sendRequest("DELETE", "/account", { token: await server.signIn(email) });
		expect(await server.getJson("/backup", otherToken)).toHaveLength(1);
	});

	it("answers 401 without a token", async () => {
		expect((await server.sendRequest("DELETE", "/account")).status).toBe(401);
	});
});
