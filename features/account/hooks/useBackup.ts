import { createContext, use, useCallback } from "react";
import type { AppDatabase } from "@/db/database";
import { findBackupAccount } from "@/db/repositories/backupAccounts";
import { type PendingSummary, summarisePendingRows } from "@/db/repositories/backupQueue";
import { ITEM_TOPICS } from "@/db/repositories/items";
import type { BackupAccount } from "@/db/schema/backup";
import { useLiveQuery } from "@/shared/data/useLiveQuery";
import { useProfileId } from "@/shared/profiles/ProfileProvider";
import type { ItemFailures } from "../model/backupStatus";
import type { BackupEngine } from "../services/BackupEngine";

const MAX_VISIBLE_ROW_COUNT = 4;

export const BackupEngineContext = createContext<BackupEngine | null>(null);

export function useBackupEngine(): BackupEngine {
	const engine = use(BackupEngineContext);
	if (!engine) throw new Error("useBackupEngine requires a BackupProvider");
	return engine;
}

/** Returns null while the active profile is signed out. */
export function useAccount(): BackupAccount | null {
	const profileId = useProfileId();
	const findAccount = useCallback(
		(database: AppDatabase) => findBackupAccount(database, profileId),
		[profileId],
	);
	const account = useLiveQuery(["backup"], findAccount);
	return account && account.sessionState !== "signedOut" ? account : null;
}

/** Summarises what is waiting, with the items that failed first. */
export function usePendingSummary(failures: ItemFailures): PendingSummary {
	const profileId = useProfileId();
	const summariseRows = useCallback(
		(database: AppDatabase) =>
			summarisePendingRows(database, profileId, Object.keys(failures), MAX_VISIBLE_ROW_COUNT),
		[profileId, failures],
	);
	return useLiveQuery(["backup", ...ITEM_TOPICS], summariseRows);
}
