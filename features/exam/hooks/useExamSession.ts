import { useCallback } from "react";
import { findActiveExamSession, findExamSession } from "@/db/repositories/examSessions";
import type { ExamSession } from "@/db/schema/examSessions";
import { useLiveQuery } from "@/shared/data/useLiveQuery";
import { useProfileId } from "@/shared/profiles/ProfileProvider";
import { type ExamScript, loadExamScript } from "../services/examScript";

export function useActiveExamSession(): ExamSession | undefined {
	const profileId = useProfileId();
	return useLiveQuery(
		["examSessions"],
		useCallback((database) => findActiveExamSession(database, profileId), [profileId]),
	);
}

/** Returns the session whose script is `documentId`. */
export function useExamSession(documentId: string): ExamSession | undefined {
	const profileId = useProfileId();
	return useLiveQuery(
		["examSessions"],
		useCallback((database) => findExamSession(database, profileId, documentId), [profileId, documentId]),
	);
}

/** `documentId` must belong to an ended session, which never changes. */
export function useExamScript(documentId: string): ExamScript {
	const profileId = useProfileId();
	return useLiveQuery(
		[],
		useCallback((database) => loadExamScript(database, profileId, documentId), [profileId, documentId]),
	);
}
