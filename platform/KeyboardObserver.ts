/** The on-screen keyboard. The window does not shrink for it, so layouts pad by its height. */
export interface KeyboardObserver {
	/** Distance in points from the window's bottom edge to the keyboard's top edge, or 0 when hidden. */
	getHeight(): number;
	/** Returns the unsubscribe function. */
	subscribe(listener: () => void): () => void;
	/** Hides the keyboard, whether a TextInput or a WebView has focus. */
	dismiss(): void;
}
