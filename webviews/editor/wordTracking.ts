import { type EditorState, Plugin, PluginKey, type Transaction } from "@tiptap/pm/state";
import type { EditorView } from "@tiptap/pm/view";
import type { WritingEventType } from "@/db/schema/writingEvents";
import { countWords, hasAlphanumeric } from "@/shared/text/words";
import { bridge } from "./bridge";
import { getTokenAfter, getTokenBefore } from "./documentText";
import { describeEdit, type Edit, type EditSource } from "./edits";

/** The word at the caret, while the log disagrees with the text about it. */
interface OpenWord {
	position: number;
	/** 1: a new word with no event yet. -1: two logged words, joined by deleting the space between them. */
	unloggedCount: 1 | -1;
}

type EventCounts = Partial<Record<WritingEventType, number>>;

interface Tracking {
	openWord: OpenWord | null;
	eventCounts: EventCounts;
}

const INSERTION_EVENT_TYPES: Partial<Record<EditSource, WritingEventType>> = {
	prediction: "predicted_word",
	vocabulary: "vocab_word",
	dictation: "dictation",
};
const TRACKED_EVENT_TYPES = ["typed_word", "predicted_word", "vocab_word", "dictation", "spell_fix"] as const;

/** Its `eventCounts` are totals since the editor was created. */
const trackingKey = new PluginKey<Tracking>("wordTracking");

function isInSameToken({ doc }: EditorState, position: number, otherPosition: number): boolean {
	return (
		otherPosition >= position - getTokenBefore(doc, position).length &&
		otherPosition <= position + getTokenAfter(doc, position).length
	);
}

/** Logs `openWord` as typed, unless `transaction` removed it. */
function closeWord(openWord: OpenWord | null, { doc, mapping }: Transaction): Tracking {
	if (openWord?.unloggedCount !== 1) return { openWord: null, eventCounts: {} };
	const { pos, deletedBefore } = mapping.mapResult(openWord.position, -1);
	const isKept = !deletedBefore || hasAlphanumeric(getTokenAfter(doc, pos));
	return { openWord: null, eventCounts: { typed_word: isKept ? 1 : 0 } };
}

/** Counts the words that `edit` adds, by comparing the tokens around it before and after. */
function trackWriting(
	openWord: OpenWord | null,
	edit: Edit,
	before: EditorState,
	after: EditorState,
): Tracking {
	const prefix = getTokenBefore(after.doc, edit.from);
	const suffix = getTokenAfter(after.doc, edit.to);
	// Words written over a selection are new words.
	const removedText = before.selection.empty ? edit.removedText : "";
	const addedCount =
		countWords(prefix + edit.insertedText + suffix) -
		countWords(prefix + removedText + suffix) +
		(openWord?.unloggedCount ?? 0);

	const insertionEventType = INSERTION_EVENT_TYPES[edit.source];
	if (insertionEventType) {
		const insertedCount = Math.max(0, Math.min(addedCount, countWords(edit.insertedText)));
		const typedCount = Math.max(0, addedCount - insertedCount);
		return { openWord: null, eventCounts: { typed_word: typedCount, [insertionEventType]: insertedCount } };
	}

	const position = after.selection.head;
	const isAfterWord = hasAlphanumeric(getTokenBefore(after.doc, position));
	if (isAfterWord && addedCount > 0)
		return { openWord: { position, unloggedCount: 1 }, eventCounts: { typed_word: addedCount - 1 } };
	if (isAfterWord && addedCount < 0 && hasAlphanumeric(suffix))
		return { openWord: { position, unloggedCount: -1 }, eventCounts: {} };
	return { openWord: null, eventCounts: { typed_word: Math.max(0, addedCount) } };
}

/** Returns the events of one transaction. Every writing event for a word derives from here. */
function trackTransaction(
	openWord: OpenWord | null,
	transaction: Transaction,
	before: EditorState,
	after: EditorState,
): Tracking {
	const edit = describeEdit(transaction);
	if (edit?.source === "command") return closeWord(openWord, transaction);
	if (edit?.source === "spelling")
		return { openWord: null, eventCounts: { ...closeWord(openWord, transaction).eventCounts, spell_fix: 1 } };
	if (edit) return trackWriting(openWord, edit, before, after);

	const { empty, head } = after.selection;
	const staysOpen =
		openWord && empty && isInSameToken(after, head, openWord.position) && !transaction.getMeta(trackingKey);
	return staysOpen ? { openWord, eventCounts: {} } : closeWord(openWord, transaction);
}

function getEventTotal(state: EditorState, eventType: WritingEventType): number {
	return trackingKey.getState(state)?.eventCounts[eventType] ?? 0;
}

export function hasUnloggedWord(state: EditorState): boolean {
	return trackingKey.getState(state)?.openWord?.unloggedCount === 1;
}

/** Logs the word at the caret now. Finishing it afterwards logs nothing more. */
export function logOpenWord(view: EditorView): void {
	if (hasUnloggedWord(view.state)) view.dispatch(view.state.tr.setMeta(trackingKey, true));
}

export function createWordTrackingPlugin(): Plugin<Tracking> {
	return new Plugin<Tracking>({
		key: trackingKey,
		state: {
			init: () => ({ openWord: null, eventCounts: {} }),
			apply: (transaction, previous, before, after) => {
				const { openWord, eventCounts } = trackTransaction(previous.openWord, transaction, before, after);
				const totals = TRACKED_EVENT_TYPES.map((type) => [
					type,
					getEventTotal(before, type) + (eventCounts[type] ?? 0),
				]);
				return { openWord, eventCounts: Object.fromEntries(totals) };
			},
		},
		view: () => ({
			update: (view, previousState) => {
				for (const eventType of TRACKED_EVENT_TYPES) {
					const count = getEventTotal(view.state, eventType) - getEventTotal(previousState, eventType);
					if (count > 0) bridge.send({ type: "writingEvent", eventType, count });
				}
			},
		}),
	});
}
