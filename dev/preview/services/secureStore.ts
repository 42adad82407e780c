import type { SecureStore } from "@/platform/SecureStore";

/** A browser has no keychain, so the preview keeps secrets unencrypted. */
export const secureStore: SecureStore = {
	getSecret: async (key) => localStorage.getItem(key),
	setSecret: async (key, secret) => localStorage.setItem(key, secret),
	deleteSecret: async (key) => localStorage.removeItem(key),
};
