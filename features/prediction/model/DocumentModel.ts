import { TOPIC_DIMENSION_COUNT, TOPIC_VECTOR_SCALE } from "@/shared/lexicon/TopicModel";
import type { Term } from "./TermIndex";

/** A use this many terms before the caret counts half as much as the latest one. */
const RECENCY_DISTANCE = 150;
/** Added to the denominators, so that a few uses in a short text do not give a high rate. */
const WORD_SMOOTHING = 40;
const PHRASE_SMOOTHING = 2;
const TOPIC_SMOOTHING = 2;
const TOPIC_TERM_COUNT = 40;
const TOPIC_DECAY = 0.96;
/** Words above this frequency say less about the topic. */
const TOPICAL_FREQUENCY = 4e-5;

/** Weighted counts, read as shares of their smoothed total. */
class RateTable<Key> {
	readonly counts = new Map<Key, number>();

	constructor(private total: number) {}

	addCount(key: Key, count: number): void {
		this.counts.set(key, (this.counts.get(key) ?? 0) + count);
		this.total += count;
	}

	getRate(key: Key): number {
		return (this.counts.get(key) ?? 0) / this.total;
	}
}

/** Averages the topic vectors of the latest terms, the most recent and the rarest counting most. */
function getTopicVector(terms: (Term | null)[]): Float32Array {
	const sum = new Float32Array(TOPIC_DIMENSION_COUNT);
	let totalWeight = TOPIC_SMOOTHING;
	let termCount = 0;
	for (let index = terms.length - 1; index >= 0 && termCount < TOPIC_TERM_COUNT; index--) {
		const term = terms[index];
		if (!term?.topicVector) continue;
		const weight = TOPIC_DECAY ** termCount++ * Math.min(1, Math.sqrt(TOPICAL_FREQUENCY / term.frequency));
		totalWeight += weight;
		const { topicVector } = term;
		for (let dimension = sum.length - 1; dimension >= 0; dimension--) {
			sum[dimension] = (sum[dimension] ?? 0) + weight * (topicVector[dimension] ?? 0);
		}
	}
	return sum.map((value) => value / totalWeight);
}

/** What the text before a word says about that word. */
export class DocumentModel {
	readonly words = new RateTable<Term>(WORD_SMOOTHING);
	/** The terms that followed earlier uses of the last word, and of the last two words. */
	readonly bigrams = new RateTable<Term>(PHRASE_SMOOTHING);
	readonly trigrams = new RateTable<Term>(PHRASE_SMOOTHING);
	private readonly stemRatios = new Map<string, number>();
	private readonly topicVector: Float32Array;

	constructor(terms: (Term | null)[]) {
		const lastTerm = terms.at(-1);
		const secondLastTerm = terms.at(-2);
		// Reading backwards leaves each table's keys in order of recency.
		for (let index = terms.length - 1; index >= 0; index--) {
			const term = terms[index];
			if (!term) continue;
			const recency = RECENCY_DISTANCE / (RECENCY_DISTANCE + terms.length - index);
			this.words.addCount(term, recency);
			if (!lastTerm || terms[index - 1] !== lastTerm) continue;
			this.bigrams.addCount(term, recency);
			if (terms[index - 2] === secondLastTerm) this.trigrams.addCount(term, recency);
		}
		for (const term of this.words.counts.keys()) {
			this.stemRatios.set(term.stem, this.getStemRatio(term) + this.words.getRate(term) / term.frequency);
		}
		this.topicVector = getTopicVector(terms);
	}

	/** Returns the latest `limit` terms that start with `prefix`, and as many that have followed the last word. */
	findRecentTerms(prefix: string, limit: number): Term[] {
		return [this.words, this.bigrams].flatMap(({ counts }) => {
			const terms: Term[] = [];
			for (const term of counts.keys()) {
				if (terms.length === limit) break;
				if (term.word.startsWith(prefix)) terms.push(term);
			}
			return terms;
		});
	}

	/** Returns how many times more often the text uses the forms of `term` than general text does. */
	getStemRatio(term: Term): number {
		return this.stemRatios.get(term.stem) ?? 0;
	}

	/** Estimates ln(P(term | topic) / P(term)). */
	getTopicAffinity({ topicVector }: Term): number {
		if (!topicVector) return 0;
		const documentVector = this.topicVector;
		let dotProduct = 0;
		for (let dimension = documentVector.length - 1; dimension >= 0; dimension--) {
			dotProduct += (topicVector[dimension] ?? 0) * (documentVector[dimension] ?? 0);
		}
		return dotProduct / TOPIC_VECTOR_SCALE ** 2;
	}
}
