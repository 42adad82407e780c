import { sql } from "drizzle-orm";
import type { FastifyPluginAsync } from "fastify";
import type { Database } from "../db/database";

export const healthRoutes: FastifyPluginAsync<{ database: Database }> = async (app, { database }) => {
	app.get("/health", { logLevel: "silent" }, async () => {
		await database.execute(sql`select 1`);
		return { status: "ok" };
	});
};
