import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { profiles } from "./profiles";

/** A box that the student placed. Its answer is `fieldValues[fieldName]`. Coordinates are fractions of the displayed page. */
export interface AnswerBox {
	fieldName: string;
	pageIndex: number;
	x: number;
	y: number;
	w: number;
	h: number;
}

export interface ReadingPosition {
	pageIndex: number;
	paragraphIndex: number;
	characterOffset: number;
}

/** An opened Word or PDF file. The bytes at `filePath` are never modified. */
export const worksheets = sqliteTable(
	"worksheets",
	{
		id: text().primaryKey(),
		profileId: text()
			.notNull()
			.references(() => profiles.id, { onDelete: "cascade" }),
		title: text().notNull(),
		filePath: text().notNull(),
		format: text({ enum: ["pdf", "docx"] }).notNull(),
		/** Null for a .docx, which has no fixed pages. */
		pageCount: integer(),
		fieldCount: integer().notNull().default(0),
		fieldValues: text({ mode: "json" }).$type<Record<string, string>>().notNull().default({}),
		answerBoxes: text({ mode: "json" }).$type<AnswerBox[]>().notNull().default([]),
		/** The keys of `fieldValues` that hold writing, as opposed to a tick or a choice. */
		writtenFieldNames: text({ mode: "json" }).$type<string[]>().notNull().default([]),
		viewMode: text({ enum: ["page", "text"] })
			.notNull()
			.default("page"),
		readingPosition: text({ mode: "json" }).$type<ReadingPosition>(),
		updatedAt: integer().notNull(),
	},
	(table) => [index("worksheets_profile").on(table.profileId)],
);

export type Worksheet = typeof worksheets.$inferSelect;
