/** A phone's QWERTY layout. Each row starts this many key widths from the left edge. */
const KEYBOARD_ROWS = [
	{ keys: "qwertyuiop", indent: 0 },
	{ keys: "asdfghjkl", indent: 0.5 },
	{ keys: "zxcvbnm", indent: 1.5 },
];

const KEYS = KEYBOARD_ROWS.flatMap(({ keys, indent }, y) =>
	Array.from(keys, (letter, index) => ({ letter, x: indent + index, y })),
);

const NEIGHBOURS_BY_LETTER = new Map(
	KEYS.map((key) => [
		key.letter,
		KEYS.filter((other) => other !== key && Math.hypot(other.x - key.x, other.y - key.y) < 1.5).map(
			({ letter }) => letter,
		),
	]),
);

/** Lists the spellings that become `typed` when one neighbouring key is hit instead of a letter, or as well as it. */
export function listKeySlipSources(typed: string): string[] {
	return typed.split("").flatMap((letter, index) => {
		const neighbours = NEIGHBOURS_BY_LETTER.get(letter) ?? [];
		const isExtraKey =
			neighbours.includes(typed.charAt(index - 1)) || neighbours.includes(typed.charAt(index + 1));
		return (isExtraKey ? [...neighbours, ""] : neighbours).map(
			(other) => typed.slice(0, index) + other + typed.slice(index + 1),
		);
	});
}
