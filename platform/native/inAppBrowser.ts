import { openAuthSessionAsync } from "expo-web-browser";
import type { InAppBrowser } from "../InAppBrowser";

export const inAppBrowser: InAppBrowser = {
	openPage: async (url, linkPrefix) => {
		// Only an auth session returns a custom-scheme link. An ephemeral one skips iOS's sign-in prompt.
		const result = await openAuthSessionAsync(url, linkPrefix, { preferEphemeralSession: true });
		return result.type === "success" ? result.url : null;
	},
};
