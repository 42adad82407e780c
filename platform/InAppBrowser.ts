export interface InAppBrowser {
	/**
	 * Shows a web page over the app. Resolves to the `penlight://` link that closed it, or to null.
	 * Android delivers that link through IncomingLinks as well, or only there.
	 */
	openPage(url: string, linkPrefix: string): Promise<string | null>;
}
