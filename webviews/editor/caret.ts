import { Plugin, type PluginView } from "@tiptap/pm/state";
import type { EditorView } from "@tiptap/pm/view";
import { obstructionsStore } from "./pageSettings";
import { getScroller } from "./scrolling";

function drawCaret(view: EditorView): PluginView {
	const scroller = getScroller(view);
	// A sibling of the text, so that showing it never changes the DOM that the keyboard is editing.
	const caret = scroller.appendChild(document.createElement("div"));
	caret.className = "drawn-caret";

	function updateCaret(): void {
		caret.hidden = view.hasFocus() || !view.editable || !view.state.selection.empty;
		if (caret.hidden) return;
		const { left, top, bottom } = view.coordsAtPos(view.state.selection.head);
		caret.style.left = `${left}px`;
		caret.style.top = `${top + scroller.scrollTop}px`;
		caret.style.height = `${bottom - top}px`;
	}

	const resizeObserver = new ResizeObserver(updateCaret);
	resizeObserver.observe(view.dom, { box: "border-box" });
	const unsubscribe = obstructionsStore.subscribe(updateCaret);
	document.fonts.addEventListener("loadingdone", updateCaret);
	return {
		update: updateCaret,
		destroy: () => {
			resizeObserver.disconnect();
			unsubscribe();
			document.fonts.removeEventListener("loadingdone", updateCaret);
			caret.remove();
		},
	};
}

/** Shows where the next word will go while the editor has no focus, and so no caret of its own. */
export function createCaretPlugin(): Plugin {
	return new Plugin({ view: drawCaret });
}
