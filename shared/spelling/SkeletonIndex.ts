import { findLowerBound } from "../lexicon/binarySearch";
import { readSections, type Sections } from "../lexicon/sectionFile";
import { Beam } from "./Beam";
import { encodeSkeleton, getSkeleton, listShorterSkeletons } from "./skeleton";

/** An inverted index. The postings of `skeletonCodes[n]` span `listOffsets[n]` to `listOffsets[n + 1]`. */
export const SKELETON_INDEX_LAYOUT = {
	/** Ascending. */
	skeletonCodes: Uint32Array,
	listOffsets: Uint32Array,
	/** As `packPosting` encodes them, ascending within each list. */
	postings: Uint32Array,
};

const WORD_ID_BITS = 19;
const WORD_ID_MASK = (1 << WORD_ID_BITS) - 1;
/** The cost of a typed consonant that the word lacks. */
const ADDED_CONSONANT_COST = 16;
/** Shared between the lists of the shorter skeletons. */
const SHORTER_POSTING_COUNT = 90;
/** Few words have a lower estimate, so a scan ends once a posting's cost is within this of the score limit. */
const USUAL_MIN_ESTIMATE = 25;
const SCORE_MARGIN = 80;

/** `cost` covers the word's rarity, and its consonants that the list's skeleton omits. */
export function packPosting(wordId: number, cost: number): number {
	return (cost << WORD_ID_BITS) | wordId;
}

/** Words by their consonants, read in place. */
export class SkeletonIndex {
	private readonly sections: Sections<typeof SKELETON_INDEX_LAYOUT>;

	constructor(bytes: Uint8Array) {
		this.sections = readSections(bytes, SKELETON_INDEX_LAYOUT);
	}

	/**
	 * Returns the IDs of up to `maxCount` words with about the consonants of `searchKey`, best first. A word's score
	 * is its posting's cost plus `estimateCost`.
	 */
	findCandidates(searchKey: string, maxCount: number, estimateCost: (wordId: number) => number): number[] {
		const skeleton = getSkeleton(searchKey);
		const shorterSkeletons = listShorterSkeletons(skeleton);
		const lists = [
			{ postings: this.getPostings(skeleton), listCost: 0 },
			...shorterSkeletons.map((shorter) => ({
				postings: this.getPostings(shorter).subarray(0, SHORTER_POSTING_COUNT / shorterSkeletons.length),
				listCost: ADDED_CONSONANT_COST,
			})),
		];

		const beam = new Beam(maxCount, SCORE_MARGIN);
		for (const { postings, listCost } of lists) {
			for (let index = 0, postingCount = postings.length; index < postingCount; index++) {
				const posting = postings[index] as number;
				const cost = listCost + (posting >> WORD_ID_BITS);
				if (cost + USUAL_MIN_ESTIMATE >= beam.scoreLimit) break;
				const wordId = posting & WORD_ID_MASK;
				const score = cost + estimateCost(wordId);
				if (score < beam.scoreLimit) beam.addEntry(wordId, score);
			}
		}
		return beam.takeEntries().map(({ id }) => id);
	}

	private getPostings(skeleton: string): Uint32Array {
		const { skeletonCodes, listOffsets, postings } = this.sections;
		const code = encodeSkeleton(skeleton);
		const index = findLowerBound(skeletonCodes, code);
		return postings.subarray(
			listOffsets[index],
			listOffsets[skeletonCodes[index] === code ? index + 1 : index],
		);
	}
}
