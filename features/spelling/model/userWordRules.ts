import { findWords, normaliseWord } from "@/shared/text/words";

export const MAX_USER_WORD_LENGTH = 40;

export type UserWordError = "empty" | "notOneWord" | "tooLong" | "duplicate";

/** Removes the surrounding spaces and invisible formatting characters that pasted text carries. */
export function cleanUserWord(input: string): string {
	return input
		.normalize("NFC")
		.replace(/\p{Cf}/gu, "")
		.trim();
}

/** Accepts one word, which may have inner apostrophes and hyphens. */
export function validateUserWord(word: string, userWords: readonly string[]): UserWordError | null {
	if (word === "") return "empty";
	if (word.length > MAX_USER_WORD_LENGTH) return "tooLong";
	if (word.split("-").some((part) => findWords(part)[0]?.text !== part)) return "notOneWord";
	return userWords.map(normaliseWord).includes(normaliseWord(word)) ? "duplicate" : null;
}
