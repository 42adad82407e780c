import { isKnownWord } from "../lexicon/isKnownWord";
import type { LanguageData } from "../lexicon/languageData";
import { removePossessive } from "../lexicon/wordForms";
import type { SpellingVariant } from "../settings/settings";
import { normaliseWord } from "../text/words";
import { ExtraWords } from "./ExtraWords";
import { type Correction, rankCorrections } from "./rankCorrections";
import type { SearchDepth } from "./SoundIndex";
import type { WordInContext } from "./spellingMessages";

const MAX_CORRECTION_COUNT = 6;
/** A correction that scores this far below the best one is only noise. */
const MAX_SCORE_GAP = 12;
/** About two ordinary edits. */
const MAX_CLOSE_COST = 5;
/** The lexicon cannot judge a word in another alphabet. */
const LATIN_LETTER_PATTERN = /[a-z]/i;

/** Gives `correction` the capitals and the apostrophe style of `writtenWord`. A name keeps its own capitals. */
export function matchWrittenStyle(correction: string, writtenWord: string): string {
	const text = writtenWord.includes("’") ? correction.replaceAll("'", "’") : correction;
	if (/^\p{Lu}\P{Ll}*\p{Lu}$/u.test(writtenWord)) return text.toUpperCase();
	return /^\p{Lu}/u.test(writtenWord) ? text.charAt(0).toUpperCase() + text.slice(1) : text;
}

export class SpellChecker {
	private readonly extraWords: ExtraWords;

	/** Every word in `extraEntries` is accepted, and can be a correction. */
	constructor(
		readonly languageData: LanguageData,
		readonly variant: SpellingVariant,
		extraEntries: readonly string[] = [],
	) {
		this.extraWords = new ExtraWords(languageData.lexicon, extraEntries);
	}

	/** True for an unknown word, and for "I" or a name without its capital. */
	isMisspelled(word: string): boolean {
		const normalisedWord = normaliseWord(word);
		const noun = removePossessive(normalisedWord);
		if (this.extraWords.hasWord(normalisedWord) || this.extraWords.hasWord(noun)) return false;
		if (word.length === 1 || !LATIN_LETTER_PATTERN.test(word)) return word === "i";
		const { lexicon } = this.languageData;
		if (!isKnownWord(lexicon, word, this.variant)) return true;
		return word === word.toLowerCase() && lexicon.isName(lexicon.findWordId(noun));
	}

	/** Returns the likeliest intended words, best first, in the style of `word`. */
	suggestCorrections(word: WordInContext): Correction[] {
		return this.listCorrections(word, "quick", []);
	}

	/** Returns the next likeliest words after `offeredWords`, from a slower search. */
	suggestMoreCorrections(word: WordInContext, offeredWords: string[]): Correction[] {
		return this.listCorrections(word, "thorough", offeredWords);
	}

	/** Returns the best correction of a misspelled word, or null when none is close, as for a technical term. */
	findCloseCorrection(text: string): string | null {
		if (!this.isMisspelled(text)) return null;
		const [best] = this.suggestCorrections({ text, textBefore: "", textAfter: "" });
		return best && best.cost <= MAX_CLOSE_COST ? best.text : null;
	}

	private listCorrections(word: WordInContext, depth: SearchDepth, offeredWords: string[]): Correction[] {
		const { languageData, variant, extraWords } = this;
		const ranked = rankCorrections(languageData, word, { variant, extraWords, depth });
		const minScore = (ranked[0]?.score ?? 0) - MAX_SCORE_GAP;
		const excludedWords = new Set([word.text, ...offeredWords]);
		const corrections: Correction[] = [];
		for (const correction of ranked) {
			if (correction.score < minScore || corrections.length === MAX_CORRECTION_COUNT) break;
			const text = matchWrittenStyle(correction.text, word.text);
			if (!excludedWords.has(text)) corrections.push({ ...correction, text });
			excludedWords.add(text);
		}
		return corrections;
	}
}
