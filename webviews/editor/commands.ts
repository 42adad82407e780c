import type { ChainedCommands, Editor } from "@tiptap/core";
import { Plugin } from "@tiptap/pm/state";
import type { HeadingLevel, ToggleFormat } from "@/shared/editor/messages";
import { bridge } from "./bridge";
import { tagEdit } from "./edits";

function startChain(editor: Editor): ChainedCommands {
	return editor.chain().command(({ tr }) => {
		tagEdit(tr, "command");
		return true;
	});
}

function toggleFormat(chain: ChainedCommands, format: ToggleFormat): ChainedCommands {
	if (format === "bulletList") return chain.toggleBulletList();
	if (format === "orderedList") return chain.toggleOrderedList();
	return chain.toggleMark(format);
}

function setHeadingLevel(chain: ChainedCommands, level: HeadingLevel): ChainedCommands {
	return level === 0 ? chain.setParagraph() : chain.setHeading({ level });
}

/** Runs the app's focus, history and formatting commands. */
export function createCommandsPlugin(editor: Editor): Plugin {
	return new Plugin({
		view: (view) => ({
			destroy: bridge.subscribeAll({
				focus: () => view.focus(),
				blur: () => view.dom.blur(),
				undo: () => editor.commands.undo(),
				redo: () => editor.commands.redo(),
				toggleFormat: ({ format }) => toggleFormat(startChain(editor), format).run(),
				setHeadingLevel: ({ level }) => setHeadingLevel(startChain(editor), level).run(),
				setAlignment: ({ alignment }) => startChain(editor).setTextAlign(alignment).run(),
			}),
		}),
	});
}
