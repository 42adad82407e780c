import type { Lexicon } from "../lexicon/Lexicon";
import type { Aligner } from "./Aligner";
import { MAX_SIMILAR_COST } from "./editCosts";
import type { EditStep } from "./editSteps";

/** On the scale of edit costs. A dissimilar letter also counts as an unequal one. */
const COSTS = { unequalLetter: 16, dissimilarLetter: 22, extraLetter: 6, differentInitial: 17 };
/** Later typed letters are not compared. */
const LANE_WIDTH = 12;
/** The lanes are one bit apart, so that a carry cannot pass from one to the other. */
const SIMILAR_LANE_SHIFT = LANE_WIDTH + 1;
/** By Latin-1 code. */
const NO_MATCHES = Array.from({ length: 256 }, () => 0);

const BIT_COUNTS = new Uint8Array(1 << LANE_WIDTH);
for (let bits = 1; bits < BIT_COUNTS.length; bits++)
	BIT_COUNTS[bits] = (BIT_COUNTS[bits >> 1] as number) + (bits & 1);

/** Returns, by intended symbol, one lane of bits for the typed letters that equal it and one for those like it. */
function createMatchMasks({ typed, steps }: Aligner, comparedLength: number): number[] {
	const masks = NO_MATCHES.slice();
	for (let index = 0; index < comparedLength; index++) {
		const { similarSymbols, spans } = steps[index] as EditStep;
		const similarBit = 1 << (SIMILAR_LANE_SHIFT + index);
		(masks[typed.charCodeAt(index)] as number) |= 1 << index;
		similarSymbols.forEach((symbol) => {
			(masks[symbol] as number) |= similarBit;
		});
		spans.forEach(({ intended, end, cost }) => {
			if (cost > MAX_SIMILAR_COST) return;
			for (let offset = 0; offset < intended.length && index + offset < end; offset++)
				(masks[intended.charCodeAt(offset)] as number) |= similarBit << offset;
		});
	}
	return masks;
}

/**
 * Returns a function that estimates a word's edit cost, far faster than `aligner` can compute it. It counts the
 * typed letters outside the longest common subsequence, with Hyyrö's bit-parallel algorithm.
 */
export function createSubsequenceEstimator(lexicon: Lexicon, aligner: Aligner): (wordId: number) => number {
	const { characters, offsets } = lexicon;
	const { letterCount } = aligner;
	const { unequalLetter, dissimilarLetter, extraLetter, differentInitial } = COSTS;
	const comparedLength = Math.min(letterCount, LANE_WIDTH);
	const matchMasks = createMatchMasks(aligner, comparedLength);
	const laneMask = (1 << comparedLength) - 1;
	const bothLanesMask = laneMask | (laneMask << SIMILAR_LANE_SHIFT);
	const typedInitial = aligner.typed.charCodeAt(0);
	return (wordId) => {
		const start = offsets[wordId] as number;
		const end = offsets[wordId + 1] as number;
		let unmatched = bothLanesMask;
		for (let offset = start; offset < end; offset++) {
			const matched = unmatched & (matchMasks[characters[offset] as number] as number);
			unmatched = ((unmatched + matched) | (unmatched - matched)) & bothLanesMask;
		}
		return (
			unequalLetter * (BIT_COUNTS[unmatched & laneMask] as number) +
			dissimilarLetter * (BIT_COUNTS[unmatched >> SIMILAR_LANE_SHIFT] as number) +
			extraLetter * (end - start - letterCount) +
			(characters[start] === typedInitial ? 0 : differentInitial)
		);
	};
}
