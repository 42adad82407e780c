/** The entry point of `npm run dev`. */
import { concurrently } from "concurrently";
import { startPdfRenderer } from "./pdfRenderer";
import { DEV_PORTS } from "./ports";

async function main(): Promise<void> {
	const pdfRenderer = await startPdfRenderer(DEV_PORTS.pdfRenderer);
	const { result } = concurrently(
		[
			// The watcher outlives an API that fails to start, so the app keeps running without PostgreSQL.
			{
				name: "api",
				command: 'tsx watch --clear-screen=false --include "server/**/*.{css,json,txt}" dev/api.ts',
			},
			{ name: "phone", command: `expo start --dev-client --port ${DEV_PORTS.metro}` },
			{
				name: "preview",
				command: `expo start dev/preview --web --port ${DEV_PORTS.preview}`,
				env: { BROWSER: "none" },
			},
		],
		{ prefixColors: "auto", killOthersOn: ["failure", "success"] },
	);
	await result.finally(pdfRenderer.close);
}

void main();
