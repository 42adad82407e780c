import { randomBytes } from "node:crypto";
import { Client, escapeIdentifier, type QueryResultRow } from "pg";

const CONNECTION_TIMEOUT_MS = 10_000;

/** The development database. Tests create their temporary databases on the same server. */
export const DEV_DATABASE_URL =
	process.env.DATABASE_URL || "postgres://penlight:penlight@127.0.0.1:5432/penlight";

export interface TemporaryDatabase {
	url: string;
	/** With false, closes the database's connections and refuses new ones, as a restarting PostgreSQL does. */
	setAvailable(isAvailable: boolean): Promise<void>;
	drop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
	const url = new URL(DEV_DATABASE_URL);
	url.pathname = databaseName;
	return url.href;
}

/** Runs one statement on a connection of its own. */
export async function queryDatabase(
	databaseUrl: string,
	statement: string,
	values?: unknown[],
): Promise<QueryResultRow[]> {
	const client = new Client({
		connectionString: databaseUrl,
		connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
	});
	await client.connect();
	try {
		return (await client.query(statement, values)).rows;
	} finally {
		await client.end();
	}
}

/** Runs a statement in the maintenance database. A failure names the address that was tried. */
async function queryServer(statement: string, values?: unknown[]): Promise<QueryResultRow[]> {
	try {
		return await queryDatabase(getDatabaseUrl("postgres"), statement, values);
	} catch (error) {
		const { message, code } = error as NodeJS.ErrnoException;
		const redactedUrl = DEV_DATABASE_URL.replace(/(\/\/[^:/]*):.*@/, "$1@");
		throw new Error(
			`Cannot use PostgreSQL at ${redactedUrl} (${message || code}). Start it, or set ` +
				"DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/penlight with a role that may create databases.",
		);
	}
}

/** Creates the database that DEV_DATABASE_URL names, unless it exists. */
export async function createDevDatabase(): Promise<void> {
	const name = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1));
	const existingRows = await queryServer("select 1 from pg_database where datname = $1", [name]);
	if (existingRows.length === 0) await queryServer(`create database ${escapeIdentifier(name)}`);
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
	const name = `penlight_test_${randomBytes(8).toString("hex")}`;
	await queryServer(`create database ${name}`);
	return {
		url: getDatabaseUrl(name),
		setAvailable: async (isAvailable) => {
			await queryServer(`alter database ${name} allow_connections ${isAvailable}`);
			if (isAvailable) return;
			await queryServer(
				"select pg_terminate_backend(pid, $2) from pg_stat_activity where datname = $1 and usename = current_user",
				[name, CONNECTION_TIMEOUT_MS],
			);
		},
		drop: async () => {
			await queryServer(`drop database ${name}`);
		},
	};
}
