import { startMailCatcher } from "../../dev/mailCatcher";
import { createTemporaryDatabase, queryDatabase } from "../../dev/postgres";
import { DEV_SERVER_ENVIRONMENT } from "../../dev/serverEnvironment";
import { parseConfig } from "../config";
import { startServer } from "../startServer";

/** The real server on a loopback port, with a temporary database and a mail catcher. */
class TestServer {
	constructor(database, inbox, { environment, catalogue }) {
		this.database = database;
		this.inbox = inbox;
		this.catalogue = catalogue;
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
		this.app = await startServer(parseConfig(this.environment), this.catalogue);
		this.environment.PORT = String(this.app.server.address().port);
		this.url = this.app.listeningOrigin;
	}

	/** Stops abruptly, cutting off the requests in progress. */
	async stopListening() {
		this.app.server.close().closeAllConnections();
		await this.app.close();
	}

	/** Starts another server that shares only the database and the inbox. End it with `stopListening`. */
	async startReplica({ environment, catalogue = this.catalogue } = {}) {
		const replica = new TestServer(this.database, this.inbox, { environment, catalogue });
		await replica.startListening();
		return replica;
	}

	queryDatabase(statement, values) {
		return queryDatabase(this.database.url, statement, values);
	}

	/** Calls fetch, with `token` as the bearer token and `json` as the body. */
	sendRequest(method, path, { token, json, headers, body } = {}) {
		return fetch(`${this.url}${path}`, {
			method,
			headers: {
				...(token && { Authorization: `Bearer ${token}` }),
				...(json && { "Content-Type": "application/json" }),
				...headers,
			},
			body: json ? JSON.stringify(json) : body,
		});
	}

	async getJson(path, token) {
		return (await this.sendRequest("GET", path, { token })).json();
	}

	/** Returns the mailed code. */
	async requestCode(email) {
		await this.sendRequest("POST", "/auth/request", { json: { email } });
		return this.inbox.getLatestCode(email);
	}

	verifyCode(email, code) {
		return this.sendRequest("POST", "/auth/verify", { json: { email, code } });
	}

	/** Returns a session token. */
	async signIn(email) {
		const response = await this.verifyCode(email, await this.requestCode(email));
		return (await response.json()).token;
	}

	putBackupItem(token, path, body, headers) {
		return this.sendRequest("PUT", path, {
			token,
			body,
			headers: { "Content-Type": "application/octet-stream", ...headers },
		});
	}

	async close() {
		if (this.app) await this.stopListening();
		await this.inbox.close();
		await this.database.drop();
	}
}

/** `environment` overrides the server's variables, and `catalogue` replaces the files in server/catalogue. */
export async function startTestServer(options = {}) {
	const server = new TestServer(await createTemporaryDatabase(), await startMailCatcher(), options);
	try {
		await server.startListening();
		return server;
	} catch (error) {
		await server.close();
		throw error;
	}
}
