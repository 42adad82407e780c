import { createTextTable, encodeTexts, readText } from "./textTable";

test("reads back each string, including an empty and an accented one", () => {
	const texts = ["lava", "", "café"];
	const table = createTextTable(encodeTexts(texts));
	expect(texts.map((_, index) => readText(table, index))).toEqual(texts);
});

test("refuses a string whose length does not fit in a byte", () => {
	expect(() => encodeTexts(["a".repeat(256)])).toThrow("received 256");
});
