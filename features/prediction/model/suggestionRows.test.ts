import { arrangeRows } from "./suggestionRows";

describe("arrangeRows", () => {
	it.each([
		[188, [80, 80, 80], [1, 1, 1]],
		[358, [80, 80, 80, 80], [2, 2]],
		[588, [80, 80, 80, 80], [3, 1]],
		[358, [220, 120, 80, 80], [2, 2]],
		[358, [260, 120, 80, 80], [1, 2, 1]],
	])("in %d points splits %j into rows of %j", (gridWidth, widths, expectedLengths) => {
		const tiles = widths.map((minWidth) => ({ minWidth }));
		expect(arrangeRows(tiles, gridWidth).map((row) => row.length)).toEqual(expectedLengths);
	});
});
