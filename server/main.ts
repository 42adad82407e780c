/** The entry point of `npm run server`. */
import closeWithGrace from "close-with-grace";
import { parseConfig } from "./config";
import { startServer } from "./startServer";

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function main(): Promise<void> {
	const app = await startServer(parseConfig(process.env));
	closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
		if (err) app.log.error({ err }, "Shutting down after an uncaught error");
		else app.log.info({ signal }, "Shutting down");
		await app.close();
	});
}

main().catch((error: Error) => {
	console.error(`The server did not start. ${error.message}`);
	if (error.cause instanceof Error) console.error(error.cause.message);
	process.exitCode = 1;
});
