import type { Aligner, AlignmentRow } from "./Aligner";
import { END_MARK } from "./editCosts";

/**
 * A trie is an Int32Array with one packed node in each element. Siblings are adjacent, commonest first,
 * and the root's children start at index 0.
 */
export interface TrieNode {
	/** A character code below 128. */
	symbol: number;
	/** The negative natural log of the frequency of the commonest word below the node, as an integer up to 31. */
	rarity: number;
	isLastSibling: boolean;
	/** The index of the first child, or a word ID when `symbol` is `END_MARK`. */
	link: number;
}

export interface SearchLimits {
	/** The number of paths kept at each depth. */
	beamSize: number;
	/** A path is dropped when its score exceeds the best one at its depth by this much. */
	scoreMargin: number;
	/** The score of a path is its edit cost plus this much for each unit of rarity. */
	rarityWeight: number;
	resultCount: number;
}

interface SearchPath {
	firstChild: number;
	row: AlignmentRow;
	score: number;
}

interface SearchResult {
	wordId: number;
	cost: number;
	score: number;
}

const SYMBOL_MASK = 0x7f;
const LAST_SIBLING_FLAG = 0x80;
const RARITY_SHIFT = 8;
const RARITY_MASK = 0x1f;
const LINK_SHIFT = 13;
const MAX_LINK = 2 ** (32 - LINK_SHIFT) - 1;
const END_SYMBOL = END_MARK.charCodeAt(0);

export function packTrieNode({ symbol, rarity, isLastSibling, link }: TrieNode): number {
	if (link > MAX_LINK) throw new RangeError(`link must be at most ${MAX_LINK}, received ${link}`);
	return (link << LINK_SHIFT) | (rarity << RARITY_SHIFT) | (isLastSibling ? LAST_SIBLING_FLAG : 0) | symbol;
}

/** Inserts `entry` into `entries`, which stays sorted by score and at most `limit` long. */
function insertByScore<Entry extends { score: number }>(entries: Entry[], entry: Entry, limit: number): void {
	let low = 0;
	let high = entries.length;
	while (low < high) {
		const middle = (low + high) >> 1;
		if ((entries[middle] as Entry).score <= entry.score) low = middle + 1;
		else high = middle;
	}
	entries.splice(low, 0, entry);
	if (entries.length > limit) entries.pop();
}

/** Beam search for the common words nearest to the aligner's text. Returns their edit costs by word ID. */
export function searchTrie(trie: Int32Array, aligner: Aligner, limits: SearchLimits): Map<number, number> {
	const { beamSize, scoreMargin, rarityWeight, resultCount } = limits;
	const results: SearchResult[] = [];
	let beam: SearchPath[] = [{ firstChild: 0, row: aligner.firstRow, score: 0 }];
	while (beam.length > 0) {
		const nextBeam: SearchPath[] = [];
		let maxScore = Number.MAX_SAFE_INTEGER;
		for (const path of beam) {
			const costBound = aligner.getNextCostBound(path.row);
			for (let index = path.firstChild, node = 0; !(node & LAST_SIBLING_FLAG); index++) {
				node = trie[index] as number;
				const rarityCost = ((node >> RARITY_SHIFT) & RARITY_MASK) * rarityWeight;
				if (costBound + rarityCost > maxScore) break;
				const symbol = node & SYMBOL_MASK;
				const row = aligner.extendRow(path.row, symbol);
				const score = row.minCost + rarityCost;
				if (symbol === END_SYMBOL) {
					const cost = aligner.getTotalCost(row);
					insertByScore(
						results,
						{ wordId: node >>> LINK_SHIFT, cost, score: cost + rarityCost },
						resultCount,
					);
				} else if (score < maxScore) {
					insertByScore(nextBeam, { firstChild: node >>> LINK_SHIFT, row, score }, beamSize);
					maxScore = Math.min(maxScore, score + scoreMargin, nextBeam[beamSize - 1]?.score ?? maxScore);
				}
			}
		}
		beam = nextBeam;
	}
	return new Map(results.map(({ wordId, cost }) => [wordId, cost]));
}
