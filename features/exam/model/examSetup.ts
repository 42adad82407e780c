import type { CandidateDetails, ExamSession, ExamTools } from "@/db/schema/examSessions";

/** `worksheetId` is the Library's file, of which the exam gets a copy. */
export type ExamSetup = Pick<ExamSession, "allowed" | "allowedBarIds" | "candidate" | "worksheetId">;

export const TOOL_NAMES: readonly (keyof ExamTools)[] = [
	"speech",
	"prediction",
	"spell",
	"vocab",
	"dictation",
];

export const CANDIDATE_FIELDS: readonly (keyof CandidateDetails)[] = [
	"name",
	"candidateNumber",
	"centreNumber",
	"paper",
];

/** Together these fit the three lines of a page header. */
export const MAX_CANDIDATE_LENGTHS: Record<keyof CandidateDetails, number> = {
	name: 60,
	candidateNumber: 16,
	centreNumber: 16,
	paper: 50,
};

export function createDefaultSetup(candidateName: string, worksheetId: string | null): ExamSetup {
	return {
		allowed: { speech: true, prediction: false, spell: false, vocab: false, dictation: false },
		allowedBarIds: [],
		candidate: { name: candidateName, candidateNumber: "", centreNumber: "", paper: "" },
		worksheetId,
	};
}

/** Trims the candidate details, and allows vocabulary bars only when the switch is on and a bar is selected. */
export function normaliseSetup(setup: ExamSetup): ExamSetup {
	const allowedBarIds = setup.allowed.vocab ? setup.allowedBarIds : [];
	const candidate = { ...setup.candidate };
	for (const field of CANDIDATE_FIELDS) candidate[field] = candidate[field].trim();
	return {
		...setup,
		allowed: { ...setup.allowed, vocab: allowedBarIds.length > 0 },
		allowedBarIds,
		candidate,
	};
}
