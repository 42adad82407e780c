import type { Node } from "@tiptap/pm/model";
import { type EditorState, Plugin, type PluginView } from "@tiptap/pm/state";
import { Decoration, type EditorView } from "@tiptap/pm/view";
import debounce from "lodash.debounce";
import type { LocatedIssue } from "@/shared/spelling/spellingMessages";
import { bridge } from "../bridge";
import { listTextBlocks, type PositionRange } from "../documentText";
import {
	DISABLED_STATE,
	findUnderlines,
	getDocumentRange,
	getIssueState,
	ISSUE_STATE_FIELD,
	type IssueState,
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

interface Reply {
	chunk: Chunk;
	issues: LocatedIssue[];
}

const CHUNK_LENGTH = 400;
/** Text this close to the caret is likely to be in view, so it is checked first. */
const NEARBY_LENGTH = 1200;
/** A redraw costs time in proportion to the document, so replies about distant text share one. */
const MAX_REPLIES_PER_REDRAW = 20;
const NEIGHBOUR_LENGTH = 40;
const CONTEXT_LENGTH = 150;
/** The pause before each request leaves the app's thread free for keystrokes. */
const REQUEST_DELAY_MS = 10;
/** Text far from the caret waits for this long a pause in typing. */
const TYPING_PAUSE_MS = 1000;

// Shared by successive editors, so that a late reply for one is not applied to the next.
let lastRequestId = 0;

/** Returns the parts of `ranges` within NEARBY_LENGTH of `position`. */
function clipRanges(ranges: PositionRange[], position: number): PositionRange[] {
	const from = position - NEARBY_LENGTH;
	const to = position + NEARBY_LENGTH;
	return ranges
		.filter((range) => range.to > from && range.from < to)
		.map((range) => ({ from: Math.max(range.from, from), to: Math.min(range.to, to) }));
}

/** Returns the next text to check. No part of it reaches into the word being typed. */
function findNextChunk(state: EditorState, dueRanges: PositionRange[]): Chunk | null {
	const { typingRange } = getIssueState(state);
	const bounds = getDocumentRange(state.doc);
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

function addReply(doc: Node, state: IssueState, { chunk, issues }: Reply): IssueState {
	const newUnderlines = issues.map(({ start, end, kind, key }) =>
		Decoration.inline(
			chunk.sent.from + start,
			chunk.sent.from + end,
			{ class: kind, "aria-invalid": kind === "misspelling" ? "spelling" : "grammar" },
			{ kind, key },
		),
	);
	return {
		...state,
		underlines: state.underlines.remove(findUnderlines(state, chunk.checked)).add(doc, newUnderlines),
		uncheckedRanges: subtractRange(state.uncheckedRanges, chunk.unchecked),
	};
}

function runChecks(view: EditorView): PluginView {
	let request: { id: number; chunk: Chunk; isNearby: boolean } | null = null;
	let pendingReplies: Reply[] = [];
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

	function applyPendingReplies(): void {
		if (pendingReplies.length === 0) return;
		let issueState = getIssueState(view.state);
		for (const reply of pendingReplies.splice(0)) issueState = addReply(view.state.doc, issueState, reply);
		updateIssueState(view, issueState);
	}

	function sendNextRequest(): void {
		requestTimer = undefined;
		const unansweredRanges = pendingReplies.reduce(
			(ranges, reply) => subtractRange(ranges, reply.chunk.unchecked),
			getIssueState(view.state).uncheckedRanges,
		);
		const nearbyChunk = findNextChunk(view.state, clipRanges(unansweredRanges, view.state.selection.head));
		const isDistantTextDue = !isTyping || isCountRequested;
		const chunk = nearbyChunk ?? (isDistantTextDue ? findNextChunk(view.state, unansweredRanges) : null);
		if (!chunk) applyPendingReplies();
		if (chunk) {
			const { checked, sent } = chunk;
			request = { id: ++lastRequestId, chunk, isNearby: chunk === nearbyChunk };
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
			pendingReplies = [];
			const uncheckedRanges = [getDocumentRange(view.state.doc)];
			updateIssueState(view, isEnabled ? { isEnabled, uncheckedRanges } : DISABLED_STATE);
		},
		setSpellingIssues: ({ requestId, issues }) => {
			if (request?.id !== requestId) return;
			const { chunk, isNearby } = request;
			request = null;
			pendingReplies.push({ chunk, issues });
			if (isNearby || pendingReplies.length === MAX_REPLIES_PER_REDRAW) applyPendingReplies();
			scheduleRequest();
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
				pendingReplies = [];
				isTyping = true;
				endTypingAfterPause();
			}
			// A pending reply may still report a word that the writer has just accepted.
			if (getIssueState(view.state).underlines !== getIssueState(previousState).underlines)
				pendingReplies = [];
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
