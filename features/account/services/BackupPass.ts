import { type ApiErrorCode, getApiErrorCode } from "@/api/ApiError";
import { getBackupBytes } from "@/api/backup";
import type { ApiClient } from "@/api/client";
import type { BackupKey } from "@/api/contract/backup";
import type { PlatformServices } from "@/platform/PlatformServices";
import type { SettingsStore } from "@/shared/settings/settingsStore";

export type BackupNotice =
	"uploadFailed" | "itemFailed" | "sessionExpired" | "conflict" | "restored" | "restoreIncomplete";

/** What one exchange between a profile and its account works with. */
export interface BackupPass
	extends Pick<PlatformServices, "database" | "fileStore" | "createId" | "cryptography"> {
	profileId: string;
	settingsStore: SettingsStore;
	client: ApiClient;
	isTyping(): boolean;
	/** True while a screen may hold an item's content in memory. */
	isItemOpen(): boolean;
	showNotice(notice: BackupNotice): void;
}

export type ReportProgress = (doneCount: number, totalCount: number) => void;

export interface RemoteText {
	text: string;
	etag: string;
}

const ITEM_ERROR_CODES: ApiErrorCode[] = [
	"itemTooLarge",
	"quotaExceeded",
	"preconditionFailed",
	"invalidRequest",
];

/** True for an error that concerns one item, so that the pass can go on to the next. */
export function isItemError(error: unknown): boolean {
	const code = getApiErrorCode(error);
	return code === null || ITEM_ERROR_CODES.includes(code);
}

export async function computeEtag({ cryptography }: BackupPass, text: string): Promise<string> {
	return `"${await cryptography.computeSha256(text)}"`;
}

/** Returns null when the server has nothing under `key`. */
export async function downloadText(pass: BackupPass, key: BackupKey): Promise<RemoteText | null> {
	const bytes = await getBackupBytes(pass.client, key);
	if (!bytes) return null;
	const text = new TextDecoder().decode(bytes);
	return { text, etag: await computeEtag(pass, text) };
}
