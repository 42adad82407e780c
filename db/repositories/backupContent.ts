import { and, eq, sql } from "drizzle-orm";
import type { AppDatabase } from "../database";
import { notifyDataChange } from "../dataChanges";
import { insertRows } from "../insertRows";
import { type Document, documents } from "../schema/documents";
import { type ExamSession, examSessions } from "../schema/examSessions";
import { type Picture, pictures, type VoiceNote, voiceNotes } from "../schema/media";
import { type Worksheet, worksheets } from "../schema/worksheets";
import { type WritingEvent, writingEvents } from "../schema/writingEvents";
import { matchAnswerDocument } from "./answers";

/** A document with the rows that it owns, and without the columns that only this device can use. */
export interface DocumentRows {
	columns: Omit<Document, "sourceUri" | "sourceFormat" | "isSourceWritePending">;
	voiceNotes: VoiceNote[];
	pictures: Picture[];
	examSessions: ExamSession[];
	writingEvents: WritingEvent[];
}

/** The events of a document whose rowid is above `startRowId` and at most `endRowId`. */
export interface EventChunk {
	lastEventId: string;
	startRowId: number;
	endRowId: number;
}

/** Divides a document's events, in insertion order, into chunks of `chunkSize` and a remainder. */
export function listEventChunks(database: AppDatabase, documentId: string, chunkSize: number): EventChunk[] {
	return database.all<EventChunk>(sql`
		SELECT id AS lastEventId, lag(eventRowId, 1, 0) OVER (ORDER BY eventRowId) AS startRowId, eventRowId AS endRowId
		FROM (
			SELECT id, rowid AS eventRowId, row_number() OVER (ORDER BY rowid) AS rowNumber, count(*) OVER () AS rowCount
			FROM writingEvents WHERE documentId = ${documentId}
		)
		WHERE rowNumber % ${chunkSize} = 0 OR rowNumber = rowCount
		ORDER BY eventRowId`);
}

export function listChunkEvents(
	database: AppDatabase,
	documentId: string,
	chunk: EventChunk,
): WritingEvent[] {
	return database
		.select()
		.from(writingEvents)
		.where(
			and(
				eq(writingEvents.documentId, documentId),
				sql`rowid > ${chunk.startRowId} AND rowid <= ${chunk.endRowId}`,
			),
		)
		.orderBy(sql`rowid`)
		.all();
}

export function listEndedExamSessions(database: AppDatabase, documentId: string): ExamSession[] {
	return database
		.select()
		.from(examSessions)
		.where(and(eq(examSessions.documentId, documentId), eq(examSessions.state, "ended")))
		.orderBy(examSessions.id)
		.all();
}

export function isItemOfAnotherProfile(database: AppDatabase, profileId: string, itemId: string): boolean {
	const owners = database.all<{ profileId: string }>(sql`
		SELECT profileId FROM documents WHERE id = ${itemId}
		UNION ALL SELECT profileId FROM workspaces WHERE id = ${itemId}
		UNION ALL SELECT profileId FROM vocabBars WHERE id = ${itemId}
		UNION ALL SELECT profileId FROM worksheets WHERE id = ${itemId}`);
	return owners.some((owner) => owner.profileId !== profileId);
}

function insertOwnedRows(database: AppDatabase, rows: DocumentRows): void {
	insertRows(database, voiceNotes, rows.voiceNotes);
	insertRows(database, pictures, rows.pictures);
	insertRows(database, examSessions, rows.examSessions);
	insertRows(database, writingEvents, rows.writingEvents);
	notifyDataChange("documents", "media", "examSessions", "writingEvents");
}

/** Inserts or updates the document and replaces the rows that it owns. Call it in a transaction. */
export function replaceDocument(database: AppDatabase, rows: DocumentRows): void {
	const { columns } = rows;
	database.insert(documents).values(columns).onConflictDoUpdate({ target: documents.id, set: columns }).run();
	for (const table of [voiceNotes, pictures, examSessions, writingEvents])
		database.delete(table).where(eq(table.documentId, columns.id)).run();
	insertOwnedRows(database, rows);
}

/** Inserts or updates the worksheet and replaces its answer document. Call it in a transaction. */
export function replaceWorksheet(
	database: AppDatabase,
	worksheet: Worksheet,
	answerRows: DocumentRows | null,
): void {
	database
		.insert(worksheets)
		.values(worksheet)
		.onConflictDoUpdate({ target: worksheets.id, set: worksheet })
		.run();
	database.delete(documents).where(matchAnswerDocument(worksheet.id)).run();
	if (answerRows) {
		database.insert(documents).values(answerRows.columns).run();
		insertOwnedRows(database, answerRows);
	}
	notifyDataChange("worksheets", "documents");
}

/** Call it in a transaction. */
export function replaceWorkspaceVoiceNotes(
	database: AppDatabase,
	workspaceId: string,
	notes: VoiceNote[],
): void {
	database.delete(voiceNotes).where(eq(voiceNotes.workspaceId, workspaceId)).run();
	insertRows(database, voiceNotes, notes);
	notifyDataChange("media");
}
