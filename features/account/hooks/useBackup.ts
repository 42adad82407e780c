import { createContext, use, useCallback } from "react";
import type { AppDatabase } from "@/db/database";
import { findBackupAccount } from "@/db/repositories/backupAccounts";
import { listPendingRows, type PendingRow } from "@/db/repositories/backupQueue";
import { ITEM_TOPICS } from "@/db/repositories/items";
import type { BackupAccount } from "@/db/schema/backup";
import { useLiveQuery } from "@/shared/data/useLiveQuery";
import { useProfileId } from "@/shared/profiles/ProfileProvider";
import type { BackupEngine } from "../services/BackupEngine";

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

export function usePendingRows(): PendingRow[] {
	const profileId = useProfileId();
	const listRows = useCallback((database: AppDatabase) => listPendingRows(database, profileId), [profileId]);
	return useLiveQuery(["backup", ...ITEM_TOPICS], listRows);
}
