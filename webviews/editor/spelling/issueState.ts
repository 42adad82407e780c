import type { Node } from "@tiptap/pm/model";
import { type EditorState, PluginKey, type StateField, type Transaction } from "@tiptap/pm/state";
import { type Decoration, DecorationSet, type EditorView } from "@tiptap/pm/view";
import { getTokenAfter, getTokenBefore, type PositionRange } from "../documentText";
import { describeEdit } from "../edits";
import { addRange, widenRange } from "./ranges";

export interface IssueState {
	isEnabled: boolean;
	/** The spec of each decoration is a `SpellingIssue`. */
	underlines: DecorationSet;
	/** The latest edit comes first, so that it is checked before the rest of a long document. */
	uncheckedRanges: PositionRange[];
	/** The word being typed. It is not checked until the caret leaves it. */
	typingRange: PositionRange | null;
}

export const DISABLED_STATE: IssueState = {
	isEnabled: false,
	underlines: DecorationSet.empty,
	uncheckedRanges: [],
	typingRange: null,
};

export const issuesKey = new PluginKey<IssueState>("spellingIssues");

export function getIssueState(state: EditorState): IssueState {
	return issuesKey.getState(state) ?? DISABLED_STATE;
}

export function updateIssueState(view: EditorView, changes: Partial<IssueState>): void {
	view.dispatch(view.state.tr.setMeta(issuesKey, changes));
}

export function getDocumentRange(doc: Node): PositionRange {
	return { from: 0, to: doc.content.size };
}

/** Returns the underlines that start inside `range`, in any order. */
export function findUnderlines({ underlines }: IssueState, range: PositionRange): Decoration[] {
	return underlines.find(range.from, range.to).filter(({ from }) => from >= range.from && from < range.to);
}

/** Lists the underlines that start inside `range`, in document order. */
export function listUnderlines(state: EditorState, range = getDocumentRange(state.doc)): Decoration[] {
	return findUnderlines(getIssueState(state), range).sort((first, second) => first.from - second.from);
}

/** Includes a trailing apostrophe or hyphen, after which the word may continue. */
function findTypingRange(doc: Node, position: number): PositionRange | null {
	const before = /[\p{L}\p{M}'’-]*$/u.exec(getTokenBefore(doc, position))?.[0] ?? "";
	const after = /^[\p{L}\p{M}'’-]*/u.exec(getTokenAfter(doc, position))?.[0] ?? "";
	return before || after ? { from: position - before.length, to: position + after.length } : null;
}

function applyTransaction(transaction: Transaction, previous: IssueState): IssueState {
	const state: IssueState = { ...previous, ...transaction.getMeta(issuesKey) };
	const { doc, mapping, selection } = transaction;
	const edit = describeEdit(transaction);
	if (!edit) {
		const isCaretInWord =
			state.typingRange && selection.from >= state.typingRange.from && selection.to <= state.typingRange.to;
		return isCaretInWord ? state : { ...state, typingRange: null };
	}

	const typingRange = edit.source === "key" ? findTypingRange(doc, selection.head) : null;
	let underlines = state.underlines.map(mapping, doc);
	let uncheckedRanges = state.uncheckedRanges.map(({ from, to }) => ({
		from: mapping.map(from, -1),
		to: mapping.map(to),
	}));
	for (const range of typingRange ? [edit, typingRange] : [edit]) {
		underlines = underlines.remove(
			underlines.find(range.from, range.to).filter(({ from, to }) => from < range.to && to > range.from),
		);
		// The margin gives a deletion, whose range is empty, something to check.
		uncheckedRanges = addRange(uncheckedRanges, widenRange(range, 1, getDocumentRange(doc)));
	}
	return { ...state, underlines, uncheckedRanges, typingRange };
}

export const ISSUE_STATE_FIELD: StateField<IssueState> = {
	init: () => DISABLED_STATE,
	apply: applyTransaction,
};
