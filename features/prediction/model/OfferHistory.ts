const SUGGESTION_COUNT = 6;
/** A writer who is looking at the keys misses words, so one that was passed over can return. */
const PASSED_OVER_FACTOR = 0.03;

export interface Candidate {
	/** The normalised form, which identifies the candidate. */
	word: string;
	score: number;
}

function sortByScore<Item extends Candidate>(candidates: Item[]): Item[] {
	return candidates.sort((first, second) => second.score - first.score);
}

/** Chooses the suggestions for each prefix of one word, given what its shorter prefixes were offered. */
export class OfferHistory {
	private offers: { prefix: string; words: string[] }[] = [];

	/**
	 * An exact match that was offered one keystroke ago, or is already typed in full, only fills a free slot.
	 * A sound-alike takes a slot from an exact match only by scoring higher.
	 */
	selectCandidates<Item extends Candidate>(
		prefix: string,
		exactMatches: Item[],
		soundAlikes: Item[],
	): Item[] {
		const earlierOffers = this.offers.filter(
			(offer) => offer.prefix !== prefix && prefix.startsWith(offer.prefix),
		);
		const passedOverWords = new Set([prefix, ...earlierOffers.flatMap(({ words }) => words)]);
		const withheldWords = new Set([prefix, ...(earlierOffers.at(-1)?.words ?? [])]);

		const rankedMatches = sortByScore(
			exactMatches.map((match) =>
				passedOverWords.has(match.word) ? { ...match, score: match.score * PASSED_OVER_FACTOR } : match,
			),
		);
		const bestMatches = [
			...rankedMatches.filter(({ word }) => !withheldWords.has(word)),
			...sortByScore(exactMatches.filter(({ word }) => withheldWords.has(word))),
		].slice(0, SUGGESTION_COUNT);
		const selection = sortByScore([...bestMatches, ...soundAlikes]).slice(0, SUGGESTION_COUNT);

		this.offers = [...earlierOffers, { prefix, words: selection.map(({ word }) => word) }];
		return selection;
	}
}
