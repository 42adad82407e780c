import { writeSections } from "@/shared/lexicon/sectionFile";
import { COST_PER_NAT } from "@/shared/spelling/editCosts";
import { packPosting, SKELETON_INDEX_LAYOUT } from "@/shared/spelling/SkeletonIndex";
import { encodeSkeleton, getSkeleton, listShorterSkeletons } from "@/shared/spelling/skeleton";

interface SkeletonEntry {
	/** The word's spelling and, if it has one, its respelling. */
	keys: string[];
	wordId: number;
	/** As `scorePrior` gives it. */
	priorScore: number;
}

/** How many of the likeliest words are listed with no consonant omitted, with one, and with two. */
const WORD_COUNTS_BY_OMISSION_COUNT = [Infinity, 20_000, 4000];
const OMISSION_COSTS = { initial: 32, later: 20 };
const MAX_LIST_LENGTH = 110;

/** Returns the cost of the word's omitted consonants, for each skeleton code that lists it. */
function listOmissionCosts(keys: string[], rank: number): Map<number, number> {
	const costsByCode = new Map<number, number>();
	function addSkeleton(skeleton: string, omissionCount: number, cost: number): void {
		if (rank >= (WORD_COUNTS_BY_OMISSION_COUNT[omissionCount] ?? 0)) return;
		const code = encodeSkeleton(skeleton);
		costsByCode.set(code, Math.min(cost, costsByCode.get(code) ?? Infinity));
		for (const [index, shorter] of listShorterSkeletons(skeleton).entries())
			addSkeleton(
				shorter,
				omissionCount + 1,
				cost + (index === 0 ? OMISSION_COSTS.initial : OMISSION_COSTS.later),
			);
	}
	for (const key of keys) addSkeleton(getSkeleton(key), 0, 0);
	return costsByCode;
}

/** Builds the bytes that `SkeletonIndex` reads. */
export function buildSkeletonIndex(entries: SkeletonEntry[]): Uint8Array {
	const postingsByCode = new Map<number, number[]>();
	const rankedEntries = entries.toSorted((first, second) => second.priorScore - first.priorScore);
	for (const [rank, { keys, wordId, priorScore }] of rankedEntries.entries()) {
		const priorCost = Math.round(-priorScore * COST_PER_NAT);
		for (const [code, omissionCost] of listOmissionCosts(keys, rank)) {
			const list = postingsByCode.get(code) ?? [];
			list.push(packPosting(wordId, priorCost + omissionCost));
			postingsByCode.set(code, list);
		}
	}

	const lists = [...postingsByCode].sort(([firstCode], [secondCode]) => firstCode - secondCode);
	const postings: number[] = [];
	const listOffsets = [0];
	for (const [, list] of lists) {
		postings.push(...Uint32Array.from(list).sort().slice(0, MAX_LIST_LENGTH));
		listOffsets.push(postings.length);
	}
	return writeSections(SKELETON_INDEX_LAYOUT, {
		skeletonCodes: Uint32Array.from(lists, ([code]) => code),
		listOffsets: Uint32Array.from(listOffsets),
		postings: Uint32Array.from(postings),
	});
}
