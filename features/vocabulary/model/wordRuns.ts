import { type Lexicon, NO_WORD } from "@/shared/lexicon/Lexicon";
import { removePossessive } from "@/shared/lexicon/wordForms";
import { splitSentences } from "@/shared/text/sentences";
import { normaliseWord } from "@/shared/text/words";
import { removeInvisibleCharacters } from "@/shared/vocabulary/barContent";
import { DETERMINERS, isFunctionWord, OBJECT_MARKERS } from "./functionWords";

export interface PassageWord {
	/** The lookup form, without a possessive ending. */
	key: string;
	/** The word with the capitals that it has inside a sentence. */
	text: string;
}

/** Consecutive content words, with only spaces between them. */
export interface WordRun {
	words: PassageWord[];
	/** True after a preposition or "called", where the run is very likely one noun phrase. */
	isObject: boolean;
}

const ADDRESS_PATTERN = /(?:https?:\/\/|www\.|@)\S+/g;
// Text copied from a PDF breaks its lines inside sentences and inside words.
const HYPHENATED_BREAK_PATTERN = /(\p{Ll})-\r?\n(?=\p{Ll})/gu;
const WRAPPED_LINE_PATTERN = /\r?\n(?=\p{Ll})/gu;
// A word or number with its inner hyphens and apostrophes, or one other character.
const TOKEN_PATTERN = /[\p{L}\p{N}]+(?:[-'’][\p{L}\p{N}]+)*|\S/gu;
const CONTENT_WORD_PATTERN = /^\p{L}[\p{L}\p{N}-]+$/u;

/** Where a capital says nothing, as at the start of a sentence or in a heading, the lexicon decides. */
function restoreCase(text: string, key: string, lexicon: Lexicon): string {
	const wordId = lexicon.findWordId(key);
	return wordId === NO_WORD || text === key ? text : lexicon.getDisplayWord(wordId);
}

function splitSentenceIntoRuns(sentence: string, lexicon: Lexicon): WordRun[] {
	const isHeading = !/(?:^|\s)\p{Ll}{4}/u.test(sentence) && !/\p{Ll}[.?!]$/u.test(sentence);
	let run: WordRun = { words: [], isObject: false };
	const runs = [run];
	let isFirstWord = true;
	for (const token of sentence.match(TOKEN_PATTERN) ?? []) {
		const normalisedToken = normaliseWord(token);
		const key = removePossessive(normalisedToken);
		const isContentWord = CONTENT_WORD_PATTERN.test(key) && !isFunctionWord(key);
		if (isContentWord) {
			const text = token.slice(0, key.length);
			run.words.push({ key, text: isFirstWord || isHeading ? restoreCase(text, key, lexicon) : text });
		}
		if (!isContentWord || key !== normalisedToken) {
			const continuesObject: boolean = run.isObject && run.words.length === 0 && DETERMINERS.has(key);
			run = { words: [], isObject: continuesObject || OBJECT_MARKERS.has(key) };
			runs.push(run);
		}
		isFirstWord &&= !/\p{L}/u.test(token);
	}
	return runs.filter(({ words }) => words.length > 0);
}

export function splitIntoWordRuns(passage: string, lexicon: Lexicon): WordRun[] {
	const text = removeInvisibleCharacters(passage)
		.normalize("NFKC")
		.replace(ADDRESS_PATTERN, ";")
		.replace(HYPHENATED_BREAK_PATTERN, "$1")
		.replace(WRAPPED_LINE_PATTERN, " ");
	return splitSentences(text).flatMap((sentence) => splitSentenceIntoRuns(sentence.text, lexicon));
}
