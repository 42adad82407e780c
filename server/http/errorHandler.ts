import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { ERROR_STATUSES } from "../../api/contract/errors";
import { isDatabaseOutage } from "../db/database";
import { sendPage } from "../website/html";
import { renderErrorPage } from "../website/pages/errorPage";
import { ServiceError } from "./ServiceError";

function describeValidationError({ validation = [], validationContext }: FastifyError): string {
	return validation
		.map((issue) => `${issue.instancePath.slice(1) || validationContext}: ${issue.message}`)
		.join("; ");
}

function convertToServiceError(error: FastifyError, request: FastifyRequest): ServiceError {
	if (error instanceof ServiceError) return error;
	if (isDatabaseOutage(error)) return new ServiceError("unavailable", "The database is unavailable");
	if (error.validation) return new ServiceError("invalidRequest", describeValidationError(error));
	if (error.statusCode === 413)
		return new ServiceError("itemTooLarge", `body must be at most ${request.routeOptions.bodyLimit} bytes`);
	if (error.statusCode === 429) return new ServiceError("rateLimited", error.message);
	if (error.statusCode && error.statusCode < 500) return new ServiceError("invalidRequest", error.message);
	return new ServiceError("serverError", "Internal server error");
}

/** Answers every failed request: with a page when a browser navigates, and otherwise with `{code, message}`. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
	const { code, message, retryAfterSeconds } = convertToServiceError(error, request);
	reply.status(ERROR_STATUSES[code]);
	if (reply.statusCode >= 500) request.log.error({ err: error }, message);
	if (retryAfterSeconds) reply.header("Retry-After", retryAfterSeconds);
	// Fastify closes the connection on an oversized body, so a client that is still sending would
	// receive a TCP reset instead of this response.
	if (code === "itemTooLarge") reply.removeHeader("Connection");
	if (request.headers.accept?.startsWith("text/html")) return sendPage(reply, renderErrorPage(code));
	return reply.send({ code, message });
}

export function handleNotFound(): never {
	throw new ServiceError("notFound", "No route matches this method and path");
}
