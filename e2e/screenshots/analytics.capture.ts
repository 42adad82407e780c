import { seedDocument } from "@/test/seedRecords";
import { seedWritingEvents } from "@/test/seedWritingEvents";
import { expect, test } from "../support/fixtures";
import { captureScreen } from "./captureScreen";

const WEEK_MS = 604_800_000;
const TITLES = [
	"Why volcanoes erupt",
	"Macbeth and ambition",
	"Work experience letter",
	"The Norman conquest",
	"How cells divide",
];

function seedTerm(storage) {
	for (const [index, title] of TITLES.entries()) {
		const { id } = seedDocument(storage, { title, updatedAt: Date.now() - index * WEEK_MS });
		seedWritingEvents(
			storage,
			id,
			{ typed_word: 61, predicted_word: 20, sentence_spoken: 7 },
			{ intervalMs: 11_000 },
		);
		seedWritingEvents(
			storage,
			id,
			{
				typed_word: 110 - index * 20,
				predicted_word: 8 + index * 14,
				vocab_word: 15,
				sentence_spoken: 12,
				spell_fix: 4,
				voice_note: 1,
			},
			{ startAt: WEEK_MS, intervalMs: 4000 },
		);
	}
}

test("analytics", async ({ app, page }) => {
	await app.launchApp({ seed: seedTerm });
	await app.openItem(TITLES[0]);
	await app.tapButtons("Menu", "Analytics");
	await expect(page.getByText("With help", { exact: true })).toBeAttached();
	await captureScreen(page, "analytics");
	await page.getByText(/never which words/).scrollIntoViewIfNeeded();
	await captureScreen(page, "analytics-lower");
	await page.getByRole("radio", { name: "Over time" }).tap();
	await captureScreen(page, "analytics-trend");
	await app.tapButtons("Print the report", "Back", "Back", "New document", "Menu", "Analytics");
	await captureScreen(page, "analytics-empty");
	const [{ html }] = await app.readOutput("printedHtml");
	await page.goto("about:blank");
	await page.setContent(html);
	await page.pdf({ path: "screenshots/print/analytics-report.pdf", preferCSSPageSize: true });
});
