import { hasReadableContrast } from "@/shared/settings/pageColours";
import { PAGE_PRESETS } from "./pagePresets";

describe("PAGE_PRESETS", () => {
	it.each(PAGE_PRESETS)("$name has readable contrast", ({ textColour, bgColour }) => {
		expect(hasReadableContrast(textColour, bgColour)).toBe(true);
	});
});
