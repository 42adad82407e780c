import type { IncomingLinks } from "@/platform/IncomingLinks";
import { previewOptions } from "../previewOptions";

declare global {
	interface Window {
		/** Delivers a link as the system would. Call it from the console or a test. */
		openPreviewLink(url: string): void;
	}
}

const listeners = new Set<(url: string) => void>();

window.openPreviewLink = (url) => {
	for (const listener of listeners) listener(url);
};

export const incomingLinks: IncomingLinks = {
	getInitialUrl: async () => previewOptions.initialLink,
	subscribe: (listener) => {
		listeners.add(listener);
		return () => listeners.delete(listener);
	},
};
