import { writeSections } from "@/shared/lexicon/sectionFile";
import { getConsonantMask } from "@/shared/spelling/consonantGroups";
import { END_MARK } from "@/shared/spelling/editCosts";
import { packTrieNode, TRIE_LAYOUT } from "@/shared/spelling/Trie";

export interface TrieEntry {
	/** ASCII. Several entries may share one key. */
	key: string;
	wordId: number;
	frequency: number;
}

const ALL_CONSONANTS = 0xff;

type Branch = [TrieEntry, ...TrieEntry[]];

/** Groups entries by their symbol at `depth`, keeping their order. An entry that ends there is its own branch. */
function splitBranches(entries: TrieEntry[], depth: number): Branch[] {
	const branches = new Map<string | number, Branch>();
	for (const entry of entries) {
		const branchKey = entry.key[depth] ?? entry.wordId;
		const branch = branches.get(branchKey);
		if (branch) branch.push(entry);
		else branches.set(branchKey, [entry]);
	}
	return [...branches.values()];
}

/** Builds the bytes that `Trie` reads. */
export function buildTrie(entries: TrieEntry[]): Uint8Array {
	const nodes = [packTrieNode({ symbol: 0, rarity: 0, isLastSibling: true, link: 1 })];
	const consonantMasks = [ALL_CONSONANTS];

	function appendChildren(parentEntries: TrieEntry[], depth: number): number {
		const branches = splitBranches(parentEntries, depth);
		const firstChild = nodes.length;
		nodes.length += branches.length;
		for (const [index, branch] of branches.entries()) {
			const { key, wordId, frequency } = branch[0];
			const link = depth === key.length ? wordId : appendChildren(branch, depth + 1);
			nodes[firstChild + index] = packTrieNode({
				symbol: (key + END_MARK).charCodeAt(depth),
				rarity: Math.round(-Math.log(frequency)),
				isLastSibling: index === branches.length - 1,
				link,
			});
			consonantMasks[firstChild + index] = branch.reduce(
				(mask, entry) => mask | getConsonantMask(entry.key.slice(depth + 1)),
				0,
			);
		}
		return firstChild;
	}

	appendChildren(
		entries.toSorted((first, second) => second.frequency - first.frequency),
		0,
	);
	return writeSections(TRIE_LAYOUT, {
		nodes: Int32Array.from(nodes),
		consonantMasks: Uint8Array.from(consonantMasks),
	});
}
