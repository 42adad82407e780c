import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { libraryItemIdSchema, libraryQuerySchema } from "../../api/contract/library";
import type { LibraryService } from "../library/LibraryService";
import { sendPage } from "./html";
import { renderBrowsePage } from "./pages/browsePage";
import { renderCreditsPage } from "./pages/creditsPage";
import { renderItemPage } from "./pages/itemPage";

interface LibraryPageOptions {
	library: LibraryService;
	publicUrl: string;
}

export const libraryPageRoutes: FastifyPluginAsyncZod<LibraryPageOptions> = async (
	app,
	{ library, publicUrl },
) => {
	app.get("/", { schema: { querystring: libraryQuerySchema } }, async (request, reply) =>
		sendPage(reply, renderBrowsePage(request.query, library.searchItems(request.query))),
	);

	app.get(
		"/items/:id",
		{ schema: { params: z.object({ id: libraryItemIdSchema }) } },
		async (request, reply) =>
			sendPage(reply, renderItemPage(await library.getFile(request.params.id), publicUrl)),
	);

	app.get("/credits", async (_request, reply) => sendPage(reply, renderCreditsPage()));
};
