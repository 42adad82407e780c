import { type Lexicon, NO_WORD } from "@/shared/lexicon/Lexicon";
import type { LanguageData } from "@/shared/lexicon/languageData";
import type { SpellingVariant } from "@/shared/settings/settings";
import { createContextScorer, sumLogFrequencies } from "@/shared/spelling/contextScore";
import type { WordInContext } from "@/shared/spelling/spellingMessages";
import { normaliseWord } from "@/shared/text/words";
import confusableSets from "./confusableSets.json";

/** The natural log of how much likelier another word must be in the same context. */
const MIN_CONFUSED_WORD_MARGIN = 4;
const MIN_SPLIT_WORD_MARGIN = 3.5;
/** The share of a word's advantage in plain frequency that does not count as evidence from context. */
const FREQUENCY_DISCOUNT = 0.15;

const examplesByWord = new Map<string, string>();
const alternativesByWord = new Map<string, Set<string>>();
for (const confusableSet of confusableSets) {
	const words = Object.keys(confusableSet).map(normaliseWord);
	for (const [displayWord, example] of Object.entries(confusableSet)) {
		const word = normaliseWord(displayWord);
		examplesByWord.set(word, example);
		const alternatives = [...(alternativesByWord.get(word) ?? []), ...words];
		alternativesByWord.set(word, new Set(alternatives.filter((other) => other !== word)));
	}
}

export function getExampleSentence(word: string): string | undefined {
	return examplesByWord.get(normaliseWord(word));
}

/** Returns the IDs of the other words in every set that `word` belongs to. */
export function listConfusableIds(lexicon: Lexicon, word: string, variant: SpellingVariant): number[] {
	return Array.from(alternativesByWord.get(normaliseWord(word)) ?? [], (other) =>
		lexicon.findWordId(other),
	).filter((wordId) => wordId !== NO_WORD && lexicon.isSuggestible(wordId, variant));
}

function getMinMargin(lexicon: Lexicon, wordIds: number[], alternativeId: number): number {
	if (wordIds.length > 1) return MIN_SPLIT_WORD_MARGIN;
	const frequencyAdvantage = lexicon.getLogFrequency(alternativeId) - sumLogFrequencies(lexicon, wordIds);
	return MIN_CONFUSED_WORD_MARGIN + FREQUENCY_DISCOUNT * frequencyAdvantage;
}

/** True when the context strongly favours one of `alternativeIds` over the one or two words of `phrase`. */
export function isAlternativeFavoured(
	languageData: LanguageData,
	phrase: WordInContext,
	alternativeIds: number[],
): boolean {
	const { lexicon } = languageData;
	const wordIds = phrase.text.split(/\s/).map((word) => lexicon.findWordId(normaliseWord(word)));
	if (wordIds.includes(NO_WORD)) return false;
	const scoreWords = createContextScorer(languageData, phrase);
	const currentScore = scoreWords(wordIds);
	return alternativeIds.some(
		(alternativeId) =>
			scoreWords([alternativeId]) - currentScore >= getMinMargin(lexicon, wordIds, alternativeId),
	);
}
