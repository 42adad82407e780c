import { ApiError, getApiErrorCode } from "@/api/ApiError";
import { createSessionClient, deleteServerAccount, revokeSession } from "@/api/auth";
import type { ApiClient } from "@/api/client";
import {
	deleteBackupAccount,
	findBackupAccount,
	replaceBackupAccount,
	updateBackupAccount,
} from "@/db/repositories/backupAccounts";
import { discardPendingDeletions } from "@/db/repositories/backupQueue";
import type { PlatformServices } from "@/platform/PlatformServices";
import { getSessionTokenKey } from "@/shared/profiles/getSessionTokenKey";

interface SessionDependencies extends Pick<PlatformServices, "apiUrl" | "database" | "secureStore"> {
	profileId: string;
}

/** Rejects with "unauthorized" when the token is missing, as it is after a device transfer. */
export async function openSessionClient(
	{ apiUrl, secureStore, profileId }: SessionDependencies,
	signal?: AbortSignal,
): Promise<ApiClient> {
	const token = await secureStore.getSecret(getSessionTokenKey(profileId));
	if (!token) throw new ApiError("unauthorized", `No session token is stored for profileId ${profileId}`);
	return createSessionClient(apiUrl, token, signal);
}

/** The queue and its ETags are kept only for the account that they belong to. */
export async function storeSession(
	{ database, secureStore, profileId }: SessionDependencies,
	email: string,
	token: string,
): Promise<void> {
	// In this order, an interruption never leaves one account's token beside another's queue.
	await secureStore.deleteSecret(getSessionTokenKey(profileId));
	const account = findBackupAccount(database, profileId);
	if (account?.email === email) {
		// Clearing work from a signed-out device must not delete its backup.
		if (account.sessionState === "signedOut") discardPendingDeletions(database, profileId);
		updateBackupAccount(database, profileId, {
			sessionState: "active",
			needsComparison: true,
			reportedProblem: null,
		});
	} else replaceBackupAccount(database, profileId, email);
	await secureStore.setSecret(getSessionTokenKey(profileId), token);
}

/** Completes a sign-out. The token is kept until the server has revoked it, so an offline sign-out is retried. */
export async function revokeStoredToken(
	dependencies: SessionDependencies,
	signal: AbortSignal,
): Promise<void> {
	try {
		await revokeSession(await openSessionClient(dependencies, signal));
	} catch (error) {
		if (getApiErrorCode(error) !== "unauthorized") throw error;
	}
	await dependencies.secureStore.deleteSecret(getSessionTokenKey(dependencies.profileId));
}

/** Deletes the account on the server, then its token and queue. Local work stays. */
export async function deleteAccount(dependencies: SessionDependencies): Promise<void> {
	const { database, secureStore, profileId } = dependencies;
	try {
		await deleteServerAccount(await openSessionClient(dependencies));
	} catch (error) {
		if (getApiErrorCode(error) === "unauthorized")
			updateBackupAccount(database, profileId, { sessionState: "expired" });
		throw error;
	}
	deleteBackupAccount(database, profileId);
	await secureStore.deleteSecret(getSessionTokenKey(profileId));
}
