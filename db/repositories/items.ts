import { and, count, eq, isNull, ne, type SQL, sql } from "drizzle-orm";
import type { AppDatabase } from "../database";
import { notifyDataChange } from "../dataChanges";
import { documents } from "../schema/documents";
import { examSessions } from "../schema/examSessions";
import { vocabBars, vocabTabs } from "../schema/vocabBars";
import { type Worksheet, worksheets } from "../schema/worksheets";
import { cells, workspaces } from "../schema/workspaces";
import { createSearchPatterns } from "../searchPattern";
import { matchAnswerDocument } from "./answers";

/** An item is a top-level record that the Library lists. */
export type ItemSummary = { id: string; title: string; updatedAt: number } & (
	| { type: "document"; wordCount: number; examSessionId: string | null }
	| { type: "workspace"; cellCount: number }
	| { type: "vocabBar"; tabCount: number }
	| { type: "worksheet"; format: Worksheet["format"]; pageCount: number | null }
);

export type ItemType = ItemSummary["type"];
export type ItemReference = Pick<ItemSummary, "type" | "id">;

export const ITEM_TOPICS = ["documents", "workspaces", "vocabBars", "worksheets"] as const;

const ITEM_TABLES = {
	document: documents,
	workspace: workspaces,
	vocabBar: vocabBars,
	worksheet: worksheets,
};
// Keeps patterns within SQLite's limits on pattern length and expression depth.
const MAX_QUERY_LENGTH = 200;

/** Returns a profile's items, newest first, whose title or text has every word of `query`. */
export function listItems(database: AppDatabase, profileId: string, query = ""): ItemSummary[] {
	const patterns = createSearchPatterns(query.slice(0, MAX_QUERY_LENGTH));
	const matchQuery = (text: SQL): SQL | undefined =>
		and(...patterns.map((pattern) => sql`(${text}) GLOB ${pattern}`));

	const documentItems = database
		.select({
			type: sql<"document">`'document'`,
			id: documents.id,
			title: documents.title,
			updatedAt: documents.updatedAt,
			wordCount: documents.wordCount,
			examSessionId: documents.examSessionId,
		})
		.from(documents)
		.where(
			and(
				eq(documents.profileId, profileId),
				ne(documents.format, "pdf"),
				matchQuery(sql`${documents.title} || ' ' || ${documents.plainText}`),
			),
		)
		.all();
	const workspaceItems = database
		.select({
			type: sql<"workspace">`'workspace'`,
			id: workspaces.id,
			title: workspaces.title,
			updatedAt: workspaces.updatedAt,
			cellCount: count(cells.id),
		})
		.from(workspaces)
		.leftJoin(cells, eq(cells.workspaceId, workspaces.id))
		.where(eq(workspaces.profileId, profileId))
		.groupBy(workspaces.id)
		.having(matchQuery(sql`${workspaces.title} || ' ' || coalesce(group_concat(${cells.text}, ' '), '')`))
		.all();
	const barItems = database
		.select({
			type: sql<"vocabBar">`'vocabBar'`,
			id: vocabBars.id,
			title: vocabBars.title,
			updatedAt: vocabBars.updatedAt,
			tabCount: count(vocabTabs.id),
		})
		.from(vocabBars)
		.leftJoin(vocabTabs, eq(vocabTabs.barId, vocabBars.id))
		.where(eq(vocabBars.profileId, profileId))
		.groupBy(vocabBars.id)
		.having(
			matchQuery(
				sql`${vocabBars.title} || ' ' || coalesce(group_concat(${vocabTabs.name} || ${vocabTabs.words}, ' '), '')`,
			),
		)
		.all();
	// An exam's copy of its paper is part of the script, and not an item of its own.
	const worksheetItems = database
		.select({
			type: sql<"worksheet">`'worksheet'`,
			id: worksheets.id,
			title: worksheets.title,
			updatedAt: worksheets.updatedAt,
			format: worksheets.format,
			pageCount: worksheets.pageCount,
		})
		.from(worksheets)
		.leftJoin(examSessions, eq(examSessions.worksheetId, worksheets.id))
		.where(
			and(eq(worksheets.profileId, profileId), isNull(examSessions.id), matchQuery(sql`${worksheets.title}`)),
		)
		.all();

	return [...documentItems, ...workspaceItems, ...barItems, ...worksheetItems].sort(
		(first, second) => second.updatedAt - first.updatedAt,
	);
}

export function renameItem(database: AppDatabase, { type, id }: ItemReference, title: string): void {
	const table = ITEM_TABLES[type];
	const updatedAt = Date.now();
	database.transaction((transaction) => {
		transaction.update(table).set({ title, updatedAt }).where(eq(table.id, id)).run();
		if (type === "document")
			transaction.update(documents).set({ hasCustomTitle: true }).where(eq(documents.id, id)).run();
		if (type === "worksheet")
			transaction.update(documents).set({ title, updatedAt }).where(matchAnswerDocument(id)).run();
	});
	notifyDataChange(...ITEM_TOPICS);
}

/** Foreign keys cascade to the item's tabs, cells, links, media, exam session and events. */
export function deleteItemRows(database: AppDatabase, { type, id }: ItemReference): void {
	const table = ITEM_TABLES[type];
	database.transaction((transaction) => {
		if (type === "worksheet") transaction.delete(documents).where(matchAnswerDocument(id)).run();
		transaction.delete(table).where(eq(table.id, id)).run();
	});
	notifyDataChange(...ITEM_TOPICS, "media", "examSessions", "writingEvents");
}
