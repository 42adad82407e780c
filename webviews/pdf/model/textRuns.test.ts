import { collectTextRuns } from "./textRuns";

const flipPoint = (x, y) => [x, 800 - y];

function createItem(str, transform = [10, 0, 0, 10, 50, 700]) {
	return { str, transform, width: 40, height: 10, dir: "ltr", fontName: "body" };
}

function createTaggedItems(id, text) {
	return [{ type: "beginMarkedContentProps", id }, createItem(text), { type: "endMarkedContent" }];
}

test("orders tagged text by the structure tree", () => {
	const items = [...createTaggedItems("b", "Second"), ...createTaggedItems("a", "First")];
	const structTree = {
		role: "Root",
		children: ["a", "b"].map((id) => ({ role: "P", children: [{ type: "content", id }] })),
	};
	expect(collectTextRuns({ items, styles: {} }, structTree, flipPoint).map(({ text }) => text)).toEqual([
		"First",
		"Second",
	]);
});

test("measures rotated text along its own baseline", () => {
	const items = [createItem("Depth", [0, 10, -10, 0, 50, 700])];
	expect(collectTextRuns({ items, styles: {} }, null, flipPoint)).toMatchObject([
		{ angle: expect.closeTo(-Math.PI / 2), x: expect.closeTo(-100), y: expect.closeTo(50), fontSize: 10 },
	]);
});

test("drops a symbol font's private characters", () => {
	expect(collectTextRuns({ items: [createItem("\uF0B7")], styles: {} }, null, flipPoint)).toEqual([]);
});
