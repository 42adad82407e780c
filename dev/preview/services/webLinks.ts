import type { InAppBrowser } from "@/platform/InAppBrowser";
import type { LinkSharer } from "@/platform/LinkSharer";
import { recordOutput } from "../outputLog";

/** Opens a browser tab, which cannot hand a `penlight://` link back. Deliver one with `openPreviewLink`. */
export const inAppBrowser: InAppBrowser = {
	openPage: async (url) => {
		recordOutput("openedPages", url);
		if (!navigator.webdriver) window.open(url);
		return null;
	},
};

/** Copies the address to the clipboard. */
export const linkSharer: LinkSharer = {
	shareLink: async (link) => {
		recordOutput("sharedLinks", link);
		if (!navigator.webdriver) await navigator.clipboard.writeText(link.url);
	},
};
