import { createPage, createRun } from "@/test/pdfPages";
import { placeBox } from "./placeBox";

const PAGE = createPage([createRun("1. Name a rock.", 100, 200), createRun("2. Name a gas.", 100, 280)]);

test("a box below a question lines up with it", () => {
	expect(placeBox(PAGE, 200, 230).x).toBeCloseTo(0.1);
});

test("a box beside text starts at the tap", () => {
	expect(placeBox(PAGE, 300, 198).x).toBeCloseTo(0.3);
});

test("a box covers neither question", () => {
	const { y, h } = placeBox(PAGE, 200, 205);
	expect([y > 0.202, y + h < 0.272]).toEqual([true, true]);
});

test("a box in the corner stays on the page", () => {
	const { x, y, w, h } = placeBox(PAGE, 999, 999);
	expect(Math.max(x + w, y + h)).toBeLessThanOrEqual(1);
});
