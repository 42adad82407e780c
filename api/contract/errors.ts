import { z } from "zod";

/** The HTTP status of each error code that the server sends. */
export const ERROR_STATUSES = {
	invalidRequest: 400,
	invalidCode: 401,
	unauthorized: 401,
	notFound: 404,
	preconditionFailed: 412,
	itemTooLarge: 413,
	quotaExceeded: 413,
	rateLimited: 429,
	serverError: 500,
	unavailable: 503,
} as const;

export type ServerErrorCode = keyof typeof ERROR_STATUSES;

/** The body of every API error. `message` is for developers and is never shown to users. */
export const errorResponseSchema = z.object({
	code: z.enum(Object.keys(ERROR_STATUSES) as ServerErrorCode[]),
	message: z.string(),
});
