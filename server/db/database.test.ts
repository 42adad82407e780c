import { sql } from "drizzle-orm";
import { createTemporaryDatabase, queryDatabase } from "../../dev/postgres";
import { isDatabaseOutage, migrateDatabase, openDatabase, runTransaction } from "./database";
import journal from "./migrations/meta/_journal.json";

let temporaryDatabase;
let database;
beforeAll(async () => {
	temporaryDatabase = await createTemporaryDatabase();
	database = openDatabase(temporaryDatabase.url);
});
afterAll(async () => {
	await database.$client.end();
	await temporaryDatabase.drop();
});

/** Returns the error that `query` causes inside a transaction. */
function catchTransactionError(query) {
	return runTransaction(database, (transaction) => transaction.execute(query)).catch((error) => error);
}

describe("migrateDatabase", () => {
	it("applies each migration once when several connections migrate together", async () => {
		await Promise.all(Array.from({ length: 5 }, () => migrateDatabase(database)));
		const appliedRows = await queryDatabase(
			temporaryDatabase.url,
			"select 1 from drizzle.__drizzle_migrations",
		);
		expect(appliedRows).toHaveLength(journal.entries.length);
	});
});

describe("runTransaction", () => {
	const terminateConnection = sql`select pg_terminate_backend(pg_backend_pid())`;

	it("reports a lost connection as an outage", async () => {
		expect(isDatabaseOutage(await catchTransactionError(terminateConnection))).toBe(true);
	});

	it("does not report a faulty query as an outage", async () => {
		expect(isDatabaseOutage(await catchTransactionError(sql`select 1 / 0`))).toBe(false);
	});

	it("removes a lost connection from the pool", async () => {
		await catchTransactionError(terminateConnection);
		expect(database.$client.totalCount).toBe(0);
	});
});
