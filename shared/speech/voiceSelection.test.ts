import { selectCandidateVoices } from "./voiceSelection";

function createVoice(name, language, overrides = {}) {
	return { id: name, name, language, isEnhanced: false, ...overrides };
}

function selectVoiceIds(voices, accent, gender) {
	return selectCandidateVoices(voices, { accent, gender }).map((voice) => voice.id);
}

const appleVoices = [
	createVoice("Samantha", "en-US"),
	createVoice("Aaron", "en-US"),
	createVoice("Daniel", "en-GB"),
	createVoice("Martha", "en-GB"),
	createVoice("Karen", "en-AU"),
];

describe("selectCandidateVoices", () => {
	it.each([
		["US", "female", "Samantha"],
		["US", "male", "Aaron"],
		["UK", "female", "Martha"],
		["UK", "male", "Daniel"],
		["AU", "male", "Karen"],
	])("chooses for %s %s the voice %s", (accent, gender, expectedId) => {
		expect(selectVoiceIds(appleVoices, accent, gender)[0]).toBe(expectedId);
	});

	it("reads the gender from a Google voice code", () => {
		const voices = [createVoice("en-gb-x-gba-local", "en-GB"), createVoice("en-gb-x-rjs-local", "en-GB")];
		expect(selectVoiceIds(voices, "UK", "male")[0]).toBe("en-gb-x-rjs-local");
	});

	it("prefers an offline voice", () => {
		const voices = [
			createVoice("en-gb-x-gba-network", "en-GB", { isEnhanced: true }),
			createVoice("en-gb-x-gba-local", "en-GB"),
		];
		expect(selectVoiceIds(voices, "UK", "female")[0]).toBe("en-gb-x-gba-local");
	});

	it("prefers an enhanced voice", () => {
		const voices = [createVoice("Martha", "en-GB"), createVoice("Serena", "en-GB", { isEnhanced: true })];
		expect(selectVoiceIds(voices, "UK", "female")[0]).toBe("Serena");
	});

	it("falls back from Australian to British before American", () => {
		expect(selectVoiceIds(appleVoices.slice(0, 4), "AU", "female")[0]).toBe("Martha");
	});

	it("excludes novelty and non-English voices", () => {
		const voices = [
			createVoice("Bubbles", "en-US", { id: "com.apple.speech.synthesis.voice.Bubbles" }),
			createVoice("Grandma", "en-US"),
			createVoice("Amélie", "fr-CA"),
		];
		expect(selectVoiceIds(voices, "US", "female")).toEqual([]);
	});

	it("offers other regions after the best two voices", () => {
		expect(selectVoiceIds([...appleVoices, createVoice("Arthur", "en-GB")], "UK", "male")).toEqual([
			"Daniel",
			"Arthur",
			"Karen",
			"Aaron",
		]);
	});
});
