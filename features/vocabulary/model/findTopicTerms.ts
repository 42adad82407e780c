import { VOCAB_BAR_LIMITS } from "@/api/contract/library";
import { type Lexicon, NO_WORD } from "@/shared/lexicon/Lexicon";
import { startsWithCapital } from "@/shared/lexicon/wordForms";
import { normaliseWord } from "@/shared/text/words";
import { isEntryTooLong } from "@/shared/vocabulary/barContent";
import { type PassageWord, splitIntoWordRuns, type WordRun } from "./wordRuns";

export const MAX_PASSAGE_LENGTH = 60_000;

const MAX_PHRASE_WORD_COUNT = 3;
const MIN_WORD_LENGTH = 3;
/** A word this frequent in general text has a rarity of 0. */
const COMMON_WORD_FREQUENCY = 5e-4;
/** Rarer and unknown words count as this frequent, so that a typing error cannot outrank a repeated term. */
const RARE_WORD_FREQUENCY = 1e-6;
const MIN_SCORE = 2;
const PHRASE_BONUS = 1;

interface Candidate {
	words: PassageWord[];
	count: number;
	/** True once it has occurred as a name or as the whole object of a preposition. */
	isNounPhrase: boolean;
}

/** Maps a regular plural and its singular to the same key, which need not be a word. */
function getStem(key: string): string {
	return key
		.replace(/ies$/, "y")
		.replace(/([^s])s$/, "$1")
		.replace(/(o|x|ch|sh|ss)e$/, "$1");
}

function getCandidateKey(words: readonly PassageWord[]): string {
	return getStem(words.map((word) => word.key).join(" "));
}

function isName(words: readonly PassageWord[]): boolean {
	return words.every((word) => startsWithCapital(word.text));
}

/** Rejects the shapes of a clause: a plural before the last word, an adverb, or a final participle. */
function hasNounPhraseShape(words: readonly PassageWord[]): boolean {
	return words.every(
		({ key }, index) => !(index < words.length - 1 ? /(?:[^aisu]s|ly)$/ : /(?:[^e]ed|[^ip]ly)$/).test(key),
	);
}

function collectCandidates(runs: readonly WordRun[]): Map<string, Candidate> {
	const candidates = new Map<string, Candidate>();
	for (const run of runs) {
		for (let start = 0; start < run.words.length; start++) {
			const lastEnd = Math.min(run.words.length, start + MAX_PHRASE_WORD_COUNT);
			for (let end = start + 1; end <= lastEnd; end++) {
				const words = run.words.slice(start, end);
				const key = getCandidateKey(words);
				const candidate = candidates.get(key) ?? { words, count: 0, isNounPhrase: false };
				const isWholeObject =
					run.isObject && words.length === run.words.length && !words[0]?.key.endsWith("ing");
				candidate.count++;
				candidate.isNounPhrase ||= isWholeObject || isName(words);
				candidates.set(key, candidate);
			}
		}
	}
	return candidates;
}

function isTerm({ words, count, isNounPhrase }: Candidate): boolean {
	if (words.length === 1) return words.every(({ key }) => key.length >= MIN_WORD_LENGTH);
	return (count > 1 || isNounPhrase) && (isName(words) || hasNounPhraseShape(words));
}

/** Removes the parts of a name or repeated phrase that never occur outside it, such as "dioxide". */
function removeFragments(candidates: Map<string, Candidate>): Candidate[] {
	const terms = new Set([...candidates.values()].filter(isTerm));
	for (const { words, count } of [...terms]) {
		if (words.length === 1 || (count === 1 && !isName(words))) continue;
		for (const part of [words.slice(0, -1), words.slice(1)]) {
			const fragment = candidates.get(getCandidateKey(part));
			if (fragment?.count === count) terms.delete(fragment);
		}
	}
	return [...terms];
}

/** Negative infinity for a blocked word, which excludes every term that has it. */
function getRarity(key: string, lexicon: Lexicon): number {
	const wordId = lexicon.findWordId(key);
	if (wordId !== NO_WORD && lexicon.isBlocked(wordId)) return Number.NEGATIVE_INFINITY;
	const frequency = wordId === NO_WORD ? 0 : lexicon.getFrequency(wordId);
	return Math.max(0, Math.log(COMMON_WORD_FREQUENCY / Math.max(frequency, RARE_WORD_FREQUENCY)));
}

function scoreTerm({ words, count }: Candidate, lexicon: Lexicon): number {
	const rarities = words.flatMap(({ key }) => key.split("-")).map((key) => getRarity(key, lexicon));
	const meanRarity = rarities.reduce((sum, rarity) => sum + rarity, 0) / rarities.length;
	return (meanRarity + (words.length > 1 && count > 1 ? PHRASE_BONUS : 0)) * (1 + Math.log2(count));
}

/** Returns the words and phrases that are frequent in `passage` and rare in general text, best first, without `existingEntries`. */
export function findTopicTerms(
	passage: string,
	lexicon: Lexicon,
	existingEntries: readonly string[] = [],
): string[] {
	const existingKeys = new Set(existingEntries.map((entry) => getStem(normaliseWord(entry))));
	return removeFragments(collectCandidates(splitIntoWordRuns(passage, lexicon)))
		.filter(({ words }) => !existingKeys.has(getCandidateKey(words)))
		.map((term) => ({ text: term.words.map((word) => word.text).join(" "), score: scoreTerm(term, lexicon) }))
		.filter(({ text, score }) => score >= MIN_SCORE && !isEntryTooLong(text))
		.sort((first, second) => second.score - first.score)
		.slice(0, VOCAB_BAR_LIMITS.entriesPerTab)
		.map(({ text }) => text);
}
