/** Android's Back button. */
export interface BackButton {
	/** Handlers run newest first, until one returns true. Returns the unsubscribe function. */
	subscribe(handler: () => boolean): () => void;
}
