import { getApiErrorCode } from "@/api/ApiError";
import { deleteBackupEntry, listBackupEntries, putBackupBytes } from "@/api/backup";
import type { BackupEntry, BackupKey } from "@/api/contract/backup";
import { updateBackupAccount } from "@/db/repositories/backupAccounts";
import {
	deleteQueueRow,
	findQueueRow,
	listPendingRows,
	type PendingRow,
	updateQueueRow,
} from "@/db/repositories/backupQueue";
import { getAttachmentKey } from "../model/backupFormat";
import { formatKey, getManifestKey } from "../model/backupIds";
import type { FailureReason, ItemFailures } from "../model/backupStatus";
import { type BackupPass, computeEtag, isItemError, type ReportProgress } from "./BackupPass";
import { downloadManifest, keepBothVersions } from "./downloadItem";
import { exportItem, type LocalAttachment } from "./exportItem";
import { exportProfile, mergeRemoteProfile } from "./profileBackup";

/** What the server holds of one item. */
interface StoredItem {
	manifest: BackupEntry | undefined;
	attachments: BackupEntry[];
}

async function listStoredItem({ client }: BackupPass, key: BackupKey): Promise<StoredItem> {
	const entries = await listBackupEntries(client, key.id);
	return {
		manifest: entries.find((entry) => formatKey(entry) === formatKey(key)),
		attachments: entries.filter((entry) => entry.id.startsWith(`${key.id}.`)),
	};
}

/** An upload whose acknowledgement was lost is still this device's own version. */
function getBaseEtag(row: PendingRow, stored: StoredItem): string | null {
	return stored.manifest?.etag === row.sentEtag ? row.sentEtag : row.etag;
}

/** Leaves a version that this device has not seen, because another device has edited it. */
async function deleteStoredItem(pass: BackupPass, row: PendingRow): Promise<void> {
	const stored = await listStoredItem(pass, getManifestKey(row));
	if (!stored.manifest || stored.manifest.etag === getBaseEtag(row, stored)) {
		if (stored.manifest) await deleteBackupEntry(pass.client, stored.manifest);
		for (const entry of stored.attachments) await deleteBackupEntry(pass.client, entry);
	}
	deleteQueueRow(pass.database, row);
}

/** Uploads the attachments that the server lacks, and returns the stored ones that the item no longer has. */
async function uploadAttachments(
	{ client }: BackupPass,
	itemBackupId: string,
	attachments: LocalAttachment[],
	stored: StoredItem,
): Promise<BackupEntry[]> {
	const unusedEntries = new Map(stored.attachments.map((entry) => [formatKey(entry), entry]));
	for (const attachment of attachments) {
		const key = getAttachmentKey(itemBackupId, attachment);
		const isStored = unusedEntries.delete(formatKey(key));
		if (isStored) continue;
		const bytes = await attachment.readBytes();
		if (bytes) await putBackupBytes(client, key, bytes, null);
	}
	return [...unusedEntries.values()];
}

/** The manifest follows its attachments, so an interruption leaves the previous version complete. */
async function uploadItem(pass: BackupPass, row: PendingRow): Promise<void> {
	const { database, client } = pass;
	const key = getManifestKey(row);
	const stored = await listStoredItem(pass, key);
	const { manifest, attachments } =
		row.kind === "profile"
			? { manifest: exportProfile(pass), attachments: [] }
			: exportItem(pass, row.kind, row.itemId);
	const unusedEntries = await uploadAttachments(pass, key.id, attachments, stored);

	const text = JSON.stringify(manifest);
	const etag = await computeEtag(pass, text);
	const baseEtag = getBaseEtag(row, stored);
	updateQueueRow(database, row, { etag: baseEtag, sentEtag: etag });
	if (stored.manifest?.etag !== etag)
		await putBackupBytes(client, key, new TextEncoder().encode(text), baseEtag);

	for (const entry of unusedEntries) await deleteBackupEntry(client, entry);
	// An edit since `row` was read has raised the revision, so the item stays pending.
	const syncedText = row.kind === "profile" ? text : null;
	updateQueueRow(database, row, { etag, sentEtag: null, syncedRevision: row.revision, syncedText });
}

/** Takes in the server's version, so that the local one can replace it without loss. */
async function resolveConflict(pass: BackupPass, row: PendingRow): Promise<void> {
	if (row.kind === "profile") return mergeRemoteProfile(pass);
	const remote = await downloadManifest(pass, getManifestKey(row));
	if (remote && remote.etag !== findQueueRow(pass.database, row)?.etag)
		await keepBothVersions(pass, row, remote);
}

/** Resolves to true when a conflict has left the row pending. */
async function sendRow(pass: BackupPass, row: PendingRow): Promise<boolean> {
	const isDeleted = row.title === null;
	try {
		await (isDeleted ? deleteStoredItem(pass, row) : uploadItem(pass, row));
		return false;
	} catch (error) {
		if (getApiErrorCode(error) !== "preconditionFailed") throw error;
		if (!isDeleted) await resolveConflict(pass, row);
		return true;
	}
}

function getFailureReason(error: unknown): FailureReason {
	const code = getApiErrorCode(error);
	if (code === "itemTooLarge" || code === "quotaExceeded") return code;
	console.warn("An item's backup failed", error);
	return "unknown";
}

/** The second round uploads what the conflicts of the first have left pending. */
const MAX_ROUND_COUNT = 2;

/**
 * Sends each pending row, and returns the items that failed. It rejects when the server cannot be used.
 * An item in `knownFailures` is sent again only once it has changed, or a deletion has freed space.
 */
export async function uploadQueue(
	pass: BackupPass,
	knownFailures: ItemFailures,
	reportProgress: ReportProgress,
	roundNumber = 1,
): Promise<ItemFailures> {
	const { database, profileId } = pass;
	const pendingRows = listPendingRows(database, profileId);
	const hasDeletion = pendingRows.some((row) => row.title === null);
	const failures: ItemFailures = {};
	for (const { itemId, revision } of hasDeletion ? [] : pendingRows) {
		const failure = knownFailures[itemId];
		if (failure?.revision === revision) failures[itemId] = failure;
	}
	const rows = pendingRows.filter((row) => !failures[row.itemId]);

	let hasConflict = false;
	for (const [index, row] of rows.entries()) {
		if (pass.isTyping()) return failures;
		reportProgress(index, rows.length);
		try {
			if (await sendRow(pass, row)) hasConflict = true;
		} catch (error) {
			if (!isItemError(error)) throw error;
			// An item that was edited or deleted in the meantime is simply pending again.
			const isUnchanged = findQueueRow(database, row)?.revision === row.revision;
			if (isUnchanged) failures[row.itemId] = { reason: getFailureReason(error), revision: row.revision };
		}
	}
	if (hasConflict && roundNumber < MAX_ROUND_COUNT)
		return uploadQueue(pass, failures, reportProgress, roundNumber + 1);
	const isAnySent = rows.some((row) => !failures[row.itemId]);
	if (isAnySent && !hasConflict) updateBackupAccount(database, profileId, { lastBackupAt: Date.now() });
	return failures;
}
