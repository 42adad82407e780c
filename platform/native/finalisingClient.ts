import type { SQLiteBindParams, SQLiteDatabase, SQLiteExecuteSyncResult, SQLiteStatement } from "expo-sqlite";

type Connection = Pick<SQLiteDatabase, "prepareSync">;
type QueryResult = Pick<
	SQLiteExecuteSyncResult<unknown>,
	"changes" | "lastInsertRowId" | "getAllSync" | "getFirstSync"
>;

function runQuery(
	connection: Connection,
	sql: string,
	executeStatement: (statement: SQLiteStatement) => QueryResult,
): QueryResult {
	const statement = connection.prepareSync(sql);
	try {
		const result = executeStatement(statement);
		const rows = result.getAllSync();
		return {
			changes: result.changes,
			lastInsertRowId: result.lastInsertRowId,
			getAllSync: () => rows,
			getFirstSync: () => rows[0] ?? null,
		};
	} finally {
		statement.finalizeSync();
	}
}

/**
 * Returns the part of a connection that drizzle's Expo driver calls, with each statement finalised after it runs.
 * Neither the driver nor garbage collection finalises one, so it would keep its bound values and its read lock.
 */
export function createFinalisingClient(connection: Connection): SQLiteDatabase {
	return {
		prepareSync: (sql: string) => ({
			executeSync: (parameters: SQLiteBindParams) =>
				runQuery(connection, sql, (statement) => statement.executeSync(parameters)),
			executeForRawResultSync: (parameters: SQLiteBindParams) =>
				runQuery(connection, sql, (statement) => statement.executeForRawResultSync(parameters)),
		}),
	} as SQLiteDatabase;
}
