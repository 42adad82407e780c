import costTables from "./editCosts.json";

/** Ends every word and respelling, so that a rule can name a word's end. */
export const END_MARK = "$";

/** Costs are integers, which an interpreter handles without allocation. This many make one nat. */
export const COST_PER_NAT = 10;

export interface EditCosts {
	/** The cost of a substitution that no rule lists. */
	substitution: number;
	/** The cost of an omission or an insertion that no rule lists. */
	gap: number;
	transposition: number;
	omittedDouble: number;
	addedDouble: number;
	/** Listed edits by typed text, then by intended text. An empty string on either side is a gap. */
	rules: Map<string, Map<string, number>>;
}

function parseEditCosts(table: Omit<EditCosts, "rules"> & { rules: object }): EditCosts {
	const entries = Object.entries<Record<string, number>>({ ...table.rules });
	return {
		...table,
		rules: new Map(entries.map(([typed, costs]) => [typed, new Map(Object.entries(costs))])),
	};
}

/** Edits between a word's letters and typed letters. */
export const LETTER_COSTS = parseEditCosts(costTables.letters);

/** Edits between a word's respelling, which has one symbol for each sound, and typed letters. */
export const SOUND_COSTS = parseEditCosts(costTables.sounds);
