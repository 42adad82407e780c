import { FakeKeyValueStore } from "@/test/fakes/FakeKeyValueStore";
import { getSpellingVariant, parseSettings } from "./settings";
import { createSettingsStore } from "./settingsStore";

describe("parseSettings", () => {
	it.each([
		["US", "US"],
		["GB", "UK"],
		["NZ", "AU"],
		[null, "UK"],
	])("defaults region %s to accent %s", (regionCode, expectedAccent) => {
		expect(parseSettings({}, regionCode).accent).toBe(expectedAccent);
	});

	it.each([
		[0.85, 20],
		[1.3, 26],
		[3.1, 48],
	])("defaults fontScale %d to fontSize %d", (fontScale, expectedFontSize) => {
		expect(parseSettings({}, "GB", fontScale).fontSize).toBe(expectedFontSize);
	});

	it("replaces only the invalid field", () => {
		expect(parseSettings({ fontSize: 400, rate: 1.5 }, "GB")).toMatchObject({ fontSize: 20, rate: 1.5 });
	});
});

describe("getSpellingVariant", () => {
	it("follows the accent by default", () => {
		expect(getSpellingVariant(parseSettings({ accent: "AU" }, "US"))).toBe("AU");
	});

	it("prefers an explicit spelling", () => {
		expect(getSpellingVariant(parseSettings({ accent: "AU", spellingVariant: "US" }, "AU"))).toBe("US");
	});
});

describe("createSettingsStore", () => {
	it("loads what an earlier store saved", () => {
		const services = { keyValueStore: new FakeKeyValueStore(), regionCode: "GB" };
		createSettingsStore(services, "profile-1").setState({ fontSize: 30 });
		expect(createSettingsStore(services, "profile-1").getState().fontSize).toBe(30);
	});

	it("keeps each profile's settings separate", () => {
		const services = { keyValueStore: new FakeKeyValueStore(), regionCode: "GB" };
		createSettingsStore(services, "profile-1").setState({ fontSize: 30 });
		expect(createSettingsStore(services, "profile-2").getState().fontSize).toBe(20);
	});
});
