import { createTextTable, encodeTexts, type TextTable } from "../lexicon/textTable";
import { type EditModel, END_MARK } from "./editCosts";
import { type EditStep, listEditSteps, type SpanEdit } from "./editSteps";

/** A typed prefix is compared with at most this many more intended symbols. */
const MAX_PREFIX_OMISSIONS = 3;
const END_SYMBOL = END_MARK.charCodeAt(0);
/** By Latin-1 code, the symbol without its accent. A character outside ASCII becomes one that no rule lists. */
const UNACCENTED_SYMBOLS = Array.from({ length: 256 }, (_, code) =>
	Math.min(String.fromCharCode(code).normalize("NFD").charCodeAt(0), 127),
);

/** Weighted edit distance to `typed`. Without a final `END_MARK`, `typed` is a prefix and any ending is free. */
export class Aligner {
	readonly steps: EditStep[];
	/** Excludes `END_MARK`. */
	readonly letterCount: number;
	private readonly spansByLastSymbol = new Map<number, SpanEdit[]>();
	/** One column for each count of intended symbols, holding one cost for each count of typed letters. */
	private readonly columns: number[][];
	/** `columns` describe the first `symbolCount` of these. The next text reuses the columns of a common prefix. */
	private readonly symbols: number[] = [];
	private symbolCount = 0;

	constructor(
		private readonly model: EditModel,
		readonly typed: string,
	) {
		this.letterCount = typed.endsWith(END_MARK) ? typed.length - 1 : typed.length;
		this.steps = listEditSteps(model, typed);
		const insertedCosts = [0];
		this.steps.forEach(({ insertion, spans }, index) => {
			insertedCosts.push((insertedCosts[index] as number) + insertion);
			spans.forEach(this.indexSpan, this);
		});
		this.columns = [insertedCosts];
	}

	/** Returns the cost of typing the whole text for `intended`, which is ASCII and has no `END_MARK`. */
	alignText(intended: string): number {
		return this.alignEntry(createTextTable(encodeTexts([intended])), 0);
	}

	/** Does the same for one string of a table, without decoding it. */
	alignEntry({ characters, offsets }: TextTable, index: number): number {
		const { columns, letterCount, symbols } = this;
		const isPrefix = letterCount === this.typed.length;
		const start = offsets[index] as number;
		const fullLength = (offsets[index + 1] as number) - start;
		const length = isPrefix ? Math.min(fullLength, letterCount + MAX_PREFIX_OMISSIONS) : fullLength;
		for (let offset = 0; offset < length; offset++) {
			const symbol = UNACCENTED_SYMBOLS[characters[start + offset] as number] as number;
			if (offset >= this.symbolCount || symbol !== symbols[offset]) this.computeColumn(symbol, offset + 1);
		}
		if (isPrefix)
			return Math.min(...columns.slice(0, length + 1).map((column) => column[letterCount] as number));

		let cost = (columns[length] as number[])[letterCount] as number;
		const spans = this.spansByLastSymbol.get(END_SYMBOL);
		for (let spanIndex = 0; spans && spanIndex < spans.length; spanIndex++) {
			const spanCost = this.getSpanCost(spans[spanIndex] as SpanEdit, length + 1);
			if (spanCost !== null && spanCost < cost) cost = spanCost;
		}
		return cost;
	}

	private indexSpan(span: SpanEdit): void {
		const lastSymbol = span.intended.charCodeAt(span.intended.length - 1);
		const spans = this.spansByLastSymbol.get(lastSymbol);
		if (spans) spans.push(span);
		else this.spansByLastSymbol.set(lastSymbol, [span]);
	}

	/** Returns the cost of reaching column `length` through `span`, or null when its earlier symbols differ. */
	private getSpanCost(span: SpanEdit, length: number): number | null {
		const { intended } = span;
		const startLength = length - intended.length;
		if (startLength < 0) return null;
		for (let offset = startLength; offset < length - 1; offset++) {
			if (this.symbols[offset] !== intended.charCodeAt(offset - startLength)) return null;
		}
		return ((this.columns[startLength] as number[])[span.start] as number) + span.cost;
	}

	/** Computes column `length`, for an intended text whose symbol at `length - 1` is `symbol`. */
	private computeColumn(symbol: number, length: number): void {
		const { steps, columns, letterCount, symbols } = this;
		const { initial, later } = this.model;
		symbols[length - 1] = symbol;
		this.symbolCount = length;
		const previousColumn = columns[length - 1] as number[];
		if (length === columns.length) columns.push(previousColumn.slice());
		const column = columns[length] as number[];
		const isDouble = length > 1 && symbol === symbols[length - 2];
		const omission = isDouble ? later.omittedDouble : (later.omissions[symbol] as number);
		let diagonal = previousColumn[0] as number;
		let cost = diagonal + (isDouble ? initial.omittedDouble : (initial.omissions[symbol] as number));
		column[0] = cost;
		for (let row = 1; row <= letterCount; row++) {
			const step = steps[row - 1] as EditStep;
			cost += step.insertion;
			const substituted = diagonal + (step.substitutions[symbol] as number);
			if (substituted < cost) cost = substituted;
			diagonal = previousColumn[row] as number;
			if (diagonal + omission < cost) cost = diagonal + omission;
			column[row] = cost;
		}
		const spans = this.spansByLastSymbol.get(symbol);
		if (spans) this.applySpans(spans, column, length);
	}

	/** Lowers the cost where each span ends, and in the rows that insertions reach from there. */
	private applySpans(spans: SpanEdit[], column: number[], length: number): void {
		for (let index = 0; index < spans.length; index++) {
			const span = spans[index] as SpanEdit;
			let cost = this.getSpanCost(span, length);
			if (cost === null) continue;
			for (let row = span.end; row <= this.letterCount && cost < (column[row] as number); row++) {
				column[row] = cost;
				cost += this.steps[row]?.insertion ?? 0;
			}
		}
	}
}
