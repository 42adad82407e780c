import { expect } from "@playwright/test";
import { createFormPdf } from "@/test/pdfFixtures";
import { seedAdultPin } from "@/test/seedAdultPin";
import { CANDIDATE, seedExam } from "@/test/seedExam";
import { seedVocabBar, seedWorksheet } from "@/test/seedRecords";
import { enterPin } from "./adultPin";
import { ReaderDriver } from "./ReaderDriver";

export async function seedPaper(storage, columns) {
	const bytes = await createFormPdf();
	return seedWorksheet(storage, {
		title: "Geography paper 1",
		bytes,
		pageCount: 2,
		fieldCount: 6,
		...columns,
	});
}

/** Launches into an active exam on the form PDF. The learner has the bars "volcanoes" and "notes". */
export async function launchExam(app, setup) {
	await app.launchApp({
		seed: async (storage) => {
			await seedAdultPin(storage);
			seedVocabBar(storage, { id: "volcanoes" });
			seedVocabBar(storage, { id: "notes", title: "Revision notes" });
			await seedExam(storage, { worksheetId: (await seedPaper(storage)).id, candidate: CANDIDATE, ...setup });
		},
	});
	await expect(app.getButton("End")).toBeVisible();
	await expect(new ReaderDriver(app).getAnswer("1 (a)")).toBeVisible();
}

export async function endExamWithPin(app) {
	await app.tapButtons("End");
	await enterPin(app);
	await expect(app.page.getByText("Exam finished")).toBeVisible();
}

/** Taps `buttonNames`, and returns the bytes of the PDF that reaches the print dialog. */
export async function printPdf(app, ...buttonNames) {
	await app.tapButtons(...buttonNames);
	await app.page.waitForFunction(() => window.previewOutput.printedPdfBase64);
	const [pdfBase64] = await app.readOutput("printedPdfBase64");
	return new Uint8Array(Buffer.from(pdfBase64, "base64"));
}
