import { Vocabulary } from "./Vocabulary";
import { splitQuery, splitWords } from "./words";

/** Only a word in the title reaches this weight. */
const TITLE_WEIGHT = 12;
const SUMMARY_WEIGHT = 2;
/** Each occurrence in the body adds 1, up to this weight. */
const MAX_BODY_WEIGHT = 3;
/** Exceeds any sum of weights, so the number of matched query words decides before their weights do. */
const MATCHED_WORD_SCORE = 1000;
const MAX_QUERY_WORD_COUNT = 10;

export interface SearchFields {
	title: string;
	summary: string;
	body: string;
}

interface Posting {
	itemIndex: number;
	weight: number;
}

function weighWords({ title, summary, body }: SearchFields): Map<string, number> {
	const weights = new Map<string, number>();
	const getWeight = (word: string): number => weights.get(word) ?? 0;
	for (const word of splitWords(body)) weights.set(word, Math.min(getWeight(word) + 1, MAX_BODY_WEIGHT));
	for (const word of new Set(splitWords(summary))) weights.set(word, getWeight(word) + SUMMARY_WEIGHT);
	// A word weighs more the larger its share of the title.
	const titleWords = new Set(splitWords(title));
	const titleWordWeight = TITLE_WEIGHT + Math.round(TITLE_WEIGHT / titleWords.size);
	for (const word of titleWords) weights.set(word, getWeight(word) + titleWordWeight);
	return weights;
}

/** An in-memory inverted index that forgives spelling. */
export class SearchIndex<Item> {
	private readonly items: Item[];
	private readonly postingsByWord = new Map<string, Posting[]>();
	private readonly vocabulary: Vocabulary;

	constructor(items: Item[], getFields: (item: Item) => SearchFields) {
		this.items = items;
		const titleWords = new Set<string>();
		items.forEach((item, itemIndex) => {
			for (const [word, weight] of weighWords(getFields(item))) {
				const postings = this.postingsByWord.get(word) ?? [];
				postings.push({ itemIndex, weight });
				this.postingsByWord.set(word, postings);
				if (weight >= TITLE_WEIGHT) titleWords.add(word);
			}
		});
		this.vocabulary = new Vocabulary([...this.postingsByWord.keys()], titleWords);
	}

	/** Returns the eligible items that match the most query words, best first. Ties keep their order. */
	findItems(query: string, isEligible: (item: Item) => boolean = () => true): Item[] {
		const scoresByWord = splitQuery(query)
			.slice(0, MAX_QUERY_WORD_COUNT)
			.map((word) => this.scoreItems(word));
		const results: { item: Item; score: number }[] = [];
		this.items.forEach((item, itemIndex) => {
			let score = 0;
			for (const scores of scoresByWord) score += scores[itemIndex] ?? 0;
			if (score > 0 && isEligible(item)) results.push({ item, score });
		});
		const maxScore = results.reduce((score, result) => Math.max(score, result.score), 0);
		const maxMatchedWordCount = Math.floor(maxScore / MATCHED_WORD_SCORE);
		return results
			.filter((result) => result.score >= maxMatchedWordCount * MATCHED_WORD_SCORE)
			.sort((first, second) => second.score - first.score)
			.map((result) => result.item);
	}

	/** Returns each item's score for one query word, by item index. An item without a match scores 0. */
	private scoreItems(queryWord: string): Float32Array {
		const scores = new Float32Array(this.items.length);
		for (const match of this.vocabulary.findMatches(queryWord)) {
			for (const { itemIndex, weight } of this.postingsByWord.get(match.word) ?? []) {
				if (match.isTitleOnly && weight < TITLE_WEIGHT) continue;
				scores[itemIndex] = Math.max(scores[itemIndex] ?? 0, MATCHED_WORD_SCORE + weight * match.weight);
			}
		}
		return scores;
	}
}
