import { listBackupEntries } from "@/api/backup";
import type { BackupEntry } from "@/api/contract/backup";
import {
	findQueueRow,
	hasLocalItem,
	listQueueRows,
	markRowPending,
	markRowSynced,
} from "@/db/repositories/backupQueue";
import { type ItemManifest, itemManifestSchema } from "../model/backupFormat";
import { formatKey, getManifestKey, getProfileScopedId } from "../model/backupIds";
import { type BackupPass, isItemError, type ReportProgress } from "./BackupPass";
import { downloadAttachments, downloadManifest, keepBothVersions, type RemoteItem } from "./downloadItem";
import { exportItem } from "./exportItem";
import { getAttachmentPath, importItem, resolveItemId } from "./importItem";
import { mergeRemoteProfile } from "./profileBackup";

/** Documents come last, because they refer to bars and worksheets. */
const RESTORE_ORDER = ["profile", "vocabBar", "worksheet", "workspace", "document"] as const;

/** "deferred" leaves an item for a later pass, because it may be open or has just changed. */
type Outcome = "restored" | "deferred" | "failed";

/** Returns the manifests whose version this device has neither uploaded nor restored, in restore order. */
function selectUnseenManifests({ database, profileId }: BackupPass, entries: BackupEntry[]): BackupEntry[] {
	const rowsByKey = new Map(
		listQueueRows(database, profileId).map((row) => [formatKey(getManifestKey(row)), row]),
	);
	return RESTORE_ORDER.flatMap((kind) => entries.filter((entry) => entry.kind === kind)).filter((entry) => {
		const row = rowsByKey.get(formatKey(entry));
		return entry.etag !== row?.etag && entry.etag !== row?.sentEtag;
	});
}

/** Queues the local items that the server has lost, and resolves to whether it has anything to restore. */
export async function compareWithServer(pass: BackupPass): Promise<boolean> {
	const entries = await listBackupEntries(pass.client);
	const storedKeys = new Set(entries.map(formatKey));
	for (const row of listQueueRows(pass.database, pass.profileId)) {
		if (row.etag && !storedKeys.has(formatKey(getManifestKey(row)))) markRowPending(pass.database, row);
	}
	return selectUnseenManifests(pass, entries).length > 0;
}

function listFileNames(manifest: ItemManifest | null): string[] {
	return (manifest?.attachments ?? []).filter(({ kind }) => kind !== "writingEvents").map(({ name }) => name);
}

/** Stores the server's version under `itemId`, in place of `localManifest` when there is one. */
async function storeItem(
	pass: BackupPass,
	remote: RemoteItem,
	itemId: string,
	localManifest: ItemManifest | null,
): Promise<Outcome> {
	const { profileId } = pass;
	const queueKey = { profileId, itemId };
	const getRevision = (): number | undefined => findQueueRow(pass.database, queueKey)?.revision;
	const initialRevision = getRevision();
	const localFileNames = listFileNames(localManifest);
	const events = await downloadAttachments(pass, remote, itemId, localFileNames);
	if (getRevision() !== initialRevision || (localManifest && pass.isItemOpen())) return "deferred";

	const mapId = (backupId: string): string =>
		itemId === remote.backupId ? backupId : getProfileScopedId(backupId, profileId);
	pass.database.transaction((database) => {
		importItem({ database, profileId, itemId, mapId, events }, remote.manifest.item);
		markRowSynced(database, queueKey, remote.etag);
	});
	const remoteFileNames = listFileNames(remote.manifest);
	for (const fileName of localFileNames.filter((name) => !remoteFileNames.includes(name)))
		await pass.fileStore.deleteFile(getAttachmentPath(profileId, itemId, fileName));
	return "restored";
}

async function restoreItem(pass: BackupPass, remote: RemoteItem): Promise<Outcome> {
	const { database, profileId } = pass;
	const { kind, record } = remote.manifest.item;
	const itemId = resolveItemId(database, profileId, remote.backupId);
	const row = findQueueRow(database, { profileId, itemId });
	if (!row || !hasLocalItem(database, row)) return storeItem(pass, remote, itemId, null);

	// Parsing gives both manifests the same key order.
	const localManifest = itemManifestSchema.parse(exportItem(pass, kind, itemId).manifest);
	const isPending = row.revision !== row.syncedRevision;
	if (JSON.stringify(localManifest) === JSON.stringify(remote.manifest)) {
		markRowSynced(database, row, remote.etag);
		return "restored";
	}
	if (isPending || localManifest.item.record.updatedAt > record.updatedAt) {
		await keepBothVersions(pass, row, remote);
		return "restored";
	}
	return pass.isItemOpen() ? "deferred" : storeItem(pass, remote, itemId, localManifest);
}

async function restoreEntry(pass: BackupPass, entry: BackupEntry): Promise<Outcome> {
	try {
		if (entry.kind === "profile") {
			await mergeRemoteProfile(pass);
			return "restored";
		}
		const remote = await downloadManifest(pass, entry);
		return remote ? await restoreItem(pass, remote) : "restored";
	} catch (error) {
		if (!isItemError(error)) throw error;
		console.warn(`Failed to restore ${formatKey(entry)}`, error);
		return "failed";
	}
}

/** Each item is committed with its ETag, so a repeated call continues where an interrupted one stopped. */
export async function restoreBackup(
	pass: BackupPass,
	reportProgress: ReportProgress,
): Promise<Record<Outcome, number>> {
	reportProgress(0, 0);
	const entries = selectUnseenManifests(pass, await listBackupEntries(pass.client));
	const counts = { restored: 0, deferred: 0, failed: 0 };
	for (const [index, entry] of entries.entries()) {
		if (pass.isTyping()) return { ...counts, deferred: counts.deferred + entries.length - index };
		reportProgress(index, entries.length);
		const outcome = await restoreEntry(pass, entry);
		counts[outcome] += 1;
	}
	return counts;
}
