import { and, eq } from "drizzle-orm";
import type { AppDatabase } from "../database";
import { type Document, documents } from "../schema/documents";

/** Returns the documents whose last Save has not reached their `sourceUri`. */
export function listPendingSavedCopies(
	database: AppDatabase,
	profileId: string,
): Pick<Document, "id" | "title">[] {
	return database
		.select({ id: documents.id, title: documents.title })
		.from(documents)
		.where(and(eq(documents.profileId, profileId), eq(documents.isSourceWritePending, true)))
		.all();
}
