import { formatWordList, parseWordList } from "./parseWordList";

describe("parseWordList", () => {
	it.each([
		["lines", "magma\nash cloud\nlava"],
		["Windows line ends and blank lines", "\uFEFFmagma\r\n\r\nash cloud\r\nlava\r\n"],
		["commas", "magma,ash cloud , lava"],
		["commas and a closing full stop", "magma, ash cloud, lava."],
		["a comma after each line", "magma,\nash cloud,\nlava,"],
		["semicolons", "magma; ash cloud;lava;"],
		["tabs", "magma\tash cloud\t\tlava"],
		["mixed separators", "magma, ash cloud\nlava"],
		["quoted fields", '"magma","ash cloud", "lava"'],
		["curly quotes", "“magma”, ‘ash cloud’, “lava”"],
		["bullets", "• magma\n  ◦ ash cloud\n•lava"],
		["bullets on one line", "magma • ash cloud • lava"],
		["Word bullets", "\uF0B7\tmagma\no\tash cloud\n\uF0A7 lava"],
		["Markdown bullets", "- magma\n* ash cloud\n- [ ] lava"],
		["hyphens without spaces", "-magma\n-ash cloud\n-lava"],
		["numbers", "9. magma\n10) ash cloud\n(11) lava"],
		["numbers without spaces", "1.magma\n2.ash cloud\n3.lava"],
		["numbers without marks", "1 magma\n2 ash cloud\n3 lava"],
		["numbers on one line", "1. magma 2. ash cloud 3. lava"],
		["a numbered spreadsheet column", "1\tmagma\n2\tash cloud\n3\tlava"],
		["letters", "a) magma\nb. ash cloud\n(c) lava"],
		["capital letters", "A. magma\nB. ash cloud\nC. lava"],
		["Roman numerals", "ii. magma\niii. ash cloud\n(iv) lava"],
		["invisible and non-breaking characters", "mag\u00ADma\u200B\nash\u00A0 cloud\u2028lava"],
	])("gives the same words for %s", (_format, text) => {
		expect(parseWordList(text)).toEqual(["magma", "ash cloud", "lava"]);
	});

	it.each([
		"1066",
		"3.14",
		"1,000 years",
		"3 little pigs",
		"E. coli",
		"c. 1066",
		"e.g.",
		"-ing",
		"World War 2",
		"<b>&",
		"%",
		"9:30",
	])("keeps %s whole", (entry) => {
		expect(parseWordList(`magma\n${entry}`)).toEqual(["magma", entry]);
	});

	it("keeps the comma of a sentence starter", () => {
		expect(parseWordList("As a result,\nOne effect is\nHowever,")).toEqual([
			"As a result,",
			"One effect is",
			"However,",
		]);
	});

	it("removes commas that only separate capitalised lines", () => {
		expect(parseWordList("Macbeth,\nBanquo,\nDuncan")).toEqual(["Macbeth", "Banquo", "Duncan"]);
	});

	it("keeps inner commas when splitsAtCommas is false", () => {
		expect(parseWordList("Out, damned spot\nambition", false)).toEqual(["Out, damned spot", "ambition"]);
	});

	it("composes accents", () => {
		expect(parseWordList("cafe\u0301")).toEqual(["café"]);
	});

	it("returns nothing for separators alone", () => {
		expect(parseWordList(" ,;\n•\t\n-\n")).toEqual([]);
	});

	it("reads back the output of formatWordList", () => {
		const entries = ["lava", 'Out, "damned" spot', "first; second"];
		expect(parseWordList(formatWordList(entries))).toEqual(entries);
	});
});
