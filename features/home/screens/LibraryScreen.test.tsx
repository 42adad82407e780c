import { act, screen, userEvent } from "@testing-library/react-native";
import { createFakeServices } from "@/test/createFakeServices";
import { pressButtons } from "@/test/pressButtons";
import { renderScreen } from "@/test/renderScreen";
import { seedAdultPin } from "@/test/seedAdultPin";
import { seedDocument, seedVocabBar } from "@/test/seedRecords";
import { LibraryScreen } from "./LibraryScreen";

let services;

beforeEach(async () => {
	services = await createFakeServices();
	seedDocument(services, {
		title: "Macbeth essay",
		text: "Ambition drives him.",
		examSessionId: "exam-1",
		updatedAt: 2,
	});
	seedVocabBar(services, { title: "Volcanoes", updatedAt: 1 });
	await seedAdultPin(services);
	await renderScreen(services, () => <LibraryScreen />);
});

function getListedTitles() {
	return screen
		.queryAllByRole("button", { name: /^Options for / })
		.map((button) => button.props.accessibilityLabel.replace("Options for ", ""));
}

describe("LibraryScreen", () => {
	it("filters by type", async () => {
		await userEvent.press(screen.getByRole("radio", { name: "Bars" }));
		expect(getListedTitles()).toEqual(["Volcanoes"]);
	});

	it("searches inside documents", async () => {
		await pressButtons("Search");
		await userEvent.paste(screen.getByLabelText("Search titles and words"), "ambition");
		expect(getListedTitles()).toEqual(["Macbeth essay"]);
	});

	it("closes the search on Android's Back button", async () => {
		await pressButtons("Search");
		await act(async () => services.backButton.pressBack());
		expect(screen.queryByLabelText("Search titles and words")).toBeNull();
	});

	it("renames an item", async () => {
		await pressButtons("Options for Volcanoes", "Rename");
		await userEvent.paste(screen.getByLabelText("Name"), "  Eruptions ");
		await pressButtons("Save");
		expect(getListedTitles()).toEqual(["Eruptions", "Macbeth essay"]);
	});

	it("refuses a name over the limit", async () => {
		await pressButtons("Options for Volcanoes", "Rename");
		await userEvent.paste(screen.getByLabelText("Name"), "a".repeat(61));
		expect(screen.getByText("That is too long. Use 60 letters or fewer.")).toBeOnTheScreen();
	});

	it("lists a duplicate first", async () => {
		await pressButtons("Options for Volcanoes", "Duplicate");
		expect(getListedTitles()).toEqual(["Volcanoes (copy)", "Macbeth essay", "Volcanoes"]);
	});

	it("deletes an item after confirmation", async () => {
		await pressButtons("Options for Volcanoes", "Delete", "Delete");
		expect(getListedTitles()).toEqual(["Macbeth essay"]);
	});

	it("asks for the PIN before deleting an exam script", async () => {
		await pressButtons("Options for Macbeth essay", "Delete");
		expect(await screen.findByText("Needed to delete an exam script")).toBeOnTheScreen();
	});

	it("keeps an item when deletion is cancelled", async () => {
		await pressButtons("Options for Volcanoes", "Delete", "Cancel");
		expect(getListedTitles()).toEqual(["Macbeth essay", "Volcanoes"]);
	});
});
