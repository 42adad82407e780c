import { findLowerBound, type IndexRange } from "@/shared/lexicon/binarySearch";
import { TOKEN_ID_LIMIT } from "@/shared/lexicon/TokenIndex";

/** Three 16-bit token IDs and a 5-bit source index fill the 53 integer bits of a double. */
const SOURCE_LIMIT = 32;

export interface TrainingSource {
	tokenIds: Uint16Array;
	weight: number;
}

export interface NgramCounts {
	/** Ascending. Each packs an n-gram's token IDs as digits in base TOKEN_ID_LIMIT. */
	keys: Float64Array;
	counts: Uint32Array;
	/** The counts, scaled by their sources' weights. */
	weights: Float64Array;
}

/** Calls `visit` for each run of sorted `keys` that are equal after integer division by `divisor`. */
export function forEachRun(
	keys: Float64Array,
	divisor: number,
	visit: (range: IndexRange, quotient: number) => void,
): void {
	for (let start = 0, end = 0; start < keys.length; start = end) {
		const quotient = Math.floor((keys[start] ?? 0) / divisor);
		while (end < keys.length && (keys[end] ?? 0) < (quotient + 1) * divisor) end++;
		visit({ start, end }, quotient);
	}
}

function createEmptyCounts(sortedKeys: Float64Array, divisor: number): NgramCounts {
	const keys = new Float64Array(sortedKeys.length);
	let keyCount = 0;
	forEachRun(sortedKeys, divisor, (_, key) => {
		keys[keyCount++] = key;
	});
	return {
		keys: keys.slice(0, keyCount),
		counts: new Uint32Array(keyCount),
		weights: new Float64Array(keyCount),
	};
}

/** Counts by sorting, because the distinct trigrams outnumber the entries that a Map can hold. */
export function countTrigrams(sources: TrainingSource[]): NgramCounts {
	if (sources.length > SOURCE_LIMIT) {
		throw new RangeError(`The corpus may have ${SOURCE_LIMIT} sources, but has ${sources.length}`);
	}
	const occurrences = new Float64Array(sources.reduce((total, { tokenIds }) => total + tokenIds.length, 0));
	let occurrenceCount = 0;
	for (const [sourceIndex, { tokenIds }] of sources.entries()) {
		for (let index = 2; index < tokenIds.length; index++) {
			const contextKey = (tokenIds[index - 2] ?? 0) * TOKEN_ID_LIMIT + (tokenIds[index - 1] ?? 0);
			const key = contextKey * TOKEN_ID_LIMIT + (tokenIds[index] ?? 0);
			occurrences[occurrenceCount++] = key * SOURCE_LIMIT + sourceIndex;
		}
	}
	const sortedOccurrences = occurrences.subarray(0, occurrenceCount).sort();
	const trigrams = createEmptyCounts(sortedOccurrences, SOURCE_LIMIT);
	let trigramIndex = 0;
	forEachRun(sortedOccurrences, SOURCE_LIMIT, ({ start, end }, key) => {
		let weight = 0;
		for (let index = start; index < end; index++) {
			weight += sources[(sortedOccurrences[index] ?? 0) - key * SOURCE_LIMIT]?.weight ?? 0;
		}
		trigrams.counts[trigramIndex] = end - start;
		trigrams.weights[trigramIndex++] = weight;
	});
	return trigrams;
}

/** Lists the distinct n-grams left when the first token of each key is dropped, and each key's index among them. */
export function indexSuffixes(
	keys: Float64Array,
	suffixLength: number,
): { suffixes: NgramCounts; suffixIndexes: Uint32Array } {
	const keyLimit = TOKEN_ID_LIMIT ** suffixLength;
	const suffixKeys = keys.map((key) => key - Math.floor(key / keyLimit) * keyLimit);
	const suffixes = createEmptyCounts(suffixKeys.toSorted(), 1);
	const suffixIndexes = new Uint32Array(suffixKeys.map((key) => findLowerBound(suffixes.keys, key)));
	return { suffixes, suffixIndexes };
}
