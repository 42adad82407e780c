import { type ApiClient, createApiClient, parseResponse } from "./client";
import { sessionSchema } from "./contract/auth";

/** Creates a client that sends `token` with each request. `signal` cancels all of its requests. */
export function createSessionClient(apiUrl: string, token: string, signal?: AbortSignal): ApiClient {
	const client = createApiClient(apiUrl);
	client.defaults.headers.common.Authorization = `Bearer ${token}`;
	client.defaults.signal = signal;
	return client;
}

export async function requestSignInCode(client: ApiClient, email: string): Promise<void> {
	await client.post("/auth/request", { email });
}

/** Returns a session token. */
export async function verifySignInCode(client: ApiClient, email: string, code: string): Promise<string> {
	return parseResponse(sessionSchema, await client.post("/auth/verify", { email, code })).token;
}

export async function revokeSession(client: ApiClient): Promise<void> {
	await client.delete("/auth/session");
}

export async function deleteServerAccount(client: ApiClient): Promise<void> {
	await client.delete("/account");
}
