import { randomUUID } from "node:crypto";
import { drizzle } from "drizzle-orm/sql-js";
import initSqlJs from "sql.js";
import { prepareDatabase } from "@/db/database";
import { insertProfile } from "@/db/repositories/profiles";
import { FakeFileStore } from "./fakes/FakeFileStore";
import { FakeKeyValueStore } from "./fakes/FakeKeyValueStore";
import { FakeSecureStore } from "./fakes/FakeSecureStore";

export const PROFILE_ID = "profile-1";

export type FakeStorage = Awaited<ReturnType<typeof createFakeStorage>>;

export async function openEmptyDatabase() {
	const { Database } = await initSqlJs();
	const connection = new Database();
	return { connection, database: drizzle(connection) };
}

/** The storage members of PlatformServices: a migrated in-memory SQLite database with one profile, and fake stores. */
export async function createFakeStorage() {
	const { connection, database } = await openEmptyDatabase();
	prepareDatabase(database);
	insertProfile(database, { id: PROFILE_ID, name: null, colour: "#9AD4FF", createdAt: 0 });
	return {
		connection,
		database,
		createId: (): string => randomUUID(),
		fileStore: new FakeFileStore(),
		keyValueStore: new FakeKeyValueStore(),
		secureStore: new FakeSecureStore(),
	};
}
