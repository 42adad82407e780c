import { createStore } from "zustand/vanilla";
import type { MessageHandlers } from "@/shared/editor/MessageBridge";
import type { EditorCommand, Rectangle, Restrictions } from "@/shared/editor/messages";

export const restrictionsStore = createStore<Restrictions>(() => ({
	isReadOnly: false,
	isPasteRestricted: false,
}));

/** The texts that may be pasted while paste is restricted, without whitespace. */
export const pastableTexts = new Set<string>();

/** Parts of the WebView that the app draws over. */
export const obstructionsStore = createStore<Rectangle[]>(() => []);

export function createPageSettingHandlers(): MessageHandlers<EditorCommand> {
	const fontFaceElement = document.head.appendChild(document.createElement("style"));
	return {
		setCssVariables: ({ variables }) => {
			for (const [name, value] of Object.entries(variables))
				document.documentElement.style.setProperty(name, value);
		},
		setFontFaces: ({ css }) => fontFaceElement.replaceChildren(css),
		setObstructions: ({ rectangles }) => obstructionsStore.setState(rectangles, true),
		setRestrictions: ({ restrictions }) => restrictionsStore.setState(restrictions),
		allowPaste: ({ texts }) => {
			for (const text of texts) pastableTexts.add(text);
		},
	};
}
