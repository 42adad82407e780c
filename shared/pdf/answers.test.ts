import { findAnswer, moveBox, resizeBox } from "./answers";

const BOX = { x: 0.25, y: 0.25, w: 0.5, h: 0.25 };

test("moveBox stops at the page's edges", () => {
	expect(moveBox(BOX, 1, -1)).toEqual({ ...BOX, x: 0.5, y: 0 });
});

test("resizeBox keeps a minimum size", () => {
	expect(resizeBox(BOX, -1, -1)).toEqual({ ...BOX, w: 0.08, h: 0.022 });
});

test("findAnswer ignores inherited properties", () => {
	expect(findAnswer({}, "constructor")).toBeUndefined();
});
