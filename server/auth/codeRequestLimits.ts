import { sql } from "drizzle-orm";
import { type Database, getExpiryTime } from "../db/database";
import { codeRequestCounters } from "../db/schema";
import { hashSha256 } from "../hashSha256";
import { ServiceError } from "../http/ServiceError";

export interface CodeRequester {
	email: string;
	ipAddress: string;
}

interface RequestLimit {
	scope: keyof CodeRequester;
	maxRequestCount: number;
	windowMinutes: number;
}

const REQUEST_LIMITS: RequestLimit[] = [
	// A whole school behind one address can sign in during one lesson.
	{ scope: "ipAddress", maxRequestCount: 2000, windowMinutes: 60 },
	{ scope: "email", maxRequestCount: 5, windowMinutes: 15 },
	// With 5 attempts a code, this allows 100 guesses a day at a million possible codes.
	{ scope: "email", maxRequestCount: 20, windowMinutes: 24 * 60 },
];

async function enforceLimit(
	database: Database,
	requester: CodeRequester,
	limit: RequestLimit,
): Promise<void> {
	const { keyHash, requestCount, expiresAt } = codeRequestCounters;
	const [counter] = await database
		.insert(codeRequestCounters)
		.values({
			keyHash: hashSha256(`${limit.scope}:${limit.windowMinutes}:${requester[limit.scope]}`),
			requestCount: 1,
			expiresAt: getExpiryTime(limit.windowMinutes),
		})
		.onConflictDoUpdate({
			target: keyHash,
			set: {
				requestCount: sql`case when ${expiresAt} > now() then ${requestCount} + 1 else 1 end`,
				expiresAt: sql`case when ${expiresAt} > now() then ${expiresAt} else excluded.expires_at end`,
			},
		})
		.returning({
			requestCount,
			remainingSeconds: sql<number>`ceil(extract(epoch from ${expiresAt} - now()))::int`,
		});
	if (counter && counter.requestCount > limit.maxRequestCount) {
		throw new ServiceError(
			"rateLimited",
			`At most ${limit.maxRequestCount} codes are sent per ${limit.scope} in ${limit.windowMinutes} minutes`,
			{ retryAfterSeconds: counter.remainingSeconds },
		);
	}
}

/** Counts one request for a code, and throws `rateLimited` at the first limit that it exceeds. */
export async function enforceCodeRequestLimits(database: Database, requester: CodeRequester): Promise<void> {
	for (const limit of REQUEST_LIMITS) await enforceLimit(database, requester, limit);
}
