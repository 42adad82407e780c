import { and, eq } from "drizzle-orm";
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
