import { mapRecognitionError, selectOnDeviceLanguage } from "./recognitionRules";

describe("mapRecognitionError", () => {
	test.each([
		["no-speech", "finished"],
		["aborted", "finished"],
		["interrupted", "finished"],
		["not-allowed", "denied"],
		["network", "unavailable"],
		["service-not-allowed", "unavailable"],
	])("maps %s to %s", (errorCode, expectedOutcome) => {
		expect(mapRecognitionError(errorCode)).toBe(expectedOutcome);
	});
});

describe("selectOnDeviceLanguage", () => {
	test.each([
		[["en-US", "en-GB"], "en-GB"],
		[["fr-FR", "en-US"], "en-US"],
		[["fr-FR"], undefined],
	])("selects from %j: %s", (installedLanguages, expectedLanguage) => {
		expect(selectOnDeviceLanguage("en-GB", installedLanguages)).toBe(expectedLanguage);
	});
});
