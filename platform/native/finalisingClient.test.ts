import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/expo-sqlite/driver";
import { sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { SQLiteStatement } from "expo-sqlite";
import type { AppDatabase } from "@/db/database";
import { createFinalisingClient } from "./finalisingClient";

const notes = sqliteTable("notes", { title: text() });

/** Every statement returns one note. Like expo-sqlite's, it throws when it is used after being finalised. */
function openFakeDatabase(executionError?: Error) {
	const openStatements = new Set<object>();
	function prepareSync() {
		function assertOpen() {
			if (!openStatements.has(statement)) throw new Error("Access to closed resource");
		}
		function createResult(row: unknown) {
			assertOpen();
			if (executionError) throw executionError;
			return {
				getAllSync: () => {
					assertOpen();
					return [row];
				},
			};
		}
		const statement = {
			executeSync: () => createResult({ title: "Rivers" }),
			executeForRawResultSync: () => createResult(["Rivers"]),
			finalizeSync: (): boolean => openStatements.delete(statement),
		};
		openStatements.add(statement);
		return statement as unknown as SQLiteStatement;
	}
	return { database: drizzle(createFinalisingClient({ prepareSync })), openStatements };
}

describe("createFinalisingClient", () => {
	it.each<[string, (database: AppDatabase) => unknown]>([
		["a select", (database) => database.select().from(notes).all()],
		["an insert", (database) => database.insert(notes).values({ title: "Rivers" }).run()],
		["a raw get", (database) => database.get(sql`PRAGMA user_version`)],
		["a transaction", (database) => database.transaction((transaction) => transaction.delete(notes).run())],
	])("leaves no statement open after %s", (_name, runQuery) => {
		const { database, openStatements } = openFakeDatabase();
		runQuery(database);
		expect(openStatements.size).toBe(0);
	});

	it("finalises a statement that fails", () => {
		const { database, openStatements } = openFakeDatabase(new Error("database or disk is full"));
		expect(() => database.delete(notes).run()).toThrow("disk is full");
		expect(openStatements.size).toBe(0);
	});

	it("returns the first row of a raw get", () => {
		expect(openFakeDatabase().database.get(sql`SELECT title FROM notes`)).toEqual({ title: "Rivers" });
	});

	it("runs a prepared query more than once", () => {
		const query = openFakeDatabase().database.select().from(notes).prepare();
		query.all();
		expect(query.all()).toEqual([{ title: "Rivers" }]);
	});
});
