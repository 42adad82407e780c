import { distance } from "fastest-levenshtein";
import { getPhoneticKeys, getStem } from "./words";

const MATCH_WEIGHTS = { exact: 1, inflection: 0.8, completion: 0.5, correction: 0.5, homophone: 0.05 };
/** A shorter prefix would complete to a word inside nearly every item. */
const MIN_BODY_PREFIX_LENGTH = 3;
/** The share of its letters in which a phonetic spelling may differ: "jografy" differs in 4 of 9. */
const MAX_PHONETIC_EDIT_RATIO = 0.45;
const MAX_HOMOPHONE_EDIT_RATIO = 0.3;
/** In ranking corrections, sounding alike offsets this many edits. */
const PHONETIC_EDIT_DISCOUNT = 1.5;

interface Entry {
	word: string;
	phoneticKeys: string[];
}

export interface WordMatch {
	word: string;
	/** From 0 to 1. */
	weight: number;
	isTitleOnly: boolean;
}

function createEntry(word: string): Entry {
	return { word, phoneticKeys: getPhoneticKeys(word) };
}

function createMatches(words: string[], weight: number, isTitleOnly: boolean): WordMatch[] {
	return words.map((word) => ({ word, weight, isTitleOnly }));
}

function isPhoneticMatch(typed: Entry, candidate: Entry, maxEditRatio: number): boolean {
	return (
		typed.phoneticKeys.some((key) => candidate.phoneticKeys.includes(key)) &&
		distance(typed.word, candidate.word) <= maxEditRatio * Math.max(typed.word.length, candidate.word.length)
	);
}

function getMaxEditCount(word: string): number {
	if (word.length < 4) return 0;
	return word.length < 7 ? 1 : 2;
}

/** Returns Infinity when `typed` is not a plausible misspelling of `candidate`. */
function getCorrectionCost(typed: Entry, candidate: Entry): number {
	if (isPhoneticMatch(typed, candidate, MAX_PHONETIC_EDIT_RATIO))
		return distance(typed.word, candidate.word) - PHONETIC_EDIT_DISCOUNT;
	const maxEditCount = getMaxEditCount(typed.word);
	if (Math.abs(typed.word.length - candidate.word.length) > maxEditCount) return Infinity;
	const editCount = distance(typed.word, candidate.word);
	return editCount <= maxEditCount ? editCount : Infinity;
}

/** The distinct words of a search index. It finds those that a typed word may stand for. */
export class Vocabulary {
	private readonly words: string[];
	private readonly entries: Entry[];
	private readonly titleEntries: Entry[];
	private readonly wordsByStem = new Map<string, string[]>();

	constructor(words: string[], titleWords: Set<string>) {
		this.words = words;
		this.entries = words.map(createEntry);
		this.titleEntries = this.entries.filter((entry) => titleWords.has(entry.word));
		for (const word of words) this.wordsByStem.set(getStem(word), [...this.findInflections(word), word]);
	}

	/**
	 * A known word matches its inflections anywhere, and titles that continue it or sound like it.
	 * An unknown word is taken as unfinished or, failing that, as misspelt. A number matches only itself.
	 */
	findMatches(typedWord: string): WordMatch[] {
		if (/^\d+$/.test(typedWord)) return createMatches([typedWord], MATCH_WEIGHTS.exact, false);
		const inflections = this.findInflections(typedWord);
		const completions = this.words.filter((word) => word.startsWith(typedWord));
		if (inflections.length > 0) {
			return [
				...createMatches([typedWord], MATCH_WEIGHTS.exact, false),
				...createMatches(inflections, MATCH_WEIGHTS.inflection, false),
				...createMatches(completions, MATCH_WEIGHTS.completion, true),
				...createMatches(this.findTitleHomophones(typedWord), MATCH_WEIGHTS.homophone, true),
			];
		}
		if (completions.length > 0)
			return createMatches(completions, MATCH_WEIGHTS.completion, typedWord.length < MIN_BODY_PREFIX_LENGTH);
		return createMatches(this.findCorrections(typedWord), MATCH_WEIGHTS.correction, false);
	}

	private findInflections(word: string): string[] {
		return this.wordsByStem.get(getStem(word)) ?? [];
	}

	/** Finds "weather" for "whether". A word that is in a title itself is taken as meant. */
	private findTitleHomophones(typedWord: string): string[] {
		const inflections = this.findInflections(typedWord);
		if (this.titleEntries.some((entry) => inflections.includes(entry.word))) return [];
		const typed = createEntry(typedWord);
		return this.titleEntries
			.filter((entry) => isPhoneticMatch(typed, entry, MAX_HOMOPHONE_EDIT_RATIO))
			.map((entry) => entry.word);
	}

	/** Returns the words that cost less than one edit more than the nearest, with their inflections. */
	private findCorrections(typedWord: string): string[] {
		const typed = createEntry(typedWord);
		const candidates = this.entries.filter((entry) => getCorrectionCost(typed, entry) < Infinity);
		const minCost = Math.min(...candidates.map((entry) => getCorrectionCost(typed, entry)));
		return candidates
			.filter((entry) => getCorrectionCost(typed, entry) < minCost + 1)
			.flatMap((entry) => this.findInflections(entry.word));
	}
}
