import { createFileName, getTitleFromFileName } from "./fileNames";

test.each([
	["Quiz.PDF", "Quiz"],
	["Lab 4.2", "Lab 4.2"],
	["Cafe\u0301.docx", "Café"],
	[".pdf", "Untitled"],
	[`${"a".repeat(200)}.pdf`, "a".repeat(120)],
])("getTitleFromFileName(%j) is %j", (fileName, expectedTitle) => {
	expect(getTitleFromFileName(fileName)).toBe(expectedTitle);
});

test.each([
	["Why do volcanoes erupt?", "Why do volcanoes erupt.pdf"],
	["../Notes: 1/2", "Notes 1 2.pdf"],
	["Łódź 語", "Łódź 語.pdf"],
	["Essay [draft 2]", "Essay draft 2.pdf"],
	["...", "Untitled.pdf"],
	["語".repeat(120), `${"語".repeat(80)}.pdf`],
])("createFileName(%j) is %j", (title, expectedName) => {
	expect(createFileName(title, "pdf")).toBe(expectedName);
});
