import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import type { Plugin, UserConfig } from "vite";
import { viteSingleFile } from "vite-plugin-singlefile";

/** Writes the built page as a string module, which a WebView loads without file access. */
function emitHtmlModule(exportName: string): Plugin {
	return {
		name: "emit-html-module",
		writeBundle: async ({ dir = "." }) => {
			const html = await readFile(path.join(dir, "index.html"), "utf8");
			await writeFile(
				path.join(dir, "html.ts"),
				`export const ${exportName}: string = ${JSON.stringify(html)};\n`,
			);
		},
	};
}

/** Builds a WebView's page into generated/html.ts, which exports it as `exportName`. */
export function createViteConfig(exportName: string): UserConfig {
	return {
		logLevel: "warn",
		resolve: { tsconfigPaths: true },
		build: { outDir: "generated", modulePreload: false, reportCompressedSize: false },
		plugins: [viteSingleFile(), emitHtmlModule(exportName)],
	};
}
