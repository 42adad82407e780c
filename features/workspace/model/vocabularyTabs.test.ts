import { createMindMap } from "@/test/createMindMap";
import { createVocabularyTabs } from "./vocabularyTabs";

test("makes a tab of each branch that has sub-ideas", () => {
	const map = createMindMap(
		["Volcanoes", "Inside", "vent", "ash"],
		"Volcanoes>Inside,Inside>vent,Volcanoes>ash",
	);
	expect(createVocabularyTabs(map, "Main")).toMatchObject([
		{ name: "Main", words: ["Volcanoes", "ash"] },
		{ name: "Inside", words: ["Inside", "vent"] },
	]);
});

test.each([
	["magma chamber", ["magma chamber"]],
	["1. Evaporation", ["Evaporation"]],
	["Why do the plates move?", ["plates", "move"]],
	["ash, lava", ["ash", "lava"]],
])("extracts the entries of %j", (text, expectedWords) => {
	expect(createVocabularyTabs(createMindMap([text]), "Main")[0].words).toEqual(expectedWords);
});
