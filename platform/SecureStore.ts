/** The system's encrypted storage for secrets. A key has only letters, digits, ".", "_" and "-". */
export interface SecureStore {
	getSecret(key: string): Promise<string | null>;
	setSecret(key: string, secret: string): Promise<void>;
	/** Does nothing when `key` does not exist. */
	deleteSecret(key: string): Promise<void>;
}
