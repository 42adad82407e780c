export class FakeSecureStore {
	secrets = new Map<string, string>();

	async getSecret(key: string) {
		return this.secrets.get(key) ?? null;
	}

	async setSecret(key: string, secret: string) {
		this.secrets.set(key, secret);
	}

	async deleteSecret(key: string) {
		this.secrets.delete(key);
	}
}
