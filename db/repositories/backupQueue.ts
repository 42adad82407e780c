import { and, count, desc, eq, getTableColumns, inArray, ne, type SQL, sql } from "drizzle-orm";
import type { AppDatabase } from "../database";
import { notifyDataChange } from "../dataChanges";
import { backupQueue, type QueueRow } from "../schema/backup";

export type QueueKey = Pick<QueueRow, "profileId" | "itemId">;

export interface PendingRow extends QueueRow {
	/** Null for a deleted item, and empty for the profile. */
	title: string | null;
}

export interface PendingSummary {
	rowCount: number;
	firstRows: PendingRow[];
}

const IS_QUEUED_ITEM = "id = backupQueue.itemId AND profileId = backupQueue.profileId";
const ITEM_TITLE = sql.raw(`CASE kind
	WHEN 'document' THEN (SELECT title FROM documents WHERE ${IS_QUEUED_ITEM})
	WHEN 'workspace' THEN (SELECT title FROM workspaces WHERE ${IS_QUEUED_ITEM})
	WHEN 'vocabBar' THEN (SELECT title FROM vocabBars WHERE ${IS_QUEUED_ITEM})
	WHEN 'worksheet' THEN (SELECT title FROM worksheets WHERE ${IS_QUEUED_ITEM})
	ELSE '' END`);
const PENDING_COLUMNS = {
	...getTableColumns(backupQueue),
	title: sql<string | null>`${ITEM_TITLE}`.as("itemTitle"),
};

function matchPendingRows(profileId: string): SQL | undefined {
	return and(eq(backupQueue.profileId, profileId), ne(backupQueue.revision, backupQueue.syncedRevision));
}

function matchRow({ profileId, itemId }: QueueKey): SQL | undefined {
	return and(eq(backupQueue.itemId, itemId), eq(backupQueue.profileId, profileId));
}

export function findQueueRow(database: AppDatabase, key: QueueKey): QueueRow | undefined {
	return database.select().from(backupQueue).where(matchRow(key)).get();
}

/** False for a pending deletion. */
export function hasLocalItem(database: AppDatabase, key: QueueKey): boolean {
	return (
		database
			.select()
			.from(backupQueue)
			.where(and(matchRow(key), sql`${ITEM_TITLE} IS NOT NULL`))
			.get() !== undefined
	);
}

export function listQueueRows(database: AppDatabase, profileId: string): QueueRow[] {
	return database.select().from(backupQueue).where(eq(backupQueue.profileId, profileId)).all();
}

/**
 * Deletions come first, because they free space. New items come before replacements,
 * so the copy that a conflict creates is stored before its source is replaced.
 */
export function listPendingRows(database: AppDatabase, profileId: string): PendingRow[] {
	return database
		.select(PENDING_COLUMNS)
		.from(backupQueue)
		.where(matchPendingRows(profileId))
		.orderBy(sql`itemTitle IS NOT NULL`, sql`${backupQueue.etag} IS NOT NULL`, backupQueue.kind)
		.all();
}

/** Counts the pending rows and returns up to `maxRowCount` of them, with those of `firstItemIds` first. */
export function summarisePendingRows(
	database: AppDatabase,
	profileId: string,
	firstItemIds: string[],
	maxRowCount: number,
): PendingSummary {
	const totals = database
		.select({ rowCount: count() })
		.from(backupQueue)
		.where(matchPendingRows(profileId))
		.get();
	const firstRows = database
		.select(PENDING_COLUMNS)
		.from(backupQueue)
		.where(matchPendingRows(profileId))
		.orderBy(desc(inArray(backupQueue.itemId, firstItemIds.slice(0, maxRowCount))), backupQueue.kind)
		.limit(maxRowCount)
		.all();
	return { rowCount: totals?.rowCount ?? 0, firstRows };
}

export function updateQueueRow(
	database: AppDatabase,
	key: QueueKey,
	changes: Partial<Pick<QueueRow, "syncedRevision" | "etag" | "sentEtag" | "syncedText">>,
): void {
	database.update(backupQueue).set(changes).where(matchRow(key)).run();
	notifyDataChange("backup");
}

export function markRowPending(database: AppDatabase, key: QueueKey): void {
	database
		.update(backupQueue)
		.set({ revision: sql`${backupQueue.revision} + 1` })
		.where(matchRow(key))
		.run();
	notifyDataChange("backup");
}

/** Records that the item's current content is the server's version `etag`. */
export function markRowSynced(database: AppDatabase, key: QueueKey, etag: string): void {
	database
		.update(backupQueue)
		.set({ etag, sentEtag: null, syncedRevision: sql`${backupQueue.revision}` })
		.where(matchRow(key))
		.run();
	notifyDataChange("backup");
}

/** Does nothing when the item has been created again since `row` was read. */
export function deleteQueueRow(database: AppDatabase, row: QueueRow): void {
	database
		.delete(backupQueue)
		.where(and(matchRow(row), eq(backupQueue.revision, row.revision)))
		.run();
	notifyDataChange("backup");
}

export function discardPendingDeletions(database: AppDatabase, profileId: string): void {
	database
		.delete(backupQueue)
		.where(and(eq(backupQueue.profileId, profileId), sql`${ITEM_TITLE} IS NULL`))
		.run();
	notifyDataChange("backup");
}
