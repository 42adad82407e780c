import { sql } from "drizzle-orm";
import type { AppDatabase } from "../database";
import { notifyDataChange } from "../dataChanges";
import { type WritingEvent, writingEvents } from "../schema/writingEvents";

/** Returns an insert function over one prepared statement, because drizzle's Expo driver never finalizes statements. */
export function prepareWritingEventInsert(database: AppDatabase): (events: WritingEvent[]) => void {
	const statement = database
		.insert(writingEvents)
		.values({
			id: sql.placeholder("id"),
			documentId: sql.placeholder("documentId"),
			type: sql.placeholder("type"),
			at: sql.placeholder("at"),
		})
		.prepare();
	return (events) => {
		for (const event of events) statement.run(event);
		notifyDataChange("writingEvents");
	};
}
