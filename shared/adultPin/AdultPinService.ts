import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { PlatformServices } from "@/platform/PlatformServices";
import { formatRecoveryCode, normaliseRecoveryCode, RECOVERY_CODE_LENGTH } from "./recoveryCode";

const STORAGE_KEY = "adultPin";
const MAX_FAILED_ATTEMPTS = 5;
const LOCKOUT_DURATION_MS = 60_000;

const stateSchema = z.object({
	credentials: z
		.object({ salt: z.string(), pinHash: z.string(), recoveryCodeHash: z.string() })
		.nullable()
		.default(null),
	failedAttemptCount: z.number().default(0),
	lockoutExpiresAt: z.number().default(0),
	isSettingsLocked: z.boolean().default(false),
	/** The last time that a correct recovery code was entered, for an exam's cover sheet. */
	recoveryCodeUsedAt: z.number().nullable().default(null),
});

export type AdultPinState = z.infer<typeof stateSchema>;

/** The device's adult PIN, its recovery code and the lockout that they share. */
export class AdultPinService {
	readonly store: StoreApi<AdultPinState>;

	constructor(
		private readonly services: Pick<PlatformServices, "keyValueStore" | "cryptography" | "createId">,
	) {
		const { keyValueStore } = services;
		this.store = createStore(() =>
			stateSchema.parse(JSON.parse(keyValueStore.getString(STORAGE_KEY) ?? "{}")),
		);
		this.store.subscribe((state) => keyValueStore.set(STORAGE_KEY, JSON.stringify(state)));
	}

	hasPin(): boolean {
		return this.store.getState().credentials !== null;
	}

	/** Replaces the PIN and the recovery code. Resolves to the new code, which is stored only as a hash. */
	async setPin(pin: string): Promise<string> {
		const salt = this.services.createId();
		const recoveryCode = formatRecoveryCode(this.services.cryptography.getRandomBytes(RECOVERY_CODE_LENGTH));
		const pinHash = await this.hashSecret(salt, pin);
		const recoveryCodeHash = await this.hashSecret(salt, normaliseRecoveryCode(recoveryCode));
		this.store.setState({ credentials: { salt, pinHash, recoveryCodeHash } });
		return recoveryCode;
	}

	removePin(): void {
		this.store.setState({ credentials: null, isSettingsLocked: false });
	}

	verifyPin(pin: string): Promise<boolean> {
		return this.verifySecret(pin, "pinHash");
	}

	async verifyRecoveryCode(code: string): Promise<boolean> {
		const isCorrect = await this.verifySecret(normaliseRecoveryCode(code), "recoveryCodeHash");
		if (isCorrect) this.store.setState({ recoveryCodeUsedAt: Date.now() });
		return isCorrect;
	}

	/** Returns the seconds until entry unlocks, or 0. */
	getLockoutSeconds(): number {
		const now = Date.now();
		// A clock that was set back must not lengthen the lockout.
		if (this.store.getState().lockoutExpiresAt > now + LOCKOUT_DURATION_MS)
			this.store.setState({ lockoutExpiresAt: now + LOCKOUT_DURATION_MS });
		return Math.max(0, Math.ceil((this.store.getState().lockoutExpiresAt - now) / 1000));
	}

	private async verifySecret(secret: string, hashName: "pinHash" | "recoveryCodeHash"): Promise<boolean> {
		const { credentials } = this.store.getState();
		if (!credentials) return false;
		const isCorrect = (await this.hashSecret(credentials.salt, secret)) === credentials[hashName];
		if (this.getLockoutSeconds() > 0) return false;
		const failedAttemptCount = isCorrect ? 0 : this.store.getState().failedAttemptCount + 1;
		if (failedAttemptCount < MAX_FAILED_ATTEMPTS) this.store.setState({ failedAttemptCount });
		else this.store.setState({ failedAttemptCount: 0, lockoutExpiresAt: Date.now() + LOCKOUT_DURATION_MS });
		return isCorrect;
	}

	private hashSecret(salt: string, secret: string): Promise<string> {
		return this.services.cryptography.computeSha256(`${salt}:${secret}`);
	}
}
