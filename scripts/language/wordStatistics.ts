import { isMarker, MARKERS } from "@/shared/lexicon/tokens";
import { removePossessive, startsWithCapital } from "@/shared/lexicon/wordForms";
import { normaliseWord } from "@/shared/text/words";
import type { Corpus } from "./corpus";

/** A power mean with an exponent below 1 suppresses words that only one source uses often, such as essay topics. */
const MEAN_EXPONENT = 0.4;

export interface WordStatistics {
	/** The word's share of each source's tokens. */
	sourceFrequencies: number[];
	/** Uses after a word or a comma, where a capital says something about the word. */
	innerCount: number;
	innerCapitalCount: number;
}

export function countWordStatistics(
	{ forms, sources }: Corpus,
	words: string[],
): Map<string, WordStatistics> {
	const statisticsByWord = new Map(
		words.map((word) => [
			word,
			{ sourceFrequencies: sources.map(() => 0), innerCount: 0, innerCapitalCount: 0 },
		]),
	);
	const formStatistics = forms
		.map(normaliseWord)
		.map((word) => statisticsByWord.get(word) ?? statisticsByWord.get(removePossessive(word)));
	const precedesInnerUse = Uint8Array.from(forms, (form) =>
		Number(!isMarker(form) || form === MARKERS.comma),
	);

	for (const [sourceIndex, { formIds }] of sources.entries()) {
		const counts = new Uint32Array(forms.length);
		const innerCounts = new Uint32Array(forms.length);
		let innerIncrement = 0;
		for (const formId of formIds) {
			counts[formId] = (counts[formId] ?? 0) + 1;
			innerCounts[formId] = (innerCounts[formId] ?? 0) + innerIncrement;
			innerIncrement = precedesInnerUse[formId] ?? 0;
		}
		for (const [formId, form] of forms.entries()) {
			const statistics = formStatistics[formId];
			if (!statistics) continue;
			const { sourceFrequencies } = statistics;
			sourceFrequencies[sourceIndex] =
				(sourceFrequencies[sourceIndex] ?? 0) + (counts[formId] ?? 0) / formIds.length;
			statistics.innerCount += innerCounts[formId] ?? 0;
			if (startsWithCapital(form)) statistics.innerCapitalCount += innerCounts[formId] ?? 0;
		}
	}
	return statisticsByWord;
}

/** Returns the general frequency of a word from the statistics of all its spellings. */
export function getGeneralFrequency(spellings: WordStatistics[], sourceCount: number): number {
	let total = 0;
	for (let index = 0; index < sourceCount; index++) {
		total +=
			spellings.reduce((sum, { sourceFrequencies }) => sum + (sourceFrequencies[index] ?? 0), 0) **
			MEAN_EXPONENT;
	}
	return (total / sourceCount) ** (1 / MEAN_EXPONENT);
}
