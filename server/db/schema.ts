import {
	bigint,
	customType,
	index,
	integer,
	json,
	pgTable,
	primaryKey,
	text,
	timestamp,
	uuid,
} from "drizzle-orm/pg-core";
import { BACKUP_KINDS } from "../../api/contract/backup";
import type { LibraryFile } from "../../api/contract/library";

const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });

export const accounts = pgTable("accounts", {
	id: uuid("id").primaryKey().defaultRandom(),
	email: text("email").notNull().unique(),
	/** The sum of `size` over the account's backup items. */
	usedBytes: bigint("used_bytes", { mode: "number" }).notNull().default(0),
	createdAt: timestamp("created_at", { withTimezone: true }).notNull().defaultNow(),
});

export const sessions = pgTable(
	"sessions",
	{
		tokenHash: text("token_hash").primaryKey(),
		accountId: uuid("account_id")
			.notNull()
			.references(() => accounts.id, { onDelete: "cascade" }),
		expiresAt: timestamp("expires_at", { withTimezone: true }).notNull(),
	},
	(table) => [index("sessions_account").on(table.accountId)],
);

/** The latest code sent to each address, whether or not the address has an account. */
export const signInCodes = pgTable("sign_in_codes", {
	email: text("email").primaryKey(),
	salt: bytea("salt").notNull(),
	codeHash: bytea("code_hash").notNull(),
	attemptCount: integer("attempt_count").notNull(),
	expiresAt: timestamp("expires_at", { withTimezone: true }).notNull(),
});

/** Fixed-window counters of sign-in code requests, shared by all server processes. */
export const codeRequestCounters = pgTable("code_request_counters", {
	keyHash: text("key_hash").primaryKey(),
	requestCount: integer("request_count").notNull(),
	expiresAt: timestamp("expires_at", { withTimezone: true }).notNull(),
});

export const backupItems = pgTable(
	"backup_items",
	{
		accountId: uuid("account_id")
			.notNull()
			.references(() => accounts.id, { onDelete: "cascade" }),
		kind: text("kind", { enum: BACKUP_KINDS }).notNull(),
		id: text("id").notNull(),
		size: integer("size").notNull(),
		etag: text("etag").notNull(),
		updatedAt: timestamp("updated_at", { withTimezone: true }).notNull(),
		bytes: bytea("bytes").notNull(),
	},
	(table) => [primaryKey({ columns: [table.accountId, table.kind, table.id] })],
);

export const libraryItems = pgTable("library_items", {
	id: text("id").primaryKey(),
	file: json("file").$type<LibraryFile>().notNull(),
});
