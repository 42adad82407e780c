import axios, { AxiosError, type AxiosInstance, type AxiosResponse } from "axios";
import type { z } from "zod";
import { ApiError, type ApiErrorCode } from "./ApiError";
import { errorResponseSchema } from "./contract/errors";

const REQUEST_TIMEOUT_MS = 10_000;

/** Applies when the body names no code: a proxy's error page, or an error read as bytes. */
const ERROR_CODES_BY_STATUS: Record<number, ApiErrorCode> = {
	401: "unauthorized",
	404: "notFound",
	412: "preconditionFailed",
	413: "itemTooLarge",
	429: "rateLimited",
	503: "unavailable",
};

const ERROR_CODES_BY_AXIOS_CODE: Record<string, ApiErrorCode> = {
	[AxiosError.ETIMEDOUT]: "timeout",
	[AxiosError.ERR_CANCELED]: "cancelled",
};

export type ApiClient = AxiosInstance;

function convertErrorResponse({ data, status }: AxiosResponse): ApiError {
	const body = errorResponseSchema.safeParse(data);
	if (body.success) return new ApiError(body.data.code, body.data.message);
	return new ApiError(ERROR_CODES_BY_STATUS[status] ?? "serverError", `Request failed with status ${status}`);
}

function convertAxiosError(error: AxiosError): ApiError {
	if (error.response && error.response.status >= 300) return convertErrorResponse(error.response);
	return new ApiError(ERROR_CODES_BY_AXIOS_CODE[error.code ?? ""] ?? "unreachable", error.message);
}

/** Creates a client whose requests go only to `apiUrl` and reject with an ApiError. */
export function createApiClient(apiUrl: string): ApiClient {
	const client = axios.create({
		baseURL: apiUrl,
		allowAbsoluteUrls: false,
		timeout: REQUEST_TIMEOUT_MS,
		transitional: { clarifyTimeoutError: true },
	});
	client.interceptors.response.use(undefined, (error) => Promise.reject(convertAxiosError(error)));
	return client;
}

/** Validates a response body, which a captive portal or a faulty server may have replaced. */
export function parseResponse<Body>(schema: z.ZodType<Body>, response: AxiosResponse): Body {
	const body = schema.safeParse(response.data);
	if (!body.success) throw new ApiError("invalidResponse", body.error.message);
	return body.data;
}
