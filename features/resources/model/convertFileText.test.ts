import { convertFileText } from "./convertFileText";

function convertWords(words, convertText) {
	const file = { type: "vocabbar", title: "Art", description: "", tabs: [{ name: "Terms", words }] };
	return convertFileText(file, convertText).tabs[0].words;
}

describe("convertFileText", () => {
	it("converts a workspace's cells", () => {
		const file = { type: "workspace", title: "Art", description: "", cells: [{ id: "1", text: "colour" }] };
		expect(convertFileText(file, (text) => text.replace("colour", "color")).cells).toEqual([
			{ id: "1", text: "color" },
		]);
	});

	it("merges entries that become equal", () => {
		expect(convertWords(["colour", "color"], (text) => text.replace("colour", "color"))).toEqual(["color"]);
	});

	it("keeps an entry whose conversion exceeds the length limit", () => {
		const entry = "skilful".padEnd(40, "!");
		expect(convertWords([entry], (text) => text.replace("skilful", "skillful"))).toEqual([entry]);
	});
});
