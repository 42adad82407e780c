import { useCallback } from "react";
import type { AppDatabase } from "@/db/database";
import { type ItemSummary, listItems } from "@/db/repositories/items";
import { findWorksheet } from "@/db/repositories/worksheets";
import type { Worksheet } from "@/db/schema/worksheets";
import { useLiveQuery } from "@/shared/data/useLiveQuery";
import { useProfileId } from "@/shared/profiles/ProfileProvider";

export function useWorksheet(worksheetId: string | null): Worksheet | undefined {
	const profileId = useProfileId();
	const runQuery = useCallback(
		(database: AppDatabase) => (worksheetId ? findWorksheet(database, profileId, worksheetId) : undefined),
		[profileId, worksheetId],
	);
	return useLiveQuery(["worksheets"], runQuery);
}

/** The learner's opened files, newest first. */
export function useWorksheetItems(): ItemSummary[] {
	const profileId = useProfileId();
	const runQuery = useCallback(
		(database: AppDatabase) => listItems(database, profileId).filter(({ type }) => type === "worksheet"),
		[profileId],
	);
	return useLiveQuery(["worksheets"], runQuery);
}
