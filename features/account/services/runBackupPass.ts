import type { StoreApi } from "zustand/vanilla";
import { getApiErrorCode } from "@/api/ApiError";
import { findBackupAccount, updateBackupAccount } from "@/db/repositories/backupAccounts";
import type { BackupAccount } from "@/db/schema/backup";
import type { PlatformServices } from "@/platform/PlatformServices";
import type { EngineState } from "../model/backupStatus";
import type { BackupPass } from "./BackupPass";
import { compareWithServer, restoreBackup } from "./restoreBackup";
import { openSessionClient, revokeStoredToken } from "./session";
import { uploadQueue } from "./uploadQueue";

export interface PassDependencies
	extends Omit<BackupPass, "client">,
		Pick<PlatformServices, "apiUrl" | "secureStore"> {}

type StateStore = StoreApi<EngineState>;

/** Tells the learner about a problem once, until it has ended. Null ends it. */
function reportProblem(
	{ database, profileId, showNotice }: Omit<BackupPass, "client">,
	problem: BackupAccount["reportedProblem"],
): void {
	if (findBackupAccount(database, profileId)?.reportedProblem === problem) return;
	updateBackupAccount(database, profileId, { reportedProblem: problem });
	if (problem) showNotice(problem);
}

async function runComparison(pass: BackupPass, account: BackupAccount): Promise<void> {
	const hasUnseenItems = await compareWithServer(pass);
	const restoreState = hasUnseenItems ? (account.restoreState ?? "offered") : null;
	updateBackupAccount(pass.database, pass.profileId, { needsComparison: false, restoreState });
}

async function runRestore(pass: BackupPass, store: StateStore): Promise<void> {
	const counts = await restoreBackup(pass, (doneCount, totalCount) =>
		store.setState({ transfer: { direction: "restoring", doneCount, totalCount } }),
	);
	store.setState({ unrestoredCount: counts.failed });
	if (counts.deferred > 0) return;
	updateBackupAccount(pass.database, pass.profileId, { restoreState: null });
	pass.showNotice(counts.failed === 0 ? "restored" : "restoreIncomplete");
}

async function runUpload(pass: BackupPass, store: StateStore): Promise<void> {
	const itemFailures = await uploadQueue(pass, store.getState().itemFailures, (doneCount, totalCount) =>
		store.setState({ transfer: { direction: "uploading", doneCount, totalCount } }),
	);
	store.setState({ itemFailures });
	// A pass that typing cut short does not show that the problem has ended.
	if (!pass.isTyping()) reportProblem(pass, Object.keys(itemFailures).length > 0 ? "itemFailed" : null);
}

/** Does whatever the account's stored state asks for. With nothing to do, it makes no request. */
export async function runBackupPass(
	dependencies: PassDependencies,
	store: StateStore,
	signal: AbortSignal,
): Promise<void> {
	const { database, profileId } = dependencies;
	const account = findBackupAccount(database, profileId);
	if (!account || account.sessionState === "expired") return;
	try {
		if (account.sessionState === "signedOut") await revokeStoredToken(dependencies, signal);
		else {
			const pass = { ...dependencies, client: await openSessionClient(dependencies, signal) };
			if (account.needsComparison) await runComparison(pass, account);
			if (account.restoreState === "started") await runRestore(pass, store);
			if (account.isEnabled) await runUpload(pass, store);
		}
		store.setState({ isServerUnavailable: false });
	} catch (error) {
		const code = getApiErrorCode(error);
		if (code === null) throw error;
		if (code === "unauthorized") {
			updateBackupAccount(database, profileId, { sessionState: "expired" });
			reportProblem(dependencies, "sessionExpired");
		} else if (code !== "cancelled") {
			store.setState({ isServerUnavailable: true });
			if (account.isEnabled) reportProblem(dependencies, "uploadFailed");
		}
	} finally {
		store.setState({ transfer: null });
	}
}
