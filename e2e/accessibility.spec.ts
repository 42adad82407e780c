import { createQuizDocx } from "@/test/docxFixtures";
import { createFormPdf } from "@/test/pdfFixtures";
import { seedDocument, seedVocabBar, seedWorksheet, seedWorkspace } from "@/test/seedRecords";
import { seedWritingEvents } from "@/test/seedWritingEvents";
import { test } from "./support/fakeLibraryFixtures";
import { findAccessibilityViolations } from "./support/findAccessibilityViolations";
import { expect } from "./support/fixtures";
import { pickFile } from "./support/pickFile";
import { ReaderDriver } from "./support/ReaderDriver";
import { SpellingDriver } from "./support/SpellingDriver";

// A WebView is one part of a native screen, which has the landmarks and the heading.
const WHOLE_PAGE_RULE_IDS = ["landmark-one-main", "page-has-heading-one", "region"];

// The other rules judge HTML, which the native screens do not have on a phone.
const NAME_OPTIONS = {
	runOnly: [
		"aria-command-name",
		"aria-dialog-name",
		"aria-input-field-name",
		"aria-progressbar-name",
		"aria-tab-name",
		"aria-toggle-field-name",
		"button-name",
		"label",
		"link-name",
	],
};

async function seedLibrary(storage) {
	const document = seedDocument(storage, { vocabBarId: seedVocabBar(storage).id });
	seedWritingEvents(storage, document.id, { typed_word: 120, predicted_word: 20 });
	seedWorkspace(storage);
	await seedWorksheet(storage, { bytes: await createFormPdf() });
}

async function findWebViewViolations(frameLocator, exemptRuleIds = []) {
	const frame = await (await frameLocator.owner().elementHandle()).contentFrame();
	const rules = [...WHOLE_PAGE_RULE_IDS, ...exemptRuleIds].map((ruleId) => [ruleId, { enabled: false }]);
	return findAccessibilityViolations(frame, { rules: Object.fromEntries(rules) });
}

/** Checks the screen that has the button `buttonName`. */
async function expectNamedControls(app, buttonName) {
	await app.getButton(buttonName).waitFor();
	expect.soft(await findAccessibilityViolations(app.page, NAME_OPTIONS), buttonName).toEqual([]);
}

test("the editor page passes axe-core", async ({ app }) => {
	const editor = new SpellingDriver(app);
	await app.launchApp();
	await pickFile(app, "Open a Word or PDF file", "Quiz.docx", createQuizDocx());
	await app.tapButtons("Edit a copy");
	await editor.focusEnd();
	await editor.typeText(" The preshur ");
	await expect(editor.misspellings).toHaveText("preshur");
	// Settings scale the text to 240%. Without maximum-scale, iOS zooms in on focusing text under 16 px.
	expect(await findWebViewViolations(editor.frame, ["meta-viewport"])).toEqual([]);
});

for (const viewMode of ["page", "text"]) {
	test(`a PDF passes axe-core in ${viewMode} view`, async ({ app }) => {
		const reader = new ReaderDriver(app);
		await reader.openFile(await createFormPdf(), { viewMode, fieldValues: { boundary: "Destructive" } });
		await reader.getAnswer("1 (a)").waitFor();
		expect(await findWebViewViolations(reader.frame)).toEqual([]);
	});
}

test("a Word file passes axe-core in the Reader", async ({ app }) => {
	const reader = new ReaderDriver(app);
	await reader.openFile(createQuizDocx(), { format: "docx", viewMode: "text" });
	await reader.getParagraph("What is magma?").waitFor();
	expect(await findWebViewViolations(reader.frame)).toEqual([]);
});

test.describe("every control has a name", () => {
	test.beforeEach(({ app }) => app.launchApp({ seed: seedLibrary }));

	test("in the tabs and their screens", async ({ app }) => {
		await expectNamedControls(app, "New document");
		await app.tapButtons("Learners: Me");
		await expectNamedControls(app, "Add a learner");
		await app.tapButtons("Back");
		await app.openTab("Resources");
		await expectNamedControls(app, "Download Macbeth");
		await app.openTab("Settings");
		await expectNamedControls(app, "Hear this voice");
		await app.tapButtons("Font, Atkinson Hyperlegible, 20");
		await expectNamedControls(app, "More: Text size");
	});

	test("in a document and the screens of its menu", async ({ app }) => {
		await app.openItem("Essay");
		await app.tapButtons("Formatting");
		await expectNamedControls(app, "Full stop");
		await app.tapButtons("Words");
		await expectNamedControls(app, "Move predictor");
		await app.tapButtons("Menu");
		await expectNamedControls(app, "Find and replace");
		await app.tapButtons("Analytics");
		await expectNamedControls(app, "Print the report");
		await app.tapButtons("Back", "Menu", "Exam mode");
		await expectNamedControls(app, "Start exam");
	});

	test("in a workspace, the bar editor and the Reader", async ({ app }) => {
		await app.openItem("Essay plan");
		await app.tapButtons("Causes");
		await expectNamedControls(app, "Add linked idea");
		await app.tapButtons("Back");
		await app.openItem("Volcanoes");
		await expectNamedControls(app, "Edit magma");
		await app.tapButtons("Back");
		await app.openItem("Plate boundaries");
		await expectNamedControls(app, "Play");
	});
});
