import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { documents } from "./documents";
import { profiles } from "./profiles";
import { worksheets } from "./worksheets";

export interface ExamTools {
	speech: boolean;
	prediction: boolean;
	spell: boolean;
	vocab: boolean;
	dictation: boolean;
}

export interface CandidateDetails {
	name: string;
	candidateNumber: string;
	centreNumber: string;
	paper: string;
}

/** A period during which the app was not in the foreground. */
export interface ExamExit {
	leftAt: number;
	returnedAt: number | null;
	/** True when the app crashed or was closed during this period. */
	isRestart: boolean;
}

export const examSessions = sqliteTable("examSessions", {
	id: text().primaryKey(),
	profileId: text()
		.notNull()
		.references(() => profiles.id, { onDelete: "cascade" }),
	documentId: text()
		.notNull()
		.references(() => documents.id, { onDelete: "cascade" }),
	worksheetId: text().references(() => worksheets.id, { onDelete: "set null" }),
	allowed: text({ mode: "json" }).$type<ExamTools>().notNull(),
	allowedBarIds: text({ mode: "json" }).$type<string[]>().notNull(),
	candidate: text({ mode: "json" }).$type<CandidateDetails>().notNull(),
	exits: text({ mode: "json" }).$type<ExamExit[]>().notNull(),
	recoveryCodeUsedAt: integer(),
	state: text({ enum: ["setup", "active", "ended"] }).notNull(),
	startedAt: integer(),
	endedAt: integer(),
});

export type ExamSession = typeof examSessions.$inferSelect;
