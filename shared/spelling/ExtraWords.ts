import type { Lexicon } from "../lexicon/Lexicon";
import { createTextTable, encodeTexts, type TextTable } from "../lexicon/textTable";
import { findWords, normaliseWord } from "../text/words";
import { Aligner } from "./Aligner";
import { COST_PER_NAT, END_MARK, LETTER_COSTS } from "./editCosts";
import { combineCosts, isSearchable, toSearchKey } from "./WordMatcher";

const MAX_LENGTH_DIFFERENCE = 3;
/** Enough for the first corrections and More words. */
const MAX_MATCH_COUNT = 12;

/** The words of "My words" and of the open bar, which need not be in the lexicon. */
export class ExtraWords {
	/** As written, by normalised form. */
	private readonly textsByWord: Map<string, string>;
	/** Normalised, in the alphabetical order that lets each alignment reuse the one before. */
	private readonly words: string[];
	/** Parallel to `words`. */
	private readonly searchKeys: TextTable;

	constructor(
		private readonly lexicon: Lexicon,
		entries: readonly string[],
	) {
		this.textsByWord = new Map(entries.flatMap(findWords).map(({ text }) => [normaliseWord(text), text]));
		this.words = [...this.textsByWord.keys()].filter((word) => isSearchable(toSearchKey(word))).sort();
		this.searchKeys = createTextTable(encodeTexts(this.words.map(toSearchKey)));
	}

	hasWord(normalisedWord: string): boolean {
		return this.textsByWord.has(normalisedWord);
	}

	/** Returns the nearest words as written, with their edit costs in nats. It leaves out blocked words. */
	findSimilarWords(normalisedWord: string): { text: string; cost: number }[] {
		const { lexicon, words } = this;
		const key = toSearchKey(normalisedWord);
		if (words.length === 0 || !isSearchable(key)) return [];
		const aligner = new Aligner(LETTER_COSTS, key + END_MARK);
		return words
			.flatMap((word, index) =>
				Math.abs(word.length - normalisedWord.length) > MAX_LENGTH_DIFFERENCE
					? []
					: { word, cost: combineCosts(aligner.alignEntry(this.searchKeys, index)) / COST_PER_NAT },
			)
			.sort((first, second) => first.cost - second.cost)
			.slice(0, MAX_MATCH_COUNT)
			.filter(({ word }) => !lexicon.isBlocked(lexicon.findWordId(word)))
			.map(({ word, cost }) => ({ text: this.textsByWord.get(word) ?? word, cost }));
	}
}
