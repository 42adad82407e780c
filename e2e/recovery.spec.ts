import { seedDocument, seedVocabBar } from "@/test/seedRecords";
import { causeRenderError } from "./support/causeRenderError";
import { EditorDriver } from "./support/EditorDriver";
import { expect, test } from "./support/fixtures";

test.use({ hasSimulatedKeyboard: true });

test("the caret's line is visible after rotating and rotating back", async ({ app, page }) => {
	const editor = new EditorDriver(app);
	await app.launchApp({
		settings: { fontSize: 48, isPredictorVisible: false },
		seed: (storage) => seedDocument(storage, { text: `${"Rock\n".repeat(9)}Caret${"\nRock".repeat(9)}` }),
	});
	await app.openItem("Essay");
	const caretLine = editor.frame.getByText("Caret");
	await caretLine.tap();
	// A WebView's width can change before its height does.
	for (const [width, height] of [
		[844, 390],
		[390, 270],
		[390, 844],
	]) {
		const getPageHeight = () => caretLine.evaluate(() => innerHeight);
		const previousHeight = await getPageHeight();
		await page.setViewportSize({ width, height });
		await expect.poll(getPageHeight).not.toBe(previousHeight);
	}
	await expect(caretLine).toBeInViewport({ ratio: 0.95 });
});

test("the crash screen keeps unsaved writing and leads back to the Library", async ({ app }) => {
	const editor = new EditorDriver(app);
	await app.launchApp({ seed: seedVocabBar });
	await editor.createDocument();
	await editor.typeText("Rock melts");
	await causeRenderError(app);
	await app.tapButtons("Go back to Penlight");
	await app.openItem("Rock melts");
	await editor.expectText("Rock melts");
});
