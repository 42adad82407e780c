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

const KEYBOARD_ROWS = ["qwertyuiop", "asdfghjkl", " zxcvbnm"];
const NEIGHBOUR_KEY_COST = 24;

/** Lists each pair of letters whose keys touch on a phone's QWERTY keyboard. */
function listNeighbourKeys(): [string, string][] {
	return KEYBOARD_ROWS.flatMap((row, rowIndex) =>
		Array.from(row).flatMap((key, column) => {
			const rowBelow = KEYBOARD_ROWS[rowIndex + 1] ?? "";
			// Only the top row is offset by half a key from the row below it.
			const keysBelow = rowBelow.slice(rowIndex === 0 ? Math.max(0, column - 1) : column, column + 1);
			return Array.from(row.charAt(column + 1) + keysBelow, (other): [string, string] => [key, other]);
		}),
	);
}

function parseEditCosts(table: Omit<EditCosts, "rules"> & { rules: object }): EditCosts {
	const entries = Object.entries<Record<string, number>>({ ...table.rules });
	return {
		...table,
		rules: new Map(entries.map(([typed, costs]) => [typed, new Map(Object.entries(costs))])),
	};
}

function addNeighbourKeyRules(costs: EditCosts): EditCosts {
	for (const [first, second] of listNeighbourKeys()) {
		for (const [typed, intended] of [
			[first, second],
			[second, first],
		] as const) {
			const rules = costs.rules.get(typed);
			rules?.set(intended, Math.min(rules.get(intended) ?? Infinity, NEIGHBOUR_KEY_COST));
		}
	}
	return costs;
}

/** Edits between a word's letters and typed letters. */
export const LETTER_COSTS = addNeighbourKeyRules(parseEditCosts(costTables.letters));

/** Edits between a word's respelling, which has one symbol for each sound, and typed letters. */
export const SOUND_COSTS = parseEditCosts(costTables.sounds);
