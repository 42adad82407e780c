import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { profiles } from "./profiles";
import type { RichTextNode } from "./richText";
import { vocabBars } from "./vocabBars";
import { worksheets } from "./worksheets";

export const documents = sqliteTable(
	"documents",
	{
		id: text().primaryKey(),
		profileId: text()
			.notNull()
			.references(() => profiles.id, { onDelete: "cascade" }),
		title: text().notNull(),
		/** False while `title` follows the first line of `body`. */
		hasCustomTitle: integer({ mode: "boolean" }).notNull().default(false),
		/** A "pdf" document holds the answers of its worksheet, and the Library lists that worksheet instead. */
		format: text({ enum: ["native", "docx", "pdf"] })
			.notNull()
			.default("native"),
		/** The location that Save As last wrote. */
		sourceUri: text(),
		/** The format of the file at `sourceUri`. An Android content URI has no extension. */
		sourceFormat: text({ enum: ["pdf", "docx"] }),
		/** True from a Save until the file at `sourceUri` has been written. */
		isSourceWritePending: integer({ mode: "boolean" }).notNull().default(false),
		worksheetId: text().references(() => worksheets.id, { onDelete: "set null" }),
		examSessionId: text(),
		vocabBarId: text().references(() => vocabBars.id, { onDelete: "set null" }),
		vocabTabId: text(),
		wordCount: integer().notNull(),
		createdAt: integer().notNull(),
		updatedAt: integer().notNull(),
		// The large columns come last, so that SQLite reads the others without loading overflow pages.
		/** Derived from `body` on every write, for search. */
		plainText: text().notNull(),
		body: text({ mode: "json" }).$type<RichTextNode>().notNull(),
	},
	(table) => [index("documents_profile").on(table.profileId, table.updatedAt)],
);

export type Document = typeof documents.$inferSelect;
