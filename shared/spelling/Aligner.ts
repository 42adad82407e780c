import { type EditCosts, END_MARK } from "./editCosts";

/** One row of the edit matrix, for the intended symbols so far. */
export interface AlignmentRow {
	/** By the number of typed letters consumed, less `LETTER_CREDIT` for each. */
	costs: number[];
	minCost: number;
	/** The last `MAX_RULE_LENGTH` intended symbols, as `packSymbols` encodes them. */
	recentSymbols: number;
	previous: AlignmentRow | null;
}

/** An edit of several symbols that produces the typed letters from `start` to `end`. */
interface SpanEdit {
	symbols: number;
	symbolCount: number;
	mask: number;
	start: number;
	end: number;
	cost: number;
}

/** The edits that end in one intended symbol. */
interface SymbolEdits {
	omission: number;
	substitutions: number[];
	spans: SpanEdit[];
}

const SYMBOL_BITS = 7;
const MAX_RULE_LENGTH = 4;
const RECENT_SYMBOLS_MASK = (1 << (SYMBOL_BITS * MAX_RULE_LENGTH)) - 1;
/** Writers are wrong less often about a word's first letter. */
const INITIAL_EDIT_FACTOR = 1.5;
/** The expected cost of a typed letter. Subtracting it makes alignments of different lengths comparable. */
const LETTER_CREDIT = 12;

function packSymbols(text: string): number {
	let packed = 0;
	for (let index = 0; index < text.length; index++) packed = (packed << SYMBOL_BITS) | text.charCodeAt(index);
	return packed;
}

/** Returns the matrix cost of an edit that produces the typed letters from `start` to `end`. */
function adjustCost(cost: number, start: number, end: number): number {
	return (start === 0 ? Math.round(cost * INITIAL_EDIT_FACTOR) : cost) - LETTER_CREDIT * (end - start);
}

/**
 * Weighted edit distance from intended text to `typed`, one intended symbol at a time, so that a trie search
 * shares the rows of common prefixes. Without a final `END_MARK`, `typed` is a prefix and any ending is free.
 */
export class Aligner {
	readonly firstRow: AlignmentRow;
	private readonly isPrefix: boolean;
	private readonly insertions: number[];
	private readonly editsBySymbol = new Array<SymbolEdits | undefined>(1 << SYMBOL_BITS);

	constructor(
		private readonly editCosts: EditCosts,
		private readonly typed: string,
	) {
		this.isPrefix = !typed.endsWith(END_MARK);
		this.insertions = typed.split("").map((letter, index) => {
			const cost = letter === typed[index - 1] ? editCosts.addedDouble : editCosts.rules.get(letter)?.get("");
			return adjustCost(cost ?? editCosts.gap, index, index + 1);
		});
		let total = 0;
		const costs = [0, ...this.insertions].map((cost) => (total += cost));
		this.firstRow = { costs, minCost: 0, recentSymbols: 0, previous: null };
		this.addSpanEdits();
	}

	/** Returns the cost of typing the whole text for `intended`, which has no `END_MARK`. */
	alignText(intended: string): number {
		const symbols = this.isPrefix ? intended.slice(0, this.typed.length + 3) : intended + END_MARK;
		let row = this.firstRow;
		for (let index = 0; index < symbols.length; index++) row = this.extendRow(row, symbols.charCodeAt(index));
		return this.getTotalCost(row);
	}

	getTotalCost(row: AlignmentRow): number {
		return (row.costs[this.typed.length] as number) + LETTER_CREDIT * this.typed.length;
	}

	/** Returns the lowest `minCost` that one more symbol can lead to, unless a span edit applies. */
	getNextCostBound(row: AlignmentRow): number {
		return row.minCost - LETTER_CREDIT;
	}

	/** Computes the row after one more intended symbol, given as a character code below 128. */
	extendRow(previous: AlignmentRow, symbol: number): AlignmentRow {
		const { insertions } = this;
		const length = insertions.length;
		const { omission, substitutions, spans } = this.editsBySymbol[symbol] ?? this.addSymbolEdits(symbol);
		const isDouble = previous.recentSymbols % (1 << SYMBOL_BITS) === symbol;
		const omissionCost = isDouble ? this.editCosts.omittedDouble : omission;

		const costs = previous.costs.slice();
		let diagonal = costs[0] as number;
		let cost = diagonal + omissionCost + (omissionCost >> 1);
		let minCost = cost;
		costs[0] = cost;
		for (let index = 0; index < length; index++) {
			const above = costs[index + 1] as number;
			const substituted = diagonal + (substitutions[index] as number);
			cost += insertions[index] as number;
			if (substituted < cost) cost = substituted;
			if (above + omissionCost < cost) cost = above + omissionCost;
			if (cost < minCost) minCost = cost;
			costs[index + 1] = cost;
			diagonal = above;
		}

		const recentSymbols = ((previous.recentSymbols << SYMBOL_BITS) | symbol) & RECENT_SYMBOLS_MASK;
		const row = { costs, minCost, recentSymbols, previous };
		if (this.isPrefix && diagonal < cost) this.lowerCost(row, length, diagonal);
		for (let index = 0; index < spans.length; index++) {
			const span = spans[index] as SpanEdit;
			if ((recentSymbols & span.mask) === span.symbols) this.applySpanEdit(row, span);
		}
		return row;
	}

	private applySpanEdit(row: AlignmentRow, span: SpanEdit): void {
		let startRow = row;
		for (let count = 0; count < span.symbolCount; count++) startRow = startRow.previous as AlignmentRow;
		this.lowerCost(row, span.end, (startRow.costs[span.start] as number) + span.cost);
	}

	/** Lowers the cell at `column` to `newCost`, and the later cells that insertions reach from it. */
	private lowerCost(row: AlignmentRow, column: number, newCost: number): void {
		const { costs } = row;
		for (
			let index = column, cost = newCost;
			index < costs.length && cost < (costs[index] as number);
			index++
		) {
			costs[index] = cost;
			if (cost < row.minCost) row.minCost = cost;
			cost += this.insertions[index] ?? 0;
		}
	}

	private addSymbolEdits(symbol: number): SymbolEdits {
		const { rules, gap, substitution } = this.editCosts;
		const intended = String.fromCharCode(symbol);
		const substitutions: number[] = [];
		for (let index = 0; index < this.typed.length; index++) {
			const letter = this.typed.charAt(index);
			const cost = letter === intended ? 0 : (rules.get(letter)?.get(intended) ?? substitution);
			substitutions.push(adjustCost(cost, index, index + 1));
		}
		const edits = { omission: rules.get("")?.get(intended) ?? gap, substitutions, spans: [] };
		this.editsBySymbol[symbol] = edits;
		return edits;
	}

	private addSpanEdits(): void {
		const { typed, editCosts } = this;
		for (let start = 0; start < typed.length; start++) {
			for (let end = start + 1; end <= Math.min(start + MAX_RULE_LENGTH, typed.length); end++) {
				editCosts.rules.get(typed.slice(start, end))?.forEach((cost, intended) => {
					if (intended.length > 1 || end - start > 1) this.addSpanEdit(intended, start, end, cost);
				});
			}
			const nextLetter = typed.charAt(start + 1);
			if (nextLetter && nextLetter !== END_MARK) {
				this.addSpanEdit(nextLetter + typed.charAt(start), start, start + 2, editCosts.transposition);
			}
		}
	}

	private addSpanEdit(intended: string, start: number, end: number, cost: number): void {
		const lastSymbol = intended.charCodeAt(intended.length - 1);
		(this.editsBySymbol[lastSymbol] ?? this.addSymbolEdits(lastSymbol)).spans.push({
			symbols: packSymbols(intended),
			symbolCount: intended.length,
			mask: (1 << (SYMBOL_BITS * intended.length)) - 1,
			start,
			end,
			cost: adjustCost(cost, start, end),
		});
	}
}
