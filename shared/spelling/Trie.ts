import { NO_WORD } from "../lexicon/Lexicon";
import { readSections } from "../lexicon/sectionFile";
import type { Aligner } from "./Aligner";
import { Beam, ENTRY_ID_BITS } from "./Beam";
import { getConsonantMask, MISSING_GROUP_COSTS } from "./consonantGroups";
import { END_MARK } from "./editCosts";
import type { EditStep, SpanEdit } from "./editSteps";

/** Both sections are indexed by node. The root is node 0, and siblings are adjacent, commonest first. */
export const TRIE_LAYOUT = {
	/** As `packTrieNode` encodes them. */
	nodes: Int32Array,
	/** The consonant groups that occur anywhere below the node. */
	consonantMasks: Uint8Array,
};

interface TrieNode {
	/** A character code below 128. */
	symbol: number;
	/** The negative natural log of the frequency of the commonest word below the node, as an integer up to 31. */
	rarity: number;
	isLastSibling: boolean;
	/** The index of the first child, or a word ID when `symbol` is `END_MARK`. */
	link: number;
}

export interface SearchLimits {
	/** The number of nodes kept, by the count of typed letters consumed. The last size applies to higher counts. */
	beamSizes: number[];
	/** A node is dropped when its score exceeds the best one in its beam by this much. */
	scoreMargin: number;
	resultCount: number;
}

export const ROOT_INDEX = 0;
export const NO_NODE = -1;
const SYMBOL_MASK = 0x7f;
const LAST_SIBLING_FLAG = 0x80;
const RARITY_SHIFT = 8;
const RARITY_MASK = 0x1f;
const LINK_SHIFT = 32 - ENTRY_ID_BITS;
const MAX_LINK = 2 ** ENTRY_ID_BITS - 1;
const END_SYMBOL = END_MARK.charCodeAt(0);
const COST_PER_RARITY = 3;

export function packTrieNode({ symbol, rarity, isLastSibling, link }: TrieNode): number {
	if (link > MAX_LINK) throw new RangeError(`link must be at most ${MAX_LINK}, received ${link}`);
	return (link << LINK_SHIFT) | (rarity << RARITY_SHIFT) | (isLastSibling ? LAST_SIBLING_FLAG : 0) | symbol;
}

function getRarityCost(node: number): number {
	return ((node >> RARITY_SHIFT) & RARITY_MASK) * COST_PER_RARITY;
}

/** Words by their spelling or respelling, read in place. */
export class Trie {
	private readonly nodes: Int32Array;
	private readonly consonantMasks: Uint8Array;

	constructor(bytes: Uint8Array) {
		const sections = readSections(bytes, TRIE_LAYOUT);
		this.nodes = sections.nodes;
		this.consonantMasks = sections.consonantMasks;
	}

	/** Returns the index of the first node that `symbols` lead to from `startIndex`, or NO_NODE. */
	findDescendant(startIndex: number, symbols: string): number {
		const { nodes } = this;
		let index = startIndex;
		let node = nodes[index] as number;
		for (let offset = 0; offset < symbols.length; offset++) {
			const symbol = symbols.charCodeAt(offset);
			index = node >>> LINK_SHIFT;
			node = nodes[index] as number;
			while ((node & SYMBOL_MASK) !== symbol) {
				if (node & LAST_SIBLING_FLAG) return NO_NODE;
				node = nodes[++index] as number;
			}
		}
		return index;
	}

	/** Returns the ID of the commonest word that `key` completes from `startIndex`, or NO_WORD. */
	findWordId(key: string, startIndex = ROOT_INDEX): number {
		const leafIndex = this.findDescendant(startIndex, key + END_MARK);
		return leafIndex === NO_NODE ? NO_WORD : (this.nodes[leafIndex] as number) >>> LINK_SHIFT;
	}

	/** Returns the IDs of the words that one of `symbols` and then `suffix` complete from `startIndex`. */
	findWordIdsBySymbol(startIndex: number, symbols: Set<number>, suffix: string): number[] {
		const { nodes } = this;
		const ending = suffix + END_MARK;
		const wordIds: number[] = [];
		for (
			let index = (nodes[startIndex] as number) >>> LINK_SHIFT, child = 0;
			!(child & LAST_SIBLING_FLAG);
			index++
		) {
			child = nodes[index] as number;
			if (!symbols.has(child & SYMBOL_MASK)) continue;
			const leafIndex = this.findDescendant(index, ending);
			if (leafIndex !== NO_NODE) wordIds.push((nodes[leafIndex] as number) >>> LINK_SHIFT);
		}
		return wordIds;
	}

	/**
	 * Returns the edit costs, by word ID, of the common words nearest to the aligner's typed text.
	 * This is a Viterbi beam search with one beam for each count of typed letters. A node's score is its edit cost,
	 * plus its rarity cost, plus an estimate for the remaining typed consonants that no word below it has.
	 */
	findNearestWords(
		{ steps, typed }: Aligner,
		{ beamSizes, scoreMargin, resultCount }: SearchLimits,
	): Map<number, number> {
		const resultBeam = new Beam(resultCount, scoreMargin);
		const beams = steps.map(
			(_, index) => new Beam(beamSizes[index] ?? (beamSizes.at(-1) as number), scoreMargin),
		);
		beams.push(resultBeam);
		beams[0]?.addEntry(ROOT_INDEX, 0);
		const remainingMasks = beams.map((_, index) => getConsonantMask(typed.slice(index)));
		for (const [index, step] of steps.entries()) this.expandBeam(beams, remainingMasks, step, index);
		return this.collectWords(resultBeam);
	}

	/**
	 * Applies every edit of `step` to each node of `beams[stepIndex]`, best first. `remainingMasks` holds, for each
	 * beam, the consonant groups that are typed after it.
	 */
	private expandBeam(beams: Beam[], remainingMasks: number[], step: EditStep, stepIndex: number): void {
		const { nodes, consonantMasks } = this;
		const estimates = MISSING_GROUP_COSTS;
		const { insertion, substitutions, omissions, omittedDouble, spans } = step;
		const remainingConsonants = remainingMasks[stepIndex] as number;
		const nextConsonants = remainingMasks[stepIndex + 1] as number;
		const beam = beams[stepIndex] as Beam;
		const nextBeam = beams[stepIndex + 1] as Beam;
		for (let entry = beam.takeEntry(); entry; entry = beam.takeEntry()) {
			const parent = nodes[entry.id] as number;
			const parentSymbol = parent & SYMBOL_MASK;
			const parentAbsentGroups = ~(consonantMasks[entry.id] as number);
			const parentScore = entry.score - (estimates[remainingConsonants & parentAbsentGroups] as number);
			const cost = parentScore - getRarityCost(parent);

			for (let index = parent >>> LINK_SHIFT, child = 0; !(child & LAST_SIBLING_FLAG); index++) {
				child = nodes[index] as number;
				const score = cost + getRarityCost(child);
				// Later siblings are rarer, so they cannot enter either beam.
				if (score >= beam.scoreLimit && score >= nextBeam.scoreLimit) break;
				const symbol = child & SYMBOL_MASK;
				const absentGroups = ~(consonantMasks[index] as number);
				const substituted =
					score + (substitutions[symbol] as number) + (estimates[nextConsonants & absentGroups] as number);
				if (substituted < nextBeam.scoreLimit) nextBeam.addEntry(index, substituted);
				// An omission consumes no typed letter, so the child joins the current beam.
				const omission = symbol === parentSymbol ? omittedDouble : (omissions[symbol] as number);
				const omitted = score + omission + (estimates[remainingConsonants & absentGroups] as number);
				if (omitted < beam.scoreLimit) beam.addEntry(index, omitted);
			}

			nextBeam.addEntry(
				entry.id,
				parentScore + insertion + (estimates[nextConsonants & parentAbsentGroups] as number),
			);
			for (let index = 0; index < spans.length; index++) {
				const span = spans[index] as SpanEdit;
				const endBeam = beams[span.end] as Beam;
				if (parentScore + span.cost >= endBeam.scoreLimit) continue;
				const endIndex = this.findDescendant(entry.id, span.intended);
				if (endIndex !== NO_NODE)
					this.addSpanEnd(endBeam, endIndex, cost + span.cost, remainingMasks[span.end] as number);
			}
		}
	}

	/** Adds the node at which a span edit ends. Homophones are sibling leaves, so a leaf's are added with it. */
	private addSpanEnd(beam: Beam, nodeIndex: number, cost: number, remainingConsonants: number): void {
		const symbol = (this.nodes[nodeIndex] as number) & SYMBOL_MASK;
		const estimate = MISSING_GROUP_COSTS[
			remainingConsonants & ~(this.consonantMasks[nodeIndex] as number)
		] as number;
		for (let index = nodeIndex, node = 0; !(node & LAST_SIBLING_FLAG); index++) {
			node = this.nodes[index] as number;
			if ((node & SYMBOL_MASK) === symbol) beam.addEntry(index, cost + getRarityCost(node) + estimate);
			if (symbol !== END_SYMBOL) return;
		}
	}

	/** Follows first children from each node of `beam` to its commonest word. The siblings on the way join `beam`. */
	private collectWords(beam: Beam): Map<number, number> {
		const { nodes } = this;
		const costsByWordId = new Map<number, number>();
		for (let entry = beam.takeEntry(); entry; entry = beam.takeEntry()) {
			let node = nodes[entry.id] as number;
			const cost = entry.score - getRarityCost(node);
			while ((node & SYMBOL_MASK) !== END_SYMBOL) {
				const firstChild = node >>> LINK_SHIFT;
				for (let index = firstChild; !((nodes[index] as number) & LAST_SIBLING_FLAG); index++) {
					const score = cost + getRarityCost(nodes[index + 1] as number);
					if (score >= beam.scoreLimit) break;
					beam.addEntry(index + 1, score);
				}
				node = nodes[firstChild] as number;
			}
			const wordId = node >>> LINK_SHIFT;
			if (!costsByWordId.has(wordId)) costsByWordId.set(wordId, cost);
		}
		return costsByWordId;
	}
}
