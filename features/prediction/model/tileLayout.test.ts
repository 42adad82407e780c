import { layOutTiles } from "./tileLayout";

function layOutWidths(tileWidths, width, height) {
	return layOutTiles(
		tileWidths.map((minWidth) => ({ minWidth })),
		{ width, height },
		44,
	);
}

describe("layOutTiles", () => {
	it.each([
		[188, 144, [80, 80, 80], [1, 1, 1]],
		[358, 144, [80, 80, 80, 80], [2, 2]],
		[588, 144, [80, 80, 80, 80], [3, 1]],
		[358, 144, [220, 120, 80, 80], [2, 2]],
		[358, 144, [260, 120, 80, 80], [1, 2, 1]],
		[358, 44, [260, 120, 80, 80], [4]],
	])("in %d by %d points splits %j into rows of %j", (width, height, tileWidths, expectedLengths) => {
		expect(layOutWidths(tileWidths, width, height).rows.map((row) => row.length)).toEqual(expectedLengths);
	});

	it.each([
		[358, 144, 6],
		[188, 144, 3],
		[290, 44, 2],
	])("in %d by %d points shows %d of six tiles", (width, height, expectedCount) => {
		expect(layOutWidths(Array(6).fill(120), width, height).visibleCount).toBe(expectedCount);
	});
});
