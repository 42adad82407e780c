import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request as createRequest } from "node:http";

export function createUniqueEmail() {
	return `${randomUUID()}@example.com`;
}

/** Returns the status beside the fields of the JSON body. */
export async function readFailure(response) {
	return { status: response.status, ...(await response.json()) };
}

export function getSortedStatuses(responses) {
	return responses.map((response) => response.status).sort();
}

/** Resolves once the server has begun to handle a PUT of `byteCount` bytes. The caller writes the body. */
export async function beginUpload(url, token, byteCount) {
	const upload = createRequest(url, {
		method: "PUT",
		headers: {
			Authorization: `Bearer ${token}`,
			"Content-Type": "application/octet-stream",
			"Content-Length": byteCount,
			Expect: "100-continue",
		},
	});
	await once(upload, "continue");
	return upload;
}
