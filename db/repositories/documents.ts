import { and, eq, getTableColumns } from "drizzle-orm";
import type { AppDatabase } from "../database";
import { notifyDataChange } from "../dataChanges";
import { type Document, documents } from "../schema/documents";

export function findDocument(
	database: AppDatabase,
	profileId: string,
	documentId: string,
): Document | undefined {
	return database
		.select()
		.from(documents)
		.where(and(eq(documents.profileId, profileId), eq(documents.id, documentId)))
		.get();
}

/** The columns that a save of the body leaves unchanged, and the title. */
export type DocumentDetails = Omit<Document, "body" | "plainText" | "wordCount" | "updatedAt">;

export function findDocumentDetails(
	database: AppDatabase,
	profileId: string,
	documentId: string,
): DocumentDetails | undefined {
	const { body, plainText, wordCount, updatedAt, ...detailColumns } = getTableColumns(documents);
	return database
		.select(detailColumns)
		.from(documents)
		.where(and(eq(documents.profileId, profileId), eq(documents.id, documentId)))
		.get();
}

export function insertDocument(database: AppDatabase, document: typeof documents.$inferInsert): void {
	database.insert(documents).values(document).run();
	notifyDataChange("documents");
}

/** Throws when no row has `documentId`, so that a save is never reported without being written. */
export function updateDocument(
	database: AppDatabase,
	documentId: string,
	changes: Partial<Omit<Document, "id" | "profileId">>,
): void {
	const updatedRows = database
		.update(documents)
		.set(changes)
		.where(eq(documents.id, documentId))
		.returning({ id: documents.id })
		.all();
	if (updatedRows.length === 0) throw new Error(`No document has documentId ${documentId}`);
	notifyDataChange("documents");
}
