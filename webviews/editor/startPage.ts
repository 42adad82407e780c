import type { Editor } from "@tiptap/core";
import type { LoadOptions } from "@/shared/editor/messages";
import { bridge } from "./bridge";
import { createEditor } from "./createEditor";
import { createPageSettingHandlers } from "./pageSettings";

/** Reports the page as ready, then mounts a new editor in `scroller` for each `load`. Returns the teardown function. */
export function startPage(scroller: HTMLElement): () => void {
	let editor: Editor | undefined;

	function loadContent(options: LoadOptions): void {
		const previousEditor = editor;
		const hadFocus = previousEditor?.isFocused;
		try {
			editor = createEditor(scroller, options);
		} catch (error) {
			console.error(`Failed to load contentId ${options.contentId}`, error);
			editor = undefined;
		}
		// The focus moves before the previous editor is removed, so that the keyboard stays up.
		if (hadFocus) editor?.view.focus();
		previousEditor?.destroy();
		bridge.send({ type: editor ? "loaded" : "loadFailed" });
	}

	const unsubscribe = bridge.subscribeAll({ ...createPageSettingHandlers(), load: loadContent });
	bridge.send({ type: "ready" });
	return () => {
		unsubscribe();
		editor?.destroy();
	};
}
