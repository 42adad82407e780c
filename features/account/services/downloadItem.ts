import { getBackupBytes } from "@/api/backup";
import type { BackupKey } from "@/api/contract/backup";
import { markRowPending, type QueueKey, updateQueueRow } from "@/db/repositories/backupQueue";
import { renameItem } from "@/db/repositories/items";
import { i18next } from "@/locales/i18n";
import { getItemDirectory } from "@/shared/data/storagePaths";
import { appendTitleSuffix } from "@/shared/items/titles";
import {
	type BackupItem,
	type EventRecord,
	eventChunkSchema,
	getAttachmentKey,
	type ItemManifest,
	itemManifestSchema,
	parseBackupText,
} from "../model/backupFormat";
import { formatKey } from "../model/backupIds";
import { type BackupPass, downloadText } from "./BackupPass";
import { getAttachmentPath, importItem } from "./importItem";

export interface RemoteItem {
	backupId: string;
	etag: string;
	manifest: ItemManifest;
}

/** Returns null when the server no longer has the item. */
export async function downloadManifest(pass: BackupPass, key: BackupKey): Promise<RemoteItem | null> {
	const remote = await downloadText(pass, key);
	if (!remote) return null;
	const manifest = parseBackupText(itemManifestSchema, remote.text);
	if (manifest.item.kind !== key.kind) throw new Error(`${formatKey(key)} holds a ${manifest.item.kind}`);
	return { backupId: key.id, etag: remote.etag, manifest };
}

/**
 * Writes the files, except `existingFileNames`, into the directory of `itemId`, and returns the writing events.
 * An attachment that the server lacks is skipped, so that it does not cost the learner their text.
 */
export async function downloadAttachments(
	pass: BackupPass,
	{ backupId, manifest }: RemoteItem,
	itemId: string,
	existingFileNames: string[] = [],
): Promise<EventRecord[]> {
	const events: EventRecord[] = [];
	for (const attachment of manifest.attachments) {
		if (existingFileNames.includes(attachment.name)) continue;
		const bytes = await getBackupBytes(pass.client, getAttachmentKey(backupId, attachment));
		if (!bytes) continue;
		if (attachment.kind === "writingEvents")
			events.push(...parseBackupText(eventChunkSchema, new TextDecoder().decode(bytes)).events);
		else await pass.fileStore.writeBytes(getAttachmentPath(pass.profileId, itemId, attachment.name), bytes);
	}
	return events;
}

/** An ended exam session never changes. It stays with the local script, which owns the exam's paper. */
function omitExamSession(item: BackupItem): BackupItem {
	if (item.kind !== "document" || item.record.examSessions.length === 0) return item;
	return { ...item, record: { ...item.record, examSessions: [], examSessionId: null, worksheetId: null } };
}

/** Resolves a conflict. The server's version becomes a new item, and the local one is queued to replace it. */
export async function keepBothVersions(
	pass: BackupPass,
	localKey: QueueKey,
	remote: RemoteItem,
): Promise<void> {
	const { profileId, createId } = pass;
	const item = omitExamSession(remote.manifest.item);
	const itemId = createId();
	const newIds = new Map([[remote.backupId, itemId]]);
	const mapId = (backupId: string): string => {
		const newId = newIds.get(backupId) ?? createId();
		newIds.set(backupId, newId);
		return newId;
	};
	const title = appendTitleSuffix(item.record.title, i18next.t("account:conflictSuffix"), item.kind);
	try {
		const events = await downloadAttachments(pass, remote, itemId);
		pass.database.transaction((database) => {
			importItem({ database, profileId, itemId, mapId, events }, item);
			renameItem(database, { type: item.kind, id: itemId }, title);
			updateQueueRow(database, localKey, { etag: remote.etag, sentEtag: null });
			markRowPending(database, localKey);
		});
	} catch (error) {
		await pass.fileStore.deleteDirectory(getItemDirectory(profileId, itemId));
		throw error;
	}
	pass.showNotice("conflict");
}
