import fc from "fast-check";
import { createMindMap } from "@/test/createMindMap";
import { buildBranchOutline, buildOutline } from "./outline";
import { moveInOutline } from "./outlineMoves";

/** One dash per level of depth. */
function formatRows(rows) {
	return rows.map(({ cell, depth }) => "-".repeat(depth) + cell.id).join(" ");
}

describe("buildOutline", () => {
	test.each([
		["a tree", "a>c,a>b,b>d", "a -b --d -c"],
		["unlinked cells", "a>c", "a -c b d"],
		["a cycle", "a>b,b>c,c>a", "a -b --c d"],
		["a cell with two parents", "a>b,b>c,c>d,a>d", "a -b --c -d"],
		["a root that was added last", "d>a,d>b,d>c", "d -a -b -c"],
	])("lists %s", (_name, links, expectedRows) => {
		expect(formatRows(buildOutline(createMindMap([..."abcd"], links)))).toBe(expectedRows);
	});

	test("lists every cell of any graph exactly once", () => {
		const cellIds = [..."abcdefg"];
		const link = fc
			.tuple(fc.constantFrom(...cellIds), fc.constantFrom(...cellIds))
			.map((ends) => ends.join(">"));
		fc.assert(
			fc.property(fc.array(link), (links) => {
				const rows = buildOutline(createMindMap(cellIds, links.join(",")));
				expect(rows.map((row) => row.cell.id).sort()).toEqual(cellIds);
			}),
			{ seed: 6 },
		);
	});
});

describe("buildBranchOutline", () => {
	test("starts at the cell and omits its ancestors and siblings", () => {
		expect(formatRows(buildBranchOutline(createMindMap([..."abcd"], "a>b,a>c,b>d"), "b"))).toBe("b -d");
	});

	test("follows a cycle once", () => {
		expect(formatRows(buildBranchOutline(createMindMap([..."abc"], "a>b,b>c,c>a"), "b"))).toBe("b -c --a");
	});
});

describe("moveInOutline", () => {
	const map = createMindMap([..."abcd"], "a>b,a>c,b>d");

	test.each([
		["c", "up", "a -c -b --d"],
		["b", "down", "a -c -b --d"],
		["c", "indent", "a -b --d --c"],
		["d", "outdent", "a -b -d -c"],
		["b", "outdent", "a -c b -d"],
	])("moves %s %s", (cellId, move, expectedRows) => {
		expect(formatRows(buildOutline(moveInOutline(map, cellId, move, "link")))).toBe(expectedRows);
	});

	test("returns the same map for an impossible move", () => {
		expect(moveInOutline(map, "b", "up", "link")).toBe(map);
	});
});
