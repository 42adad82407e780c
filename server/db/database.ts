import path from "node:path";
import { DrizzleQueryError, type SQL, sql } from "drizzle-orm";
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { PgDatabase } from "drizzle-orm/pg-core";
import { DatabaseError, Pool, type PoolClient } from "pg";
import { ServiceError } from "../http/ServiceError";

const CONNECTION_TIMEOUT_MS = 8000;
const MIGRATION_LOCK_NAME = "penlight-migrations";
/** SQLSTATE classes: connection exception, insufficient resources and operator intervention. */
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|57)/;

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = PgDatabase<NodePgQueryResultHKT>;

// A lost connection emits "error", which ends the process if nothing listens. Nothing more is needed:
// any query in progress rejects, and the pool replaces the connection.
function ignoreConnectionError(): void {}

export function openDatabase(databaseUrl: string): Database {
	const pool = new Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
	pool.on("error", ignoreConnectionError);
	pool.on("connect", (client) => client.on("error", ignoreConnectionError));
	return drizzle(pool);
}

async function acquireClient(database: Database): Promise<PoolClient> {
	try {
		return await database.$client.connect();
	} catch (cause) {
		throw new ServiceError("unavailable", "The database is unavailable", { cause });
	}
}

/** Applies pending migrations. An advisory lock serialises processes that start together. */
export async function migrateDatabase(database: Database): Promise<void> {
	const client = await acquireClient(database);
	try {
		await client.query("select pg_advisory_lock(hashtext($1))", [MIGRATION_LOCK_NAME]);
		await migrate(drizzle(client), { migrationsFolder: path.join(__dirname, "migrations") });
	} finally {
		// Destroying the connection releases the lock.
		client.release(true);
	}
}

/** Use this instead of `database.transaction`, which leaks its pool client when BEGIN fails. */
export async function runTransaction<Result>(
	database: Database,
	runQueries: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
	const client = await acquireClient(database);
	try {
		return await drizzle(client).transaction(runQueries);
	} finally {
		client.release();
	}
}

/** Returns a time `minutes` ahead on the database's clock, which all server processes share. */
export function getExpiryTime(minutes: number): SQL {
	return sql`now() + make_interval(mins => ${minutes})`;
}

/** Distinguishes an unreachable or restarting database from a faulty query. */
export function isDatabaseOutage(error: unknown): boolean {
	if (!(error instanceof DrizzleQueryError)) return false;
	// Any other cause comes from the socket or the pool.
	if (!(error.cause instanceof DatabaseError)) return true;
	// PostgreSQL uses FATAL when it refuses or ends a connection.
	return error.cause.severity === "FATAL" || OUTAGE_SQLSTATE_PATTERN.test(error.cause.code ?? "");
}
