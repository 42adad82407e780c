import { expect } from "@playwright/test";
import { EditorDriver } from "./EditorDriver";
import { holdTouch } from "./touch";

/** Runs in the page. Returns the first occurrence's box, relative to `root`. */
function measureWord(root, word) {
	const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
	while (!walker.nextNode().data.includes(word));
	const start = walker.currentNode.data.indexOf(word);
	const range = new Range();
	range.setStart(walker.currentNode, start);
	range.setEnd(walker.currentNode, start + word.length);
	const { x, y, width, height } = range.getBoundingClientRect();
	const origin = root.getBoundingClientRect();
	return { x: x - origin.x, y: y - origin.y, width, height };
}

/** Drives the editor's underlines and the corrections sheet. */
export class SpellingDriver extends EditorDriver {
	constructor(app) {
		super(app);
		this.misspellings = this.frame.locator('[aria-invalid="spelling"]');
		this.confusables = this.frame.locator('[aria-invalid="grammar"]');
		this.sheet = app.page.getByRole("dialog");
	}

	async tapSheetButton(name) {
		await this.sheet.getByRole("button", { name, exact: true }).tap();
	}

	/** Holds a finger on `word` until its sheet opens. */
	async longPressWord(word) {
		const origin = await this.textBox.boundingBox();
		const box = await this.textBox.evaluate(measureWord, word);
		const target = {
			page: () => this.page,
			boundingBox: () => ({ ...box, x: origin.x + box.x, y: origin.y + box.y }),
		};
		await holdTouch(target, () => expect(this.sheet.getByRole("heading", { name: word })).toBeVisible());
	}
}
