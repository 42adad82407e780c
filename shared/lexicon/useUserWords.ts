import { useCallback } from "react";
import type { AppDatabase } from "@/db/database";
import { listUserWords } from "@/db/repositories/userWords";
import { useLiveQuery } from "../data/useLiveQuery";
import { useProfileId } from "../profiles/ProfileProvider";
import { useAllowedTools } from "../tools/AllowedToolsContext";

/** The learner's "My words", in alphabetical order. The list is empty during an exam. */
export function useUserWords(): readonly string[] {
	const profileId = useProfileId();
	const { isUnrestricted } = useAllowedTools();
	const queryWords = useCallback(
		(database: AppDatabase) => (isUnrestricted ? listUserWords(database, profileId) : []),
		[profileId, isUnrestricted],
	);
	return useLiveQuery(["userWords"], queryWords);
}
