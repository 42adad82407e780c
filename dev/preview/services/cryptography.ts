import type { Cryptography } from "@/platform/Cryptography";

export const cryptography: Cryptography = {
	computeSha256: async (text) => {
		const digest = await crypto.subtle.digest("SHA-256", new TextEncoder().encode(text));
		return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, "0")).join("");
	},
	getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
};
