export interface ForegroundObserver {
	/** `isForeground` is false while another app or a system panel has the focus. Values can repeat. Returns the unsubscribe function. */
	subscribe(listener: (isForeground: boolean) => void): () => void;
}
