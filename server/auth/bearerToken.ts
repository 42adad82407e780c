import type { FastifyRequest } from "fastify";
import { ServiceError } from "../http/ServiceError";

export function readBearerToken(request: FastifyRequest): string {
	const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
	if (!token) throw new ServiceError("unauthorized", "The Authorization header must hold a bearer token");
	return token;
}
