import { randomUUID } from "node:crypto";
import { createMindMap } from "@/test/createMindMap";
import { removeCell } from "../model/mindMap";
import { WorkspaceEditor } from "./WorkspaceEditor";

const map = createMindMap([..."ab"], "a>b");
let editor;

beforeEach(() => {
	editor = new WorkspaceEditor("workspace", { customTitle: null, map, voiceNotes: [] }, randomUUID);
});

test("adding a cell and typing in it is one undo step", () => {
	editor.addTextCell();
	for (const text of ["l", "la", "lava"]) editor.changeText(text);
	editor.undoEdit();
	expect(editor.getContent().map).toBe(map);
});

test("a new cell is linked to the selected one", () => {
	editor.selectCell("b");
	editor.addTextCell();
	editor.changeText("lava");
	const { cells, links } = editor.getContent().map;
	expect(links.at(-1)).toMatchObject({ fromCellId: "b", toCellId: cells.at(-1).id });
});

test("a new cell that stays blank is dropped", () => {
	editor.addTextCell();
	editor.changeText("  ");
	editor.setMode("select");
	expect(editor.store.getState().map).toBe(map);
});

test("a change of selection preserves redo", () => {
	editor.applyEdit((current) => removeCell(current, "b"));
	editor.undoEdit();
	editor.selectCell("a", "edit");
	editor.redoEdit();
	expect(editor.getContent().map.cells).toHaveLength(1);
});

test("deleting the selected cell clears the selection", () => {
	editor.selectCell("b", "menu");
	editor.applyEdit((current) => removeCell(current, "b"));
	expect(editor.store.getState()).toMatchObject({ selectedCellId: null, mode: "select" });
});
