import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { defineConfig, type Plugin } from "vite";
import { viteSingleFile } from "vite-plugin-singlefile";

/** Writes the built page as a string module, which is the form of source that TenTap takes. */
function emitHtmlModule(): Plugin {
	return {
		name: "emit-html-module",
		writeBundle: async ({ dir = "." }) => {
			const html = await readFile(path.join(dir, "index.html"), "utf8");
			await writeFile(
				path.join(dir, "html.ts"),
				`export const editorHtml: string = ${JSON.stringify(html)};\n`,
			);
		},
	};
}

export default defineConfig({
	resolve: { tsconfigPaths: true },
	build: { outDir: "generated", target: ["safari16.4", "chrome111"], reportCompressedSize: false },
	plugins: [viteSingleFile(), emitHtmlModule()],
});
