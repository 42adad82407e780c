export interface Cryptography {
	/** Resolves to the SHA-256 digest of `text`, in hexadecimal. */
	computeSha256(text: string): Promise<string>;
	/** Returns cryptographically random bytes. */
	getRandomBytes(byteCount: number): Uint8Array;
}
