import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { profiles } from "./profiles";

export const workspaces = sqliteTable(
	"workspaces",
	{
		id: text().primaryKey(),
		title: text().notNull(),
		profileId: text()
			.notNull()
			.references(() => profiles.id, { onDelete: "cascade" }),
		updatedAt: integer().notNull(),
		origin: text({ enum: ["user", "library"] }).notNull(),
		libraryItemId: text(),
		libraryItemVersion: integer(),
	},
	(table) => [index("workspaces_profile").on(table.profileId)],
);

export const cells = sqliteTable(
	"cells",
	{
		id: text().primaryKey(),
		workspaceId: text()
			.notNull()
			.references(() => workspaces.id, { onDelete: "cascade" }),
		kind: text({ enum: ["text", "voice", "picture"] }).notNull(),
		text: text(),
		imagePath: text(),
		/** The image's width divided by its height. */
		imageAspectRatio: real(),
		voiceNoteId: text(),
		colour: text().notNull(),
		/** Position among siblings in the outline. */
		order: integer().notNull(),
		/** Top-left corner and size, in canvas points. */
		x: real().notNull(),
		y: real().notNull(),
		w: real().notNull(),
		h: real().notNull(),
		locked: integer({ mode: "boolean" }).notNull(),
	},
	(table) => [index("cells_workspace").on(table.workspaceId)],
);

export const links = sqliteTable(
	"links",
	{
		id: text().primaryKey(),
		workspaceId: text()
			.notNull()
			.references(() => workspaces.id, { onDelete: "cascade" }),
		fromCellId: text().notNull(),
		toCellId: text().notNull(),
	},
	(table) => [index("links_workspace").on(table.workspaceId)],
);

export type Workspace = typeof workspaces.$inferSelect;
export type Cell = typeof cells.$inferSelect;
export type Link = typeof links.$inferSelect;
