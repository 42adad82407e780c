import type { Lexicon } from "@/shared/lexicon/Lexicon";
import { writeSections } from "@/shared/lexicon/sectionFile";
import { TOPIC_DIMENSION_COUNT, TOPIC_MODEL_LAYOUT, TOPIC_VECTOR_SCALE } from "@/shared/lexicon/TopicModel";
import { clampNumber } from "@/shared/math/clampNumber";
import { normaliseWord } from "@/shared/text/words";
import type { Corpus } from "./corpus";

const FUNCTION_WORD_COUNT = 100;
const VECTOR_COUNT = 30_000;
/** Words above this frequency are sampled less often, so that rare words get more of the training. */
const SAMPLING_THRESHOLD = 4e-5;
const PASSAGE_LENGTH = 16;
const NEGATIVE_SAMPLE_COUNT = 2;
const EPOCH_COUNT = 3;
const INITIAL_LEARNING_RATE = 0.06;

/** A seeded Lehmer generator of values from 0 to 1, which keeps the build deterministic. */
function createRandomSource(): () => number {
	const modulus = 2 ** 31 - 1;
	let state = 1;
	return () => {
		state = (state * 48_271) % modulus;
		return state / modulus;
	};
}

/** Returns the corpus as indexes into `wordIds`, without the other words. */
function sampleWords(
	corpus: Corpus,
	lexicon: Lexicon,
	wordIds: Uint32Array,
	getRandom: () => number,
): number[] {
	const indexesByWordId = new Map(Array.from(wordIds, (wordId, index) => [wordId, index]));
	const formWordIds = corpus.forms.map((form) =>
		lexicon.getVariantId(lexicon.findWordId(normaliseWord(form)), "US"),
	);
	const formIndexes = formWordIds.map((wordId) => indexesByWordId.get(wordId));
	const keepRates = formWordIds.map((wordId) => Math.sqrt(SAMPLING_THRESHOLD / lexicon.getFrequency(wordId)));
	const indexes: number[] = [];
	for (const { formIds } of corpus.sources) {
		for (const formId of formIds) {
			const index = formIndexes[formId];
			if (index !== undefined && getRandom() < (keepRates[formId] ?? 0)) indexes.push(index);
		}
	}
	return indexes;
}

function addScaled(target: Float32Array, source: Float32Array, scale: number): void {
	for (let index = 0; index < target.length; index++) {
		target[index] = (target[index] ?? 0) + scale * (source[index] ?? 0);
	}
}

function getDotProduct(first: Float32Array, second: Float32Array): number {
	let total = 0;
	for (let index = 0; index < first.length; index++) total += (first[index] ?? 0) * (second[index] ?? 0);
	return total;
}

/** One step of logistic regression: the mean of `passage` should tell the words that follow it from random ones. */
function trainPassage(
	passage: Float32Array[],
	followingWords: Float32Array[],
	randomWords: Float32Array[],
	learningRate: number,
): void {
	const mean = new Float32Array(TOPIC_DIMENSION_COUNT);
	const gradient = new Float32Array(TOPIC_DIMENSION_COUNT);
	for (const vector of passage) addScaled(mean, vector, 1 / passage.length);
	[...followingWords, ...randomWords].forEach((vector, index) => {
		const probability = 1 / (1 + NEGATIVE_SAMPLE_COUNT * Math.exp(-getDotProduct(mean, vector)));
		const step = learningRate * (Number(index < followingWords.length) - probability);
		addScaled(gradient, vector, step);
		addScaled(vector, mean, step);
	});
	for (const vector of passage) addScaled(vector, gradient, 1 / passage.length);
}

/** Builds topics.bin: continuous bag-of-words vectors, trained by noise-contrastive estimation. */
export function buildTopicModel(corpus: Corpus, lexicon: Lexicon): Uint8Array {
	const getRandom = createRandomSource();
	const wordIds = Uint32Array.from({ length: lexicon.wordCount }, (_, wordId) => wordId)
		.filter((wordId) => lexicon.getVariantId(wordId, "US") === wordId)
		.sort((first, second) => lexicon.getFrequency(second) - lexicon.getFrequency(first))
		.slice(FUNCTION_WORD_COUNT, FUNCTION_WORD_COUNT + VECTOR_COUNT)
		.sort();
	const components = Float32Array.from(
		{ length: wordIds.length * TOPIC_DIMENSION_COUNT },
		() => (getRandom() - 0.5) / 5,
	);
	const vectors = Array.from(wordIds, (_, index) =>
		components.subarray(index * TOPIC_DIMENSION_COUNT, (index + 1) * TOPIC_DIMENSION_COUNT),
	);

	for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
		const words = sampleWords(corpus, lexicon, wordIds, getRandom).map(
			(index) => vectors[index] as Float32Array,
		);
		const stepCount = Math.floor(words.length / PASSAGE_LENGTH);
		const getRandomIndex = (): number => Math.floor(getRandom() * (words.length - 2 * PASSAGE_LENGTH));
		for (let step = 0; step < stepCount; step++) {
			const middle = getRandomIndex() + PASSAGE_LENGTH;
			const randomWords: Float32Array[] = [];
			while (randomWords.length < NEGATIVE_SAMPLE_COUNT * PASSAGE_LENGTH) {
				randomWords.push(words[getRandomIndex()] as Float32Array);
			}
			trainPassage(
				words.slice(middle - PASSAGE_LENGTH, middle),
				words.slice(middle, middle + PASSAGE_LENGTH),
				randomWords,
				INITIAL_LEARNING_RATE * (1 - (epoch + step / stepCount) / EPOCH_COUNT),
			);
		}
	}
	return writeSections(TOPIC_MODEL_LAYOUT, {
		wordIds,
		vectors: Int8Array.from(components, (value) =>
			clampNumber(Math.round(value * TOPIC_VECTOR_SCALE), -127, 127),
		),
	});
}
