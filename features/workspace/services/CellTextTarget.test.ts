import { MAX_CELL_TEXT_LENGTH } from "../model/mindMap";
import { CellTextTarget } from "./CellTextTarget";

function createTarget(text) {
	return new CellTextTarget(text, () => undefined);
}

test("a prediction replaces the partial word at the caret", () => {
	const target = createTarget("Hot ma rises");
	target.handleSelectionChange({ start: 6, end: 6 });
	target.insertText("magma", "prediction");
	expect(target.store.getState()).toMatchObject({
		text: "Hot magma rises",
		pendingSelection: { start: 10, end: 10 },
	});
});

test("typed punctuation closes up after a prediction", () => {
	const target = createTarget("Hot ma");
	target.insertText("magma", "prediction");
	target.handleTextChange("Hot magma .");
	expect(target.getText()).toBe("Hot magma.");
});

test("the caret follows a change that no selection event has reported", () => {
	const target = createTarget("Hot rises");
	target.handleTextChange("Hot m rises");
	expect(target.getCaretContext().textBefore).toBe("Hot m ");
});

test("deleteBackward removes a whole surrogate pair", () => {
	const target = createTarget("Etna🌋");
	target.deleteBackward();
	expect(target.getText()).toBe("Etna");
});

test("an insertion past the limit is refused and reported", () => {
	const text = `${"a".repeat(MAX_CELL_TEXT_LENGTH - 3)} `;
	const target = createTarget(text);
	target.insertText("magma", "prediction");
	expect(target.store.getState()).toMatchObject({ text, isFull: true });
});
