import { createLearner } from "@/features/adult/services/learners";
import { createFormPdf } from "@/test/pdfFixtures";
import { seedAdultPin } from "@/test/seedAdultPin";
import { seedDocument, seedVocabBar, seedWorksheet, seedWorkspace } from "@/test/seedRecords";
import { seedWritingEvents } from "@/test/seedWritingEvents";
import { VOLCANO_TABS } from "@/test/vocabularySamples";
import { enterPin } from "../support/adultPin";
import { test } from "../support/fakeLibraryFixtures";
import { ReaderDriver } from "../support/ReaderDriver";
import { SpellingDriver } from "../support/SpellingDriver";
import { captureScreen } from "./captureScreen";

const parameters = { fontScale: "2" };

async function seedLibrary(storage) {
	createLearner(storage, "Learner B");
	await seedAdultPin(storage);
	await seedWorksheet(storage, { bytes: await createFormPdf(), pageCount: 2 });
	seedWorkspace(storage, { cellTexts: ["Volcanoes", "Causes", "Effects"] });
	seedVocabBar(storage, { tabs: VOLCANO_TABS });
	seedWritingEvents(storage, seedDocument(storage).id, { typed_word: 171, predicted_word: 28, spell_fix: 4 });
}

/** Captures once the screen has the button `buttonName`. */
async function captureLargeText(app, buttonName, screenName) {
	await app.getButton(buttonName).last().waitFor();
	await captureScreen(app.page, `large-text-${screenName}`);
}

test("tabs of a fresh install", async ({ app }) => {
	await app.launchApp({ parameters });
	await captureLargeText(app, "New document", "library-empty");
	await app.openTab("Settings");
	await captureLargeText(app, "Hear this voice", "settings");
	await app.getButton("Spelling, British").scrollIntoViewIfNeeded();
	await captureLargeText(app, "Hear this voice", "settings-middle");
	await app.getButton("About Penlight").scrollIntoViewIfNeeded();
	await captureLargeText(app, "About Penlight", "settings-lower");
	await app.openTab("Resources");
	await captureLargeText(app, "Download Macbeth", "resources");
	await app.openItem("Macbeth");
	await captureLargeText(app, "Download", "resource-preview");
});

test.describe("with a full Library", () => {
	test.beforeEach(({ app }) => app.launchApp({ seed: seedLibrary, parameters }));

	test("document", async ({ app }) => {
		const editor = new SpellingDriver(app);
		await app.getButton("Options for Volcanoes").scrollIntoViewIfNeeded();
		await captureLargeText(app, "Options for Essay", "library");
		await app.openItem("Essay");
		await editor.focusEnd();
		await editor.typeText(" The preshur bui");
		await editor.suggestions.first().waitFor();
		await captureLargeText(app, "Menu", "editor");
		await editor.misspellings.tap();
		await captureLargeText(app, "Ignore", "corrections");
		await app.tapButtons("Close", "Words");
		await captureLargeText(app, "Full stop", "bar");
		await app.tapButtons("Menu");
		await captureLargeText(app, "Find and replace", "menu");
		await app.tapButtons("Find and replace");
		await captureLargeText(app, "Next match", "find");
	});

	test("workspace, bar editor and Reader", async ({ app }) => {
		const reader = new ReaderDriver(app);
		await app.openItem("Essay plan");
		await app.tapButtons("Causes");
		await captureLargeText(app, "Add linked idea", "workspace");
		await app.tapButtons("Add linked idea");
		await captureLargeText(app, "Done", "workspace-cell");
		await app.tapButtons("Done", "Back");
		await app.openItem("Volcanoes");
		await captureLargeText(app, "Edit magma", "bar-editor");
		await app.tapButtons("Print");
		await captureLargeText(app, "Print 1 page", "bar-print");
		await app.tapButtons("Close", "Back");
		await app.openItem("Plate boundaries");
		await reader.getAnswer("1 (b)").waitFor();
		await captureLargeText(app, "Play", "reader");
		await reader.getAnswer("1 (b)").tap();
		await reader.typeAnswer("The soil is ");
		await captureLargeText(app, "Done", "answer");
	});

	test("adult tools", async ({ app }) => {
		await app.tapButtons("Learners: Me");
		await captureLargeText(app, "1", "pin");
		await enterPin(app);
		await captureLargeText(app, "Add a learner", "learners");
		await app.tapButtons("Back");
		await app.openItem("Essay");
		await app.tapButtons("Menu", "Analytics");
		await enterPin(app);
		await captureLargeText(app, "Print the report", "analytics");
		await app.tapButtons("Back", "Menu", "Exam mode");
		await enterPin(app);
		await captureLargeText(app, "Start exam", "exam-setup");
		await app.tapButtons("Start exam");
		await captureLargeText(app, "End", "exam");
		await app.tapButtons("End");
		await enterPin(app);
		await captureLargeText(app, "Read the script", "exam-finished");
	});
});
