import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { documents } from "@/db/schema/documents";
import { writingEvents } from "@/db/schema/writingEvents";
import { createFakeServices } from "@/test/createFakeServices";
import { pressButtons } from "@/test/pressButtons";
import { renderApp } from "@/test/renderApp";
import { renderScreen } from "@/test/renderScreen";
import { seedDocument } from "@/test/seedRecords";
import { DocumentScreen } from "./DocumentScreen";

let services;
beforeEach(async () => {
	services = await createFakeServices();
	AppState.addEventListener.mockClear();
});

function renderDocument(params = {}) {
	return renderScreen(services, (props) => <DocumentScreen {...props} />, params);
}

function listSavedTexts() {
	return services.database
		.select()
		.from(documents)
		.all()
		.map((row) => row.plainText);
}

function listEventTypes() {
	return services.database
		.select()
		.from(writingEvents)
		.all()
		.map((event) => event.type);
}

function sendText(text) {
	services.editorPage.editText(text);
	return act(async () => services.editorPage.sendContent());
}

function sendEvent(event) {
	return act(async () => services.editorPage.sendEvent(event));
}

function setStorageWritable(isWritable) {
	jest.spyOn(console, "warn").mockImplementation(() => undefined);
	services.connection.run(`PRAGMA query_only = ${!isWritable}`);
}

describe("saving", () => {
	it("keeps an edit made just before Back", async () => {
		await renderApp(services);
		await pressButtons("New document");
		services.editorPage.editText("Rock melts.");
		await pressButtons("Back");
		expect(await screen.findByRole("button", { name: "Options for Rock melts." })).toBeOnTheScreen();
	});

	it("collects and saves edits on leaving the foreground", async () => {
		await renderDocument({ documentId: seedDocument(services).id });
		services.editorPage.editText("It rises.");
		await act(async () => {
			for (const [, listener] of AppState.addEventListener.mock.calls) listener("background");
		});
		expect(listSavedTexts()).toEqual(["It rises."]);
	});

	it("saves when the screen is unmounted, as by the error boundary", async () => {
		await renderDocument({ documentId: seedDocument(services).id });
		await sendText("It rises.");
		await screen.unmountAsync();
		expect(listSavedTexts()).toEqual(["It rises."]);
	});

	it("shows a failed save until Retry succeeds", async () => {
		await renderDocument();
		setStorageWritable(false);
		await sendText("Rock melts.");
		expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
		setStorageWritable(true);
		await pressButtons("Retry");
		expect(listSavedTexts()).toEqual(["Rock melts."]);
	});

	it("asks before leaving when the last save fails", async () => {
		await renderApp(services);
		await pressButtons("New document");
		setStorageWritable(false);
		services.editorPage.editText("Rock melts.");
		await pressButtons("Back");
		await pressButtons("Stay here");
		expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
	});
});

describe("a new document", () => {
	it("stores nothing while it is untouched", async () => {
		await renderDocument();
		await pressButtons("Menu");
		expect(listSavedTexts()).toEqual([]);
	});

	it("is removed when it is left empty again", async () => {
		await renderDocument();
		await sendText("R");
		await sendText("");
		await screen.unmountAsync();
		expect(listSavedTexts()).toEqual([]);
	});

	it("keeps the events from before its first save", async () => {
		await renderDocument();
		await sendEvent({ type: "writingEvent", eventType: "vocab_word", count: 2 });
		await sendText("Magma chamber ");
		expect(listEventTypes()).toEqual(["vocab_word", "vocab_word"]);
	});
});

it("explains a missing document", async () => {
	await renderDocument({ documentId: "deleted" });
	expect(screen.getByText("This document isn't here")).toBeOnTheScreen();
});
