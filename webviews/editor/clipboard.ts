import type { Slice } from "@tiptap/pm/model";
import { type EditorState, Plugin, type Transaction } from "@tiptap/pm/state";
import { countWords } from "@/shared/text/words";
import { bridge } from "./bridge";
import { describeEdit } from "./edits";
import { pastableTexts, restrictionsStore } from "./pageSettings";

// An Android keyboard's clipboard types its text without a paste event. Its dictation adds a few words at a time.
const MAX_WORDS_PER_KEYBOARD_EDIT = 6;

function removeWhitespace(text: string): string {
	return text.replace(/\s/g, "");
}

function getSliceText({ content }: Slice): string {
	return content.textBetween(0, content.size);
}

function recordCopiedText(slice: Slice): void {
	const text = removeWhitespace(getSliceText(slice));
	pastableTexts.add(text);
	bridge.send({ type: "textCopied", text });
}

/** Returns true, and tells the app, when `text` may not enter the document. */
function blockForeignText(text: string): boolean {
	const isBlocked =
		restrictionsStore.getState().isPasteRestricted && !pastableTexts.has(removeWhitespace(text));
	if (isBlocked) bridge.send({ type: "pasteBlocked" });
	return isBlocked;
}

function blockKeyboardPaste(transaction: Transaction, { selection }: EditorState): boolean {
	const edit = describeEdit(transaction);
	if (edit?.source !== "key") return false;
	// Dictation revises its earlier words in place, without a selection.
	const revisedWordCount = selection.empty ? countWords(edit.removedText) : 0;
	const addedWordCount = countWords(edit.insertedText) - revisedWordCount;
	return addedWordCount > MAX_WORDS_PER_KEYBOARD_EDIT && blockForeignText(edit.insertedText);
}

/** Enforces `isPasteRestricted`. */
export function createClipboardPlugin(): Plugin {
	return new Plugin({
		filterTransaction: (transaction, state) => !blockKeyboardPaste(transaction, state),
		props: {
			transformCopied: (slice) => {
				if (restrictionsStore.getState().isPasteRestricted) recordCopiedText(slice);
				return slice;
			},
			handlePaste: (_view, _event, slice) => blockForeignText(getSliceText(slice)),
			handleDrop: (_view, _event, slice) => blockForeignText(getSliceText(slice)),
		},
	});
}
