import { useCallback } from "react";
import type { AppDatabase } from "@/db/database";
import { useLiveQuery } from "@/shared/data/useLiveQuery";
import { useProfileId } from "@/shared/profiles/ProfileProvider";
import type { LocalItem } from "../model/localCopies";
import { listLocalItems } from "../services/storeLibraryFile";

export function useLocalItems(): LocalItem[] {
	const profileId = useProfileId();
	return useLiveQuery(
		["vocabBars", "workspaces"],
		useCallback((database: AppDatabase) => listLocalItems(database, profileId), [profileId]),
	);
}
