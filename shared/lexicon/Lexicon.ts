import type { ReadingLevel, SpellingVariant } from "@/shared/settings/settings";
import { findLowerBound, type IndexRange } from "./binarySearch";
import { decodeLogProbability, decodeProbability } from "./quantisation";
import { readSections, type Sections } from "./sectionFile";
import { createTextTable, readText, TEXT_TABLE_LAYOUT } from "./textTable";

export const NO_WORD = -1;

export const WORD_FLAGS = { US: 1, UK: 2, AU: 4, blocked: 8, name: 16 } as const;

/** The sections from `lengths` to `capitalMasks` are indexed by word ID. */
export const LEXICON_LAYOUT = {
	...TEXT_TABLE_LAYOUT,
	flags: Uint8Array,
	readingLevels: Uint8Array,
	frequencyCosts: Uint8Array,
	capitalRateCosts: Uint8Array,
	/** Bit n is set when letter n is displayed as a capital. */
	capitalMasks: Uint16Array,
	/** Ascending IDs of the words that another variant spells differently. The next two sections are parallel. */
	britishIds: Uint32Array,
	americanIds: Uint32Array,
	australianIds: Uint32Array,
};

/**
 * The word list that prediction and spelling share, read in place from its binary file.
 * A word's ID is its index in code unit order of the `normaliseWord` forms, so a prefix is a range of IDs.
 */
export class Lexicon {
	readonly wordCount: number;
	/** The Latin-1 codes of all words, concatenated. */
	readonly characters: Uint8Array;
	/** Word n spans `characters` from `offsets[n]` to `offsets[n + 1]`. */
	readonly offsets: Uint32Array;
	private readonly sections: Sections<typeof LEXICON_LAYOUT>;

	constructor(bytes: Uint8Array) {
		this.sections = readSections(bytes, LEXICON_LAYOUT);
		this.characters = this.sections.characters;
		this.offsets = createTextTable(this.sections).offsets;
		this.wordCount = this.sections.flags.length;
	}

	/** Returns NO_WORD if no spelling variant has `normalisedWord`. */
	findWordId(normalisedWord: string): number {
		const wordId = this.findFirstIdFrom(normalisedWord);
		return wordId < this.wordCount && this.compareWord(wordId, normalisedWord) === 0 ? wordId : NO_WORD;
	}

	findPrefixRange(normalisedPrefix: string): IndexRange {
		return {
			start: this.findFirstIdFrom(normalisedPrefix),
			end: this.findFirstIdFrom(`${normalisedPrefix}\uffff`),
		};
	}

	/** Returns the normalised, lowercase form. */
	getWord(wordId: number): string {
		return readText(this, wordId);
	}

	/** Returns the word as it is usually written inside a sentence: "lava", "London", "I", "DNA". */
	getDisplayWord(wordId: number): string {
		const word = this.getWord(wordId);
		const capitalMask = this.sections.capitalMasks[wordId];
		if (!capitalMask) return word;
		return Array.from(word, (letter, index) =>
			capitalMask & (1 << index) ? letter.toUpperCase() : letter,
		).join("");
	}

	isValidIn(wordId: number, variant: SpellingVariant): boolean {
		return this.hasFlag(wordId, WORD_FLAGS[variant]);
	}

	/** Returns the ID of `variant`'s spelling of a British word. A word that is valid in `variant` keeps its ID. */
	getVariantId(wordId: number, variant: SpellingVariant): number {
		if (variant === "UK" || this.isValidIn(wordId, variant)) return wordId;
		const { britishIds, americanIds, australianIds } = this.sections;
		const index = findLowerBound(britishIds, wordId);
		if (britishIds[index] !== wordId) return wordId;
		return (variant === "US" ? americanIds : australianIds)[index] ?? wordId;
	}

	/** True for profanity and slurs, which count as correctly spelled but are never suggested. */
	isBlocked(wordId: number): boolean {
		return this.hasFlag(wordId, WORD_FLAGS.blocked);
	}

	isSuggestible(wordId: number, variant: SpellingVariant): boolean {
		return this.isValidIn(wordId, variant) && !this.isBlocked(wordId);
	}

	/** True when the dictionaries have no lowercase form: "London" and "DNA", but not "China". */
	isName(wordId: number): boolean {
		return this.hasFlag(wordId, WORD_FLAGS.name);
	}

	/** Returns the lowest reading level that includes the word. */
	getReadingLevel(wordId: number): ReadingLevel {
		return this.sections.readingLevels[wordId] as ReadingLevel;
	}

	/** Returns the word's share of general running text. It is never 0. */
	getFrequency(wordId: number): number {
		return decodeProbability(this.sections.frequencyCosts[wordId]);
	}

	getLogFrequency(wordId: number): number {
		return decodeLogProbability(this.sections.frequencyCosts[wordId]);
	}

	/** Returns the share of the word's uses inside a sentence that start with a capital. */
	getCapitalRate(wordId: number): number {
		return decodeProbability(this.sections.capitalRateCosts[wordId]);
	}

	private hasFlag(wordId: number, flag: number): boolean {
		return ((this.sections.flags[wordId] ?? 0) & flag) !== 0;
	}

	private compareWord(wordId: number, text: string): number {
		const { characters, offsets } = this;
		const start = offsets[wordId] as number;
		const length = (offsets[wordId + 1] as number) - start;
		for (let index = 0; index < length && index < text.length; index++) {
			const difference = (characters[start + index] as number) - text.charCodeAt(index);
			if (difference !== 0) return difference;
		}
		return length - text.length;
	}

	private findFirstIdFrom(text: string): number {
		let low = 0;
		let high = this.wordCount;
		while (low < high) {
			const middle = (low + high) >>> 1;
			if (this.compareWord(middle, text) < 0) low = middle + 1;
			else high = middle;
		}
		return low;
	}
}
