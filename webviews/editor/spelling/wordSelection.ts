import { closeHistory } from "@tiptap/pm/history";
import { type EditorState, Plugin, PluginKey, type PluginView, Selection } from "@tiptap/pm/state";
import { Decoration, DecorationSet, type EditorView } from "@tiptap/pm/view";
import type { SpellingIssue } from "@/shared/spelling/spellingMessages";
import { findWords } from "@/shared/text/words";
import { bridge } from "../bridge";
import { getTextBetween, getTokenAfter, getTokenBefore, type PositionRange } from "../documentText";
import { tagEdit } from "../edits";
import { observeWordPresses, type WordPress } from "./gestures";
import { getIssueState, listUnderlines, updateIssueState } from "./issueState";

interface WordSelection extends PositionRange {
	issue: SpellingIssue | null;
	/** Where the caret goes once the word is corrected or accepted. */
	resumePosition: number;
}

const CONTEXT_LENGTH = 80;
/** A caret within this distance of a pressed word is where the writer was writing, so it is put back. */
const MAX_RESUME_DISTANCE = 300;

const selectionKey = new PluginKey<WordSelection | null>("spellingSelection");

/** Returns the underlined text at `position`, or else the plain word there. */
function findWordAt(state: EditorState, position: number): Omit<WordSelection, "resumePosition"> | null {
	const [underline] = getIssueState(state).underlines.find(position, position);
	if (underline) return { from: underline.from, to: underline.to, issue: underline.spec };
	const before = getTokenBefore(state.doc, position);
	const tokenStart = position - before.length;
	const word = findWords(before + getTokenAfter(state.doc, position)).find(
		({ start, end }) => start <= before.length && before.length <= end,
	);
	return word ? { from: tokenStart + word.start, to: tokenStart + word.end, issue: null } : null;
}

/** Selects the word that the corrections sheet is about, applies the writer's choice, and steps through a review. */
class WordSelector implements PluginView {
	/** Where a review looks for its next word. Null outside a review. */
	private reviewPosition: number | null = null;
	private readonly cleanups: (() => void)[];

	constructor(private readonly view: EditorView) {
		this.cleanups = [
			observeWordPresses(view, (press) => this.selectPressedWord(press)),
			bridge.subscribeAll({
				startSpellingReview: () => {
					this.reviewPosition = 0;
					updateIssueState(view, { typingRange: null });
				},
				replaceSelectedWord: ({ text }) => this.replaceWord(text),
				acceptSelectedWord: () => this.acceptWord(),
				skipSelectedWord: () => this.resumeWriting(),
				cancelSpellingSelection: () => {
					this.reviewPosition = null;
					view.dispatch(view.state.tr.setMeta(selectionKey, null));
					bridge.send({ type: "spellingSelectionEnded" });
				},
			}),
		];
	}

	update({ state }: EditorView): void {
		if (this.reviewPosition !== null && !selectionKey.getState(state))
			this.advanceReview(this.reviewPosition);
	}

	destroy(): void {
		for (const cleanUp of this.cleanups) cleanUp();
	}

	/** Waits until the text up to the next underline has been checked or, with no underline ahead, all text. */
	private advanceReview(position: number): void {
		const { state } = this.view;
		const { isEnabled, uncheckedRanges } = getIssueState(state);
		const remaining = listUnderlines(state, { from: position, to: state.doc.content.size });
		if (remaining[0]) {
			const { from, to, spec: issue } = remaining[0];
			if (uncheckedRanges.some((range) => range.to > position && range.from < from)) return;
			this.reviewPosition = from + 1;
			this.selectWord({ from, to, issue, resumePosition: to }, to, remaining.length);
		} else if (isEnabled && uncheckedRanges.length === 0) {
			this.reviewPosition = null;
			bridge.send({ type: "spellingReviewFinished", issueCount: listUnderlines(state).length });
		}
	}

	private selectPressedWord({ position, caretPosition }: WordPress): boolean {
		const { state, editable } = this.view;
		const word = editable && getIssueState(state).isEnabled && findWordAt(state, position);
		if (!word) return false;
		const resumePosition =
			Math.abs(caretPosition - position) <= MAX_RESUME_DISTANCE ? caretPosition : word.to;
		this.selectWord({ ...word, resumePosition }, position, null);
		return true;
	}

	private selectWord(selection: WordSelection, caretPosition: number, remainingCount: number | null): void {
		const { from, to, issue } = selection;
		const { doc } = this.view.state;
		const hadFocus = this.view.hasFocus();
		this.view.dom.blur();
		this.moveCaret(caretPosition, selection);
		const word = {
			text: getTextBetween(doc, from, to),
			textBefore: getTextBetween(doc, from - CONTEXT_LENGTH, from),
			textAfter: getTextBetween(doc, to, to + CONTEXT_LENGTH),
			issue,
			remainingCount,
		};
		bridge.send({ type: "spellingWordSelected", word, hadFocus });
	}

	private replaceWord(text: string): void {
		const { state } = this.view;
		const selection = selectionKey.getState(state);
		if (!selection) return;
		// Stored marks would otherwise replace the word's own formatting.
		const transaction = state.tr.setStoredMarks(null).insertText(text, selection.from, selection.to);
		this.view.dispatch(tagEdit(transaction, "spelling"));
		this.resumeWriting();
	}

	private acceptWord(): void {
		const key = selectionKey.getState(this.view.state)?.issue?.key;
		const { underlines } = getIssueState(this.view.state);
		const accepted = listUnderlines(this.view.state).filter(({ spec }) => spec.key === key);
		updateIssueState(this.view, { underlines: underlines.remove(accepted) });
		this.resumeWriting();
	}

	private resumeWriting(): void {
		const selection = selectionKey.getState(this.view.state);
		if (!selection) return;
		if (this.reviewPosition === null) bridge.send({ type: "spellingSelectionEnded" });
		this.moveCaret(selection.resumePosition, null);
	}

	/** Also ends the undo step, so that later typing is not undone with a correction. */
	private moveCaret(position: number, selection: WordSelection | null): void {
		const { tr, doc } = this.view.state;
		tr.setSelection(Selection.near(doc.resolve(position))).setMeta(selectionKey, selection);
		this.view.dispatch(closeHistory(tr).scrollIntoView());
	}
}

export function createSpellingSelectionPlugin(): Plugin {
	return new Plugin<WordSelection | null>({
		key: selectionKey,
		state: {
			init: () => null,
			apply: (transaction, selection) => {
				const newSelection = transaction.getMeta(selectionKey);
				if (newSelection !== undefined || !selection) return newSelection ?? null;
				const { mapping } = transaction;
				const { from, to, resumePosition } = selection;
				return {
					...selection,
					from: mapping.map(from),
					to: mapping.map(to, -1),
					resumePosition: mapping.map(resumePosition),
				};
			},
		},
		props: {
			attributes: (state) => ({ class: selectionKey.getState(state) ? "has-selected-word" : "" }),
			decorations: (state) => {
				const word = selectionKey.getState(state);
				return (
					word &&
					DecorationSet.create(state.doc, [Decoration.inline(word.from, word.to, { class: "selected-word" })])
				);
			},
		},
		view: (view) => new WordSelector(view),
	});
}
