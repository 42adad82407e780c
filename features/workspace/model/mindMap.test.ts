import fc from "fast-check";
import { createMindMap } from "@/test/createMindMap";
import { addCell } from "./addCell";
import { findCell, removeCell, setCellFrame, setCellText, toggleLink, updateCell } from "./mindMap";
import { isFrameFree } from "./placement";

const map = createMindMap([..."abc"], "a>b");
const LONG_TEXT = "Magma rises through the crust because it is lighter than the rock around it";

describe("a locked cell", () => {
	const lockedMap = updateCell(map, "a", { locked: true });

	test.each([
		["a move", () => setCellFrame(lockedMap, "a", { x: 50, y: 50, w: 120, h: 48 })],
		["a resize", () => setCellFrame(lockedMap, "a", { x: 0, y: 0, w: 180, h: 90 })],
		["deletion", () => removeCell(lockedMap, "a")],
	])("ignores %s", (_name, applyEdit) => {
		expect(applyEdit()).toBe(lockedMap);
	});
});

test("removeCell also removes the cell's links", () => {
	expect(removeCell(map, "b").links).toEqual([]);
});

test("setCellText grows the cell to show its text", () => {
	expect(findCell(setCellText(map, "a", LONG_TEXT), "a").h).toBeGreaterThan(150);
});

test("setCellFrame keeps the cell large enough for its text", () => {
	const grownMap = setCellText(map, "a", LONG_TEXT);
	const resizedMap = setCellFrame(grownMap, "a", { x: 0, y: 0, w: 120, h: 46 });
	expect(findCell(resizedMap, "a").h).toBe(findCell(grownMap, "a").h);
});

describe("toggleLink", () => {
	test("removes a link from either end", () => {
		expect(toggleLink(map, { id: "link", fromCellId: "b", toCellId: "a" }).links).toEqual([]);
	});

	test("makes an unlinked cell the child of the branch that it joins", () => {
		const { links } = toggleLink(map, { id: "link", fromCellId: "c", toCellId: "a" });
		expect(links.at(-1)).toEqual({ id: "link", fromCellId: "a", toCellId: "c" });
	});
});

test("cells that are added and then written in never overlap", () => {
	const addition = fc.record({ parentIndex: fc.nat(), text: fc.lorem({ maxCount: 15 }) });
	fc.assert(
		fc.property(fc.array(addition, { minLength: 25 }), (additions) => {
			let grownMap = createMindMap(["root"]);
			for (const [index, { parentIndex, text }] of additions.entries()) {
				const cellId = `cell-${index}`;
				const parentCellId = grownMap.cells[parentIndex % grownMap.cells.length].id;
				grownMap = addCell(grownMap, { cellId, linkId: cellId, parentCellId, content: { kind: "text" } });
				grownMap = setCellText(grownMap, cellId, text);
			}
			const { cells } = grownMap;
			expect(cells.filter((cell, index) => !isFrameFree(cell, cells.slice(0, index)))).toEqual([]);
		}),
		{ seed: 6, numRuns: 20 },
	);
});
