import { sql } from "drizzle-orm";
import type { AppDatabase } from "./database";

/** The rows of each item table that are backed up as items. A PDF's answer document is part of its worksheet. */
const ITEM_TABLES = [
	{ table: "documents", kind: "document", condition: "ROW.format <> 'pdf'" },
	{ table: "workspaces", kind: "workspace", condition: "TRUE" },
	{ table: "vocabBars", kind: "vocabBar", condition: "TRUE" },
	{ table: "worksheets", kind: "worksheet", condition: "TRUE" },
];

const DOCUMENT_ITEM_ID =
	"(SELECT iif(format = 'pdf', worksheetId, id) FROM documents WHERE id = ROW.documentId)";

/** The queue's `itemId` for a row of each table. Tabs, cells and links are only written with their parent row. */
const ITEM_IDS_BY_TABLE = {
	documents: "iif(ROW.format = 'pdf', ROW.worksheetId, ROW.id)",
	workspaces: "ROW.id",
	vocabBars: "ROW.id",
	worksheets: "ROW.id",
	voiceNotes: `coalesce(ROW.workspaceId, ${DOCUMENT_ITEM_ID})`,
	pictures: DOCUMENT_ITEM_ID,
	writingEvents: DOCUMENT_ITEM_ID,
	examSessions: DOCUMENT_ITEM_ID,
	profiles: "ROW.id",
	userWords: "ROW.profileId",
};

const OPERATIONS = ["INSERT", "UPDATE", "DELETE"] as const;

/** `ROW` in `body` stands for the affected row. */
function createTrigger(
	database: AppDatabase,
	name: string,
	operation: (typeof OPERATIONS)[number],
	table: string,
	body: string,
): void {
	const statement = body.replaceAll("ROW.", operation === "DELETE" ? "OLD." : "NEW.");
	database.run(
		sql.raw(`CREATE TRIGGER IF NOT EXISTS ${name} AFTER ${operation} ON ${table} BEGIN ${statement}; END`),
	);
}

/** Makes every write, including a cascade, update the backup queue in the same transaction. */
export function createBackupTriggers(database: AppDatabase): void {
	for (const { table, kind, condition } of ITEM_TABLES) {
		const body = `INSERT INTO backupQueue (itemId, profileId, kind)
			SELECT ROW.id, profileId, '${kind}' FROM backupAccounts WHERE profileId = ROW.profileId AND ${condition}
			ON CONFLICT DO NOTHING`;
		createTrigger(database, `backup_${table}_enqueue`, "INSERT", table, body);
	}
	for (const [table, itemId] of Object.entries(ITEM_IDS_BY_TABLE)) {
		const body = `UPDATE backupQueue SET revision = revision + 1 WHERE itemId = ${itemId}`;
		for (const operation of OPERATIONS)
			createTrigger(database, `backup_${table}_${operation.toLowerCase()}`, operation, table, body);
	}
}

/** Adds the profile and the items that it already has to its queue. */
export function enqueueExistingItems(database: AppDatabase, profileId: string): void {
	database.run(
		sql`INSERT INTO backupQueue (itemId, profileId, kind) VALUES (${profileId}, ${profileId}, 'profile')`,
	);
	for (const { table, kind, condition } of ITEM_TABLES) {
		database.run(sql`INSERT INTO backupQueue (itemId, profileId, kind)
			SELECT id, profileId, ${kind} FROM ${sql.identifier(table)}
			WHERE profileId = ${profileId} AND ${sql.raw(condition.replaceAll("ROW.", ""))}`);
	}
}
