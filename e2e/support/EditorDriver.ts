import { expect } from "@playwright/test";
import type { PreviewApp } from "./PreviewApp";

/** Drives the visible editor page, in a document or a PDF answer. */
export class EditorDriver {
	readonly page;
	readonly frame;
	readonly textBox;
	readonly predictor;
	readonly suggestions;

	constructor(readonly app: PreviewApp) {
		this.page = app.page;
		this.frame = app.page.locator('iframe[title="Editor"]:visible').last().contentFrame();
		this.textBox = this.frame.getByRole("textbox");
		this.predictor = app.page.getByRole("region", { name: "Word predictor" });
		this.suggestions = this.predictor
			.getByRole("group", { name: "Suggestions" })
			.getByRole("button", { name: /^\S+$/ });
	}

	/** Starts from the Library, and returns once the new document accepts keys. */
	async createDocument() {
		await this.app.tapButtons("New document");
		await expect(this.textBox).toBeFocused();
	}

	/** Matches `word` with or without a capital. */
	getSuggestion(word: string) {
		return this.suggestions.filter({ hasText: new RegExp(`^${word}$`, "i") });
	}

	async focusEnd() {
		await this.textBox.focus();
		await this.page.keyboard.press("Control+End");
	}

	/** Types key by key at the caret. */
	async typeText(text: string) {
		await this.page.keyboard.type(text);
	}

	/** Returns the exact text, with one line per paragraph or heading. */
	async getText() {
		return (await this.textBox.locator("p, h1, h2, h3").allTextContents()).join("\n");
	}

	async expectText(expectedText: string) {
		await expect.poll(() => this.getText()).toBe(expectedText);
	}

	async waitUntilSaved() {
		await this.page.getByText(/^Saved/).waitFor();
	}

	/** Pastes `dataByType`, such as `{ "text/plain": "lava" }`, as if another app had copied it. */
	async pasteData(dataByType: Record<string, string>) {
		await this.textBox.evaluate((element, entries) => {
			const clipboardData = new DataTransfer();
			for (const [type, data] of entries) clipboardData.setData(type, data);
			element.dispatchEvent(new ClipboardEvent("paste", { clipboardData, bubbles: true, cancelable: true }));
		}, Object.entries(dataByType));
	}

	/** Returns the number of writing events of each type. */
	async getEventCounts() {
		const rows = await this.app.queryDatabase<{ type: string; count: number }>(
			"SELECT type, count(*) AS count FROM writingEvents GROUP BY type",
		);
		return Object.fromEntries(rows.map(({ type, count }) => [type, count]));
	}
}
