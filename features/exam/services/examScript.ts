import type { AppDatabase } from "@/db/database";
import { findDocument } from "@/db/repositories/documents";
import { findExamSession } from "@/db/repositories/examSessions";
import { findVocabBar } from "@/db/repositories/vocabBars";
import { findWorksheet } from "@/db/repositories/worksheets";
import type { Document } from "@/db/schema/documents";
import type { ExamSession } from "@/db/schema/examSessions";
import type { Worksheet } from "@/db/schema/worksheets";

/** An ended session with the rows that it refers to. */
export interface ExamScript extends ExamSession {
	startedAt: number;
	endedAt: number;
	document: Document;
	paper: Worksheet | undefined;
	/** Undefined for a bar that has been deleted. */
	barTitles: (string | undefined)[];
}

export function loadExamScript(database: AppDatabase, profileId: string, documentId: string): ExamScript {
	const examSession = findExamSession(database, profileId, documentId);
	const document = findDocument(database, profileId, documentId);
	if (!document || !examSession || examSession.startedAt === null || examSession.endedAt === null)
		throw new Error(`No ended exam session has documentId ${documentId}`);
	const { startedAt, endedAt, worksheetId, allowedBarIds } = examSession;
	return {
		...examSession,
		startedAt,
		endedAt,
		document,
		paper: worksheetId ? findWorksheet(database, profileId, worksheetId) : undefined,
		barTitles: allowedBarIds.map((barId) => findVocabBar(database, profileId, barId)?.title),
	};
}
