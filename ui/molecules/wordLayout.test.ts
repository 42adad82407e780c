import { getWordColumnCount } from "./wordLayout";

const font = { regularFamily: "Regular", boldFamily: "Bold", characterWidthEm: 0.52 };
const phoneGrid = { gridWidth: 374, maxColumnCount: 4, font, fontScale: 1 };

describe("getWordColumnCount", () => {
	it("fits two columns of short words on a phone", () => {
		expect(getWordColumnCount(["magma", "crust"], phoneGrid)).toBe(2);
	});

	it("keeps two columns for a phrase that can wrap", () => {
		expect(getWordColumnCount(["This happens when the plates move"], phoneGrid)).toBe(2);
	});

	it("drops a column for a word that would be cut", () => {
		expect(getWordColumnCount(["counterproductive"], phoneGrid)).toBe(1);
	});

	it("drops a column at a large system font scale", () => {
		expect(getWordColumnCount(["pressure"], { ...phoneGrid, fontScale: 2 })).toBe(1);
	});

	it("stops at maxColumnCount on a tablet", () => {
		expect(getWordColumnCount(["magma"], { ...phoneGrid, gridWidth: 1160 })).toBe(4);
	});
});
