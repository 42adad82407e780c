import { NO_WORD } from "@/shared/lexicon/Lexicon";
import type { SpellChecker } from "@/shared/spelling/SpellChecker";
import type { LocatedIssue, WordInContext } from "@/shared/spelling/spellingMessages";
import { findWords, normaliseWord, type TextRange, type TextSpan } from "@/shared/text/words";
import { isAlternativeFavoured, listConfusableIds } from "./confusables";

const CONTEXT_LENGTH = 48;
/** Email and web addresses, file names, tags, and words broken by an invisible character. */
const UNCHECKED_TOKEN_PATTERN =
	/@|:\/\/|\bwww\.|#\w|[a-z]_[a-z]|\w\.(com|org|net|edu|gov|io|uk|au|pdf|docx?|txt|jpe?g|png)\b|\p{L}\p{Cf}\p{L}/iu;
/** Word parts that are correct only before a hyphen. */
const PREFIXES = new Set(
	"anti bi bio co de eco ex geo inter micro mid multi neo non pre pro re semi socio tri un".split(" "),
);

/** True for part of a number or formula ("3rd", "H2O"), a hyphenated prefix, a list label or "i.e.". */
function isWordFragment(token: string, word: TextSpan): boolean {
	const textAfter = token.slice(word.end);
	if (/\p{N}/u.test(token.charAt(word.start - 1) + textAfter.charAt(0))) return true;
	if (textAfter.startsWith("-")) return PREFIXES.has(word.text.toLowerCase());
	return /^[ivx]+$/.test(word.text) && /^(\)|\.e)/.test(textAfter);
}

function findCheckableWords(text: string): TextSpan[] {
	return Array.from(text.matchAll(/\S+/g)).flatMap(({ 0: token, index }) =>
		UNCHECKED_TOKEN_PATTERN.test(token)
			? []
			: findWords(token)
					.filter((word) => !isWordFragment(token, word))
					.map((word) => ({ text: word.text, start: index + word.start, end: index + word.end })),
	);
}

function getPhrase(text: string, { start, end }: TextRange): WordInContext {
	return {
		text: text.slice(start, end),
		textBefore: text.slice(Math.max(0, start - CONTEXT_LENGTH), start),
		textAfter: text.slice(end, end + CONTEXT_LENGTH),
	};
}

/** A confusable's key includes the word before it, so that ignoring it leaves its other uses checked. */
function createIssue(kind: LocatedIssue["kind"], text: string, { start, end }: TextRange): LocatedIssue {
	const phrase = getPhrase(text, { start, end });
	const previousWord = findWords(phrase.textBefore).at(-1)?.text ?? "";
	const key = normaliseWord(kind === "confusable" ? `${previousWord} ${phrase.text}` : phrase.text);
	return { kind, key, start, end };
}

/** Finds one word written as two: "out side", "to gether". */
function checkWordPair(
	checker: SpellChecker,
	text: string,
	first: TextSpan,
	second: TextSpan,
): LocatedIssue | null {
	if (!/^[ \u00a0]$/.test(text.slice(first.end, second.start))) return null;
	const { lexicon } = checker.languageData;
	const joinedId = lexicon.findWordId(normaliseWord(first.text + second.text));
	if (
		joinedId === NO_WORD ||
		!lexicon.isSuggestible(joinedId, checker.variant) ||
		lexicon.getReadingLevel(joinedId) === 5
	)
		return null;
	const range = { start: first.start, end: second.end };
	if (checker.isMisspelled(first.text) || checker.isMisspelled(second.text))
		return createIssue("misspelling", text, range);
	return isAlternativeFavoured(checker.languageData, getPhrase(text, range), [joinedId])
		? createIssue("confusable", text, range)
		: null;
}

function checkWord(checker: SpellChecker, text: string, word: TextSpan): LocatedIssue | null {
	if (checker.isMisspelled(word.text)) return createIssue("misspelling", text, word);
	const alternativeIds = listConfusableIds(checker.languageData.lexicon, word.text, checker.variant);
	const isConfused =
		alternativeIds.length > 0 &&
		isAlternativeFavoured(checker.languageData, getPhrase(text, word), alternativeIds);
	return isConfused ? createIssue("confusable", text, word) : null;
}

/** Returns the issues that start inside `range`, in order and without overlaps. The rest of `text` is context. */
export function findSpellingIssues(
	checker: SpellChecker,
	text: string,
	range: TextRange = { start: 0, end: text.length },
): LocatedIssue[] {
	const words = findCheckableWords(text);
	const issues: LocatedIssue[] = [];
	for (const [index, word] of words.entries()) {
		const nextWord = words[index + 1];
		// The word before `range` is checked too, because it may pair with the first word inside it.
		const isRelevant = (nextWord ?? word).start >= range.start && word.start < range.end;
		if (!isRelevant || word.start < (issues.at(-1)?.end ?? 0)) continue;
		const issue =
			(nextWord && checkWordPair(checker, text, word, nextWord)) ?? checkWord(checker, text, word);
		if (issue) issues.push(issue);
	}
	return issues.filter(({ start }) => start >= range.start);
}
