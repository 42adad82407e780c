import type { Meaning } from "@/shared/spelling/MeaningTable";
import type { PartOfSpeech } from "./wordNet";

export interface Inflection extends Meaning {
	partOfSpeech: PartOfSpeech;
}

const SUFFIXES: [string, Meaning["kind"], PartOfSpeech][] = [
	["s", "plural", "noun"],
	["s", "verbForm", "verb"],
	["ed", "past", "verb"],
	["ing", "verbForm", "verb"],
	["er", "comparative", "adj"],
	["est", "superlative", "adj"],
];

/** One syllable that ends in one vowel and one consonant, which doubles before a suffix: hop, hopped. */
const DOUBLING_STEM_PATTERN = /^[^aeiou]*[aeiou][^aeiouwxy]$/;

function listBases(stem: string, suffix: string): string[] {
	if (suffix === "s") {
		if (stem.endsWith("s")) return [];
		return [stem, stem.replace(/ie$/, "y"), stem.replace(/(?<=[sxzo]|[cs]h)e$/, "")];
	}
	// "seed" and "feed" are not forms of "see" and "fee".
	if (/^.e$/.test(stem)) return [];
	if (DOUBLING_STEM_PATTERN.test(stem)) return [`${stem}e`];
	return [stem, `${stem}e`, stem.replace(/i$/, "y"), stem.replace(/([^aeiou])\1$/, "$1")];
}

/** Lists each way that `word` could be a regular inflection. The bases need not be words. */
export function listRegularInflections(word: string): Inflection[] {
	return SUFFIXES.filter(([suffix]) => word.endsWith(suffix)).flatMap(([suffix, kind, partOfSpeech]) =>
		listBases(word.slice(0, -suffix.length), suffix)
			.filter((base) => base.length >= 3)
			.map((text) => ({ kind, text, partOfSpeech })),
	);
}
