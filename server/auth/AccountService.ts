import { randomBytes } from "node:crypto";
import { and, eq, gt, sql } from "drizzle-orm";
import { type Database, getExpiryTime, runTransaction } from "../db/database";
import { accounts, sessions, signInCodes } from "../db/schema";
import { hashSha256 } from "../hashSha256";
import { ServiceError } from "../http/ServiceError";

const SESSION_LIFETIME_MINUTES = 180 * 24 * 60;
const TOKEN_BYTES = 32;

export interface Account {
	id: string;
	email: string;
}

export class AccountService {
	private readonly database: Database;

	constructor(database: Database) {
		this.database = database;
	}

	/** Returns a new session token for a verified `email`, creating its account on the first sign-in. */
	async createSession(email: string): Promise<string> {
		const token = randomBytes(TOKEN_BYTES).toString("base64url");
		await this.database.insert(accounts).values({ email }).onConflictDoNothing();
		await this.database.insert(sessions).values({
			tokenHash: hashSha256(token),
			accountId: sql`(select ${accounts.id} from ${accounts} where ${accounts.email} = ${email})`,
			expiresAt: getExpiryTime(SESSION_LIFETIME_MINUTES),
		});
		return token;
	}

	async authenticateToken(token: string): Promise<Account> {
		const [account] = await this.database
			.select({ id: accounts.id, email: accounts.email })
			.from(sessions)
			.innerJoin(accounts, eq(accounts.id, sessions.accountId))
			.where(and(eq(sessions.tokenHash, hashSha256(token)), gt(sessions.expiresAt, sql`now()`)));
		if (!account) throw new ServiceError("unauthorized", "The bearer token is unknown, expired or revoked");
		return account;
	}

	async revokeSession(token: string): Promise<void> {
		await this.database.delete(sessions).where(eq(sessions.tokenHash, hashSha256(token)));
	}

	/** Deletes the account, if there is one. Its sessions and backup items follow by cascade. */
	async deleteAccount(email: string): Promise<void> {
		await runTransaction(this.database, async (transaction) => {
			await transaction.delete(accounts).where(eq(accounts.email, email));
			await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
		});
	}
}
