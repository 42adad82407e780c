import path from "node:path";
import { LEXICON_LAYOUT, WORD_FLAGS } from "@/shared/lexicon/Lexicon";
import { encodeProbability } from "@/shared/lexicon/quantisation";
import { writeSections } from "@/shared/lexicon/sectionFile";
import { encodeTexts } from "@/shared/lexicon/textTable";
import type { Corpus } from "./corpus";
import { type DictionaryEntry, readDictionaryEntries } from "./dictionaries";
import { assignReadingLevels } from "./readingLevels";
import { readTableRows, readWordList } from "./wordLists";
import { countWordStatistics, getGeneralFrequency, type WordStatistics } from "./wordStatistics";

/** Added to every frequency, so that a word absent from the corpus can still be ranked. */
const BASE_FREQUENCY = 4e-9;
const SCHOOL_WORD_BASE_FREQUENCY = 2e-7;
/** A word with both forms, such as "China", is displayed with its capital from this rate up. */
const CAPITAL_DISPLAY_RATE = 0.85;

interface Spellings {
	american: string;
	british: string;
	australian: string;
}

/** Returns the VarCon and supplement spellings that are all in the lexicon, keyed by the British one. */
function readSpellings(corpusDirectory: string, wordIds: Map<string, number>): Map<string, Spellings> {
	const supplementRows = readWordList("supplementWords.txt")
		.map((entry) => entry.replace(/\/\w+/g, "").split("|"))
		.map(([british = "", american = ""]) => [american, british, british]);
	const rows = [...readTableRows(path.join(corpusDirectory, "varcon_us_gb_au.tsv"), "\t"), ...supplementRows];
	return new Map(
		rows
			.map(([american = "", british = "", australian = ""]) => ({ american, british, australian }))
			.filter((spellings) => Object.values(spellings).every((word) => wordIds.has(word)))
			.map((spellings) => [spellings.british, spellings]),
	);
}

function getCapitalRate(entry: DictionaryEntry, statistics: WordStatistics | undefined): number {
	const priorRate = entry.isName ? 1 : 0.02;
	return ((statistics?.innerCapitalCount ?? 0) + 2 * priorRate) / ((statistics?.innerCount ?? 0) + 2);
}

function getCapitalMask(entry: DictionaryEntry, capitalRate: number): number {
	if (!entry.isName && capitalRate < CAPITAL_DISPLAY_RATE) return 0;
	return Array.from(entry.capitalisedForm ?? "").reduce(
		(mask, letter, index) => (letter === entry.word[index] ? mask : mask | (1 << index)),
		0,
	);
}

function getFlags(entry: DictionaryEntry, isBlocked: boolean): number {
	const variantFlags = entry.variants.reduce((flags, variant) => flags | WORD_FLAGS[variant], 0);
	return variantFlags | (entry.isName ? WORD_FLAGS.name : 0) | (isBlocked ? WORD_FLAGS.blocked : 0);
}

/** Builds lexicon.bin. The word IDs depend only on the dictionaries and the lists in data/. */
export async function buildLexicon(corpus: Corpus, corpusDirectory: string): Promise<Uint8Array> {
	const entries = await readDictionaryEntries();
	const wordIds = new Map(entries.map(({ word }, wordId) => [word, wordId]));
	const statisticsByWord = countWordStatistics(corpus, [...wordIds.keys()]);
	const spellingsByBritishWord = readSpellings(corpusDirectory, wordIds);
	const blockedPattern = new RegExp(`^(${readWordList("blockedWords.txt").join("|")})$`);
	const schoolWords = new Set(
		["supplementWords.txt", "subjectWords.txt"]
			.flatMap(readWordList)
			.flatMap((entry) => entry.replace(/\/\w+/g, "").toLowerCase().split("|")),
	);

	const americanWords = new Map<string, string>();
	for (const { word, variants } of entries) {
		const spellings = spellingsByBritishWord.get(word);
		if (spellings && !variants.includes("US")) americanWords.set(word, spellings.american);
	}
	const britishWords = new Map(Array.from(americanWords, ([british, american]) => [american, british]));

	const words = entries.map((entry) => {
		const { word } = entry;
		const otherSpelling = americanWords.get(word) ?? britishWords.get(word) ?? "";
		const statistics = [word, otherSpelling].flatMap((spelling) => statisticsByWord.get(spelling) ?? []);
		const baseFrequency = schoolWords.has(word) ? SCHOOL_WORD_BASE_FREQUENCY : BASE_FREQUENCY;
		const capitalRate = getCapitalRate(entry, statisticsByWord.get(word));
		const isBlocked = blockedPattern.test(word);
		return {
			word,
			americanWord: americanWords.get(word) ?? word,
			frequency: baseFrequency + getGeneralFrequency(statistics, corpus.sources.length),
			isCounted: !isBlocked && !americanWords.has(word),
			flags: getFlags(entry, isBlocked),
			capitalRate,
			capitalMask: getCapitalMask(entry, capitalRate),
		};
	});
	const levelsByWord = assignReadingLevels(words, corpusDirectory);
	const spellings = entries.flatMap(({ word }) => spellingsByBritishWord.get(word) ?? []);

	return writeSections(LEXICON_LAYOUT, {
		...encodeTexts(words.map(({ word }) => word)),
		flags: Uint8Array.from(words, ({ flags }) => flags),
		readingLevels: Uint8Array.from(words, ({ americanWord }) => levelsByWord.get(americanWord) ?? 0),
		frequencyCosts: Uint8Array.from(words, ({ frequency }) => encodeProbability(frequency)),
		capitalRateCosts: Uint8Array.from(words, ({ capitalRate }) => encodeProbability(capitalRate)),
		capitalMasks: Uint16Array.from(words, ({ capitalMask }) => capitalMask),
		britishIds: Uint32Array.from(spellings, ({ british }) => wordIds.get(british) ?? 0),
		americanIds: Uint32Array.from(spellings, ({ american }) => wordIds.get(american) ?? 0),
		australianIds: Uint32Array.from(spellings, ({ australian }) => wordIds.get(australian) ?? 0),
	});
}
