import { createContext, use, useEffect } from "react";
import type { StoreApi } from "zustand";
import type { EditorController } from "../services/EditorController";

export const CopiedTextsContext = createContext<StoreApi<string[]> | null>(null);

/** Exchanges copied texts with the other editors below the same CopiedTextsProvider. Does nothing without one. */
export function useCopiedTexts(editor: EditorController): void {
	const store = use(CopiedTextsContext);
	useEffect(() => {
		if (!store) return;
		const allowPaste = (texts: string[]): void => editor.applyPageSetting({ type: "allowPaste", texts });
		allowPaste(store.getState());
		const unsubscribeFromStore = store.subscribe(allowPaste);
		const unsubscribeFromPage = editor.bridge.subscribe("textCopied", ({ text }) =>
			store.setState((texts) => (texts.includes(text) ? texts : [...texts, text]), true),
		);
		return () => {
			unsubscribeFromStore();
			unsubscribeFromPage();
		};
	}, [editor, store]);
}
