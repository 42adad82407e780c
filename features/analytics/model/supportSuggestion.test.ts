import { parseSettings } from "@/shared/settings/settings";
import { suggestSupport } from "./supportSuggestion";
import { summariseWriting } from "./writingSummary";

function createSuggestion(counts, settings = {}) {
	const minute = {
		firstAt: 0,
		lastAt: 0,
		typed_word: 0,
		predicted_word: 0,
		vocab_word: 0,
		dictation: 0,
		spell_fix: 0,
		...counts,
	};
	return suggestSupport(summariseWriting([minute]), parseSettings(settings, "GB"));
}

describe("suggestSupport", () => {
	it.each([
		[{ typed_word: 49 }, "insufficient"],
		[{ typed_word: 100, spell_fix: 15 }, "raise"],
		[{ typed_word: 4, dictation: 96, spell_fix: 1 }, "keep"],
		[{ typed_word: 60, predicted_word: 40 }, "keep"],
		[{ typed_word: 100, spell_fix: 5 }, "keep"],
		[{ typed_word: 75, vocab_word: 25, spell_fix: 3 }, "lower"],
	])("maps %j to %s", (counts, expectedVerdict) => {
		expect(createSuggestion(counts).verdict).toBe(expectedVerdict);
	});

	it.each([
		[{ isPredictorVisible: false }, { isPredictorVisible: true }],
		[{ readBack: false }, { readBack: true }],
		[{}, { speakEachWord: true }],
		[{ speakEachWord: true }, { readingLevel: 2 }],
		[{ speakEachWord: true, readingLevel: 1 }, undefined],
	])("raises support from %j with %j", (settings, expectedChange) => {
		expect(createSuggestion({ typed_word: 100, spell_fix: 30 }, settings).change?.settings).toEqual(
			expectedChange,
		);
	});

	it.each([
		[{ speakEachWord: true }, { speakEachWord: false }],
		[{}, { readingLevel: 4 }],
		[{ readingLevel: 5 }, { isPredictorVisible: false }],
		[{ isPredictorVisible: false }, undefined],
	])("lowers support from %j with %j", (settings, expectedChange) => {
		expect(createSuggestion({ typed_word: 100 }, settings).change?.settings).toEqual(expectedChange);
	});
});
