/** Bounded text around the caret or selection. Blocks are separated by "\n". */
export interface CaretContext {
	textBefore: string;
	textAfter: string;
	hasSelection: boolean;
}

/**
 * Decides the spacing rule and the writing event of an insertion.
 * - prediction: replaces the partial word, matches capitals and adds a space
 * - vocabulary, dictation: inserts at the caret with spacing and capitals
 * - key: acts as if typed, for on-screen punctuation keys
 */
export type InsertionSource = "prediction" | "vocabulary" | "dictation" | "key";

/** Editable text that writing support can serve: a document, a PDF answer or a workspace cell. */
export interface TextTarget {
	/** Returns the same object until the context changes, as `useSyncExternalStore` requires. */
	getCaretContext(): CaretContext;
	/** Returns the whole plain text. It may lag behind typing by up to 2 s. */
	getText(): string;
	/** Notifies after a change of either value above. Returns the unsubscribe function. */
	subscribe(listener: () => void): () => void;
	/** Applies one undoable edit without changing focus. */
	insertText(text: string, source: InsertionSource): void;
	/** Deletes the selection, or the character before the caret. */
	deleteBackward(): void;
}
