import { drizzle } from "drizzle-orm/expo-sqlite";
import { openDatabaseSync } from "expo-sqlite";
import type { PlatformServices } from "../PlatformServices";
import { createFinalisingClient } from "./finalisingClient";

export function openDatabase(): PlatformServices["database"] {
	const connection = openDatabaseSync("penlight.db");
	// In WAL mode, synchronous = NORMAL survives an app crash and keeps fsync out of each commit.
	connection.execSync("PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA busy_timeout = 2000;");
	return drizzle(createFinalisingClient(connection));
}
