import type { Node } from "@tiptap/pm/model";
import { type EditorState, Plugin, type PluginView } from "@tiptap/pm/state";
import { Decoration, type EditorView } from "@tiptap/pm/view";
import debounce from "lodash.debounce";
import type { LocatedIssue } from "@/shared/spelling/spellingMessages";
import { bridge } from "../bridge";
import { listTextBlocks, type PositionRange } from "../documentText";
import {
	DISABLED_STATE,
	getDocumentRange,
	getIssueState,
	ISSUE_STATE_FIELD,
	issuesKey,
	listUnderlines,
	updateIssueState,
} from "./issueState";
import { subtractRange, widenRange } from "./ranges";

/** Three nested ranges, from the innermost. */
interface Chunk {
	unchecked: PositionRange;
	/** Adds the neighbouring words, whose context has changed. */
	checked: PositionRange;
	/** Adds the context of those words. */
	sent: PositionRange;
}

const CHUNK_LENGTH = 400;
const NEIGHBOUR_LENGTH = 40;
const CONTEXT_LENGTH = 150;
/** The pause before each request leaves the app's thread free for keystrokes. */
const REQUEST_DELAY_MS = 10;
/** Text far from the caret waits for this long a pause in typing. */
const TYPING_PAUSE_MS = 1000;

// Shared by successive editors, so that a late reply for one is not applied to the next.
let lastRequestId = 0;

/** Returns the parts of `ranges` within CHUNK_LENGTH of `position`. */
function clipRanges(ranges: PositionRange[], position: number): PositionRange[] {
	const from = position - CHUNK_LENGTH;
	const to = position + CHUNK_LENGTH;
	return ranges
		.filter((range) => range.to > from && range.from < to)
		.map((range) => ({ from: Math.max(range.from, from), to: Math.min(range.to, to) }));
}

/** Returns the next text to check. No part of it reaches into the word being typed. */
function findNextChunk(state: EditorState, isTyping: boolean): Chunk | null {
	const { uncheckedRanges, typingRange } = getIssueState(state);
	const bounds = getDocumentRange(state.doc);
	const dueRanges = isTyping ? clipRanges(uncheckedRanges, state.selection.head) : uncheckedRanges;
	const [range] = typingRange ? subtractRange(dueRanges, widenRange(typingRange, 1, bounds)) : dueRanges;
	if (!range) return null;
	if (typingRange && range.from < typingRange.from) bounds.to = typingRange.from;
	else if (typingRange) bounds.from = typingRange.to;
	const unchecked = { from: range.from, to: Math.min(range.to, range.from + CHUNK_LENGTH) };
	const checked = widenRange(unchecked, NEIGHBOUR_LENGTH, bounds);
	return { unchecked, checked, sent: widenRange(checked, CONTEXT_LENGTH, bounds) };
}

/** Returns text whose offsets match the positions of `range`, with line breaks between blocks. */
function getAlignedText(doc: Node, range: PositionRange): string {
	return listTextBlocks(doc, range).reduce(
		(text, block) =>
			text.padEnd(block.start - range.from, "\n") +
			block.text.slice(Math.max(0, range.from - block.start), range.to - block.start),
		"",
	);
}

function applyIssues(view: EditorView, chunk: Chunk, issues: LocatedIssue[]): void {
	const { underlines, uncheckedRanges } = getIssueState(view.state);
	const newUnderlines = issues.map(({ start, end, kind, key }) =>
		Decoration.inline(
			chunk.sent.from + start,
			chunk.sent.from + end,
			{ class: kind, "aria-invalid": kind === "misspelling" ? "spelling" : "grammar" },
			{ kind, key },
		),
	);
	updateIssueState(view, {
		underlines: underlines
			.remove(listUnderlines(view.state, chunk.checked))
			.add(view.state.doc, newUnderlines),
		uncheckedRanges: subtractRange(uncheckedRanges, chunk.unchecked),
	});
}

function runChecks(view: EditorView): PluginView {
	let request: { id: number; chunk: Chunk } | null = null;
	let requestTimer: ReturnType<typeof setTimeout> | undefined;
	let isCountRequested = false;
	let isTyping = false;
	const endTypingAfterPause = debounce(() => {
		isTyping = false;
		scheduleRequest();
	}, TYPING_PAUSE_MS);

	function scheduleRequest(): void {
		if (!request && getIssueState(view.state).isEnabled)
			requestTimer ??= setTimeout(sendNextRequest, REQUEST_DELAY_MS);
	}

	function sendNextRequest(): void {
		requestTimer = undefined;
		const chunk = findNextChunk(view.state, isTyping && !isCountRequested);
		if (chunk) {
			const { checked, sent } = chunk;
			request = { id: ++lastRequestId, chunk };
			bridge.send({
				type: "spellingCheckRequested",
				requestId: request.id,
				text: getAlignedText(view.state.doc, sent),
				range: { start: checked.from - sent.from, end: checked.to - sent.from },
			});
		} else if (isCountRequested) {
			isCountRequested = false;
			bridge.send({ type: "spellingIssuesCounted", issueCount: listUnderlines(view.state).length });
		}
	}

	const unsubscribe = bridge.subscribeAll({
		setSpellingEnabled: ({ isEnabled }) => {
			request = null;
			const uncheckedRanges = [getDocumentRange(view.state.doc)];
			updateIssueState(view, isEnabled ? { isEnabled, uncheckedRanges } : DISABLED_STATE);
		},
		setSpellingIssues: ({ requestId, issues }) => {
			if (request?.id !== requestId) return;
			const { chunk } = request;
			request = null;
			applyIssues(view, chunk, issues);
		},
		countSpellingIssues: () => {
			isCountRequested = true;
			updateIssueState(view, { typingRange: null });
		},
	});

	return {
		update: (_view, previousState) => {
			if (view.state.doc !== previousState.doc) {
				// An edit makes the reply's offsets stale. The chunk stays unchecked, so it is requested again.
				request = null;
				isTyping = true;
				endTypingAfterPause();
			}
			scheduleRequest();
		},
		destroy: () => {
			clearTimeout(requestTimer);
			endTypingAfterPause.cancel();
			unsubscribe();
		},
	};
}

/** Sends unchecked text to the app, one bounded chunk at a time, and underlines the issues that come back. */
export function createSpellingCheckPlugin(): Plugin {
	return new Plugin({
		key: issuesKey,
		state: ISSUE_STATE_FIELD,
		props: { decorations: (state) => getIssueState(state).underlines },
		view: runChecks,
	});
}
