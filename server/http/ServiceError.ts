import type { ServerErrorCode } from "../../api/contract/errors";

interface ServiceErrorOptions extends ErrorOptions {
	retryAfterSeconds?: number;
}

/** An expected failure. The error handler sends its code and message to the client. */
export class ServiceError extends Error {
	readonly code: ServerErrorCode;
	readonly retryAfterSeconds: number | undefined;

	constructor(code: ServerErrorCode, message: string, options?: ServiceErrorOptions) {
		super(message, options);
		this.name = "ServiceError";
		this.code = code;
		this.retryAfterSeconds = options?.retryAfterSeconds;
	}
}
