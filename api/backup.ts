import { ApiError, getApiErrorCode } from "./ApiError";
import { type ApiClient, parseResponse } from "./client";
import {
	BACKUP_CONTENT_TYPE,
	type BackupEntry,
	type BackupKey,
	backupEntrySchema,
	MAX_BACKUP_ITEM_BYTES,
} from "./contract/backup";

const JSON_TIMEOUT_MS = 2 * 60_000;
// The largest file takes 15 minutes at 280 kbit/s.
const FILE_TIMEOUT_MS = 15 * 60_000;
const FILE_KINDS: BackupKey["kind"][] = ["voiceNote", "picture", "worksheetFile"];

function getPath({ kind, id }: BackupKey): string {
	return `/backup/${kind}/${encodeURIComponent(id)}`;
}

function getTransferTimeout({ kind }: BackupKey): number {
	return FILE_KINDS.includes(kind) ? FILE_TIMEOUT_MS : JSON_TIMEOUT_MS;
}

/** Lists the whole backup, or the entries whose ID starts with `prefix`. */
export async function listBackupEntries(client: ApiClient, prefix?: string): Promise<BackupEntry[]> {
	return parseResponse(backupEntrySchema.array(), await client.get("/backup", { params: { prefix } }));
}

/** Returns null when the server has nothing under `key`. */
export async function getBackupBytes(client: ApiClient, key: BackupKey): Promise<Uint8Array | null> {
	try {
		const response = await client.get<ArrayBuffer>(getPath(key), {
			responseType: "arraybuffer",
			timeout: getTransferTimeout(key),
		});
		return new Uint8Array(response.data);
	} catch (error) {
		if (getApiErrorCode(error) === "notFound") return null;
		throw error;
	}
}

/** `replacedEtag` names the bytes to replace, and is null for a new key. */
export async function putBackupBytes(
	client: ApiClient,
	key: BackupKey,
	bytes: Uint8Array,
	replacedEtag: string | null,
): Promise<void> {
	if (bytes.byteLength > MAX_BACKUP_ITEM_BYTES)
		throw new ApiError("itemTooLarge", `${getPath(key)} has ${bytes.byteLength} bytes`);
	// axios sends a view's whole buffer.
	const body = bytes.buffer.slice(bytes.byteOffset, bytes.byteOffset + bytes.byteLength);
	const response = await client.put(getPath(key), body, {
		headers: { "Content-Type": BACKUP_CONTENT_TYPE, "If-Match": replacedEtag },
		timeout: getTransferTimeout(key),
	});
	parseResponse(backupEntrySchema, response);
}

/** Rejects with "preconditionFailed" when the bytes have changed since `entry` was listed. */
export async function deleteBackupEntry(client: ApiClient, entry: BackupEntry): Promise<void> {
	await client.delete(getPath(entry), { headers: { "If-Match": entry.etag } });
}
