import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { seedWorksheet } from "@/test/seedRecords";
import { EditorDriver } from "./EditorDriver";

/** Drives the PDF page, in the Reader or beside a document. */
export class ReaderDriver {
	constructor(app) {
		this.app = app;
		this.frame = app.page.locator('iframe[title="Worksheet"]').contentFrame();
		this.editor = new EditorDriver(app);
	}

	/** Starts a fresh install with one file, and opens it in the Reader. */
	async openFile(bytes, { settings, ...columns } = {}) {
		const worksheet = await this.app.launchApp({
			settings,
			seed: (storage) => seedWorksheet(storage, { bytes, ...columns }),
		});
		await this.app.openItem(worksheet.title);
		await expect(this.app.getButton("Play")).toBeEnabled();
	}

	getParagraph(text) {
		return this.frame.locator("[data-paragraph]").filter({ hasText: text });
	}

	getAnswer(question) {
		return this.frame.getByRole("button", { name: `Answer, ${question}` });
	}

	async selectView(name) {
		await this.app.page.getByRole("radio", { name, exact: true }).tap();
	}

	/** Types into the answer editor, which must be opening. */
	async typeAnswer(text) {
		await expect(this.editor.frame.getByRole("textbox", { name: "Your answer" })).toBeFocused();
		await this.editor.typeText(text);
	}

	/** Places an answer box on the first page, at fractions of its size. */
	async placeBox(x, y) {
		await this.app.tapButtons("Add an answer box");
		const section = this.frame.locator("section").first();
		const { width, height } = await section.boundingBox();
		await section.tap({ position: { x: x * width, y: y * height } });
		await expect(this.app.getButton("Write")).toBeVisible();
	}

	/** Taps `buttonNames`, and returns the bytes of the file that leaves the app. */
	async downloadFile(...buttonNames) {
		const download = this.app.page.waitForEvent("download");
		await this.app.tapButtons(...buttonNames);
		return readFile(await (await download).path());
	}
}
