import type { ExamExit } from "@/db/schema/examSessions";

/** Adds nothing while an exit is open, because the system reports one exit as several events. */
export function openExit(exits: ExamExit[], leftAt: number): ExamExit[] {
	return exits.at(-1)?.returnedAt === null
		? exits
		: [...exits, { leftAt, returnedAt: null, isRestart: false }];
}

export function closeExit(exits: ExamExit[], returnedAt: number, isRestart = false): ExamExit[] {
	return exits.map((exit) => (exit.returnedAt === null ? { ...exit, returnedAt, isRestart } : exit));
}

/** A crash opens no exit, so one is added from `lastRunningAt`. */
export function addRestart(exits: ExamExit[], lastRunningAt: number, restartedAt: number): ExamExit[] {
	return closeExit(openExit(exits, lastRunningAt), restartedAt, true);
}
