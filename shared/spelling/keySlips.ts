import { NO_WORD } from "../lexicon/Lexicon";
import { NO_NODE, ROOT_INDEX, type Trie } from "./Trie";

interface KeySlip {
	wordId: number;
	/** On the scale of edit costs. */
	cost: number;
}

const SLIP_COSTS = { neighbouringKey: 40, missedKey: 35, swappedKeys: 30 };
/** Fewer typed letters, or fewer before the gap, would fit too many words. */
const MISSED_KEY_LIMITS = { minTypedLength: 6, minIndex: 2 };

/** A phone's QWERTY layout. Each row starts this many key widths from the left edge. */
const KEYBOARD_ROWS = [
	{ keys: "qwertyuiop", indent: 0 },
	{ keys: "asdfghjkl", indent: 0.5 },
	{ keys: "zxcvbnm", indent: 1.5 },
];

const KEYS = KEYBOARD_ROWS.flatMap(({ keys, indent }, y) =>
	Array.from(keys, (letter, index) => ({ symbol: letter.charCodeAt(0), x: indent + index, y })),
);
const ALL_SYMBOLS = new Set(KEYS.map(({ symbol }) => symbol));

const NEIGHBOURS_BY_SYMBOL = new Map(
	KEYS.map((key) => {
		const neighbours = KEYS.filter(
			(other) => other !== key && Math.hypot(other.x - key.x, other.y - key.y) < 1.5,
		);
		return [key.symbol, new Set(neighbours.map(({ symbol }) => symbol))];
	}),
);

/**
 * Finds the words that become `typed` by one slip of the finger: a neighbouring key hit instead of a letter or as
 * well as it, two keys swapped, or a key missed.
 */
export function findKeySlips(letterTrie: Trie, typed: string): KeySlip[] {
	const slips: KeySlip[] = [];
	let prefixIndex = ROOT_INDEX;

	function addSuffix(suffix: string, cost: number): void {
		const wordId = letterTrie.findWordId(suffix, prefixIndex);
		if (wordId !== NO_WORD) slips.push({ wordId, cost });
	}

	function addSymbolAndSuffix(symbols: Set<number>, suffix: string, cost: number): void {
		letterTrie.findWordIdsBySymbol(prefixIndex, symbols, suffix).forEach((wordId) => {
			slips.push({ wordId, cost });
		});
	}

	for (let index = 0; index < typed.length && prefixIndex !== NO_NODE; index++) {
		const letter = typed.charAt(index);
		const rest = typed.slice(index + 1);
		const neighbours = NEIGHBOURS_BY_SYMBOL.get(typed.charCodeAt(index)) ?? new Set();
		addSymbolAndSuffix(neighbours, rest, SLIP_COSTS.neighbouringKey);
		if (neighbours.has(typed.charCodeAt(index - 1)) || neighbours.has(typed.charCodeAt(index + 1)))
			addSuffix(rest, SLIP_COSTS.neighbouringKey);
		if (rest !== "") addSuffix(rest.charAt(0) + letter + rest.slice(1), SLIP_COSTS.swappedKeys);
		if (typed.length >= MISSED_KEY_LIMITS.minTypedLength && index >= MISSED_KEY_LIMITS.minIndex)
			addSymbolAndSuffix(ALL_SYMBOLS, letter + rest, SLIP_COSTS.missedKey);
		prefixIndex = letterTrie.findDescendant(prefixIndex, letter);
	}
	return slips;
}
