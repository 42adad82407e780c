import { getNextSplitPreset, getSplitLayout } from "./splitLayout";

test.each([
	["a phone", { width: 390, height: 600, isSideBySide: false, fraction: 0.5 }, 300, true],
	[
		"a divider dragged to the bottom",
		{ width: 390, height: 600, isSideBySide: false, fraction: 1 },
		410,
		true,
	],
	[
		"a small phone with the keyboard up",
		{ width: 360, height: 250, isSideBySide: false, fraction: 0.5 },
		64,
		false,
	],
	[
		"a divider dragged to the left edge",
		{ width: 1100, height: 600, isSideBySide: true, fraction: 0 },
		310,
		true,
	],
])("getSplitLayout for %s", (_name, options, worksheetSize, hasControls) => {
	expect(getSplitLayout(options)).toEqual({ worksheetSize, hasControls });
});

test("getNextSplitPreset returns to the smallest share after the largest", () => {
	expect([0.3, 0.45, 0.65].map(getNextSplitPreset)).toEqual([0.45, 0.65, 0.3]);
});
