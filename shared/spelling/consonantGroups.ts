/** Letters and sound symbols that writers use for each other. Each group is one bit of a consonant mask. */
const CONSONANT_GROUPS = ["bp", "ckqxszgjSC", "d", "fvT", "l", "mnN", "rR", "tTCS"];
/** About the least that it costs to type a consonant when the intended text has none of its group. */
const MISSING_GROUP_COST = 14;

const MASKS_BY_SYMBOL = new Map<string, number>();
for (const [bit, group] of CONSONANT_GROUPS.entries()) {
	for (const symbol of group) MASKS_BY_SYMBOL.set(symbol, (MASKS_BY_SYMBOL.get(symbol) ?? 0) | (1 << bit));
}

/** The estimated edit cost, by the mask of the typed groups that the intended text lacks. */
export const MISSING_GROUP_COSTS = Array.from(
	{ length: 1 << CONSONANT_GROUPS.length },
	(_, mask) => MISSING_GROUP_COST * CONSONANT_GROUPS.filter((_group, bit) => mask & (1 << bit)).length,
);

/** Returns the mask of the groups that occur in `text`. */
export function getConsonantMask(text: string): number {
	let mask = 0;
	for (let index = 0; index < text.length; index++) mask |= MASKS_BY_SYMBOL.get(text.charAt(index)) ?? 0;
	return mask;
}
