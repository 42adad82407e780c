import type { AppDatabase } from "@/db/database";
import { findDocument } from "@/db/repositories/documents";
import {
	type ActiveDocument,
	listActiveDocuments,
	listMinuteActivity,
} from "@/db/repositories/writingActivity";
import { type DocumentSummary, summariseWriting } from "../model/writingSummary";

const MAX_TREND_DOCUMENTS = 20;

function summariseDocument(database: AppDatabase, { id, title, updatedAt }: ActiveDocument): DocumentSummary {
	return { id, title, updatedAt, ...summariseWriting(listMinuteActivity(database, id)) };
}

/** Returns null when the profile has no such document, or the document has no events. */
export function loadDocumentSummary(
	database: AppDatabase,
	profileId: string,
	documentId: string,
): DocumentSummary | null {
	const storedDocument = findDocument(database, profileId, documentId);
	const summary = storedDocument && summariseDocument(database, storedDocument);
	return summary && Object.values(summary.counts).some((count) => count > 0) ? summary : null;
}

/** Returns the profile's recent documents that have written words, newest first. */
export function loadTrend(database: AppDatabase, profileId: string): DocumentSummary[] {
	return listActiveDocuments(database, profileId, MAX_TREND_DOCUMENTS)
		.map((activeDocument) => summariseDocument(database, activeDocument))
		.filter((summary) => summary.wordCount > 0);
}
