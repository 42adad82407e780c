import { doubleMetaphone } from "double-metaphone";
import type { Lexicon } from "@/shared/lexicon/Lexicon";
import { removePossessive } from "@/shared/lexicon/wordForms";
import { findWords, normaliseWord } from "@/shared/text/words";

/** Added to a word's probability. A bar word usually enters the list at its first letter, and not before. */
const BAR_BOOST = 0.005;
const USER_WORD_BOOST = 0.0005;
const PHRASE_CONTINUATION_BOOST = 0.1;
const MIN_SOUND_KEY_LENGTH = 2;

/** A bar entry, the rest of a bar phrase, or one of "My words". It is offered at every reading level. */
export interface CustomWord {
	text: string;
	normalisedText: string;
	soundKey: string;
	/** The normalised start of the phrase that must come just before `text`, or "". */
	requiredContext: string;
	boost: number;
}

function createCustomWord(text: string, boost: number, requiredContext = ""): CustomWord {
	return {
		text,
		normalisedText: normaliseWord(text),
		soundKey: doubleMetaphone(text)[0],
		requiredContext: normaliseWord(requiredContext),
		boost,
	};
}

function listPhraseContinuations(entry: string): CustomWord[] {
	return findWords(entry)
		.filter(({ start }) => start > 0)
		.map(({ start }) =>
			createCustomWord(entry.slice(start), PHRASE_CONTINUATION_BOOST, entry.slice(0, start)),
		);
}

function containsBlockedWord(lexicon: Lexicon, normalisedText: string): boolean {
	return findWords(normalisedText).some(({ text }) =>
		lexicon.isBlocked(lexicon.findWordId(removePossessive(text))),
	);
}

export function listCustomWords(
	lexicon: Lexicon,
	barEntries: readonly string[],
	userWords: readonly string[],
): CustomWord[] {
	return [
		...userWords.map((word) => createCustomWord(word, USER_WORD_BOOST)),
		...barEntries.map((entry) => createCustomWord(entry, BAR_BOOST)),
		...barEntries.flatMap(listPhraseContinuations),
	].filter(({ normalisedText }) => !containsBlockedWord(lexicon, normalisedText));
}

export function hasRequiredContext(
	{ requiredContext }: CustomWord,
	normalisedTextBeforeWord: string,
): boolean {
	if (requiredContext === "") return true;
	return (
		normalisedTextBeforeWord.endsWith(requiredContext) &&
		!/\p{L}/u.test(normalisedTextBeforeWord.at(-requiredContext.length - 1) ?? "")
	);
}

/** Matches by Double Metaphone key, because the sound index has only lexicon words and favours common ones. */
export function findCustomSoundAlikes(customWords: readonly CustomWord[], prefix: string): CustomWord[] {
	const [prefixKey] = doubleMetaphone(prefix);
	if (prefixKey.length < MIN_SOUND_KEY_LENGTH) return [];
	return customWords.filter(
		({ soundKey, normalisedText, requiredContext }) =>
			requiredContext === "" && soundKey.startsWith(prefixKey) && !normalisedText.startsWith(prefix),
	);
}
