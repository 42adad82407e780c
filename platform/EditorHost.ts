import type { ComponentType, Ref } from "react";

export interface EditorHostHandle {
	postMessage(data: string): void;
	/** Gives the WebView the native focus, without which focusing its text opens no keyboard. */
	requestFocus(): void;
}

export interface EditorHostProps {
	ref: Ref<EditorHostHandle>;
	/** Opens the keyboard at once on Android, where a WebView cannot do so before its first tap. */
	autoFocus: boolean;
	/** Removes Look Up, Translate, Replace and Share from the iOS selection menu. */
	isMenuRestricted: boolean;
	onMessage(data: string): void;
}

/** Runs the page built from webviews/editor, on a transparent background. It may suspend, and the page may restart. */
export type EditorHost = ComponentType<EditorHostProps>;
