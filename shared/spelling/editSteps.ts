import { type EditCosts, type EditModel, END_MARK } from "./editCosts";

/** An edit of several characters that produces the typed letters from index `start` to `end`, which is exclusive. */
export interface SpanEdit {
	intended: string;
	start: number;
	end: number;
	cost: number;
}

/** The edits that can start at one index of the typed text. The arrays of costs are by intended symbol. */
export interface EditStep {
	insertion: number;
	substitutions: number[];
	similarSymbols: number[];
	omissions: number[];
	omittedDouble: number;
	spans: SpanEdit[];
}

function createEditStep(editCosts: EditCosts, typed: string, start: number): EditStep {
	const { addedDouble, omittedDouble, omissions, transposition } = editCosts;
	const letter = typed.charAt(start);
	const nextLetter = typed.charAt(start + 1);
	const { insertion, substitutions, similarSymbols } = editCosts.getLetterEdits(letter);
	const spans = editCosts
		.listSpanRules(letter, nextLetter)
		.filter((rule) => rule.typed.length <= 2 || typed.startsWith(rule.typed, start))
		.map((rule) => ({ intended: rule.intended, start, end: start + rule.typed.length, cost: rule.cost }));
	if (nextLetter && nextLetter !== letter && nextLetter !== END_MARK) {
		spans.push({ intended: nextLetter + letter, start, end: start + 2, cost: transposition });
	}
	return {
		insertion: letter === typed.charAt(start - 1) ? addedDouble : insertion,
		substitutions,
		similarSymbols,
		omissions,
		omittedDouble,
		spans,
	};
}

/** Returns one step for each character of `typed`. */
export function listEditSteps({ initial, later }: EditModel, typed: string): EditStep[] {
	const steps: EditStep[] = [];
	for (let index = 0; index < typed.length; index++)
		steps.push(createEditStep(index === 0 ? initial : later, typed, index));
	return steps;
}
