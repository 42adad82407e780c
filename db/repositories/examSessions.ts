import { and, eq } from "drizzle-orm";
import type { AppDatabase } from "../database";
import { notifyDataChange } from "../dataChanges";
import { type ExamSession, examSessions } from "../schema/examSessions";

export function findActiveExamSession(database: AppDatabase, profileId: string): ExamSession | undefined {
	return database
		.select()
		.from(examSessions)
		.where(and(eq(examSessions.profileId, profileId), eq(examSessions.state, "active")))
		.get();
}

/** Returns the session whose script is `documentId`. */
export function findExamSession(
	database: AppDatabase,
	profileId: string,
	documentId: string,
): ExamSession | undefined {
	return database
		.select()
		.from(examSessions)
		.where(and(eq(examSessions.profileId, profileId), eq(examSessions.documentId, documentId)))
		.get();
}

export function insertExamSession(
	database: AppDatabase,
	examSession: typeof examSessions.$inferInsert,
): void {
	database.insert(examSessions).values(examSession).run();
	notifyDataChange("examSessions");
}

export function updateExamSession(
	database: AppDatabase,
	examSessionId: string,
	changes: Partial<Pick<ExamSession, "exits" | "recoveryCodeUsedAt" | "state" | "endedAt">>,
): void {
	database.update(examSessions).set(changes).where(eq(examSessions.id, examSessionId)).run();
	notifyDataChange("examSessions");
}
