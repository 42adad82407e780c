import { and, eq, type SQL, sql } from "drizzle-orm";
import { type BackupEntry, type BackupKey, MAX_BACKUP_ACCOUNT_BYTES } from "../../api/contract/backup";
import { type Database, runTransaction, type Transaction } from "../db/database";
import { accounts, backupItems } from "../db/schema";
import { ServiceError } from "../http/ServiceError";
import { computeEtag, requireMatchingEtag } from "./etags";

const ENTRY_COLUMNS = {
	kind: backupItems.kind,
	id: backupItems.id,
	size: backupItems.size,
	etag: backupItems.etag,
	updatedAt: backupItems.updatedAt,
};

type EntryRow = Omit<BackupEntry, "updatedAt"> & { updatedAt: Date };

function createEntry(row: EntryRow): BackupEntry {
	return { ...row, updatedAt: row.updatedAt.toISOString() };
}

function matchItem(accountId: string, { kind, id }: BackupKey): SQL | undefined {
	return and(eq(backupItems.accountId, accountId), eq(backupItems.kind, kind), eq(backupItems.id, id));
}

/** Locks the account's row until the transaction ends, which serialises its writes across processes. */
async function lockForWrite(
	transaction: Transaction,
	accountId: string,
	key: BackupKey,
): Promise<{ usedBytes: number; storedRow: EntryRow | undefined }> {
	const [account] = await transaction
		.select({ usedBytes: accounts.usedBytes })
		.from(accounts)
		.where(eq(accounts.id, accountId))
		.for("no key update");
	if (!account) throw new ServiceError("unauthorized", "The account has been deleted");
	const [storedRow] = await transaction
		.select(ENTRY_COLUMNS)
		.from(backupItems)
		.where(matchItem(accountId, key));
	return { usedBytes: account.usedBytes, storedRow };
}

async function updateUsedBytes(
	transaction: Transaction,
	accountId: string,
	usedBytes: number,
): Promise<void> {
	if (usedBytes > MAX_BACKUP_ACCOUNT_BYTES) {
		throw new ServiceError(
			"quotaExceeded",
			`An account holds at most ${MAX_BACKUP_ACCOUNT_BYTES} bytes, and this item would bring it to ${usedBytes}`,
		);
	}
	await transaction.update(accounts).set({ usedBytes }).where(eq(accounts.id, accountId));
}

/** Stores opaque bytes by account, kind and ID. */
export class BackupService {
	private readonly database: Database;

	constructor(database: Database) {
		this.database = database;
	}

	async listItems(accountId: string, idPrefix = ""): Promise<BackupEntry[]> {
		const rows = await this.database
			.select(ENTRY_COLUMNS)
			.from(backupItems)
			.where(and(eq(backupItems.accountId, accountId), sql`starts_with(${backupItems.id}, ${idPrefix})`))
			.orderBy(backupItems.kind, backupItems.id);
		return rows.map(createEntry);
	}

	async readItem(accountId: string, key: BackupKey): Promise<{ bytes: Buffer; etag: string }> {
		const [item] = await this.database
			.select({ bytes: backupItems.bytes, etag: backupItems.etag })
			.from(backupItems)
			.where(matchItem(accountId, key));
		if (!item) throw new ServiceError("notFound", `The account has no ${key.kind} with id ${key.id}`);
		return item;
	}

	/**
	 * Resolves once the bytes are committed. Replacing different bytes requires `ifMatch` to name them.
	 * Repeating a write succeeds without it, so a lost acknowledgement does not become a conflict.
	 */
	writeItem(accountId: string, key: BackupKey, bytes: Buffer, ifMatch?: string): Promise<BackupEntry> {
		const etag = computeEtag(bytes);
		return runTransaction(this.database, async (transaction) => {
			const { usedBytes, storedRow } = await lockForWrite(transaction, accountId, key);
			if (storedRow?.etag === etag) return createEntry(storedRow);
			if (storedRow) requireMatchingEtag(ifMatch, storedRow.etag);
			await updateUsedBytes(transaction, accountId, usedBytes - (storedRow?.size ?? 0) + bytes.length);
			const row = { ...key, size: bytes.length, etag, updatedAt: new Date() };
			const values = { ...row, accountId, bytes };
			if (storedRow) await transaction.update(backupItems).set(values).where(matchItem(accountId, key));
			else await transaction.insert(backupItems).values(values);
			return createEntry(row);
		});
	}

	/** Succeeds when the item is absent already. `ifMatch` is checked only when it is given. */
	deleteItem(accountId: string, key: BackupKey, ifMatch?: string): Promise<void> {
		return runTransaction(this.database, async (transaction) => {
			const { usedBytes, storedRow } = await lockForWrite(transaction, accountId, key);
			if (!storedRow) return;
			if (ifMatch !== undefined) requireMatchingEtag(ifMatch, storedRow.etag);
			await transaction.delete(backupItems).where(matchItem(accountId, key));
			await updateUsedBytes(transaction, accountId, usedBytes - storedRow.size);
		});
	}
}
