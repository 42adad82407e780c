import { screen, userEvent } from "@testing-library/react-native";
import { insertUserWord, listUserWords } from "@/db/repositories/userWords";
import { createFakeServices } from "@/test/createFakeServices";
import { PROFILE_ID } from "@/test/createFakeStorage";
import { pressButtons } from "@/test/pressButtons";
import { renderScreen } from "@/test/renderScreen";
import { MyWordsScreen } from "./MyWordsScreen";

let services;

beforeEach(async () => {
	services = await createFakeServices();
	insertUserWord(services.database, PROFILE_ID, "Hogwarts");
	await renderScreen(services, (props) => <MyWordsScreen {...props} />);
});

describe("MyWordsScreen", () => {
	it("adds a word", async () => {
		await userEvent.type(screen.getByLabelText("New word"), " Aoife ");
		await pressButtons("Add");
		expect(listUserWords(services.database, PROFILE_ID)).toEqual(["Aoife", "Hogwarts"]);
	});

	it("explains why a word was not added", async () => {
		await userEvent.type(screen.getByLabelText("New word"), "hogwarts");
		await pressButtons("Add");
		expect(screen.getByRole("alert")).toHaveTextContent("That word is already in your list.");
	});

	it("speaks a word", async () => {
		await pressButtons("Hear Hogwarts");
		expect(services.speechSynthesizer.requests).toMatchObject([{ text: "Hogwarts" }]);
	});

	it("keeps a word when its deletion is cancelled", async () => {
		await pressButtons("Delete Hogwarts");
		await pressButtons("Cancel");
		expect(listUserWords(services.database, PROFILE_ID)).toEqual(["Hogwarts"]);
	});

	it("shows the empty state after the last word is deleted", async () => {
		await pressButtons("Delete Hogwarts");
		await pressButtons("Delete");
		expect(await screen.findByText("No words yet")).toBeOnTheScreen();
	});
});
