import type { Lexicon } from "../lexicon/Lexicon";
import { readSections, type Sections } from "../lexicon/sectionFile";
import { Aligner } from "./Aligner";
import { COST_PER_NAT, END_MARK, LETTER_COSTS, SOUND_COSTS } from "./editCosts";
import { readText, TEXT_TABLE_LAYOUT } from "./textTable";
import { type SearchLimits, searchTrie } from "./trie";

/** The text table holds each word's respelling by word ID, or "" if its pronunciation is unknown. */
export const SOUND_INDEX_LAYOUT = { letterTrie: Int32Array, soundTrie: Int32Array, ...TEXT_TABLE_LAYOUT };

export interface SpellingMatch {
	wordId: number;
	/** About -ln P(typed text | word). It does not include the word's frequency. */
	cost: number;
}

export const MAX_TYPED_LENGTH = 30;
const WORD_LIMITS: SearchLimits = { beamSize: 80, scoreMargin: 90, rarityWeight: 3, resultCount: 24 };
const PREFIX_LIMITS: SearchLimits = { beamSize: 16, scoreMargin: 40, rarityWeight: 3, resultCount: 16 };
/** Caps the sound cost, because a slip of the finger says nothing about sound. */
const SOUND_COST_CAP = { base: 20, perLetterCost: 1 };

/** Reduces a normalised word to the alphabet of the index: "café" becomes "cafe". */
export function toSearchKey(normalisedWord: string): string {
	return normalisedWord.normalize("NFD").replace(/[^a-z']/g, "");
}

function combineCosts(letterCost: number, soundCost = Infinity): number {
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
	private readonly sections: Sections<typeof SOUND_INDEX_LAYOUT>;

	constructor(
		bytes: Uint8Array,
		private readonly lexicon: Lexicon,
	) {
		this.sections = readSections(bytes, SOUND_INDEX_LAYOUT);
	}

	findSimilarWords(normalisedWord: string): SpellingMatch[] {
		return this.findMatches(toSearchKey(normalisedWord), END_MARK, WORD_LIMITS);
	}

	/** Finds words whose beginning is like `normalisedPrefix`, apart from those that start with it exactly. */
	findSoundAlikes(normalisedPrefix: string): SpellingMatch[] {
		const { start, end } = this.lexicon.findPrefixRange(normalisedPrefix);
		return this.findMatches(toSearchKey(normalisedPrefix), "", PREFIX_LIMITS).filter(
			({ wordId }) => wordId < start || wordId >= end,
		);
	}

	private findMatches(key: string, ending: string, limits: SearchLimits): SpellingMatch[] {
		if (key === "" || key.length > MAX_TYPED_LENGTH) return [];
		const letterAligner = new Aligner(LETTER_COSTS, key + ending);
		const soundAligner = new Aligner(SOUND_COSTS, key + ending);
		const letterCosts = searchTrie(this.sections.letterTrie, letterAligner, limits);
		const soundCosts = searchTrie(this.sections.soundTrie, soundAligner, limits);
		return Array.from(new Set([...letterCosts.keys(), ...soundCosts.keys()]), (wordId) => ({
			wordId,
			cost: combineCosts(
				letterCosts.get(wordId) ?? letterAligner.alignText(toSearchKey(this.lexicon.getWord(wordId))),
				soundCosts.get(wordId) ?? this.alignRespelling(soundAligner, wordId),
			),
		}));
	}

	private alignRespelling(soundAligner: Aligner, wordId: number): number | undefined {
		const respelling = readText(this.sections, wordId);
		return respelling === "" ? undefined : soundAligner.alignText(respelling);
	}
}
