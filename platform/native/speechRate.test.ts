import { mapSpeechRate } from "./speechRate";

describe("mapSpeechRate", () => {
	it.each([
		["android", 2, 2],
		["ios", 0.5, 0.5],
		["ios", 1, 1],
		["ios", 1.5, 1.18],
		["ios", 2, 1.36],
	])("on %s maps %d to %d", (operatingSystem, rate, expectedRate) => {
		expect(mapSpeechRate(rate, operatingSystem)).toBeCloseTo(expectedRate);
	});
});
