import type { ServerErrorCode } from "./contract/errors";

export type ApiErrorCode = ServerErrorCode | "unreachable" | "timeout" | "cancelled" | "invalidResponse";

/** The only error that a request function rejects with. */
export class ApiError extends Error {
	readonly code: ApiErrorCode;

	constructor(code: ApiErrorCode, message: string) {
		super(message);
		this.name = "ApiError";
		this.code = code;
	}
}

/** Returns null for an error that no request caused. */
export function getApiErrorCode(error: unknown): ApiErrorCode | null {
	return error instanceof ApiError ? error.code : null;
}
