import type { AppDatabase } from "@/db/database";
import { findActiveExamSession, updateExamSession } from "@/db/repositories/examSessions";
import type { ExamExit, ExamSession } from "@/db/schema/examSessions";
import type { PlatformServices } from "@/platform/PlatformServices";
import { addRestart, closeExit, openExit } from "../model/exits";

type ExitServices = Pick<PlatformServices, "database" | "keyValueStore" | "foreground">;

// The heartbeat dates a crash, which sends no event.
const HEARTBEAT_KEY = "examHeartbeatAt";
const HEARTBEAT_INTERVAL_MS = 5000;

/** A failed write must not throw, because it would close the exam at every launch. */
function updateExits(
	database: AppDatabase,
	profileId: string,
	getExits: (examSession: ExamSession) => ExamExit[],
): void {
	const examSession = findActiveExamSession(database, profileId);
	if (!examSession) return;
	try {
		updateExamSession(database, examSession.id, { exits: getExits(examSession) });
	} catch (error) {
		console.warn(`Failed to write the exits of examSessionId ${examSession.id}`, error);
	}
}

/** Call it at launch. It does nothing unless an exam is active. */
export function recordRestart({ database, keyValueStore }: ExitServices, profileId: string): void {
	const heartbeatAt = Number(keyValueStore.getString(HEARTBEAT_KEY) ?? 0);
	updateExits(database, profileId, ({ exits, startedAt }) => {
		const lastRunningAt = Math.max(heartbeatAt, exits.at(-1)?.returnedAt ?? startedAt ?? 0);
		return addRestart(exits, lastRunningAt, Date.now());
	});
}

/** Records each period outside the foreground in the active session, until the returned function is called. */
export function startExitRecording(
	{ database, keyValueStore, foreground }: ExitServices,
	profileId: string,
): () => void {
	const heartbeatTimer = setInterval(
		() => keyValueStore.set(HEARTBEAT_KEY, String(Date.now())),
		HEARTBEAT_INTERVAL_MS,
	);
	const unsubscribe = foreground.subscribe((isForeground) =>
		updateExits(database, profileId, ({ exits }) =>
			isForeground ? closeExit(exits, Date.now()) : openExit(exits, Date.now()),
		),
	);
	return () => {
		clearInterval(heartbeatTimer);
		unsubscribe();
	};
}
