import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { profiles } from "./profiles";

export const vocabBars = sqliteTable(
	"vocabBars",
	{
		id: text().primaryKey(),
		profileId: text()
			.notNull()
			.references(() => profiles.id, { onDelete: "cascade" }),
		title: text().notNull(),
		origin: text({ enum: ["user", "library"] }).notNull(),
		libraryItemId: text(),
		libraryItemVersion: integer(),
		/** `subject` and `ageBand` come from the library item, for the printed footer. */
		subject: text(),
		ageBand: text(),
		updatedAt: integer().notNull(),
	},
	(table) => [index("vocabBars_profile").on(table.profileId)],
);

export const vocabTabs = sqliteTable(
	"vocabTabs",
	{
		id: text().primaryKey(),
		barId: text()
			.notNull()
			.references(() => vocabBars.id, { onDelete: "cascade" }),
		name: text().notNull(),
		colour: text().notNull(),
		order: integer().notNull(),
		words: text({ mode: "json" }).$type<string[]>().notNull(),
	},
	(table) => [index("vocabTabs_bar").on(table.barId)],
);

export type VocabBar = typeof vocabBars.$inferSelect;
export type VocabTab = typeof vocabTabs.$inferSelect;
