import type { Lexicon } from "../lexicon/Lexicon";
import type { TextTable } from "../lexicon/textTable";
import { Aligner } from "./Aligner";
import { LETTER_COSTS, SOUND_COSTS } from "./editCosts";

export const MAX_TYPED_LENGTH = 30;
/** Caps the sound cost at this much above the letter cost, because a slip of the finger says nothing about sound. */
const MAX_EXCESS_SOUND_COST = 20;

/** Reduces a normalised word to the alphabet of the edit costs: "café" becomes "cafe". */
export function toSearchKey(normalisedWord: string): string {
	return normalisedWord.normalize("NFD").replace(/[^a-z']/g, "");
}

export function isSearchable(searchKey: string): boolean {
	return searchKey !== "" && searchKey.length <= MAX_TYPED_LENGTH;
}

/** Returns the edit cost for the two alignments of a word. `soundCost` is absent without a respelling. */
export function combineCosts(letterCost: number, soundCost = Infinity): number {
	return letterCost + Math.min(soundCost, letterCost + MAX_EXCESS_SOUND_COST);
}

/** Aligns one typed text with the letters and the sounds of the lexicon's words. */
export class WordMatcher {
	readonly letterAligner: Aligner;
	readonly soundAligner: Aligner;

	/** `typed` is a search key, followed by `END_MARK` unless it is a prefix. */
	constructor(
		private readonly lexicon: Lexicon,
		private readonly respellings: TextTable,
		typed: string,
	) {
		this.letterAligner = new Aligner(LETTER_COSTS, typed);
		this.soundAligner = new Aligner(SOUND_COSTS, typed);
	}

	/** Computes whichever of the word's two edit costs is not given. */
	getEditCost(
		wordId: number,
		letterCost = this.letterAligner.alignEntry(this.lexicon, wordId),
		soundCost = this.alignRespelling(wordId),
	): number {
		return combineCosts(letterCost, soundCost);
	}

	private alignRespelling(wordId: number): number | undefined {
		const { offsets } = this.respellings;
		return offsets[wordId] === offsets[wordId + 1]
			? undefined
			: this.soundAligner.alignEntry(this.respellings, wordId);
	}
}
