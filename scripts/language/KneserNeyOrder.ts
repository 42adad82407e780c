import { NGRAM_TABLE_LAYOUT } from "@/shared/lexicon/NgramTable";
import { encodeProbability } from "@/shared/lexicon/quantisation";
import { writeSections } from "@/shared/lexicon/sectionFile";
import { TOKEN_ID_LIMIT } from "@/shared/lexicon/TokenIndex";
import { forEachRun, indexSuffixes, type NgramCounts } from "./ngramCounts";

/** Modified Kneser–Ney discounts for a count of 1, 2, and 3 or more. */
const DISCOUNTS = [0.85, 1.25, 1.5];

/**
 * The bigrams or trigrams during training. Each n-gram retains its discounted weight and passes the rest to its
 * suffix in the next lower order. A pruned n-gram passes all of it, so the lower order makes up for the pruning.
 */
export class KneserNeyOrder {
	readonly lowerOrderCounts: NgramCounts;
	private readonly suffixIndexes: Uint32Array;
	private readonly isPruned: Uint8Array;

	constructor(
		private readonly ngrams: NgramCounts,
		ngramLength: number,
	) {
		const { suffixes, suffixIndexes } = indexSuffixes(ngrams.keys, ngramLength - 1);
		this.lowerOrderCounts = suffixes;
		this.suffixIndexes = suffixIndexes;
		this.isPruned = new Uint8Array(ngrams.keys.length);
		this.updateLowerOrder();
	}

	updateLowerOrder(): void {
		const counts = this.lowerOrderCounts.counts.fill(0);
		const weights = this.lowerOrderCounts.weights.fill(0);
		this.suffixIndexes.forEach((suffixIndex, index) => {
			const passedCount = this.isPruned[index] ? (this.ngrams.counts[index] ?? 0) : 1;
			const passedWeight = (this.ngrams.weights[index] ?? 0) - this.getRetainedWeight(index);
			counts[suffixIndex] = (counts[suffixIndex] ?? 0) + passedCount;
			weights[suffixIndex] = (weights[suffixIndex] ?? 0) + passedWeight;
		});
	}

	/** Returns each n-gram's probability, given those of `lowerOrderCounts`. */
	getProbabilities(lowerOrderProbabilities: Float64Array): Float64Array {
		return this.mapEstimates(lowerOrderProbabilities, (probability) => probability);
	}

	/** Keeps the `limit` n-grams whose loss would raise the model's relative entropy most. */
	prune(limit: number, lowerOrderProbabilities: Float64Array): void {
		const losses = this.mapEstimates(
			lowerOrderProbabilities,
			(probability, prunedProbability, contextWeight) =>
				contextWeight *
				(probability * Math.log(probability / prunedProbability) - probability + prunedProbability),
		);
		const threshold = losses.toSorted().at(-limit - 1) ?? 0;
		losses.forEach((loss, index) => {
			this.isPruned[index] = Number(loss <= threshold);
		});
		this.updateLowerOrder();
	}

	/** Writes an `NgramTable`. A token is listed under each ID that `getListedIds` returns for it. */
	writeTable(getListedIds: (tokenId: number) => number[]): Uint8Array {
		const contextKeys: number[] = [];
		const rowOffsets = [0];
		const backoffCosts: number[] = [];
		const entries: { tokenId: number; cost: number }[] = [];
		forEachRun(this.ngrams.keys, TOKEN_ID_LIMIT, ({ start, end }, contextKey) => {
			const { contextWeight, backoffWeight } = this.getContextWeights(start, end);
			const row: typeof entries = [];
			for (let index = start; index < end; index++) {
				if (this.isPruned[index]) continue;
				const cost = encodeProbability(this.getRetainedWeight(index) / contextWeight);
				const listedIds = getListedIds((this.ngrams.keys[index] ?? 0) % TOKEN_ID_LIMIT);
				for (const tokenId of listedIds) row.push({ tokenId, cost });
			}
			if (row.length === 0) return;
			for (const entry of row.sort((first, second) => first.tokenId - second.tokenId)) entries.push(entry);
			contextKeys.push(contextKey);
			rowOffsets.push(entries.length);
			backoffCosts.push(encodeProbability(backoffWeight));
		});
		return writeSections(NGRAM_TABLE_LAYOUT, {
			contextKeys: Uint32Array.from(contextKeys),
			rowOffsets: Uint32Array.from(rowOffsets),
			backoffCosts: Uint8Array.from(backoffCosts),
			tokenIds: Uint16Array.from(entries, ({ tokenId }) => tokenId),
			costs: Uint8Array.from(entries, ({ cost }) => cost),
		});
	}

	private getRetainedWeight(index: number): number {
		if (this.isPruned[index]) return 0;
		const count = this.ngrams.counts[index] ?? 1;
		const discount = DISCOUNTS[Math.min(count, DISCOUNTS.length) - 1] ?? 0;
		return (this.ngrams.weights[index] ?? 0) * (1 - discount / count);
	}

	private getContextWeights(start: number, end: number): { contextWeight: number; backoffWeight: number } {
		let contextWeight = 0;
		let retainedWeight = 0;
		for (let index = start; index < end; index++) {
			contextWeight += this.ngrams.weights[index] ?? 0;
			retainedWeight += this.getRetainedWeight(index);
		}
		return { contextWeight, backoffWeight: 1 - retainedWeight / contextWeight };
	}

	private mapEstimates(
		lowerOrderProbabilities: Float64Array,
		getValue: (probability: number, prunedProbability: number, contextWeight: number) => number,
	): Float64Array {
		const values = new Float64Array(this.ngrams.keys.length);
		forEachRun(this.ngrams.keys, TOKEN_ID_LIMIT, ({ start, end }) => {
			const { contextWeight, backoffWeight } = this.getContextWeights(start, end);
			for (let index = start; index < end; index++) {
				const lowerOrderProbability = lowerOrderProbabilities[this.suffixIndexes[index] ?? 0] ?? 0;
				const ownProbability = this.getRetainedWeight(index) / contextWeight;
				values[index] = getValue(
					ownProbability + backoffWeight * lowerOrderProbability,
					(ownProbability + backoffWeight) * lowerOrderProbability,
					contextWeight,
				);
			}
		});
		return values;
	}
}
