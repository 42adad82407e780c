import { type EditorState, Plugin, TextSelection } from "@tiptap/pm/state";
import type { EditorView } from "@tiptap/pm/view";
import {
	findNext,
	findPrev,
	getMatchHighlights,
	SearchQuery,
	search,
	setSearchState,
} from "prosemirror-search";
import { bridge } from "./bridge";
import type { PositionRange } from "./documentText";
import { tagEdit } from "./edits";

/** Matches `text` literally, in any case, with straight and curly quotes as equals. */
function createQuery(text: string): SearchQuery {
	const pattern = text
		.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&")
		.replace(/['‘’]/g, "['‘’]")
		.replace(/["“”]/g, '["“”]');
	return new SearchQuery({ search: pattern, regexp: true });
}

/** Selects the first match from the selection onward. Without one it deselects, so that the next key overwrites nothing. */
function applyQuery(view: EditorView, query: SearchQuery): void {
	const { state } = view;
	const match = query.valid && (query.findNext(state, state.selection.from) ?? query.findNext(state));
	const selection = match
		? TextSelection.create(state.doc, match.from, match.to)
		: TextSelection.near(state.selection.$to);
	view.dispatch(setSearchState(state.tr, query).setSelection(selection).scrollIntoView());
}

function listMatches(state: EditorState): PositionRange[] {
	return getMatchHighlights(state).find();
}

/** Returns -1 when the selection is not a match. */
function findSelectedMatchIndex(state: EditorState): number {
	return listMatches(state).findIndex(
		({ from, to }) => from === state.selection.from && to === state.selection.to,
	);
}

/** prosemirror-search's own replace commands would read "$5" in `replacement` as a group reference. */
function replaceRanges(view: EditorView, ranges: PositionRange[], replacement: string): void {
	const transaction = tagEdit(view.state.tr, "command");
	for (const { from, to } of ranges.toReversed()) transaction.insertText(replacement, from, to);
	view.dispatch(transaction);
}

function sendSearchResult(state: EditorState): void {
	bridge.send({
		type: "searchResult",
		matchCount: listMatches(state).length,
		matchIndex: findSelectedMatchIndex(state),
	});
}

export function createSearchPlugins(): Plugin[] {
	const bridgePlugin = new Plugin({
		view: (view) => ({
			update: ({ state }, previousState) => {
				if (getMatchHighlights(state) !== getMatchHighlights(previousState)) sendSearchResult(state);
			},
			destroy: bridge.subscribeAll({
				setSearchQuery: ({ query }) => applyQuery(view, createQuery(query)),
				findNext: () => findNext(view.state, view.dispatch),
				findPrevious: () => findPrev(view.state, view.dispatch),
				replaceMatch: ({ replacement }) => {
					if (findSelectedMatchIndex(view.state) >= 0)
						replaceRanges(view, [view.state.selection], replacement);
					findNext(view.state, view.dispatch);
				},
				replaceAllMatches: ({ replacement }) => replaceRanges(view, listMatches(view.state), replacement),
			}),
		}),
	});
	return [search(), bridgePlugin];
}
