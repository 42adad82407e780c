import { findAnswerDocumentId } from "@/db/repositories/answers";
import { insertDocument, updateDocument } from "@/db/repositories/documents";
import { updateWorksheet } from "@/db/repositories/worksheets";
import type { Worksheet } from "@/db/schema/worksheets";
import type { PlatformServices } from "@/platform/PlatformServices";
import { createBodyColumns, createPlainBody } from "@/shared/text/richText";

export type StoredAnswers = Pick<Worksheet, "fieldValues" | "answerBoxes" | "writtenFieldNames">;

type StorageServices = Pick<PlatformServices, "database" | "createId">;

/** Returns the ID of the Document that holds a PDF's writing and receives its writing events, creating it if needed. */
export function ensureAnswerDocument({ database, createId }: StorageServices, worksheet: Worksheet): string {
	const storedId = findAnswerDocumentId(database, worksheet.id);
	if (storedId) return storedId;
	const id = createId();
	insertDocument(database, {
		id,
		profileId: worksheet.profileId,
		title: worksheet.title,
		hasCustomTitle: true,
		format: "pdf",
		worksheetId: worksheet.id,
		createdAt: Date.now(),
		updatedAt: Date.now(),
		...createBodyColumns(createPlainBody("")),
	});
	return id;
}

/** Writes the answers to the worksheet, and the written ones to its Document. Throws when the write fails. */
export function saveAnswers(
	{ database, createId }: StorageServices,
	worksheet: Worksheet,
	answers: StoredAnswers,
): void {
	const text = answers.writtenFieldNames
		.map((fieldName) => answers.fieldValues[fieldName])
		.filter(Boolean)
		.join("\n");
	const updatedAt = Date.now();
	database.transaction((transaction) => {
		updateWorksheet(transaction, worksheet.id, { ...answers, updatedAt });
		const documentId = ensureAnswerDocument({ database: transaction, createId }, worksheet);
		updateDocument(transaction, documentId, { ...createBodyColumns(createPlainBody(text)), updatedAt });
	});
}
