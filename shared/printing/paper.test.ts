import { createPageCss, createPageLayout, getDefaultPaperSize } from "./paper";

describe("getDefaultPaperSize", () => {
	test.each([
		["US", "letter"],
		["CA", "letter"],
		["GB", "a4"],
		["AU", "a4"],
		[null, "a4"],
	])("returns the paper of region %s", (regionCode, expectedSize) => {
		expect(getDefaultPaperSize(regionCode)).toBe(expectedSize);
	});
});

test("createPageLayout swaps width and height for landscape", () => {
	expect(createPageLayout("a4", "landscape", 36)).toEqual({ width: 842, height: 595, margin: 36 });
});

test("createPageCss states the page's size and margin in points", () => {
	expect(createPageCss(createPageLayout("letter", "portrait", 72))).toContain(
		"@page{size:612pt 792pt;margin:72pt}",
	);
});
