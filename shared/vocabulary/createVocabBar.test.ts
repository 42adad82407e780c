import { findVocabBar } from "@/db/repositories/vocabBars";
import { createFakeStorage, PROFILE_ID } from "@/test/createFakeStorage";
import { createVocabBar } from "./createVocabBar";

async function storeBar(content) {
	const storage = await createFakeStorage();
	const { barId, omittedWords } = createVocabBar(storage, PROFILE_ID, { title: "Volcanoes", ...content });
	return { bar: findVocabBar(storage.database, PROFILE_ID, barId), omittedWords };
}

describe("createVocabBar", () => {
	it("removes blank and repeated entries", async () => {
		const { bar } = await storeBar({
			tabs: [{ name: "Inside", words: [" magma", "", "Magma", "main\nvent"] }],
		});
		expect(bar.tabs[0].words).toEqual(["magma", "main vent"]);
	});

	it("continues a list of over 60 entries in a numbered tab", async () => {
		const words = Array.from({ length: 61 }, (_, index) => `word ${index}`);
		const { bar } = await storeBar({ tabs: [{ name: "Inside", words }] });
		expect(bar.tabs.map((tab) => [tab.name, tab.words.length])).toEqual([
			["Inside", 60],
			["Inside 2", 1],
		]);
	});

	it("reports an entry over the length limit", async () => {
		const { omittedWords } = await storeBar({
			tabs: [{ name: "Inside", words: ["a".repeat(40), "b".repeat(41)] }],
		});
		expect(omittedWords).toEqual(["b".repeat(41)]);
	});

	it("reports the entries beyond the twelfth tab", async () => {
		const tabs = Array.from({ length: 13 }, (_, index) => ({
			name: `Tab ${index}`,
			words: [`word ${index}`],
		}));
		expect((await storeBar({ tabs })).omittedWords).toEqual(["word 12"]);
	});

	it("shortens a title to the limit", async () => {
		const { bar } = await storeBar({ title: "a".repeat(120), tabs: [{ name: "Inside", words: [] }] });
		expect(bar.title).toHaveLength(60);
	});
});
