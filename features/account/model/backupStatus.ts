import type { BackupAccount } from "@/db/schema/backup";

/** Why one item stays pending while the rest of the queue goes on. */
export type FailureReason = "itemTooLarge" | "quotaExceeded" | "unknown";

export interface ItemFailure {
	reason: FailureReason;
	revision: number;
}

export type ItemFailures = Record<string, ItemFailure>;

export interface EngineState {
	transfer: { direction: "uploading" | "restoring"; doneCount: number; totalCount: number } | null;
	/** True when the last pass could not use the server. */
	isServerUnavailable: boolean;
	/** By item ID. */
	itemFailures: ItemFailures;
	/** The items that the last restore could not read or store. */
	unrestoredCount: number;
}

export type BackupStatus =
	| "expired"
	| "restoring"
	| "uploading"
	| "restorePaused"
	| "checking"
	| "checkFailed"
	| "restoreOffered"
	| "off"
	| "retrying"
	| "incomplete"
	| "waiting"
	| "complete";

/** Selects the one fact that the Backup screen leads with. */
export function getBackupStatus(
	account: BackupAccount,
	state: EngineState,
	pendingCount: number,
): BackupStatus {
	if (account.sessionState === "expired") return "expired";
	if (state.transfer) return state.transfer.direction;
	if (account.restoreState === "started") return "restorePaused";
	if (account.needsComparison) return state.isServerUnavailable ? "checkFailed" : "checking";
	if (account.restoreState === "offered") return "restoreOffered";
	if (!account.isEnabled) return "off";
	if (pendingCount === 0) return "complete";
	if (state.isServerUnavailable) return "retrying";
	return Object.keys(state.itemFailures).length > 0 ? "incomplete" : "waiting";
}
