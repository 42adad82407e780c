import { seedAdultPin } from "@/test/seedAdultPin";
import { seedDocument } from "@/test/seedRecords";
import { seedWritingEvents } from "@/test/seedWritingEvents";
import { enterPin } from "./support/adultPin";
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
