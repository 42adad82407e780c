import { LARGEST_TABS, VOLCANO_TABS } from "@/test/vocabularySamples";
import { createPageLayout } from "../../printing/paper";
import { paginateBar } from "./paginateBar";

const STYLE = { page: createPageLayout("a4", "portrait", 36), fontSize: 13, characterWidthEm: 0.52 };

function paginateTabs(tabs, style = STYLE) {
	const tabContents = Object.entries(tabs).map(([name, words]) => ({ name, words, colour: "#FFB98A" }));
	return paginateBar({ title: "Volcanoes", tabs: tabContents }, style);
}

describe("paginateBar", () => {
	it("fits four tabs of eight words on one page, in four columns", () => {
		expect(paginateTabs(VOLCANO_TABS).map((blocks) => blocks.map((block) => block.columnCount))).toEqual([
			[4, 4, 4, 4],
		]);
	});

	it("prints every entry of the largest bar once, in order", () => {
		const rows = paginateTabs(LARGEST_TABS).flatMap((blocks) => blocks.flatMap((block) => block.rows));
		expect(rows.flatMap((row) => row.words)).toEqual(Object.values(LARGEST_TABS).flat());
	});

	it("moves a tab that fits on a page to the next page whole", () => {
		const words = Array.from({ length: 60 }, (_, index) => `word ${index}`);
		const pages = paginateTabs({ First: words, Second: words });
		expect(pages.map((blocks) => blocks.map((block) => block.tab.name))).toEqual([["First"], ["Second"]]);
	});

	it("continues a tab that is taller than a page", () => {
		const pages = paginateTabs({ Long: Object.values(LARGEST_TABS)[0] });
		expect(pages.flat().map((block) => block.isContinuation)).toEqual([false, true]);
	});

	it("drops columns instead of breaking a long word", () => {
		expect(paginateTabs({ Long: ["antidisestablishmentarianism"] })[0][0].columnCount).toBe(2);
	});

	it("has no page for empty tabs", () => {
		expect(paginateTabs({ Empty: [] })).toEqual([]);
	});
});
