import { startMailCatcher } from "../../dev/mailCatcher";
import { createTemporaryDatabase, queryDatabase } from "../../dev/postgres";
import { DEV_SERVER_ENVIRONMENT } from "../../dev/serverEnvironment";
import { parseConfig } from "../config";
import { startServer } from "../startServer";
import { TestClient } from "./TestClient";

/** The real server on a loopback port, with a temporary database and a mail catcher. */
class TestServer extends TestClient {
	constructor(database, inbox, environment) {
		super(null, inbox);
		this.database = database;
		this.environment = {
			...DEV_SERVER_ENVIRONMENT,
			DATABASE_URL: database.url,
			SMTP_URL: inbox.url,
			PUBLIC_URL: "https://penlight.example",
			HOST: "127.0.0.1",
			PORT: "0",
			LOG_LEVEL: "silent",
			...environment,
		};
	}

	/** After `stopListening`, starts again on the same port with the same data. */
	async startListening() {
		this.app = await startServer(parseConfig(this.environment));
		this.environment.PORT = String(this.app.server.address().port);
		this.url = this.app.listeningOrigin;
	}

	/** Stops abruptly, cutting off the requests in progress. */
	async stopListening() {
		this.app.server.close().closeAllConnections();
		await this.app.close();
	}

	/** Starts another server that shares only the database and the inbox. End it with `stopListening`. */
	async startReplica(environment) {
		const replica = new TestServer(this.database, this.inbox, environment);
		await replica.startListening();
		return replica;
	}

	queryDatabase(statement, values) {
		return queryDatabase(this.database.url, statement, values);
	}

	async close() {
		if (this.app) await this.stopListening();
		await this.inbox.close();
		await this.database.drop();
	}
}

/** `environment` overrides the server's variables. */
export async function startTestServer(environment) {
	const server = new TestServer(await createTemporaryDatabase(), await startMailCatcher(), environment);
	try {
		await server.startListening();
		return server;
	} catch (error) {
		await server.close();
		throw error;
	}
}
