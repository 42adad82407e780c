import { findLowerBound } from "./binarySearch";
import type { Lexicon } from "./Lexicon";
import { readSections, type Sections } from "./sectionFile";

export const TOPIC_DIMENSION_COUNT = 64;
/** Each stored component is the trained one times this, rounded. */
export const TOPIC_VECTOR_SCALE = 48;
export const TOPIC_MODEL_LAYOUT = { wordIds: Uint32Array, vectors: Int8Array };

/** Word vectors whose dot product is high for words that occur in the same passages. Function words have none. */
export class TopicModel {
	private readonly sections: Sections<typeof TOPIC_MODEL_LAYOUT>;

	constructor(
		bytes: Uint8Array,
		private readonly lexicon: Lexicon,
	) {
		this.sections = readSections(bytes, TOPIC_MODEL_LAYOUT);
	}

	getVector(wordId: number): Int8Array | null {
		const { wordIds, vectors } = this.sections;
		const americanId = this.lexicon.getVariantId(wordId, "US");
		const index = findLowerBound(wordIds, americanId);
		if (wordIds[index] !== americanId) return null;
		return vectors.subarray(index * TOPIC_DIMENSION_COUNT, (index + 1) * TOPIC_DIMENSION_COUNT);
	}
}
