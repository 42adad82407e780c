import cors from "@fastify/cors";
import etag from "@fastify/etag";
import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";
import { type FastifyInstance, fastify } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import type { AccountService } from "./auth/AccountService";
import { authRoutes } from "./auth/authRoutes";
import type { SignInCodeService } from "./auth/SignInCodeService";
import type { BackupService } from "./backup/BackupService";
import { backupRoutes } from "./backup/backupRoutes";
import type { Config } from "./config";
import type { Database } from "./db/database";
import { healthRoutes } from "./health/healthRoutes";
import { handleError, handleNotFound } from "./http/errorHandler";
import { logSerializers } from "./http/logSerializers";
import { CORS_OPTIONS, HELMET_OPTIONS } from "./http/securityHeaders";
import type { LibraryService } from "./library/LibraryService";
import { libraryRoutes } from "./library/libraryRoutes";
import type { PictureService } from "./pictures/PictureService";
import { pictureRoutes } from "./pictures/pictureRoutes";
import { accountDeletionRoutes } from "./website/accountDeletionRoutes";
import { assetRoutes } from "./website/assetRoutes";
import { libraryPageRoutes } from "./website/libraryPageRoutes";

/** Long enough to receive the largest backup item at 50 kB/s. */
const REQUEST_TIMEOUT_MS = 11 * 60_000;
const DEFAULT_BODY_LIMIT_BYTES = 4096;
/** Above every schema's limit, so that validation names an overlong parameter. */
const MAX_PATH_PARAMETER_LENGTH = 1000;

interface Services {
	database: Database;
	accounts: AccountService;
	backups: BackupService;
	library: LibraryService;
	pictures: PictureService;
	signInCodes: SignInCodeService;
}

export async function createApp(config: Config, services: Services): Promise<FastifyInstance> {
	const app = fastify({
		logger: { level: config.LOG_LEVEL, serializers: logSerializers },
		trustProxy: config.TRUSTED_PROXIES,
		requestTimeout: REQUEST_TIMEOUT_MS,
		bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
		routerOptions: { maxParamLength: MAX_PATH_PARAMETER_LENGTH },
		frameworkErrors: handleError,
	});
	app.setValidatorCompiler(validatorCompiler);
	app.setSerializerCompiler(serializerCompiler);
	app.setErrorHandler(handleError);
	app.setNotFoundHandler(handleNotFound);

	await app.register(helmet, HELMET_OPTIONS);
	await app.register(cors, CORS_OPTIONS);
	await app.register(rateLimit, { global: false, max: config.RATE_LIMIT_PER_MINUTE, timeWindow: "1 minute" });
	app.addHook("onRequest", app.rateLimit());
	// Without this, a request that finishes during shutdown would hold the server open by keep-alive.
	app.addHook("onSend", async (_request, reply) => {
		if (!app.server.listening) reply.header("Connection", "close");
	});

	await app.register(async (cacheableScope) => {
		await cacheableScope.register(etag);
		await cacheableScope.register(libraryRoutes, services);
		await cacheableScope.register(pictureRoutes, services);
		await cacheableScope.register(libraryPageRoutes, { ...services, publicUrl: config.PUBLIC_URL });
		await cacheableScope.register(assetRoutes);
	});
	await app.register(async (uncachedScope) => {
		uncachedScope.addHook("onRequest", async (_request, reply) => {
			reply.header("Cache-Control", "no-store");
		});
		await uncachedScope.register(healthRoutes, services);
		await uncachedScope.register(authRoutes, services);
		await uncachedScope.register(backupRoutes, services);
		await uncachedScope.register(accountDeletionRoutes, services);
	});
	return app;
}
