import type { SpellingVariant } from "@/shared/settings/settings";
import { findWords, normaliseWord, type TextSpan } from "@/shared/text/words";
import { type Lexicon, NO_WORD } from "./Lexicon";
import { startsWithCapital } from "./wordForms";

const TWO_WORD_NAME_PATTERN = /^\p{Lu}\p{Ll}+ \p{Lu}\p{Ll}+$/u;

function isTwoWordName(text: string, first: TextSpan | undefined, second: TextSpan | undefined): boolean {
	return (
		first !== undefined &&
		second !== undefined &&
		TWO_WORD_NAME_PATTERN.test(text.slice(first.start, second.end))
	);
}

function convertWord(lexicon: Lexicon, word: string, variant: SpellingVariant): string {
	const wordId = lexicon.findWordId(normaliseWord(word));
	const variantId = wordId === NO_WORD ? NO_WORD : lexicon.getVariantId(wordId, variant);
	if (variantId === wordId) return word;
	const convertedWord = lexicon.getWord(variantId);
	if (word === word.toUpperCase()) return convertedWord.toUpperCase();
	return startsWithCapital(word)
		? convertedWord.charAt(0).toUpperCase() + convertedWord.slice(1)
		: convertedWord;
}

/**
 * Rewrites British text in the spelling of `variant`, keeping capitals. A word that is also valid in `variant`
 * stays ("analyses"), and so does part of a name ("Labour Party").
 */
export function convertSpelling(lexicon: Lexicon, britishText: string, variant: SpellingVariant): string {
	const words = findWords(britishText);
	let convertedText = "";
	let offset = 0;
	for (const [index, word] of words.entries()) {
		if (
			isTwoWordName(britishText, words[index - 1], word) ||
			isTwoWordName(britishText, word, words[index + 1])
		)
			continue;
		const noun = word.text.replace(/['’]s$/i, "");
		convertedText += britishText.slice(offset, word.start) + convertWord(lexicon, noun, variant);
		offset = word.start + noun.length;
	}
	return convertedText + britishText.slice(offset);
}
