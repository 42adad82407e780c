import { screen, userEvent, waitFor } from "@testing-library/react-native";
import axios from "axios";
import nodeAxios from "axios/dist/node/axios.cjs";
import { findVocabBar, listVocabBars } from "@/db/repositories/vocabBars";
import { listWorkspaces } from "@/db/repositories/workspaces";
import { startFakeLibraryServer } from "@/dev/fakeLibrary/server";
import { createFakeServices } from "@/test/createFakeServices";
import { PROFILE_ID } from "@/test/createFakeStorage";
import { pressButtons } from "@/test/pressButtons";
import { renderApp } from "@/test/renderApp";
import { seedDocument, seedVocabBar } from "@/test/seedRecords";

const VOLCANOES_LINK = "penlight://library/vb-volcanoes";

// React Native's XMLHttpRequest has no native side under Jest.
axios.defaults.adapter = nodeAxios.getAdapter("http");
axios.defaults.proxy = false;

let library;
let services;

beforeEach(async () => {
	library = await startFakeLibraryServer();
	services = await createFakeServices({ apiUrl: library.url });
});
afterEach(() => library.close());

async function openResources() {
	await renderApp(services);
	await pressButtons(/^Resources/);
}

async function selectOption(name) {
	await userEvent.press(await screen.findByRole("radio", { name }));
}

function getListedTitles() {
	return screen
		.queryAllByLabelText(/^Download /)
		.map((button) => button.props.accessibilityLabel.replace("Download ", ""));
}

function getStoredBars() {
	return listVocabBars(services.database, PROFILE_ID).map(({ id }) =>
		findVocabBar(services.database, PROFILE_ID, id),
	);
}

function waitForDownload() {
	return screen.findByText(/is in your Library$/);
}

describe("browsing", () => {
	it("filters by subject", async () => {
		await openResources();
		await selectOption("English");
		await waitFor(() => expect(getListedTitles()).toEqual(["Macbeth"]));
	});

	it("filters by age band", async () => {
		await openResources();
		await pressButtons(/^Filter by age/);
		await selectOption("Adult");
		await waitFor(() => expect(getListedTitles()).toEqual(["Work emails"]));
	});

	it("recovers from a server error with Retry", async () => {
		library.isFailing = true;
		await openResources();
		await screen.findByText("Connect to the internet to browse resources");
		library.isFailing = false;
		await pressButtons("Retry");
		expect(await screen.findByText("Macbeth")).toBeOnTheScreen();
	});

	it("speaks a word of a preview", async () => {
		await openResources();
		await pressButtons(/^Volcanoes, /, "Hear magma");
		expect(services.speechSynthesizer.spokenTexts).toEqual(["magma"]);
	});
});

describe("downloading", () => {
	it("stores words in the writer's spelling", async () => {
		services.regionCode = "US";
		await openResources();
		await pressButtons("Download Volcanoes");
		await waitForDownload();
		expect(getStoredBars()[0].tabs[1].words).toContain("water vapor");
	});

	it("stores a workspace", async () => {
		await openResources();
		await selectOption("Workspaces");
		await pressButtons("Download Essay plan");
		await waitForDownload();
		expect(listWorkspaces(services.database, PROFILE_ID)).toMatchObject([
			{ title: "Essay plan", origin: "library" },
		]);
	});

	it("stores a newer version beside an edited copy", async () => {
		seedVocabBar(services, {
			libraryItemId: "vb-volcanoes",
			libraryItemVersion: 1,
			tabs: { Mine: ["basalt"] },
			updatedAt: 1,
		});
		await openResources();
		await pressButtons(/New version$/, "Get it");
		await waitForDownload();
		expect(getStoredBars().map((bar) => [bar.title, bar.tabs[0].words[0]])).toEqual([
			["Volcanoes (new)", "magma"],
			["Volcanoes", "basalt"],
		]);
	});

	it("refuses a file that breaks the limits", async () => {
		library.files[0].tabs[0].words.push("a".repeat(41));
		await openResources();
		await pressButtons("Download Volcanoes");
		await screen.findByText(/^That didn't download/);
		expect(getStoredBars()).toEqual([]);
	});

	it("returns to the document that opened the library", async () => {
		seedDocument(services);
		await renderApp(services);
		await pressButtons(
			/^Essay, /,
			"Words",
			"Browse resources",
			/^Macbeth, /,
			"Download",
			"Write with this bar",
		);
		await screen.findByRole("button", { name: "Macbeth, change bar" });
		expect(screen.getByRole("heading", { name: "Essay" })).toBeOnTheScreen();
	});
});

describe("links", () => {
	it("downloads the item of the website's link", async () => {
		services.inAppBrowser.returnedLink = VOLCANOES_LINK;
		await openResources();
		await pressButtons("Open the library website");
		await waitForDownload();
		expect(getStoredBars()).toMatchObject([
			{ origin: "library", libraryItemId: "vb-volcanoes", libraryItemVersion: 2 },
		]);
	});

	it("says when the linked item does not exist", async () => {
		services.incomingLinks.initialUrl = "penlight://library/vb-missing";
		await renderApp(services);
		expect(await screen.findByText("That resource isn't here")).toBeOnTheScreen();
	});
});
