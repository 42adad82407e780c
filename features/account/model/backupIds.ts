import type { BackupKey } from "@/api/contract/backup";
import type { QueueRow } from "@/db/schema/backup";

export const PROFILE_KEY: BackupKey = { kind: "profile", id: "settings" };

/** The local ID of a restored row whose backup ID another learner on this device already uses. */
export function getProfileScopedId(backupId: string, profileId: string): string {
	return `${backupId}_${profileId}`;
}

/** Reverses `getProfileScopedId`, and returns any other ID unchanged. */
export function getBackupId(localId: string, profileId: string): string {
	return localId.replace(`_${profileId}`, "");
}

export function getManifestKey({ kind, itemId, profileId }: QueueRow): BackupKey {
	return kind === "profile" ? PROFILE_KEY : { kind, id: getBackupId(itemId, profileId) };
}

export function formatKey({ kind, id }: BackupKey): string {
	return `${kind}/${id}`;
}
