import { z } from "zod";

export const BACKUP_KINDS = [
	"document",
	"voiceNote",
	"picture",
	"writingEvents",
	"vocabBar",
	"workspace",
	"worksheet",
	"worksheetFile",
	"profile",
] as const;

export const MAX_BACKUP_ITEM_BYTES = 30 * 1024 ** 2;
export const MAX_BACKUP_ACCOUNT_BYTES = 1024 ** 3;
export const BACKUP_CONTENT_TYPE = "application/octet-stream";

/** Identifies an item within one account. */
export const backupKeySchema = z.object({
	kind: z.enum(BACKUP_KINDS),
	id: z.string().regex(/^\w[\w.-]{0,99}$/),
});

export const backupEntrySchema = backupKeySchema.extend({
	/** In bytes. */
	size: z.int().nonnegative(),
	/** The hexadecimal SHA-256 of the bytes, in double quotes, as `If-Match` takes it. */
	etag: z.string(),
	/** When the server stored these bytes. */
	updatedAt: z.iso.datetime(),
});

export type BackupKey = z.infer<typeof backupKeySchema>;
export type BackupEntry = z.infer<typeof backupEntrySchema>;
