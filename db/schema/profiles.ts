import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const profiles = sqliteTable("profiles", {
	id: text().primaryKey(),
	/** Null for the default profile until someone names it. */
	name: text(),
	colour: text().notNull(),
	createdAt: integer().notNull(),
});

export type Profile = typeof profiles.$inferSelect;
