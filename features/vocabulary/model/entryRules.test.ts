import { correctEntry, findEntryProblem, planImport, sortEntries } from "./entryRules";

function createWords(count) {
	return Array.from({ length: count }, (_, index) => `word ${index}`);
}

test.each([
	["40 characters", "a".repeat(40), [], null],
	["41 characters", "a".repeat(41), [], "tooLong"],
	["a repeat in another case", "Magma", ["magma"], "duplicate"],
	["a repeat with a curly apostrophe", "Earth’s crust", ["Earth's crust"], "duplicate"],
	["the 60th entry", "lava", createWords(59), null],
	["the 61st entry", "lava", createWords(60), "tabFull"],
])("findEntryProblem judges %s", (_case, entry, tabWords, expectedProblem) => {
	expect(findEntryProblem(entry, tabWords)).toBe(expectedProblem);
});

test("planImport accounts for every distinct entry", () => {
	const longEntry = "a".repeat(41);
	expect(planImport(["word 0", longEntry, "lava", "Lava", "ash"], createWords(59))).toEqual({
		ready: ["lava"],
		duplicate: ["word 0"],
		tooLong: [longEntry],
		tabFull: ["ash"],
	});
});

test("sortEntries ignores case and accents", () => {
	expect(sortEntries(["Vesuvius", "fault", "élite", "ash"])).toEqual(["ash", "élite", "fault", "Vesuvius"]);
});

test("correctEntry replaces only the misspelled words of a phrase", () => {
	const corrections = new Map([
		["rezult", "result"],
		["Az", "As"],
	]);
	expect(correctEntry("Az a rezult,", (word) => corrections.get(word) ?? null)).toBe("As a result,");
});
