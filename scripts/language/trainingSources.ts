import type { TokenIndex } from "@/shared/lexicon/TokenIndex";
import type { Corpus } from "./corpus";
import type { TrainingSource } from "./ngramCounts";

/** Sources closer to a learner's writing count for more. A source that is not listed has weight 1. */
const SOURCE_WEIGHTS: Record<string, number> = {
	fairytales: 2,
	openstax: 1.5,
	"standard-ebooks": 1.3,
	tatoeba: 2,
	wikinews: 0.5,
	"wikipedia-plain-sentences": 0.6,
};

export function encodeSources({ forms, sources }: Corpus, tokenIndex: TokenIndex): TrainingSource[] {
	const encodedForms = forms.map((form) => tokenIndex.encodeToken(form));
	return sources.map(({ name, formIds }) => {
		// A form encodes to at most two tokens.
		const tokenIds = new Uint16Array(formIds.length * 2);
		let tokenCount = 0;
		for (const formId of formIds) {
			for (const tokenId of encodedForms[formId] ?? []) tokenIds[tokenCount++] = tokenId;
		}
		return { tokenIds: tokenIds.slice(0, tokenCount), weight: SOURCE_WEIGHTS[name] ?? 1 };
	});
}
