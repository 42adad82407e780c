import { type Lexicon, NO_WORD } from "@/shared/lexicon/Lexicon";
import { findWords, normaliseWord } from "@/shared/text/words";

/** True when `token` starts with a word that has no capital inside a sentence. An unknown word may be a name. */
export function isLowercaseWord(lexicon: Lexicon, token: string): boolean {
	const word = findWords(token)[0]?.text;
	if (!word || /.\p{Lu}/u.test(token)) return false;
	const wordId = lexicon.findWordId(normaliseWord(word));
	return wordId !== NO_WORD && lexicon.getDisplayWord(wordId) === lexicon.getWord(wordId);
}
