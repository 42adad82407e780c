import { isActive } from "@tiptap/core";
import { redoDepth, undoDepth } from "@tiptap/pm/history";
import { type EditorState, Selection } from "@tiptap/pm/state";
import { type EditorSnapshot, TOGGLE_FORMATS } from "@/shared/editor/messages";
import { countNodeWords, getCaretContext } from "./documentText";
import { hasUnloggedWord } from "./wordTracking";

export function createSnapshot(state: EditorState, hasUnsentChanges: boolean): EditorSnapshot {
	const { level, textAlign } = Selection.near(state.selection.$from).$from.parent.attrs;
	return {
		caretContext: getCaretContext(state),
		caretPosition: state.selection.head,
		activeFormats: TOGGLE_FORMATS.filter((format) => isActive(state, format)),
		headingLevel: level ?? 0,
		alignment: textAlign ?? "left",
		canUndo: undoDepth(state) > 0,
		canRedo: redoDepth(state) > 0,
		wordCount: countNodeWords(state.doc),
		hasUnsentChanges,
		hasUnloggedWord: hasUnloggedWord(state),
	};
}
