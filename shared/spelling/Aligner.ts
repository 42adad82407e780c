import { getConsonantMask } from "./consonantGroups";
import { type EditCosts, type EditModel, END_MARK, FORBIDDEN_COST } from "./editCosts";

/** An edit of several characters that produces the typed letters up to index `end`, which is exclusive. */
export interface SpanEdit {
	intended: string;
	end: number;
	cost: number;
}

/** The edits that can start at one index of the typed text. The arrays of costs are by intended symbol. */
export interface EditStep {
	insertion: number;
	substitutions: number[];
	omissions: number[];
	omittedDouble: number;
	spans: SpanEdit[];
	/** The mask of the consonant groups that are typed from this index onwards. */
	remainingConsonants: number;
}

/** A typed prefix is compared with at most this many more intended symbols. */
const MAX_PREFIX_OMISSIONS = 3;

function createEditStep(editCosts: EditCosts, typed: string, index: number): EditStep {
	const { addedDouble, omittedDouble, transposition } = editCosts;
	const letter = typed.charAt(index);
	const nextLetter = typed.charAt(index + 1);
	const edits = editCosts.getLetterEdits(letter);
	const spans = edits.spans
		.filter((rule) => typed.startsWith(rule.typed, index))
		.map((rule) => ({ intended: rule.intended, end: index + rule.typed.length, cost: rule.cost }));
	if (nextLetter && nextLetter !== END_MARK && nextLetter !== letter) {
		spans.push({ intended: nextLetter + letter, end: index + 2, cost: transposition });
	}
	return {
		insertion: letter === typed.charAt(index - 1) ? addedDouble : edits.insertion,
		substitutions: edits.substitutions,
		omissions: editCosts.omissions,
		omittedDouble,
		spans,
		remainingConsonants: getConsonantMask(typed.slice(index)),
	};
}

/** Applies omissions along `row`, and insertions and substitutions from it to `nextRow`. */
function applySingleEdits(step: EditStep, intended: string, row: number[], nextRow: number[]): void {
	const { insertion, substitutions, omissions, omittedDouble } = step;
	let cost = row[0] as number;
	nextRow[0] = cost + insertion;
	for (let column = 1, previousSymbol = 0; column < row.length; column++) {
		const symbol = intended.charCodeAt(column - 1);
		const substituted = cost + (substitutions[symbol] as number);
		const omitted = cost + (symbol === previousSymbol ? omittedDouble : (omissions[symbol] as number));
		if (omitted < (row[column] as number)) row[column] = omitted;
		cost = row[column] as number;
		nextRow[column] = Math.min(nextRow[column] as number, cost + insertion, substituted);
		previousSymbol = symbol;
	}
}

/** Applies `span` from `row` to `endRow`, wherever `intended` contains its symbols. */
function applySpanEdit(span: SpanEdit, intended: string, row: number[], endRow: number[]): void {
	let column = intended.indexOf(span.intended);
	while (column >= 0) {
		const endColumn = column + span.intended.length;
		endRow[endColumn] = Math.min(endRow[endColumn] as number, (row[column] as number) + span.cost);
		column = intended.indexOf(span.intended, column + 1);
	}
}

/** Weighted edit distance to `typed`. Without a final `END_MARK`, `typed` is a prefix and any ending is free. */
export class Aligner {
	/** One for each character of `typed`. */
	readonly steps: EditStep[];
	private readonly isPrefix: boolean;

	constructor({ initial, later }: EditModel, typed: string) {
		this.isPrefix = !typed.endsWith(END_MARK);
		this.steps = typed
			.split("")
			.map((_, index) => createEditStep(index === 0 ? initial : later, typed, index));
	}

	/** Returns the cost of typing the whole text for `intended`, which has no `END_MARK`. */
	alignText(intended: string): number {
		const { steps } = this;
		const text = this.isPrefix ? intended.slice(0, steps.length + MAX_PREFIX_OMISSIONS) : intended + END_MARK;
		// One row for each count of typed letters, and one column for each count of intended symbols.
		const rows: number[][] = [];
		while (rows.length <= steps.length) rows.push(new Array<number>(text.length + 1).fill(FORBIDDEN_COST));
		let row = rows[0] as number[];
		row[0] = 0;
		for (let index = 0; index < steps.length; index++) {
			const step = steps[index] as EditStep;
			const nextRow = rows[index + 1] as number[];
			applySingleEdits(step, text, row, nextRow);
			for (const span of step.spans) applySpanEdit(span, text, row, rows[span.end] as number[]);
			row = nextRow;
		}
		return this.isPrefix ? Math.min(...row) : (row[text.length] as number);
	}
}
