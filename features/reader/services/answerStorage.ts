import type { AppDatabase } from "@/db/database";
import { findAnswerDocumentId } from "@/db/repositories/answers";
import { insertDocument, updateDocument } from "@/db/repositories/documents";
import { updateWorksheet } from "@/db/repositories/worksheets";
import type { Worksheet } from "@/db/schema/worksheets";
import { createBodyColumns, createPlainBody } from "@/shared/text/richText";

export type StoredAnswers = Pick<Worksheet, "fieldValues" | "answerBoxes" | "writtenFieldNames">;

/** Creates the Document that holds a PDF's writing and receives its writing events, unless it exists. */
export function ensureAnswerDocument(database: AppDatabase, worksheet: Worksheet, documentId: string): void {
	if (findAnswerDocumentId(database, worksheet.id)) return;
	insertDocument(database, {
		id: documentId,
		profileId: worksheet.profileId,
		title: worksheet.title,
		hasCustomTitle: true,
		format: "pdf",
		worksheetId: worksheet.id,
		createdAt: Date.now(),
		updatedAt: Date.now(),
		...createBodyColumns(createPlainBody("")),
	});
}

/** Writes the answers to the worksheet, and the written ones to its Document. Throws when the write fails. */
export function saveAnswers(
	database: AppDatabase,
	worksheet: Worksheet,
	documentId: string,
	answers: StoredAnswers,
): void {
	const text = answers.writtenFieldNames
		.map((fieldName) => answers.fieldValues[fieldName])
		.filter(Boolean)
		.join("\n");
	const updatedAt = Date.now();
	database.transaction((transaction) => {
		updateWorksheet(transaction, worksheet.id, { ...answers, updatedAt });
		ensureAnswerDocument(transaction, worksheet, documentId);
		updateDocument(transaction, documentId, { ...createBodyColumns(createPlainBody(text)), updatedAt });
	});
}
