export class FakeSecureStore {
	secrets = new Map();

	async getSecret(key) {
		return this.secrets.get(key) ?? null;
	}

	async setSecret(key, secret) {
		this.secrets.set(key, secret);
	}

	async deleteSecret(key) {
		this.secrets.delete(key);
	}
}
