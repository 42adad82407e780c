import { integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { profiles } from "./profiles";

/** The account that a profile last signed in to. Its session token is in the SecureStore. */
export const backupAccounts = sqliteTable("backupAccounts", {
	profileId: text()
		.primaryKey()
		.references(() => profiles.id, { onDelete: "cascade" }),
	email: text().notNull(),
	sessionState: text({ enum: ["active", "expired", "signedOut"] }).notNull(),
	isEnabled: integer({ mode: "boolean" }).notNull().default(false),
	/** True from a sign-in until the queue has been compared with the server's list. */
	needsComparison: integer({ mode: "boolean" }).notNull(),
	restoreState: text({ enum: ["offered", "started"] }),
	lastBackupAt: integer(),
	/** The problem that the learner was last told about. It is cleared when the problem ends. */
	reportedProblem: text({ enum: ["uploadFailed", "itemFailed", "sessionExpired"] }),
});

/** One row per item, and one for the profile. It is pending while `revision` differs from `syncedRevision`. */
export const backupQueue = sqliteTable(
	"backupQueue",
	{
		/** A row that outlives its item is a pending deletion. */
		itemId: text().notNull(),
		profileId: text()
			.notNull()
			.references(() => backupAccounts.profileId, { onDelete: "cascade" }),
		kind: text({ enum: ["profile", "vocabBar", "worksheet", "workspace", "document"] }).notNull(),
		revision: integer().notNull().default(1),
		syncedRevision: integer().notNull().default(0),
		/** The server's version that the local one descends from. */
		etag: text(),
		/** The version of an upload that has not been acknowledged. */
		sentEtag: text(),
		/** The manifest that `etag` names, kept only for the profile, as the base of a merge. */
		syncedText: text(),
	},
	(table) => [primaryKey({ columns: [table.itemId, table.profileId] })],
);

export type BackupAccount = typeof backupAccounts.$inferSelect;
export type QueueRow = typeof backupQueue.$inferSelect;
