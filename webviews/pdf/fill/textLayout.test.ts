import fc from "fast-check";
import { fitExcerpt, fitText, wrapText } from "./textLayout";

const measureText = (text) => text.length / 2;
const textArbitrary = fc.string({
	unit: fc.constantFrom("a", "b", "c", "d", " ", "\n"),
	maxLength: 200,
	size: "max",
});

test("wrapText loses no character", () => {
	const keepsText = (text) =>
		wrapText(text, 2, measureText).join("").replace(/\s/g, "") === text.replace(/\s/g, "");
	fc.assert(fc.property(textArbitrary, keepsText), { seed: 1 });
});

test("wrapText makes no line wider than maxWidth", () => {
	const fitsWidth = (text) => wrapText(text, 2, measureText).every((line) => measureText(line) <= 2);
	fc.assert(fc.property(textArbitrary, fitsWidth), { seed: 1 });
});

test("fitText shrinks the font before giving up", () => {
	expect(fitText("Rock melts", { width: 46, height: 14 }, measureText)).toEqual({
		lines: ["Rock melts"],
		fontSize: 9,
	});
});

test("fitExcerpt ends with the note", () => {
	const layout = fitExcerpt(
		"Rock melts deep under the ground",
		"(more)",
		{ width: 90, height: 14 },
		measureText,
	);
	expect(layout.lines).toEqual(["Rock melts… (more)"]);
});
