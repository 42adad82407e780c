import type { Lexicon } from "../lexicon/Lexicon";
import { readSections } from "../lexicon/sectionFile";
import { createTextTable, TEXT_TABLE_LAYOUT, type TextTable } from "../lexicon/textTable";
import { Beam } from "./Beam";
import { COST_PER_NAT, END_MARK, FORBIDDEN_COST } from "./editCosts";
import { findKeySlips } from "./keySlips";
import { SkeletonIndex } from "./SkeletonIndex";
import { createSubsequenceEstimator } from "./subsequenceCost";
import { type SearchLimits, Trie } from "./Trie";
import { isSearchable, toSearchKey, WordMatcher } from "./WordMatcher";

/** The text table holds each word's respelling by word ID, or "" if its pronunciation is unknown. */
export const SOUND_INDEX_LAYOUT = {
	skeletonIndex: Uint8Array,
	letterTrie: Uint8Array,
	soundTrie: Uint8Array,
	...TEXT_TABLE_LAYOUT,
};

interface SpellingMatch {
	wordId: number;
	/** About -ln P(typed text | word). It does not include the word's frequency. */
	cost: number;
}

/** A quick search stops at the near matches when one is likely. A thorough one always searches the tries too. */
export type SearchDepth = "quick" | "thorough";

/** By typed length. A longer word has fewer candidates and is slower to align. The last count applies beyond the list. */
const CANDIDATE_COUNTS = [22, 22, 22, 20, 17, 15, 13, 11, 10, 9];
const NEAR_MATCH_COUNT = 8;
const WORD_LIMITS: SearchLimits = { beamSizes: [8, 48, 160], scoreMargin: 60, resultCount: 20 };
const PREFIX_LIMITS: SearchLimits = { beamSizes: [4, 12, 16], scoreMargin: 30, resultCount: 16 };
const COST_PER_LOG_FREQUENCY = 6;
/** A score is an edit cost plus a rarity cost. */
const MAX_LIKELY_SCORE = 140;

function createMatch(wordId: number, editCost: number): SpellingMatch {
	return { wordId, cost: editCost / COST_PER_NAT };
}

/** Finds the words that typed text looks or sounds like. Results are unordered, of any variant and never blocked. */
export class SoundIndex {
	private readonly skeletonIndex: SkeletonIndex;
	private readonly letterTrie: Trie;
	private readonly soundTrie: Trie;
	private readonly respellings: TextTable;

	constructor(
		bytes: Uint8Array,
		private readonly lexicon: Lexicon,
	) {
		const { skeletonIndex, letterTrie, soundTrie, ...respellings } = readSections(bytes, SOUND_INDEX_LAYOUT);
		this.skeletonIndex = new SkeletonIndex(skeletonIndex);
		this.letterTrie = new Trie(letterTrie);
		this.soundTrie = new Trie(soundTrie);
		this.respellings = createTextTable(respellings);
	}

	/** Returns the ID of the word with this search key, or NO_WORD. A miss costs far less than in the lexicon. */
	findWordId(searchKey: string): number {
		return this.letterTrie.findWordId(searchKey);
	}

	findSimilarWords(normalisedWord: string, depth: SearchDepth): SpellingMatch[] {
		const key = toSearchKey(normalisedWord);
		if (!isSearchable(key)) return [];
		const matcher = new WordMatcher(this.lexicon, this.respellings, key + END_MARK);
		const matches = this.findNearMatches(key, matcher);
		if (depth === "quick" && matches.some((match) => this.isLikelyMatch(match))) return matches;
		const foundIds = new Set(matches.map(({ wordId }) => wordId));
		return [
			...matches,
			...this.searchTries(matcher, WORD_LIMITS).filter(({ wordId }) => !foundIds.has(wordId)),
		];
	}

	/** Finds words whose beginning is like `normalisedPrefix`, apart from those that start with it exactly. */
	findSoundAlikes(normalisedPrefix: string): SpellingMatch[] {
		const key = toSearchKey(normalisedPrefix);
		if (!isSearchable(key)) return [];
		const { start, end } = this.lexicon.findPrefixRange(normalisedPrefix);
		return this.searchTries(new WordMatcher(this.lexicon, this.respellings, key), PREFIX_LIMITS).filter(
			({ wordId }) => wordId < start || wordId >= end,
		);
	}

	private getRarityCost(wordId: number): number {
		return Math.round(-COST_PER_LOG_FREQUENCY * this.lexicon.getLogFrequency(wordId));
	}

	private isLikelyMatch({ wordId, cost }: SpellingMatch): boolean {
		return cost * COST_PER_NAT + this.getRarityCost(wordId) <= MAX_LIKELY_SCORE;
	}

	/** Returns the best of the words with similar consonants and those one key slip away. */
	private findNearMatches(key: string, matcher: WordMatcher): SpellingMatch[] {
		const similarIds = this.skeletonIndex.findCandidates(
			key,
			CANDIDATE_COUNTS[key.length] ?? (CANDIDATE_COUNTS.at(-1) as number),
			createSubsequenceEstimator(this.lexicon, matcher.letterAligner),
		);
		const beam = new Beam(NEAR_MATCH_COUNT, FORBIDDEN_COST);
		// Word IDs are alphabetical, so in this order each alignment reuses the most of the one before.
		for (const wordId of new Int32Array(similarIds).sort())
			beam.addEntry(wordId, matcher.getEditCost(wordId) + this.getRarityCost(wordId));
		for (const { wordId, cost } of findKeySlips(this.letterTrie, key))
			beam.addEntry(wordId, cost + this.getRarityCost(wordId));
		return beam.takeEntries().map(({ id, score }) => createMatch(id, score - this.getRarityCost(id)));
	}

	private searchTries(matcher: WordMatcher, limits: SearchLimits): SpellingMatch[] {
		const letterCosts = this.letterTrie.findNearestWords(matcher.letterAligner, limits);
		const soundCosts = this.soundTrie.findNearestWords(matcher.soundAligner, limits);
		return Array.from(new Set([...letterCosts.keys(), ...soundCosts.keys()]), (wordId) =>
			createMatch(wordId, matcher.getEditCost(wordId, letterCosts.get(wordId), soundCosts.get(wordId))),
		);
	}
}
