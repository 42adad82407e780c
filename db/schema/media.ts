import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { documents } from "./documents";
import { workspaces } from "./workspaces";

/** A row outlives its chip or cell, so that undo restores the audio. It is deleted with its document or workspace. */
export const voiceNotes = sqliteTable(
	"voiceNotes",
	{
		id: text().primaryKey(),
		ownerType: text({ enum: ["document", "workspaceCell"] }).notNull(),
		/** A document ID or a cell ID, by `ownerType`. */
		ownerId: text().notNull(),
		documentId: text().references(() => documents.id, { onDelete: "cascade" }),
		workspaceId: text().references(() => workspaces.id, { onDelete: "cascade" }),
		audioPath: text().notNull(),
		durationSec: integer().notNull(),
		createdAt: integer().notNull(),
	},
	(table) => [
		index("voiceNotes_document").on(table.documentId),
		index("voiceNotes_workspace").on(table.workspaceId),
	],
);

/** The image behind a document's picture node. Cells keep their own `imagePath`. */
export const pictures = sqliteTable(
	"pictures",
	{
		id: text().primaryKey(),
		documentId: text()
			.notNull()
			.references(() => documents.id, { onDelete: "cascade" }),
		imagePath: text().notNull(),
		mimeType: text({ enum: ["image/png", "image/jpeg", "image/gif"] }).notNull(),
		/** Display size in CSS pixels. */
		width: integer().notNull(),
		height: integer().notNull(),
		altText: text().notNull().default(""),
	},
	(table) => [index("pictures_document").on(table.documentId)],
);

export type VoiceNote = typeof voiceNotes.$inferSelect;
export type Picture = typeof pictures.$inferSelect;
