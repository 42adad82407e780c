import { applyBarEdit, hasContent } from "./barDraft";

const INSIDE_TAB = { id: "inside", name: "Inside", colour: "#FFB98A", words: ["magma", "crust", "vent"] };
const EFFECTS_TAB = { id: "effects", name: "Effects", colour: "#FFADC9", words: ["ash"] };
const DRAFT = { title: "Volcanoes", tabs: [INSIDE_TAB, EFFECTS_TAB] };

describe("applyBarEdit", () => {
	it.each([
		[{ type: "insertWords", words: ["cone"] }, ["magma", "crust", "vent", "cone"]],
		[{ type: "insertWords", words: ["cone"], index: 0 }, ["cone", "magma", "crust", "vent"]],
		[{ type: "replaceWord", word: "crust", replacement: "core" }, ["magma", "core", "vent"]],
		[{ type: "deleteWord", word: "crust" }, ["magma", "vent"]],
		[{ type: "moveWord", word: "magma", toIndex: 1 }, ["crust", "magma", "vent"]],
		[{ type: "orderWords", order: ["vent", "deleted word", "magma"] }, ["vent", "magma", "crust"]],
	])("applies %j", (edit, expectedWords) => {
		expect(applyBarEdit(DRAFT, { ...edit, tabId: "inside" }).tabs).toEqual([
			{ ...INSIDE_TAB, words: expectedWords },
			EFFECTS_TAB,
		]);
	});

	it("moves a word to the end of another tab", () => {
		const { tabs } = applyBarEdit(DRAFT, {
			type: "moveWordToTab",
			tabId: "inside",
			word: "vent",
			toTabId: "effects",
		});
		expect(tabs.map((tab) => tab.words)).toEqual([
			["magma", "crust"],
			["ash", "vent"],
		]);
	});

	it("reorders tabs", () => {
		expect(applyBarEdit(DRAFT, { type: "moveTab", tabId: "effects", toIndex: 0 }).tabs).toEqual([
			EFFECTS_TAB,
			INSIDE_TAB,
		]);
	});

	it("never deletes the only tab", () => {
		expect(
			applyBarEdit({ ...DRAFT, tabs: [INSIDE_TAB] }, { type: "deleteTab", tabId: "inside" }).tabs,
		).toEqual([INSIDE_TAB]);
	});
});

test("hasContent is false for a blank title and one empty tab", () => {
	expect(hasContent({ title: " ", tabs: [{ ...INSIDE_TAB, words: [] }] })).toBe(false);
});
