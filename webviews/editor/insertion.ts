import type { CommandProps, Editor } from "@tiptap/core";
import { closeHistory } from "@tiptap/pm/history";
import { Plugin, PluginKey, TextSelection } from "@tiptap/pm/state";
import { type InsertionPlan, planInsertion } from "@/shared/text/insertion";
import type { InsertionSource } from "@/shared/text/TextTarget";
import { bridge } from "./bridge";
import { getCaretContext } from "./documentText";
import { tagEdit } from "./edits";

/** Its state is true while the caret follows a space that an insertion added. */
const autoSpaceKey = new PluginKey<boolean>("autoSpace");

function splitParagraph({ editor, commands }: CommandProps): boolean {
	return (editor.isActive("listItem") && commands.splitListItem("listItem")) || commands.splitBlock();
}

/** Applies `plan` as one transaction and one undo step. Each "\n" starts a new paragraph. */
function applyPlan(editor: Editor, plan: InsertionPlan, source: InsertionSource): void {
	const chain = editor.chain().command(({ tr }) => {
		const { from, to } = tr.selection;
		const { storedMarks } = tr;
		if (tr.selection instanceof TextSelection)
			tr.setSelection(
				TextSelection.create(tr.doc, from - plan.deleteBeforeCount, to + plan.deleteAfterCount),
			);
		tagEdit(tr, source).setStoredMarks(storedMarks).setMeta(autoSpaceKey, plan.hasAutoSpace);
		return true;
	});
	for (const [lineIndex, line] of plan.text.split("\n").entries()) {
		if (lineIndex > 0) chain.command(splitParagraph);
		chain.command(({ tr }) => tr.insertText(line).docChanged);
	}
	chain.scrollIntoView().run();
	editor.view.dispatch(closeHistory(editor.state.tr));
}

/** Closes up typed punctuation after an automatic space. Returns false to leave `text` to ProseMirror. */
function handleTypedText(editor: Editor, text: string): boolean {
	if (!autoSpaceKey.getState(editor.state)) return false;
	if (text === " ") {
		editor.view.dispatch(editor.state.tr.setMeta(autoSpaceKey, false));
		return true;
	}
	const plan = planInsertion(getCaretContext(editor.state), text, "key", true);
	if (plan.deleteBeforeCount === 0) return false;
	applyPlan(editor, plan, "key");
	return true;
}

function deleteCharacterBefore({ tr }: CommandProps): boolean {
	const { nodeBefore, parent, pos } = tr.selection.$from;
	if (!nodeBefore || !parent.isTextblock) return false;
	const text = nodeBefore.text ?? " ";
	const lastGrapheme = new Intl.Segmenter().segment(text).containing(text.length - 1);
	tr.delete(pos - (lastGrapheme?.segment.length ?? 1), pos);
	return true;
}

function deleteBackward(editor: Editor): void {
	editor
		.chain()
		.first(({ commands }) => [
			() => commands.deleteSelection(),
			deleteCharacterBefore,
			() => commands.joinBackward(),
		])
		.scrollIntoView()
		.run();
}

/** The page's half of `TextTarget`. */
export function createInsertionPlugin(editor: Editor): Plugin<boolean> {
	return new Plugin<boolean>({
		key: autoSpaceKey,
		state: {
			init: () => false,
			apply: (transaction, hasAutoSpace, before, after) =>
				transaction.getMeta(autoSpaceKey) ??
				(hasAutoSpace && !transaction.docChanged && after.selection.eq(before.selection)),
		},
		props: { handleTextInput: (_view, from, to, text) => from === to && handleTypedText(editor, text) },
		view: () => ({
			destroy: bridge.subscribeAll({
				// An on-screen punctuation key closes up after any space, because its panel has no space key.
				insertText: ({ text, source }) =>
					applyPlan(editor, planInsertion(getCaretContext(editor.state), text, source, true), source),
				deleteBackward: () => deleteBackward(editor),
			}),
		}),
	});
}
