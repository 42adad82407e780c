import { createPlainBody } from "@/shared/text/richText";
import { deriveTitle, hasContent } from "./documentContent";

test.each([
	["the first line", "Volcanoes\nRock melts.", "Volcanoes"],
	["the first line with text", "\n  \n  Why  rock\tmelts ", "Why rock melts"],
	["at most 120 characters", "a".repeat(200), "a".repeat(120)],
	["null for blank text", " \n", null],
])("deriveTitle returns %s", (_title, plainText, expectedTitle) => {
	expect(deriveTitle(plainText)).toBe(expectedTitle);
});

test.each([
	["blank lines", createPlainBody(" \n"), false],
	["text", createPlainBody("\nRock"), true],
	[
		"a voice note alone",
		{ type: "doc", content: [{ type: "paragraph", content: [{ type: "voiceNote" }] }] },
		true,
	],
])("hasContent of %s", (_title, body, isExpected) => {
	expect(hasContent(body)).toBe(isExpected);
});
