import { type Lexicon, NO_WORD } from "@/shared/lexicon/Lexicon";
import { NGRAM_MODEL_LAYOUT } from "@/shared/lexicon/NgramModel";
import { encodeProbability } from "@/shared/lexicon/quantisation";
import { writeSections } from "@/shared/lexicon/sectionFile";
import { MAX_TOKEN_WORD_COUNT, TokenIndex } from "@/shared/lexicon/TokenIndex";
import { MARKERS } from "@/shared/lexicon/tokens";
import type { Corpus } from "./corpus";
import { KneserNeyOrder } from "./KneserNeyOrder";
import { countTrigrams, type NgramCounts } from "./ngramCounts";
import { encodeSources } from "./trainingSources";

const BIGRAM_LIMIT = 620_000;
const TRIGRAM_LIMIT = 900_000;
/** The share of the unigram distribution that comes from plain word frequency, which covers unseen words. */
const FREQUENCY_WEIGHT = 0.1;

function getUnigramProbabilities({ weights }: NgramCounts): Float64Array {
	const totalWeight = weights.reduce((total, weight) => total + weight, 0);
	return weights.map((weight) => weight / totalWeight);
}

/** Maps each trained word's token to the token IDs of its spellings. */
function groupSpellings(tokenIndex: TokenIndex): Map<number, number[]> {
	const spellingIds = new Map<number, number[]>();
	for (const [tokenId, wordId] of tokenIndex.wordIds.entries()) {
		const trainedId = tokenIndex.getTokenId(wordId);
		if (tokenIndex.getWordId(trainedId) === NO_WORD) continue;
		spellingIds.set(trainedId, [...(spellingIds.get(trainedId) ?? []), tokenId]);
	}
	return spellingIds;
}

/** Builds ngrams.bin. */
export function buildNgramModel(corpus: Corpus, lexicon: Lexicon): Uint8Array {
	const wordIds = Uint32Array.from({ length: lexicon.wordCount }, (_, wordId) => wordId);
	const tokenWordIds = wordIds
		.toSorted((first, second) => lexicon.getFrequency(second) - lexicon.getFrequency(first))
		.slice(0, MAX_TOKEN_WORD_COUNT)
		.sort();
	const tokenIndex = new TokenIndex(lexicon, tokenWordIds);

	const trigrams = new KneserNeyOrder(countTrigrams(encodeSources(corpus, tokenIndex)), 3);
	const bigrams = new KneserNeyOrder(trigrams.lowerOrderCounts, 2);
	const unigrams = bigrams.lowerOrderCounts;
	trigrams.prune(TRIGRAM_LIMIT, bigrams.getProbabilities(getUnigramProbabilities(unigrams)));
	bigrams.updateLowerOrder();
	bigrams.prune(BIGRAM_LIMIT, getUnigramProbabilities(unigrams));

	const unigramProbabilities = new Map(
		Array.from(getUnigramProbabilities(unigrams), (probability, index) => [
			unigrams.keys[index],
			probability,
		]),
	);
	const getUnigramCost = (wordId: number): number => {
		const tokenId = tokenIndex.getTokenId(wordId);
		const frequency = lexicon.getFrequency(wordId);
		const probability =
			tokenIndex.getWordId(tokenId) === NO_WORD ? undefined : unigramProbabilities.get(tokenId);
		return encodeProbability(
			(1 - FREQUENCY_WEIGHT) * (probability ?? frequency) + FREQUENCY_WEIGHT * frequency,
		);
	};
	const spellingIds = groupSpellings(tokenIndex);
	const getSpellingIds = (tokenId: number): number[] => spellingIds.get(tokenId) ?? [tokenId];

	return writeSections(NGRAM_MODEL_LAYOUT, {
		tokenWordIds,
		unigramCosts: Uint8Array.from(wordIds, getUnigramCost),
		markerCosts: Uint8Array.from(Object.values(MARKERS), (marker) =>
			encodeProbability(unigramProbabilities.get(tokenIndex.getMarkerId(marker)) ?? 0),
		),
		bigramTable: bigrams.writeTable(getSpellingIds),
		trigramTable: trigrams.writeTable(getSpellingIds),
	});
}
