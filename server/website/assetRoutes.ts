import { readFile } from "node:fs/promises";
import path from "node:path";
import type { FastifyPluginAsync } from "fastify";

const ASSET_DIRECTORY = path.join(__dirname, "assets");
const ASSETS = [
	{ filePath: path.join(ASSET_DIRECTORY, "base.css"), contentType: "text/css; charset=utf-8" },
	{ filePath: path.join(ASSET_DIRECTORY, "browse.css"), contentType: "text/css; charset=utf-8" },
	{ filePath: path.join(ASSET_DIRECTORY, "item.css"), contentType: "text/css; charset=utf-8" },
	{ filePath: path.join(ASSET_DIRECTORY, "form.css"), contentType: "text/css; charset=utf-8" },
	{ filePath: path.join(ASSET_DIRECTORY, "logo.svg"), contentType: "image/svg+xml" },
	{
		filePath: require.resolve("@fontsource-variable/lexend/files/lexend-latin-wght-normal.woff2"),
		contentType: "font/woff2",
	},
];

export const assetRoutes: FastifyPluginAsync = async (app) => {
	for (const { filePath, contentType } of ASSETS) {
		const content = await readFile(filePath);
		app.get(`/assets/${path.basename(filePath)}`, async (_request, reply) =>
			reply.type(contentType).header("Cache-Control", "public, max-age=3600").send(content),
		);
	}
};
