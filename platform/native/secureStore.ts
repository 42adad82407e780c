import {
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
	deleteItemAsync,
	getItemAsync,
	setItemAsync,
} from "expo-secure-store";
import type { SecureStore } from "../SecureStore";

// Readable just after the screen locks, when a backup starts, and never carried to another device.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore: SecureStore = {
	getSecret: (key) => getItemAsync(key, OPTIONS),
	setSecret: (key, secret) => setItemAsync(key, secret, OPTIONS),
	deleteSecret: (key) => deleteItemAsync(key, OPTIONS),
};
