// The navigator requires this screen on first use. Importing it here keeps its compilation out of the test timeout.
import { pressButtons } from "@/test/pressButtons";
import "@/features/vocabulary/screens/VocabBarEditorScreen";
import { act, screen, userEvent } from "@testing-library/react-native";
import { createFakeServices } from "@/test/createFakeServices";
import { renderApp } from "@/test/renderApp";
import { seedDocument, seedVocabBar } from "@/test/seedRecords";

let services;
let app;

beforeEach(async () => {
	services = await createFakeServices();
	seedVocabBar(services, {
		title: "Rivers",
		tabs: { Course: ["source"], Landforms: ["meander"] },
		updatedAt: 1,
	});
	seedVocabBar(services, { title: "Volcanoes", updatedAt: 2 });
	seedDocument(services);
	app = await renderApp(services);
	await pressButtons(/^Essay, /, "Words");
});

describe("the vocabulary bar of a document", () => {
	it("logs a speaker tap as word_previewed", async () => {
		await pressButtons("Hear magma");
		expect(services.database.all("SELECT type FROM writingEvents")).toEqual([{ type: "word_previewed" }]);
	});

	it("reopens with its bar and tab after a restart", async () => {
		await pressButtons("Volcanoes, change bar");
		await userEvent.press(screen.getByRole("radio", { name: "Rivers" }));
		await userEvent.press(screen.getByRole("tab", { name: "Landforms" }));
		app.unmount();
		await renderApp(services);
		await pressButtons(/^Essay, /);
		expect(screen.getByRole("button", { name: "meander" })).toBeOnTheScreen();
	});

	it("shows an edit on returning from the editor", async () => {
		await pressButtons("Edit bar");
		await userEvent.paste(screen.getByLabelText("Add a word or phrase"), "caldera");
		await pressButtons("Add word", "Back");
		expect(screen.getByRole("button", { name: "caldera" })).toBeOnTheScreen();
	});

	it("asks before the editor drops a typed word", async () => {
		await pressButtons("Edit bar");
		await userEvent.paste(screen.getByLabelText("Add a word or phrase"), "caldera");
		await pressButtons("Back");
		expect(screen.getByText("“caldera” hasn't been added yet.")).toBeOnTheScreen();
	});

	it("falls back to another bar when the open one is deleted", async () => {
		await pressButtons("Edit bar", "Bar options", "Delete bar", "Delete");
		expect(await screen.findByRole("button", { name: "Rivers, change bar" })).toBeOnTheScreen();
	});

	it("closes before its document on Android's Back button, after a visit to another screen", async () => {
		await pressButtons("Edit bar", "Back");
		await act(async () => void services.backButton.pressBack());
		expect(screen.getByRole("button", { name: "Words" })).toBeCollapsed();
	});

	it("closes on Android's Back button", () => {
		act(() => void services.backButton.pressBack());
		expect(screen.getByRole("button", { name: "Words" })).toBeCollapsed();
	});
});
