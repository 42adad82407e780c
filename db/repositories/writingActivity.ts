import { and, desc, eq, exists, type SQL, sql } from "drizzle-orm";
import type { AppDatabase } from "../database";
import { type Document, documents } from "../schema/documents";
import { type WritingEventType, writingEvents } from "../schema/writingEvents";

export type EventCounts = Record<WritingEventType, number>;

/** The events of one clock minute. */
export interface MinuteActivity extends EventCounts {
	firstAt: number;
	lastAt: number;
}

export type ActiveDocument = Pick<Document, "id" | "title" | "updatedAt">;

function countEvents(type: WritingEventType): SQL<number> {
	return sql<number>`sum(${writingEvents.type} = ${type})`;
}

/** Returns a document's events in time order, aggregated in SQLite so that one row per minute reaches JavaScript. */
export function listMinuteActivity(database: AppDatabase, documentId: string): MinuteActivity[] {
	const minute = sql`${writingEvents.at} / 60000`;
	return database
		.select({
			firstAt: sql<number>`min(${writingEvents.at})`,
			lastAt: sql<number>`max(${writingEvents.at})`,
			typed_word: countEvents("typed_word"),
			predicted_word: countEvents("predicted_word"),
			vocab_word: countEvents("vocab_word"),
			dictation: countEvents("dictation"),
			spell_fix: countEvents("spell_fix"),
			sentence_spoken: countEvents("sentence_spoken"),
			word_previewed: countEvents("word_previewed"),
			voice_note: countEvents("voice_note"),
		})
		.from(writingEvents)
		.where(eq(writingEvents.documentId, documentId))
		.groupBy(minute)
		.orderBy(minute)
		.all();
}

/** Returns a profile's most recently edited documents that have events, newest first. */
export function listActiveDocuments(
	database: AppDatabase,
	profileId: string,
	maxCount: number,
): ActiveDocument[] {
	const documentEvents = database
		.select({ at: writingEvents.at })
		.from(writingEvents)
		.where(eq(writingEvents.documentId, documents.id));
	return database
		.select({ id: documents.id, title: documents.title, updatedAt: documents.updatedAt })
		.from(documents)
		.where(and(eq(documents.profileId, profileId), exists(documentEvents)))
		.orderBy(desc(documents.updatedAt))
		.limit(maxCount)
		.all();
}
