import { getAdaptationText } from "./adaptationText";

describe("getAdaptationText", () => {
	it("has the same length in a long document and one ten times as long", () => {
		const getLength = (wordCount) =>
			getAdaptationText(`${"lava ".repeat(wordCount)}The end`, "The end").length;
		expect(getLength(200_000)).toBe(getLength(20_000));
	});

	it("puts later paragraphs first, so that the text ends at the caret", () => {
		expect(getAdaptationText("Rock melts\nLava flows", "Rock ")).toBe("Lava flows\nRock ");
	});

	it("uses the caret context alone while the document text lags behind it", () => {
		expect(getAdaptationText("Ro", "Rock melts ")).toBe("Rock melts ");
	});
});
