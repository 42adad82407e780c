import { findVisibleBand } from "./visibleBand";

const COLUMN = { left: 200, right: 600 };

test.each([
	["the whole height without an obstruction", [], { top: 0, bottom: 500 }],
	["the band above a low panel", [{ x: 0, y: 350, w: 400, h: 140 }], { top: 0, bottom: 350 }],
	["the band below a high panel", [{ x: 0, y: 20, w: 400, h: 140 }], { top: 160, bottom: 500 }],
	[
		"the whole height beside a panel in the margin",
		[{ x: 0, y: 200, w: 200, h: 140 }],
		{ top: 0, bottom: 500 },
	],
	[
		"the band between a panel and a sheet",
		[
			{ x: 0, y: 400, w: 800, h: 400 },
			{ x: 0, y: 0, w: 400, h: 100 },
		],
		{ top: 100, bottom: 400 },
	],
])("findVisibleBand returns %s", (_title, obstructions, expectedBand) => {
	expect(findVisibleBand(500, COLUMN, obstructions)).toEqual(expectedBand);
});
