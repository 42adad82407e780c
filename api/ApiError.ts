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
