const SUGGESTION_COUNT = 6;
/** A writer who is looking at the keys misses words, so one that was passed over can return. */
const PASSED_OVER_FACTOR = 0.03;

export interface Candidate {
	/** The normalised form, which identifies the candidate. */
	word: string;
	score: number;
}

function selectBest<Item>(items: Item[], getScore: (item: Item) => number): Item[] {
	return items
		.map((item) => ({ item, score: getScore(item) }))
		.sort((first, second) => second.score - first.score)
		.slice(0, SUGGESTION_COUNT)
		.map(({ item }) => item);
}

/** Chooses the suggestions for each prefix of one word, given what its shorter prefixes were offered. */
export class OfferHistory {
	private offers: { prefix: string; words: string[] }[] = [];

	/**
	 * A word that was offered one keystroke ago, or is already typed in full, stays only when too few other words
	 * start with `prefix`. A sound-alike takes a slot from an exact match only by scoring higher.
	 */
	selectCandidates<Item extends Candidate>(
		prefix: string,
		exactMatches: Item[],
		soundAlikes: Item[],
	): Item[] {
		const earlierOffers = this.offers.filter(
			(offer) => offer.prefix !== prefix && prefix.startsWith(offer.prefix),
		);
		const passedOverWords = new Set(earlierOffers.flatMap(({ words }) => words));
		const withheldWords = new Set([prefix, ...(earlierOffers.at(-1)?.words ?? [])]);

		const freshMatches = selectBest(
			exactMatches.filter(({ word }) => !withheldWords.has(word)),
			({ word, score }) => (passedOverWords.has(word) ? score * PASSED_OVER_FACTOR : score),
		);
		const withheldMatches = selectBest(
			exactMatches.filter(({ word }) => withheldWords.has(word)),
			({ score }) => score,
		).slice(0, SUGGESTION_COUNT - freshMatches.length);
		const hasFreeSlot = freshMatches.length < SUGGESTION_COUNT;
		const selection = selectBest(
			[
				...freshMatches,
				...withheldMatches,
				...soundAlikes.filter(({ word }) => hasFreeSlot || !passedOverWords.has(word)),
			],
			({ score }) => score,
		);

		this.offers = [...earlierOffers, { prefix, words: selection.map(({ word }) => word) }];
		return selection;
	}

	truncateLastOffer(wordCount: number): void {
		this.offers.at(-1)?.words.splice(wordCount);
	}
}
