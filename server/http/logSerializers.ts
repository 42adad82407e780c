import type { FastifyRequest } from "fastify";

function findRootCause(error: Error): Error {
	return error.cause instanceof Error ? findRootCause(error.cause) : error;
}

/** Keeps personal data out of the log. */
export const logSerializers = {
	/** Omits the client's address, the headers and the query string, which holds what a user searched for. */
	req: (request: FastifyRequest): { method: string; url: string | undefined } => ({
		method: request.method,
		url: request.url.split("?")[0],
	}),
	/** Logs only the root cause, because drizzle's wrapper quotes the query's parameters. */
	err: (error: Error): { type: string; message: string; stack: string } => {
		const { name, message, stack = "" } = findRootCause(error);
		return { type: name, message, stack };
	},
};
