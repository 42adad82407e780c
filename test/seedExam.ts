import { findActiveExamSession } from "@/db/repositories/examSessions";
import { createDefaultSetup } from "@/features/exam/model/examSetup";
import { startExam } from "@/features/exam/services/examLifecycle";
import { PROFILE_ID } from "./createFakeStorage";

export const CANDIDATE = {
	name: "Learner A",
	candidateNumber: "0412",
	centreNumber: "58231",
	paper: "Geography 1",
};

/** Starts an exam and resolves to its session. `allowed` overrides the default switches. */
export async function seedExam(storage, { allowed, ...changes } = {}) {
	const setup = createDefaultSetup("", null);
	await startExam(storage, PROFILE_ID, { ...setup, ...changes, allowed: { ...setup.allowed, ...allowed } });
	return findActiveExamSession(storage.database, PROFILE_ID);
}
