import { act, screen, userEvent } from "@testing-library/react-native";
import { findVocabBar, listVocabBars } from "@/db/repositories/vocabBars";
import { createFakeServices } from "@/test/createFakeServices";
import { PROFILE_ID } from "@/test/createFakeStorage";
import { pressButtons } from "@/test/pressButtons";
import { renderScreen } from "@/test/renderScreen";
import { seedDocument, seedVocabBar } from "@/test/seedRecords";
import { VOLCANO_PASSAGE } from "@/test/vocabularySamples";
import { VocabBarEditorScreen } from "./VocabBarEditorScreen";

let services;

beforeEach(async () => {
	services = await createFakeServices();
});

function renderEditor(tabs) {
	const barId = tabs && seedVocabBar(services, { tabs }).id;
	return renderScreen(services, (props) => <VocabBarEditorScreen {...props} />, { barId });
}

function getStoredBar() {
	const [{ id }] = listVocabBars(services.database, PROFILE_ID);
	return findVocabBar(services.database, PROFILE_ID, id);
}

function getStoredWords() {
	return Object.fromEntries(getStoredBar().tabs.map((tab) => [tab.name, tab.words]));
}

function enterText(label, text) {
	return userEvent.paste(screen.getByLabelText(label), text);
}

describe("a new bar", () => {
	it("leaves nothing behind when untouched", async () => {
		const { unmountAsync } = await renderEditor();
		await unmountAsync();
		expect(listVocabBars(services.database, PROFILE_ID)).toEqual([]);
	});

	it("is stored with its first word, under a default title", async () => {
		await renderEditor();
		await enterText("Add a word or phrase", " As a  result, ");
		await pressButtons("Add word");
		expect(getStoredBar()).toMatchObject({ title: "Untitled bar", tabs: [{ words: ["As a result,"] }] });
	});

	it("keeps a title typed just before leaving", async () => {
		const { unmountAsync } = await renderEditor();
		await enterText("Title", "Rivers");
		await unmountAsync();
		expect(getStoredBar().title).toBe("Rivers");
	});
});

describe("words", () => {
	beforeEach(() => renderEditor({ Inside: ["magma", "crust", "erruption"], Effects: ["crust"] }));

	it.each([
		["a".repeat(41), "That is too long. Use 40 letters or fewer."],
		["Magma", "That is already in Inside."],
	])("explains why %s cannot be added", async (text, expectedMessage) => {
		await enterText("Add a word or phrase", text);
		expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
	});

	it("points out a word that another tab has", () => {
		expect(screen.getByText("Also in Effects")).toBeOnTheScreen();
	});

	it("corrects a likely misspelling", async () => {
		await pressButtons("Edit erruption", "Change to “eruption”", "Save");
		expect(getStoredWords().Inside).toEqual(["magma", "crust", "eruption"]);
	});

	it("asks before closing Edit word discards a change", async () => {
		await pressButtons("Edit magma");
		await enterText("Word or phrase", "lava");
		await pressButtons("Close", "Keep editing", "Save");
		expect(getStoredWords().Inside[0]).toBe("lava");
	});

	it("discards a typed tab name only after a confirmation", async () => {
		await pressButtons("Rename tab");
		await enterText("Tab name", "Rocks");
		await pressButtons("Close", "Don't save");
		expect(await screen.findByRole("tab", { name: "Inside" })).toBeOnTheScreen();
	});

	it("speaks a word", async () => {
		await pressButtons("Hear magma");
		expect(services.speechSynthesizer.spokenTexts).toEqual(["magma"]);
	});

	it("reorders a word without dragging", async () => {
		await pressButtons("Edit magma", "Move down");
		expect(getStoredWords().Inside).toEqual(["crust", "magma", "erruption"]);
	});

	it("moves a word to another tab", async () => {
		await pressButtons("Edit magma", "Effects");
		expect(getStoredWords()).toEqual({ Inside: ["crust", "erruption"], Effects: ["crust", "magma"] });
	});

	it("sorts the tab", async () => {
		await pressButtons("Sort from A to Z");
		expect(getStoredWords().Inside).toEqual(["crust", "erruption", "magma"]);
	});

	it("restores a deleted word to its position", async () => {
		await pressButtons("Delete crust", "Undo");
		expect(getStoredWords().Inside).toEqual(["magma", "crust", "erruption"]);
	});

	it("withdraws Undo on leaving the editor", async () => {
		await pressButtons("Delete crust");
		const { navigation } = screen.UNSAFE_getByType(VocabBarEditorScreen).props;
		await act(async () => navigation.replace("Subject"));
		expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
	});
});

describe("tabs", () => {
	beforeEach(() => renderEditor({ Inside: ["magma"], Effects: [] }));

	it("renames a tab", async () => {
		await pressButtons("Rename tab");
		await enterText("Tab name", "Parts");
		await pressButtons("Save");
		expect(Object.keys(getStoredWords())).toEqual(["Parts", "Effects"]);
	});

	it("colours a tab", async () => {
		await userEvent.press(screen.getByRole("radio", { name: "Blue" }));
		expect(getStoredBar().tabs[0].colour).toBe("#9AD4FF");
	});

	it("reorders a tab", async () => {
		await pressButtons("Tab options", "Move right");
		expect(Object.keys(getStoredWords())).toEqual(["Effects", "Inside"]);
	});

	it.each([
		["Delete", ["Effects"]],
		["Cancel", ["Inside", "Effects"]],
	])("follows the answer %s when deleting a tab", async (answer, expectedNames) => {
		await pressButtons("Tab options", "Delete tab", answer);
		expect(Object.keys(getStoredWords())).toEqual(expectedNames);
	});
});

describe("importing", () => {
	it("keeps the entries that a full tab refuses, for a new tab", async () => {
		await renderEditor();
		await pressButtons("Paste a list");
		await enterText("Your list", Array.from({ length: 62 }, (_, index) => `word ${index}`).join("; "));
		await pressButtons("Add 60 words", "Add tab");
		await enterText("Tab name", "More");
		await pressButtons("Add", "Add 2 words");
		expect(getStoredWords().More).toEqual(["word 60", "word 61"]);
	});

	it("asks before discarding a pasted list", async () => {
		await renderEditor();
		await pressButtons("Paste a list");
		await enterText("Your list", "magma");
		await pressButtons("Back");
		expect(screen.getByText("Leave without adding?")).toBeOnTheScreen();
	});

	it("adds the ticked topic terms of a document", async () => {
		seedDocument(services, { text: VOLCANO_PASSAGE });
		await renderEditor();
		await pressButtons("From a passage", "Pick a document", /^Essay/);
		await userEvent.press(screen.getByRole("checkbox", { name: "magma chamber" }));
		await pressButtons("Add 1 word");
		expect(getStoredWords()).toEqual({ "Key words": ["magma chamber"] });
	});

	it("says when a passage has no topic words", async () => {
		await renderEditor();
		await pressButtons("From a passage");
		await enterText("Passage", "It was a good day.");
		await pressButtons("Find topic words");
		expect(screen.getByText("No new topic words found. Try a longer passage.")).toBeOnTheScreen();
	});
});
