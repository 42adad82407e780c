import type { SpellingVariant } from "@/shared/settings/settings";
import { normaliseWord } from "@/shared/text/words";
import { type Lexicon, NO_WORD } from "./Lexicon";
import { removePossessive } from "./wordForms";

/** True when `word`, in any case, is a word of `variant` or the possessive of one. */
export function isKnownWord(lexicon: Lexicon, word: string, variant: SpellingVariant): boolean {
	const wordId = lexicon.findWordId(removePossessive(normaliseWord(word)));
	return wordId !== NO_WORD && lexicon.isValidIn(wordId, variant);
}
