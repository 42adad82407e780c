import type { Lexicon } from "../lexicon/Lexicon";
import { readSections } from "../lexicon/sectionFile";
import { Aligner } from "./Aligner";
import { COST_PER_NAT, END_MARK, LETTER_COSTS, SOUND_COSTS } from "./editCosts";
import { type SearchLimits, Trie } from "./Trie";
import { readText, TEXT_TABLE_LAYOUT, type TextTable } from "./textTable";

/** The text table holds each word's respelling by word ID, or "" if its pronunciation is unknown. */
export const SOUND_INDEX_LAYOUT = { letterTrie: Uint8Array, soundTrie: Uint8Array, ...TEXT_TABLE_LAYOUT };

export interface SpellingMatch {
	wordId: number;
	/** About -ln P(typed text | word). It does not include the word's frequency. */
	cost: number;
}

export const MAX_TYPED_LENGTH = 30;
const NARROW_LIMITS: SearchLimits = { beamSizes: [6, 24, 48], scoreMargin: 38, resultCount: 10 };
const WIDE_LIMITS: SearchLimits = { beamSizes: [8, 48, 160], scoreMargin: 60, resultCount: 20 };
const PREFIX_LIMITS: SearchLimits = { beamSizes: [4, 12, 16], scoreMargin: 30, resultCount: 16 };
/** A likely match costs at most `maxCost` nats, including its weighted negative log frequency. */
const LIKELY_MATCH = { frequencyWeight: 0.6, maxCost: 15 };
/** Caps the sound cost, because a slip of the finger says nothing about sound. */
const SOUND_COST_CAP = { base: 20, perLetterCost: 1 };

/** Reduces a normalised word to the alphabet of the index: "café" becomes "cafe". */
export function toSearchKey(normalisedWord: string): string {
	return normalisedWord.normalize("NFD").replace(/[^a-z']/g, "");
}

/** Returns the `SpellingMatch` cost for the two alignments of a word. `soundCost` is absent without a respelling. */
export function combineCosts(letterCost: number, soundCost = Infinity): number {
	const maxSoundCost = SOUND_COST_CAP.base + SOUND_COST_CAP.perLetterCost * letterCost;
	return (letterCost + Math.min(soundCost, maxSoundCost)) / COST_PER_NAT;
}

/** Returns a function that gives the `SpellingMatch` cost of a word outside the lexicon. Both words are normalised. */
export function createCostEstimator(typedWord: string): (intendedWord: string) => number {
	const aligner = new Aligner(LETTER_COSTS, toSearchKey(typedWord) + END_MARK);
	return (intendedWord) => combineCosts(aligner.alignText(toSearchKey(intendedWord)));
}

/** Finds the words that typed text looks or sounds like. Results are unordered, of any variant and never blocked. */
export class SoundIndex {
	private readonly letterTrie: Trie;
	private readonly soundTrie: Trie;
	private readonly respellings: TextTable;

	constructor(
		bytes: Uint8Array,
		private readonly lexicon: Lexicon,
	) {
		const { letterTrie, soundTrie, ...respellings } = readSections(bytes, SOUND_INDEX_LAYOUT);
		this.letterTrie = new Trie(letterTrie);
		this.soundTrie = new Trie(soundTrie);
		this.respellings = respellings;
	}

	/** Returns the ID of the word with this search key, or NO_WORD. A miss costs far less than in the lexicon. */
	findWordId(searchKey: string): number {
		return this.letterTrie.findWordId(searchKey);
	}

	/** Searches with a narrow beam, and again with a wide one only when that finds no likely word. */
	findSimilarWords(normalisedWord: string): SpellingMatch[] {
		const key = toSearchKey(normalisedWord);
		const matches = this.findMatches(key, END_MARK, NARROW_LIMITS);
		return matches.some((match) => this.isLikelyMatch(match))
			? matches
			: this.findMatches(key, END_MARK, WIDE_LIMITS);
	}

	/** Finds words whose beginning is like `normalisedPrefix`, apart from those that start with it exactly. */
	findSoundAlikes(normalisedPrefix: string): SpellingMatch[] {
		const { start, end } = this.lexicon.findPrefixRange(normalisedPrefix);
		return this.findMatches(toSearchKey(normalisedPrefix), "", PREFIX_LIMITS).filter(
			({ wordId }) => wordId < start || wordId >= end,
		);
	}

	private isLikelyMatch({ wordId, cost }: SpellingMatch): boolean {
		return (
			cost - LIKELY_MATCH.frequencyWeight * Math.log(this.lexicon.getFrequency(wordId)) <=
			LIKELY_MATCH.maxCost
		);
	}

	private findMatches(key: string, ending: string, limits: SearchLimits): SpellingMatch[] {
		if (key === "" || key.length > MAX_TYPED_LENGTH) return [];
		const letterAligner = new Aligner(LETTER_COSTS, key + ending);
		const soundAligner = new Aligner(SOUND_COSTS, key + ending);
		const letterCosts = this.letterTrie.findNearestWords(letterAligner.steps, limits);
		const soundCosts = this.soundTrie.findNearestWords(soundAligner.steps, limits);
		return Array.from(new Set([...letterCosts.keys(), ...soundCosts.keys()]), (wordId) => ({
			wordId,
			cost: combineCosts(
				letterCosts.get(wordId) ?? letterAligner.alignText(toSearchKey(this.lexicon.getWord(wordId))),
				soundCosts.get(wordId) ?? this.alignRespelling(soundAligner, wordId),
			),
		}));
	}

	private alignRespelling(soundAligner: Aligner, wordId: number): number | undefined {
		const respelling = readText(this.respellings, wordId);
		return respelling === "" ? undefined : soundAligner.alignText(respelling);
	}
}
