/** The API of `npm run dev`: the real server, on the development database, with a mail catcher as its SMTP server. */
import { parseConfig } from "../server/config";
import { startServer } from "../server/startServer";
import { startMailCatcher } from "./mailCatcher";
import { createDevDatabase, DEV_DATABASE_URL } from "./postgres";
import { DEV_SERVER_ENVIRONMENT } from "./serverEnvironment";

async function main(): Promise<void> {
	await createDevDatabase();
	const mailCatcher = await startMailCatcher(({ recipient, code }) =>
		console.log(`Sign-in code for ${recipient}: ${code}`),
	);
	const config = parseConfig({
		...DEV_SERVER_ENVIRONMENT,
		DATABASE_URL: DEV_DATABASE_URL,
		SMTP_URL: mailCatcher.url,
		LOG_LEVEL: process.env.LOG_LEVEL ?? "warn",
	});
	await startServer(config);
	console.log(`The API and the library's website are at ${config.PUBLIC_URL}. Sign-in codes print here.`);
}

main().catch((error: Error) => {
	console.error(`The API did not start, so the app will run as it does offline. ${error.message}`);
	if (error.cause instanceof Error) console.error(error.cause.message);
	process.exit(1);
});
