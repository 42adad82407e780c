import type { FastifyRequest } from "fastify";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import {
	BACKUP_CONTENT_TYPE,
	backupEntrySchema,
	backupKeySchema,
	MAX_BACKUP_ITEM_BYTES,
} from "../../api/contract/backup";
import type { AccountService } from "../auth/AccountService";
import { readBearerToken } from "../auth/bearerToken";
import type { BackupService } from "./BackupService";

const ITEM_PATH = "/backup/:kind/:id";
const listQuerySchema = z.object({ prefix: backupKeySchema.shape.id.optional() });
const bytesSchema = z.custom<Buffer>(Buffer.isBuffer, `must be sent as ${BACKUP_CONTENT_TYPE}`);

interface BackupServices {
	accounts: AccountService;
	backups: BackupService;
}

function getAccountId(request: FastifyRequest): string {
	return request.getDecorator<string>("accountId");
}

export const backupRoutes: FastifyPluginAsyncZod<BackupServices> = async (app, { accounts, backups }) => {
	app.removeAllContentTypeParsers();
	app.addContentTypeParser(BACKUP_CONTENT_TYPE, { parseAs: "buffer" }, (_request, body, done) =>
		done(null, body),
	);

	// Authentication precedes parsing, so an anonymous client cannot make the server buffer a body.
	app.decorateRequest("accountId", "");
	app.addHook("onRequest", async (request) => {
		const account = await accounts.authenticateToken(readBearerToken(request));
		request.setDecorator("accountId", account.id);
	});

	app.get("/backup", { schema: { querystring: listQuerySchema } }, (request) =>
		backups.listItems(getAccountId(request), request.query.prefix),
	);

	app.get(ITEM_PATH, { schema: { params: backupKeySchema } }, async (request, reply) => {
		const { bytes, etag } = await backups.readItem(getAccountId(request), request.params);
		return reply.type(BACKUP_CONTENT_TYPE).header("ETag", etag).send(bytes);
	});

	app.put(
		ITEM_PATH,
		{
			bodyLimit: MAX_BACKUP_ITEM_BYTES,
			schema: { params: backupKeySchema, body: bytesSchema, response: { 200: backupEntrySchema } },
		},
		async (request, reply) => {
			const { params, body, headers } = request;
			const entry = await backups.writeItem(getAccountId(request), params, body, headers["if-match"]);
			return reply.header("ETag", entry.etag).send(entry);
		},
	);

	app.delete(ITEM_PATH, { schema: { params: backupKeySchema } }, async (request, reply) => {
		await backups.deleteItem(getAccountId(request), request.params, request.headers["if-match"]);
		return reply.status(204).send();
	});
};
