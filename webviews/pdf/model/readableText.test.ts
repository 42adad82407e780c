import { hasReadableText } from "./readableText";

test.each([
	["Rock melts.", "body", true],
	["90940", "body", false],
	["Scanned by the library", "marginal", false],
	["あいうえお", "body", true],
])("hasReadableText of %s as %s text is %s", (text, role, expected) => {
	expect(hasReadableText([{ text, role }])).toBe(expected);
});
