import { useEffect } from "react";
import { updateExamSession } from "@/db/repositories/examSessions";
import type { ExamSession } from "@/db/schema/examSessions";
import { usePlatform } from "@/platform/PlatformContext";
import { useAdultGate } from "@/shared/adultPin/useAdultGate";
import { applyStorageChange } from "@/shared/data/applyStorageChange";
import { endExam } from "../services/examLifecycle";

/**
 * Returns a function that asks for the adult PIN and ends the exam. A use of the recovery code is recorded
 * even when the dialog is then cancelled. The exam stays active if `saveScript` resolves to false.
 */
export function useExamEnd(
	examSession: ExamSession,
	saveScript: () => Promise<boolean>,
): () => Promise<void> {
	const { database } = usePlatform();
	const { pinService, requestAdultAccess } = useAdultGate();
	const { id } = examSession;

	useEffect(
		() =>
			pinService.store.subscribe(({ recoveryCodeUsedAt }, previousState) => {
				if (recoveryCodeUsedAt !== previousState.recoveryCodeUsedAt)
					void applyStorageChange(() => updateExamSession(database, id, { recoveryCodeUsedAt }));
			}),
		[pinService, database, id],
	);

	return async () => {
		if (!(await requestAdultAccess("examEnd"))) return;
		await applyStorageChange(async () => {
			if (!(await saveScript())) throw new Error(`Failed to save the script of examSessionId ${id}`);
			endExam(database, examSession);
		});
	};
}
