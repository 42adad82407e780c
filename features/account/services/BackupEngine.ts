import debounce from "lodash.debounce";
import { createStore } from "zustand/vanilla";
import { verifySignInCode } from "@/api/auth";
import { createApiClient } from "@/api/client";
import { dataVersions } from "@/db/dataChanges";
import { updateBackupAccount } from "@/db/repositories/backupAccounts";
import { discardPendingDeletions } from "@/db/repositories/backupQueue";
import type { PlatformServices } from "@/platform/PlatformServices";
import type { EngineState } from "../model/backupStatus";
import { trackSettingsChanges } from "./profileBackup";
import { type PassDependencies, runBackupPass } from "./runBackupPass";
import { deleteAccount, storeSession } from "./session";

const IDLE_DELAY_MS = 5000;
const RETRY_DELAY_MS = 60_000;
const INITIAL_STATE: EngineState = {
	transfer: null,
	isServerUnavailable: false,
	itemFailures: {},
	unrestoredCount: 0,
};

type EngineDependencies = PassDependencies & Pick<PlatformServices, "network" | "keyboard">;

/** Decides when one profile's backup passes run. Passes and account changes run one at a time. */
export class BackupEngine {
	readonly store = createStore<EngineState>(() => INITIAL_STATE);
	private isStarted = false;
	private isPassQueued = false;
	private lastTask: Promise<unknown> = Promise.resolve();
	private abortController = new AbortController();
	private readonly schedulePass = debounce(() => void this.runPass(), IDLE_DELAY_MS);
	private readonly scheduleRetry = debounce(() => void this.runPass(), RETRY_DELAY_MS);

	constructor(private readonly dependencies: EngineDependencies) {}

	/** Queues each change of settings, also while the engine is stopped. Returns the unsubscribe function. */
	trackSettings(): () => void {
		return trackSettingsChanges(this.dependencies, () => {
			if (this.isStarted) this.schedulePass();
		});
	}

	/** Runs a pass now, on reconnecting, and when writing pauses. The returned function stops and cancels them. */
	start(): () => void {
		const { network, keyboard } = this.dependencies;
		this.isStarted = true;
		this.abortController = new AbortController();
		const subscriptions = [
			dataVersions.subscribe((versions, previousVersions) => {
				if (versions.backup === previousVersions.backup) this.schedulePass();
			}),
			keyboard.subscribe(this.schedulePass),
			network.subscribe((isConnected) => {
				if (isConnected) void this.runPass();
			}),
		];
		return () => {
			for (const unsubscribe of subscriptions) unsubscribe();
			this.isStarted = false;
			this.schedulePass.cancel();
			this.scheduleRetry.cancel();
			this.abortController.abort();
		};
	}

	/** Resolves when a pass that began after this call has ended. It never rejects. */
	async runPass(): Promise<void> {
		if (!this.isPassQueued) {
			this.isPassQueued = true;
			this.lastTask = this.lastTask
				.then(() => this.runQueuedPass())
				.catch((error) => console.warn("A backup pass failed", error));
		}
		await this.lastTask;
	}

	/** Runs a pass that also sends the items that have failed. */
	retryAll(): Promise<void> {
		this.store.setState({ itemFailures: {}, isServerUnavailable: false });
		return this.runPass();
	}

	/** `email` is in the canonical form that `emailSchema` gives. */
	async signIn(email: string, code: string): Promise<void> {
		const token = await verifySignInCode(createApiClient(this.dependencies.apiUrl), email, code);
		await this.changeAccount(() => storeSession(this.dependencies, email, token));
	}

	signOut(): Promise<void> {
		const { database, profileId } = this.dependencies;
		return this.changeAccount(() =>
			updateBackupAccount(database, profileId, {
				sessionState: "signedOut",
				isEnabled: false,
				restoreState: null,
			}),
		);
	}

	deleteAccount(): Promise<void> {
		return this.changeAccount(() => deleteAccount(this.dependencies));
	}

	setEnabled(isEnabled: boolean): Promise<void> {
		const { database, profileId } = this.dependencies;
		return this.changeAccount(() => updateBackupAccount(database, profileId, { isEnabled }));
	}

	/** An item whose deletion has not reached the server is restored like any other. */
	startRestore(): Promise<void> {
		const { database, profileId } = this.dependencies;
		return this.changeAccount(() => {
			discardPendingDeletions(database, profileId);
			updateBackupAccount(database, profileId, { restoreState: "started" });
		});
	}

	/** Declines an offered restore, or stops one. Restored items stay. */
	cancelRestore(): Promise<void> {
		const { database, profileId } = this.dependencies;
		return this.changeAccount(() => updateBackupAccount(database, profileId, { restoreState: null }));
	}

	private async runQueuedPass(): Promise<void> {
		this.isPassQueued = false;
		const { signal } = this.abortController;
		if (!this.isStarted || signal.aborted || this.dependencies.isTyping()) return;
		await runBackupPass(this.dependencies, this.store, signal);
		if (this.isStarted && this.store.getState().isServerUnavailable) this.scheduleRetry();
	}

	/** Cancels the pass in progress and waits for its end, so that no pass spans two states of the account. */
	private changeAccount(applyChange: () => void | Promise<void>): Promise<void> {
		this.abortController.abort();
		const change = this.lastTask.then(applyChange).finally(() => {
			this.abortController = new AbortController();
			this.store.setState(INITIAL_STATE);
			void this.runPass();
		});
		// The caller handles a rejection of `change`.
		this.lastTask = change.catch(() => undefined);
		return change;
	}
}
