import { cleanUserWord, validateUserWord } from "./userWordRules";

describe("validateUserWord", () => {
	it.each(["Zoë", "O’Neill", "Ben-Nevis", "skibidi"])("accepts %s", (word) => {
		expect(validateUserWord(word, [])).toBeNull();
	});

	it.each([
		["", "empty"],
		["two words", "notOneWord"],
		["R2D2", "notOneWord"],
		["dash-", "notOneWord"],
		["a".repeat(41), "tooLong"],
		["o'neill", "duplicate"],
	])("rejects %j as %s", (word, expectedError) => {
		expect(validateUserWord(word, ["O’Neill"])).toBe(expectedError);
	});
});

describe("cleanUserWord", () => {
	it("removes the spaces and invisible characters of pasted text", () => {
		expect(cleanUserWord("\ufeff Hog\u00adwarts\u200b\u00a0")).toBe("Hogwarts");
	});
});
