import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { pictureQuerySchema } from "../../api/contract/pictures";
import type { PictureService } from "./PictureService";

export const pictureRoutes: FastifyPluginAsyncZod<{ pictures: PictureService }> = async (
	app,
	{ pictures },
) => {
	app.get("/pictures", { schema: { querystring: pictureQuerySchema } }, async (request) =>
		pictures.searchPictures(request.query.q),
	);

	app.get(
		"/pictures/:id.png",
		{ schema: { params: z.object({ id: z.string() }) } },
		async (request, reply) => {
			const png = await pictures.getPng(request.params.id);
			return reply.type("image/png").header("Cache-Control", "public, max-age=604800").send(png);
		},
	);
};
