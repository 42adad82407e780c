import { seedAdultPin } from "@/test/seedAdultPin";
import { seedDocument } from "@/test/seedRecords";
import { seedWritingEvents } from "@/test/seedWritingEvents";
import { enterPin } from "./support/adultPin";
import { EditorDriver } from "./support/EditorDriver";
import { expect, test } from "./support/fixtures";

function seedEssay(storage) {
	seedWritingEvents(storage, seedDocument(storage, { title: "Essay" }).id, {
		typed_word: 171,
		predicted_word: 28,
		vocab_word: 15,
		spell_fix: 4,
	});
}

async function openAnalytics(app, seed) {
	await app.launchApp({ seed });
	await app.openItem("Essay");
	await app.tapButtons("Menu", "Analytics");
}

test("20 written words, 5 of them predicted, show as 20 and 5", async ({ app, page }) => {
	const editor = new EditorDriver(app);
	await app.launchApp();
	await editor.createDocument();
	const predictions = {
		"Deep under the grou": "ground",
		"it is so hot that the pressu": "pressure",
		"builds up becau": "because",
		"rock melts insi": "inside",
		"the mountai": "mountain",
	};
	for (const [typedText, predictedWord] of Object.entries(predictions)) {
		await editor.typeText(typedText);
		await app.tapButtons(predictedWord);
	}
	// The last word is still under the caret when the menu opens.
	await editor.typeText("too");
	await app.tapButtons("Menu", "Analytics");
	await expect(page.getByText("20 words", { exact: true })).toBeVisible();
	await expect(page.getByRole("group", { name: "From the predictor: 5" })).toBeVisible();
});

test("the PIN guards Analytics", async ({ app, page }) => {
	await openAnalytics(app, async (storage) => {
		seedEssay(storage);
		await seedAdultPin(storage);
	});
	await expect(page.getByText("Needed to open Analytics")).toBeVisible();
	await enterPin(app);
	await expect(page.getByText("214 words")).toBeVisible();
});

test("the suggestion's button changes the reading level", async ({ app, page }) => {
	await openAnalytics(app, seedEssay);
	await app.tapButtons("Try reading level 4", "Back", "Back");
	await app.openTab("Settings");
	await expect(page.getByRole("radio", { name: "4" })).toBeChecked();
});

test("the report goes to the print dialog", async ({ app }) => {
	await openAnalytics(app, seedEssay);
	await app.tapButtons("Print the report");
	await expect
		.poll(() => app.readOutput("printedHtml"))
		.toMatchObject([{ html: expect.stringContaining("<td>From the predictor</td><td>28</td>") }]);
});
