import path from "node:path";
import { normaliseWord } from "@/shared/text/words";
import { readTableRows, readWordList } from "./wordLists";

/** The number of words in reading levels 1 to 4. Level 5 is the whole lexicon. */
const LEVEL_SIZES = [2000, 5000, 10_000, 25_000];
/** The worst rank that a headword of each CEFR grade can have, however rare it is in the corpus. */
const GRADE_RANKS: Record<string, number> = { A1: 1000, A2: 3000, B1: 7000, B2: 15_000 };
const SUBJECT_WORD_RANK = 6000;
const INFLECTION_SUFFIX_PATTERN = /^(.{3,}?)(s|es|d|ed|ing)$/;

export interface RankedWord {
	word: string;
	americanWord: string;
	frequency: number;
	/** False for a word that takes no room in a level: a blocked word or a second spelling. */
	isCounted: boolean;
}

function readRankLimits(corpusDirectory: string): Map<string, number> {
	const rankLimits = new Map(
		readWordList("subjectWords.txt").map((word) => [normaliseWord(word), SUBJECT_WORD_RANK]),
	);
	const rows = readTableRows(path.join(corpusDirectory, "cefrj-vocabulary-profile-1.5.csv"), ",");
	for (const [headwords = "", , grade = ""] of rows) {
		for (const word of normaliseWord(headwords).split("/")) {
			rankLimits.set(word, Math.min(rankLimits.get(word) ?? Infinity, GRADE_RANKS[grade] ?? Infinity));
		}
	}
	return rankLimits;
}

/** A regular inflection moves halfway, on a logarithmic scale, to its headword's rank limit. */
function blendRank(word: string, frequencyRank: number, rankLimits: Map<string, number>): number {
	const stem = INFLECTION_SUFFIX_PATTERN.exec(word)?.[1];
	const stemLimit = stem === undefined ? undefined : (rankLimits.get(stem) ?? rankLimits.get(`${stem}e`));
	return Math.min(
		frequencyRank,
		rankLimits.get(word) ?? Infinity,
		Math.sqrt(frequencyRank * (stemLimit ?? Infinity)),
	);
}

/** Ranks words by frequency blended with their CEFR-J grade, and cuts the ranking into levels. */
export function assignReadingLevels(words: RankedWord[], corpusDirectory: string): Map<string, number> {
	const rankLimits = readRankLimits(corpusDirectory);
	const rankedWords = words
		.toSorted((first, second) => second.frequency - first.frequency)
		.map((word, index) => ({ ...word, rank: blendRank(word.americanWord, index + 1, rankLimits) }))
		.sort((first, second) => first.rank - second.rank);

	const levelsByWord = new Map<string, number>();
	let wordCount = 0;
	for (const { word, isCounted } of rankedWords) {
		levelsByWord.set(word, 1 + LEVEL_SIZES.filter((size) => wordCount >= size).length);
		if (isCounted) wordCount++;
	}
	return levelsByWord;
}
