import type { ExamSession, ExamTools } from "@/db/schema/examSessions";

export interface AllowedTools extends ExamTools {
	/** False during an exam, which turns off voice notes, "My words", word meanings, files, sharing, resources and editing bars. */
	isUnrestricted: boolean;
	/** The only bars that may open, or null for all of the learner's bars. */
	allowedBarIds: readonly string[] | null;
}

const ALL_TOOLS: AllowedTools = {
	speech: true,
	prediction: true,
	spell: true,
	vocab: true,
	dictation: true,
	isUnrestricted: true,
	allowedBarIds: null,
};

export function getAllowedTools(
	examSession: Pick<ExamSession, "state" | "allowed" | "allowedBarIds"> | null,
): AllowedTools {
	if (examSession?.state !== "active") return ALL_TOOLS;
	return { ...examSession.allowed, isUnrestricted: false, allowedBarIds: examSession.allowedBarIds };
}
