import path from "node:path";
import { ACCENTS, type SpellingVariant } from "@/shared/settings/settings";
import { normaliseWord } from "@/shared/text/words";
import { readWordList } from "./wordLists";

const DICTIONARY_PATHS: Record<SpellingVariant, string> = {
	US: require.resolve("dictionary-en"),
	UK: require.resolve("dictionary-en-gb"),
	AU: require.resolve("dictionary-en-au"),
};
const LATIN_1_WORD_PATTERN = /^[a-zà-öø-ÿ]+('[a-z]+)*$/;
const CONTRACTION_PATTERN = /^(it|he|she|that|there|here|what|who|where|how|let)'s$/;

export interface DictionaryEntry {
	/** The normalised form. */
	word: string;
	/** The form with the fewest capitals, among those that have any. */
	capitalisedForm: string | undefined;
	isName: boolean;
	variants: SpellingVariant[];
}

async function readForms(variant: SpellingVariant): Promise<string[]> {
	// The package exports only an ES module, which this CommonJS project cannot import statically.
	const { IterableHunspellReader } = await import("hunspell-reader");
	const directory = path.dirname(DICTIONARY_PATHS[variant]);
	const reader = await IterableHunspellReader.createFromFiles(
		path.join(directory, "index.aff"),
		path.join(directory, "index.dic"),
	);
	const supplement = readWordList("supplementWords.txt").map((entry) => entry.split("|"));
	const expandSupplement = (isAmerican: boolean): string[] => {
		const dic = supplement.flatMap((spellings) => spellings.at(isAmerican ? -1 : 0) ?? []);
		return [...new IterableHunspellReader({ aff: reader.aff, dic })];
	};
	const excludedForms = new Set([
		...readWordList("excludedWords.txt"),
		...expandSupplement(variant !== "US"),
	]);
	return [...[...reader].filter((form) => !excludedForms.has(form)), ...expandSupplement(variant === "US")];
}

/** Possessives are left out, because the app accepts them for every word. */
function isLexiconWord(word: string): boolean {
	return LATIN_1_WORD_PATTERN.test(word) && (!word.endsWith("'s") || CONTRACTION_PATTERN.test(word));
}

/** Expands the three Hunspell dictionaries and the supplement into one list in word ID order. */
export async function readDictionaryEntries(): Promise<DictionaryEntry[]> {
	const listingsByWord = new Map<string, { form: string; variant: SpellingVariant }[]>();
	for (const variant of ACCENTS) {
		for (const form of await readForms(variant)) {
			const word = normaliseWord(form);
			if (isLexiconWord(word))
				listingsByWord.set(word, [...(listingsByWord.get(word) ?? []), { form, variant }]);
		}
	}
	const entries = Array.from(listingsByWord, ([word, listings]) => {
		const lowercaseListings = listings.filter(({ form }) => form === word);
		const isName = lowercaseListings.length === 0;
		// A name must not make another variant's spelling valid, as "Tyre" would "tyre" in American English.
		const variants = new Set((isName ? listings : lowercaseListings).map(({ variant }) => variant));
		const capitalisedForms = listings.map(({ form }) => form).filter((form) => form !== word);
		return { word, capitalisedForm: capitalisedForms.sort().at(-1), isName, variants: [...variants] };
	});
	return entries.sort((first, second) => (first.word < second.word ? -1 : 1));
}
