/** Calls the server at `url`, and reads the codes that it mails to `inbox`. */
export class TestClient {
	constructor(url, inbox) {
		this.url = url;
		this.inbox = inbox;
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
}
