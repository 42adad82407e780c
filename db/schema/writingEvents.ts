import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { documents } from "./documents";

export const writingEvents = sqliteTable(
	"writingEvents",
	{
		id: text().primaryKey(),
		documentId: text()
			.notNull()
			.references(() => documents.id, { onDelete: "cascade" }),
		/** typed_word, predicted_word, vocab_word and dictation are logged once per word. */
		type: text({
			enum: [
				"typed_word",
				"predicted_word",
				"vocab_word",
				"spell_fix",
				"sentence_spoken",
				"word_previewed",
				"voice_note",
				"dictation",
			],
		}).notNull(),
		at: integer().notNull(),
	},
	(table) => [index("writingEvents_document").on(table.documentId, table.at, table.type)],
);

export type WritingEvent = typeof writingEvents.$inferSelect;
export type WritingEventType = WritingEvent["type"];
