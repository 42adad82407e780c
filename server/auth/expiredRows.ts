import { setInterval } from "node:timers";
import { lt, sql } from "drizzle-orm";
import type { FastifyBaseLogger } from "fastify";
import type { Database } from "../db/database";
import { codeRequestCounters, sessions, signInCodes } from "../db/schema";

const DELETION_INTERVAL_MS = 10 * 60_000;

/** Every query ignores expired rows already. Deleting them frees space and forgets addresses that never signed in. */
export async function deleteExpiredRows(database: Database): Promise<void> {
	for (const table of [signInCodes, codeRequestCounters, sessions])
		await database.delete(table).where(lt(table.expiresAt, sql`now()`));
}

export function scheduleExpiredRowDeletion(database: Database, logger: FastifyBaseLogger): NodeJS.Timeout {
	return setInterval(() => {
		deleteExpiredRows(database).catch((err) => logger.error({ err }, "Deleting expired rows failed"));
	}, DELETION_INTERVAL_MS).unref();
}
