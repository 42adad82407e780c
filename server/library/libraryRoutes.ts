import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { libraryItemIdSchema, libraryQuerySchema } from "../../api/contract/library";
import type { LibraryService } from "./LibraryService";

export const libraryRoutes: FastifyPluginAsyncZod<{ library: LibraryService }> = async (app, { library }) => {
	app.get("/library", { schema: { querystring: libraryQuerySchema } }, async (request, reply) => {
		const { items, totalCount } = library.searchItems(request.query);
		return reply.headers({ "Cache-Control": "no-cache", "X-Total-Count": totalCount }).send(items);
	});

	app.get(
		"/files/:id.json",
		{ schema: { params: z.object({ id: libraryItemIdSchema }) } },
		async (request, reply) => {
			const file = await library.getFile(request.params.id);
			return reply.header("Cache-Control", "no-cache").send(file);
		},
	);
};
