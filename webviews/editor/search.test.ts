/** @jest-environment jsdom */
import { EditorPageDriver } from "@/test/EditorPageDriver";

function searchText(text, query) {
	const page = new EditorPageDriver({ text });
	page.sendCommand({ type: "setSearchQuery", query });
	return page;
}

test.each([
	["in any case", "Lava and lava", "LAVA", 2],
	["a curly apostrophe from a straight one", "don’t", "don't", 1],
	["pattern characters literally", "a.c abc (a", "a.c", 1],
])("finds %s", (_title, text, query, expectedCount) => {
	expect(searchText(text, query).getEvents("searchResult").at(-1).matchCount).toBe(expectedCount);
});

test("Replace changes only the selected match", () => {
	const page = searchText("lava lava lava", "lava");
	page.sendCommand({ type: "findNext" });
	page.sendCommand({ type: "replaceMatch", replacement: "ash" });
	expect(page.getText()).toBe("lava ash lava");
});

test("Replace all inserts a dollar sign as typed", () => {
	const page = searchText("five\nand five", "five");
	page.sendCommand({ type: "replaceAllMatches", replacement: "$5" });
	expect(page.getText()).toBe("$5\nand $5");
});

test("Replace all undoes in one step", () => {
	const page = searchText("lava lava", "lava");
	page.sendCommand({ type: "replaceAllMatches", replacement: "" });
	page.sendCommand({ type: "undo" });
	expect(page.getText()).toBe("lava lava");
});
