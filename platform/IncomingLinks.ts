/** URLs that the system hands to the app: `penlight://` links and files from "Open with". */
export interface IncomingLinks {
	/** Resolves to the URL that launched the app, if any. */
	getInitialUrl(): Promise<string | null>;
	/** Returns the unsubscribe function. */
	subscribe(listener: (url: string) => void): () => void;
}
