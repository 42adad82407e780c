import { and, eq, type SQL } from "drizzle-orm";
import type { AppDatabase } from "../database";
import { documents } from "../schema/documents";
import { examSessions } from "../schema/examSessions";

/** Selects the document that holds a worksheet's answers. */
export function matchAnswerDocument(worksheetId: string): SQL | undefined {
	return and(eq(documents.worksheetId, worksheetId), eq(documents.format, "pdf"));
}

/** Undefined until the worksheet has an answer. */
export function findAnswerDocumentId(database: AppDatabase, worksheetId: string): string | undefined {
	return database.select({ id: documents.id }).from(documents).where(matchAnswerDocument(worksheetId)).get()
		?.id;
}

/** The answers on such a paper can no longer be changed. */
export function isEndedExamPaper(database: AppDatabase, worksheetId: string): boolean {
	const session = database
		.select({ id: examSessions.id })
		.from(examSessions)
		.where(and(eq(examSessions.worksheetId, worksheetId), eq(examSessions.state, "ended")))
		.get();
	return session !== undefined;
}
