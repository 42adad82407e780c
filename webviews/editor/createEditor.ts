import { Editor, Extension, getSchema } from "@tiptap/core";
import { Selection as BlurredSelection, Placeholder } from "@tiptap/extensions";
import { Selection } from "@tiptap/pm/state";
import type { LoadOptions } from "@/shared/editor/messages";
import { createCaretPlugin } from "./caret";
import { createClipboardPlugin } from "./clipboard";
import { createCommandsPlugin } from "./commands";
import { createContentSyncPlugin } from "./contentSync";
import { createInsertionPlugin } from "./insertion";
import { createMediaPastePlugin } from "./mediaPaste";
import { restrictionsStore } from "./pageSettings";
import { createReadBackPlugin } from "./readBack";
import { createReadOnlyPlugin } from "./readOnly";
import { PLAIN_TEXT_EXTENSIONS, RICH_TEXT_EXTENSIONS } from "./schema";
import { createScrollingPlugin } from "./scrolling";
import { createSearchPlugins } from "./search";
import { createSpellingCheckPlugin } from "./spelling/checking";
import { createSpellingSelectionPlugin } from "./spelling/wordSelection";
import { findStartPosition } from "./startPosition";
import { createWordTrackingPlugin } from "./wordTracking";

// Turns off the keyboard's corrections and underlines. Its dictation and composition still work.
const INPUT_ATTRIBUTES = {
	"aria-multiline": "true",
	autocapitalize: "sentences",
	autocomplete: "off",
	autocorrect: "off",
	spellcheck: "false",
	writingsuggestions: "false",
};

/** Throws when `options.body` does not fit the schema. */
export function createEditor(scroller: HTMLElement, options: LoadOptions): Editor {
	const schemaExtensions = options.isPlainText ? PLAIN_TEXT_EXTENSIONS : RICH_TEXT_EXTENSIONS;
	// Tiptap would replace an unreadable body with an empty one, which the next save would then store.
	const bodySize = getSchema(schemaExtensions).nodeFromJSON(options.body).content.size;

	const writingSupport = Extension.create({
		name: "writingSupport",
		addProseMirrorPlugins() {
			return [
				createReadOnlyPlugin(),
				createClipboardPlugin(),
				createMediaPastePlugin(),
				createInsertionPlugin(this.editor),
				createCommandsPlugin(this.editor),
				createContentSyncPlugin(options.contentId),
				createWordTrackingPlugin(),
				createReadBackPlugin(),
				createScrollingPlugin(),
				createCaretPlugin(),
				...createSearchPlugins(),
				createSpellingCheckPlugin(),
				createSpellingSelectionPlugin(),
			];
		},
	});

	const editor = new Editor({
		element: scroller,
		content: options.body,
		extensions: [
			...schemaExtensions,
			Placeholder.configure({ placeholder: options.placeholder }),
			BlurredSelection,
			writingSupport,
		],
		// Markdown shortcuts would turn "2*3*4" or "1066. " into formatting.
		enableInputRules: false,
		enablePasteRules: false,
		editorProps: { attributes: { ...INPUT_ATTRIBUTES, "aria-label": options.label } },
	});

	const defaultPosition = restrictionsStore.getState().isReadOnly ? 0 : findStartPosition(editor.state.doc);
	const $caret = editor.state.doc.resolve(Math.min(options.caretPosition ?? defaultPosition, bodySize));
	editor.view.dispatch(editor.state.tr.setSelection(Selection.near($caret)));
	return editor;
}
