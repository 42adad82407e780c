import fc from "fast-check";
import { ensureContrast, getHighlightColours, hasReadableContrast } from "./pageColours";

const hexColour = fc
	.integer({ min: 0, max: 0xffffff })
	.map((value) => `#${value.toString(16).padStart(6, "0")}`);

describe("ensureContrast", () => {
	it("keeps a colour that is already readable", () => {
		expect(ensureContrast("#1E2230", "#FBF7EC")).toBe("#1E2230");
	});

	it("returns a readable colour for any pair", () => {
		fc.assert(
			fc.property(hexColour, hexColour, (textColour, bgColour) => {
				expect(hasReadableContrast(ensureContrast(textColour, bgColour), bgColour)).toBe(true);
			}),
			{ seed: 1 },
		);
	});
});

describe("getHighlightColours", () => {
	it("keeps text readable on both highlights for any readable page", () => {
		fc.assert(
			fc.property(hexColour, hexColour, (colour, bgColour) => {
				const textColour = ensureContrast(colour, bgColour);
				const highlights = Object.values(getHighlightColours({ textColour, bgColour }));
				expect(highlights.filter((highlight) => !hasReadableContrast(highlight, textColour))).toEqual([]);
			}),
			{ seed: 1 },
		);
	});

	it("highlights in white on a lime page", () => {
		expect(getHighlightColours({ textColour: "#000000", bgColour: "#CBEA4C" }).wordHighlight).toBe("#FFFFFF");
	});
});
