import { hasReadableText } from "./readableText";

test.each([
	["Rock melts.", "body", true],
	["9 0 9 4 0", "body", false],
	["1) 3 + 4 = 2) 5 + 6 = 3) 7 + 8 = 4) 9 + 1 =", "body", true],
	["Scanned by the library", "marginal", false],
	["あいうえお", "body", true],
])("hasReadableText of %s as %s text is %s", (text, role, expected) => {
	expect(hasReadableText([{ text, role }])).toBe(expected);
});
