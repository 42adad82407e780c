import { randomBytes, randomInt, timingSafeEqual } from "node:crypto";
import { normalizeIP } from "@fastify/rate-limit";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from "../../api/contract/auth";
import { type Database, getExpiryTime } from "../db/database";
import { signInCodes } from "../db/schema";
import type { CodeMailer } from "./codeMailer";
import { enforceCodeRequestLimits } from "./codeRequestLimits";
import { hashCode } from "./hashCode";

const MAX_ATTEMPT_COUNT = 5;
const SALT_BYTES = 16;

/** Proves that a user receives mail at an address. It never reads accounts, so it cannot reveal who has one. */
export class SignInCodeService {
	private readonly database: Database;
	private readonly mailer: CodeMailer;

	constructor(database: Database, mailer: CodeMailer) {
		this.database = database;
		this.mailer = mailer;
	}

	/** Mails a new code, which replaces any earlier code for `email`. */
	async sendCode(email: string, ipAddress: string): Promise<void> {
		await enforceCodeRequestLimits(this.database, { email, ipAddress: normalizeIP(ipAddress) });
		const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
		const salt = randomBytes(SALT_BYTES);
		const values = {
			salt,
			codeHash: await hashCode(code, salt),
			attemptCount: 0,
			expiresAt: getExpiryTime(SIGN_IN_CODE_LIFETIME_MINUTES),
		};
		await this.database
			.insert(signInCodes)
			.values({ email, ...values })
			.onConflictDoUpdate({ target: signInCodes.email, set: values });
		await this.mailer.sendCode(email, code);
	}

	/** Returns true at most once for a code, however many processes receive it together. */
	async redeemCode(email: string, code: string): Promise<boolean> {
		// One statement checks and counts the attempt before the comparison, so concurrent guesses cannot exceed the limit.
		const [stored] = await this.database
			.update(signInCodes)
			.set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
			.where(
				and(
					eq(signInCodes.email, email),
					lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
					gt(signInCodes.expiresAt, sql`now()`),
				),
			)
			.returning();
		if (!stored || !timingSafeEqual(await hashCode(code, stored.salt), stored.codeHash)) return false;
		const { rowCount } = await this.database
			.delete(signInCodes)
			.where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, stored.codeHash)));
		return rowCount === 1;
	}
}
