import { closeHistory, isHistoryTransaction } from "@tiptap/pm/history";
import type { Transaction } from "@tiptap/pm/state";
import type { InsertionSource } from "@/shared/text/TextTarget";
import { getTextBetween, type PositionRange } from "./documentText";

/** "key" is any input from the keyboard, including its dictation. "command" is paste, undo, formatting or replace. */
export type EditSource = InsertionSource | "spelling" | "command";

/** The range is that of `insertedText`, in the document after the transaction. */
export interface Edit extends PositionRange {
	source: EditSource;
	removedText: string;
	insertedText: string;
}

const SOURCE_META_KEY = "editSource";
const CLIPBOARD_UI_EVENTS = ["cut", "paste", "drop"];

/** Records where an edit came from, and starts a new undo step with it. */
export function tagEdit(transaction: Transaction, source: EditSource): Transaction {
	return closeHistory(transaction).setMeta(SOURCE_META_KEY, source);
}

function getEditSource(transaction: Transaction): EditSource {
	const isCommand =
		isHistoryTransaction(transaction) ||
		CLIPBOARD_UI_EVENTS.includes(transaction.getMeta("uiEvent")) ||
		transaction.getMeta("appendedTransaction");
	return transaction.getMeta(SOURCE_META_KEY) ?? (isCommand ? "command" : "key");
}

/** Describes a transaction as one replacement. Returns null when it changes only marks or the selection. */
export function describeEdit(transaction: Transaction): Edit | null {
	const range = transaction.changedRange();
	if (!range) return null;
	const { before, doc } = transaction;
	const sizeChange = doc.content.size - before.content.size;
	const removedText = getTextBetween(before, range.from, range.to - sizeChange);
	const insertedText = getTextBetween(doc, range.from, range.to);
	// A key such as Backspace in a list can move existing text, which is not writing.
	const isTextMoved =
		/\S/.test(removedText) &&
		removedText.replace(/\s/g, "") === insertedText.replace(/\s/g, "") &&
		!transaction.getMeta(SOURCE_META_KEY);
	return {
		...range,
		removedText,
		insertedText,
		source: isTextMoved ? "command" : getEditSource(transaction),
	};
}
