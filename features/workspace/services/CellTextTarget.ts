import { createStore, type StoreApi } from "zustand/vanilla";
import { planInsertion } from "@/shared/text/insertion";
import type { CaretContext, InsertionSource, TextTarget } from "@/shared/text/TextTarget";
import type { TextRange } from "@/shared/text/words";
import { MAX_CELL_TEXT_LENGTH } from "../model/mindMap";

interface InputState {
	text: string;
	context: CaretContext;
	/** Set after an insertion, until the input has moved its own caret there. */
	pendingSelection: TextRange | undefined;
	/** True when the text is at its limit, or the last insertion would have passed it. */
	isFull: boolean;
}

/** Receives the text up to the end of what was typed or inserted. */
type AdditionListener = (textBeforeCaret: string) => void;

function createInputState(text: string, { start, end }: TextRange): InputState {
	const context = { textBefore: text.slice(0, start), textAfter: text.slice(end), hasSelection: end > start };
	return { text, context, pendingSelection: undefined, isFull: text.length >= MAX_CELL_TEXT_LENGTH };
}

/** Returns the range of `text` that differs from `previousText`. */
function findChangedRange(previousText: string, text: string): TextRange {
	const maxCommonLength = Math.min(previousText.length, text.length);
	let start = 0;
	while (start < maxCommonLength && previousText[start] === text[start]) start++;
	let suffixLength = 0;
	while (
		start + suffixLength < maxCommonLength &&
		previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength)
	)
		suffixLength++;
	return { start, end: text.length - suffixLength };
}

/** A TextTarget over a controlled TextInput, which renders `store` and reports its changes here. */
export class CellTextTarget implements TextTarget {
	readonly store: StoreApi<InputState>;
	private hasAutoSpace = false;

	constructor(
		initialText: string,
		private readonly onAddition: AdditionListener,
	) {
		const end = initialText.length;
		this.store = createStore(() => createInputState(initialText, { start: end, end }));
	}

	getCaretContext = (): CaretContext => this.store.getState().context;

	getText = (): string => this.store.getState().text;

	subscribe = (listener: () => void): (() => void) => this.store.subscribe(listener);

	insertText(text: string, source: InsertionSource): void {
		const context = this.getCaretContext();
		const plan = planInsertion(context, text, source, this.hasAutoSpace);
		const keptBefore = context.textBefore.slice(0, context.textBefore.length - plan.deleteBeforeCount);
		const keptAfter = context.textAfter.slice(plan.deleteAfterCount);
		if (keptBefore.length + plan.text.length + keptAfter.length > MAX_CELL_TEXT_LENGTH) {
			this.store.setState({ isFull: true });
			return;
		}
		this.replaceText(keptBefore + plan.text, keptAfter);
		this.hasAutoSpace = plan.hasAutoSpace;
		this.onAddition(keptBefore + plan.text);
	}

	deleteBackward(): void {
		const { textBefore, textAfter, hasSelection } = this.getCaretContext();
		this.replaceText(hasSelection ? textBefore : [...textBefore].slice(0, -1).join(""), textAfter);
		this.hasAutoSpace = false;
	}

	/** Derives the caret from the change, because iOS and Android report text and selection in different orders. */
	handleTextChange(text: string): void {
		const previousText = this.getText();
		const { start, end } = findChangedRange(previousText, text);
		const isSingleKey = end - start === 1 && text.length === previousText.length + 1;
		if (this.hasAutoSpace && isSingleKey) {
			const stateBeforeKey = createInputState(previousText, { start, end: start });
			if (planInsertion(stateBeforeKey.context, text.charAt(start), "key", true).deleteBeforeCount > 0) {
				this.store.setState(stateBeforeKey);
				this.insertText(text.charAt(start), "key");
				return;
			}
		}
		this.hasAutoSpace = false;
		this.store.setState(createInputState(text, { start: end, end }));
		if (end > start) this.onAddition(text.slice(0, end));
	}

	handleSelectionChange(selection: TextRange): void {
		this.store.setState(createInputState(this.getText(), selection));
	}

	private replaceText(textBefore: string, textAfter: string): void {
		const selection = { start: textBefore.length, end: textBefore.length };
		this.store.setState({
			...createInputState(textBefore + textAfter, selection),
			pendingSelection: selection,
		});
	}
}
