import { type EditorState, Plugin, PluginKey, type PluginView, type Transaction } from "@tiptap/pm/state";
import { Decoration, DecorationSet, type EditorView } from "@tiptap/pm/view";
import type { TrackedSentence } from "@/shared/editor/messages";
import { hasAlphanumeric, type TextRange } from "@/shared/text/words";
import { bridge } from "./bridge";
import { getTextBetween, getTokenBefore, type PositionRange } from "./documentText";
import { describeEdit, type Edit } from "./edits";
import { scrollToPosition } from "./scrolling";
import {
	findCompletedSentences,
	findSentencesToRead,
	findUnterminatedSentence,
	type SentenceRange,
} from "./sentenceRanges";

interface QueuedSentence extends SentenceRange {
	sentenceId: number;
	/** False for a sentence of a reading that the app requested. */
	isJustWritten: boolean;
}

interface ReadBackState {
	/** Sentences that the app may still speak, in ascending order of `sentenceId`. */
	sentences: QueuedSentence[];
	nextSentenceId: number;
	highlight: { sentenceId: number; word: TextRange | null } | null;
	/** A new object for each completed word. */
	lastWord: { text: string } | null;
}

const INITIAL_STATE: ReadBackState = { sentences: [], nextSentenceId: 0, highlight: null, lastWord: null };

/** A transaction's metadata under this key replaces the state. */
const readBackKey = new PluginKey<ReadBackState>("readBack");

function getReadBack(state: EditorState): ReadBackState {
	return readBackKey.getState(state) ?? INITIAL_STATE;
}

function queueSentences(
	readBack: ReadBackState,
	ranges: SentenceRange[],
	isJustWritten: boolean,
): ReadBackState {
	const { sentences, nextSentenceId } = readBack;
	const added = ranges.map((range, index) => ({
		...range,
		sentenceId: nextSentenceId + index,
		isJustWritten,
	}));
	return { ...readBack, sentences: [...sentences, ...added], nextSentenceId: nextSentenceId + added.length };
}

function listAddedSentences(readBack: ReadBackState, previous: ReadBackState): QueuedSentence[] {
	return readBack.sentences.filter((sentence) => sentence.sentenceId >= previous.nextSentenceId);
}

function toTrackedSentence({ sentenceId, text }: QueuedSentence): TrackedSentence {
	return { sentenceId, text };
}

/** Returns the word, or the inserted phrase, that `edit` ended with a space or line break. */
function findCompletedWord({ doc }: Transaction, edit: Edit): { text: string } | null {
	if (edit.source === "dictation" || !/\s$/.test(edit.insertedText)) return null;
	const text = (getTokenBefore(doc, edit.from) + edit.insertedText).trim();
	return hasAlphanumeric(text) ? { text } : null;
}

function applyEdit(readBack: ReadBackState, transaction: Transaction): ReadBackState {
	const edit = describeEdit(transaction);
	if (!edit) return readBack;
	const { doc, mapping } = transaction;
	const sentences = readBack.sentences.map((sentence) => ({
		...sentence,
		from: mapping.map(sentence.from, 1),
		to: mapping.map(sentence.to, -1),
	}));
	if (edit.source === "command" || edit.source === "spelling") return { ...readBack, sentences };
	const lastWord = findCompletedWord(transaction, edit) ?? readBack.lastWord;
	return queueSentences({ ...readBack, sentences, lastWord }, findCompletedSentences(doc, edit), true);
}

/** The word is omitted once the sentence has been edited, because its offsets no longer apply. */
function getHighlightRanges(state: EditorState): { sentence?: PositionRange; word?: PositionRange } {
	const { sentences, highlight } = getReadBack(state);
	const sentence = sentences.find(({ sentenceId }) => sentenceId === highlight?.sentenceId);
	if (!sentence || sentence.from >= sentence.to) return {};
	const word = highlight?.word;
	if (!word || getTextBetween(state.doc, sentence.from, sentence.to) !== sentence.text) return { sentence };
	return { sentence, word: { from: sentence.from + word.start, to: sentence.from + word.end } };
}

function createDecorations(state: EditorState): DecorationSet {
	const { sentence, word } = getHighlightRanges(state);
	const decorations: Decoration[] = [];
	if (sentence) decorations.push(Decoration.inline(sentence.from, sentence.to, { class: "spoken-sentence" }));
	if (word) decorations.push(Decoration.inline(word.from, word.to, { class: "spoken-word" }));
	return DecorationSet.create(state.doc, decorations);
}

function connectToApp(view: EditorView): PluginView {
	function setReadBack(readBack: ReadBackState): void {
		view.dispatch(view.state.tr.setMeta(readBackKey, readBack));
	}

	return {
		update: (_view, previousState) => {
			const readBack = getReadBack(view.state);
			const previous = getReadBack(previousState);
			if (readBack.lastWord && readBack.lastWord !== previous.lastWord)
				bridge.send({ type: "wordCompleted", text: readBack.lastWord.text });
			for (const sentence of listAddedSentences(readBack, previous))
				if (sentence.isJustWritten)
					bridge.send({ type: "sentenceCompleted", sentence: toTrackedSentence(sentence) });
		},
		destroy: bridge.subscribeAll({
			completeSentence: () => {
				const sentence = findUnterminatedSentence(view.state);
				if (sentence) setReadBack(queueSentences(getReadBack(view.state), [sentence], true));
			},
			requestReading: () => {
				const previous = getReadBack(view.state);
				const readBack = queueSentences(previous, findSentencesToRead(view.state), false);
				setReadBack(readBack);
				bridge.send({
					type: "reading",
					sentences: listAddedSentences(readBack, previous).map(toTrackedSentence),
				});
			},
			highlightSentence: ({ sentenceId, word, shouldScroll }) => {
				const readBack = getReadBack(view.state);
				// Speech is first in, first out, so earlier sentences have been spoken or cancelled.
				const sentences = readBack.sentences.filter((sentence) => sentence.sentenceId >= sentenceId);
				setReadBack({ ...readBack, sentences, highlight: { sentenceId, word } });
				const ranges = getHighlightRanges(view.state);
				const spokenRange = ranges.word ?? ranges.sentence;
				if (shouldScroll && spokenRange) scrollToPosition(view, spokenRange.from);
			},
			clearHighlight: () => setReadBack({ ...getReadBack(view.state), highlight: null }),
		}),
	};
}

/** Reports completed words and sentences, and highlights the ones being spoken. */
export function createReadBackPlugin(): Plugin<ReadBackState> {
	return new Plugin<ReadBackState>({
		key: readBackKey,
		state: {
			init: () => INITIAL_STATE,
			apply: (transaction, readBack) => transaction.getMeta(readBackKey) ?? applyEdit(readBack, transaction),
		},
		props: { decorations: createDecorations },
		view: connectToApp,
	});
}
