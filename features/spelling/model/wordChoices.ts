import { convertSpelling } from "@/shared/lexicon/convertSpelling";
import { createContextScorer } from "@/shared/spelling/contextScore";
import type { Meaning } from "@/shared/spelling/MeaningTable";
import { matchWrittenStyle, type SpellChecker } from "@/shared/spelling/SpellChecker";
import type { SelectedWord } from "@/shared/spelling/spellingMessages";
import { normaliseWord } from "@/shared/text/words";
import { getExampleSentence, listConfusableIds } from "./confusables";

export interface WordChoice {
	text: string;
	/** A meaning, or else an example sentence. */
	hint: Meaning | { kind: "example"; text: string } | null;
}

export interface WordChoices {
	kind: "corrections" | "confusables" | "similarWords";
	choices: WordChoice[];
}

function findExample(checker: SpellChecker, word: string): WordChoice["hint"] {
	const sentence = getExampleSentence(word);
	return sentence
		? { kind: "example", text: convertSpelling(checker.languageData.lexicon, sentence, checker.variant) }
		: null;
}

function findMeaning({ languageData: { lexicon, meanings } }: SpellChecker, word: string): Meaning | null {
	return meanings.getMeaning(lexicon.findWordId(normaliseWord(word)));
}

/** Lists the rest of the word's set, likeliest first, and then the word itself. Empty when it is in no set. */
function listConfusables({ languageData, variant }: SpellChecker, word: SelectedWord): string[] {
	const { lexicon } = languageData;
	const joinedText = word.text.replace(/\s/, "");
	const wordIds =
		joinedText === word.text
			? listConfusableIds(lexicon, word.text, variant)
			: [lexicon.findWordId(normaliseWord(joinedText))];
	if (wordIds.length === 0) return [];
	const scoreWords = createContextScorer(languageData, word);
	wordIds.sort((first, second) => scoreWords([second]) - scoreWords([first]));
	return [
		...wordIds.map((wordId) => matchWrittenStyle(lexicon.getDisplayWord(wordId), word.text)),
		word.text,
	];
}

function createCorrectionChoice(checker: SpellChecker, text: string): WordChoice {
	return { text, hint: findMeaning(checker, text) ?? findExample(checker, text) };
}

/** Lists the corrections that follow `choices`, for a writer who finds none of those right. */
export function listMoreChoices(
	checker: SpellChecker,
	word: SelectedWord,
	choices: WordChoice[],
): WordChoice[] {
	const offeredWords = choices.map(({ text }) => text);
	return checker
		.suggestMoreCorrections(word, offeredWords)
		.map(({ text }) => createCorrectionChoice(checker, text));
}

/** Decides what the corrections sheet offers for `word`. */
export function listWordChoices(checker: SpellChecker, word: SelectedWord): WordChoices {
	const isMisspelled = word.issue?.kind === "misspelling" || (!word.issue && checker.isMisspelled(word.text));
	const confusables = isMisspelled ? [] : listConfusables(checker, word);
	if (confusables.length > 0) {
		return {
			kind: "confusables",
			choices: confusables.map((text) => ({
				text,
				hint: findExample(checker, text) ?? findMeaning(checker, text),
			})),
		};
	}
	return {
		kind: isMisspelled ? "corrections" : "similarWords",
		choices: checker.suggestCorrections(word).map(({ text }) => createCorrectionChoice(checker, text)),
	};
}
