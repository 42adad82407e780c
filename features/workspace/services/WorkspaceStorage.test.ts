import { listPictures, listVoiceNotes } from "@/db/repositories/media";
import { listWorkspaces } from "@/db/repositories/workspaces";
import { deleteItem } from "@/shared/items/deleteItem";
import { createFakeStorage, PROFILE_ID } from "@/test/createFakeStorage";
import { seedWorkspace } from "@/test/seedRecords";
import { buildOutline } from "../model/outline";
import { createDocumentFromOutline } from "./createDocumentFromOutline";
import { WorkspaceEditor } from "./WorkspaceEditor";
import { WorkspaceStorage } from "./WorkspaceStorage";

let services;

beforeEach(async () => {
	services = await createFakeStorage();
});

/** Saves after every change. */
function openWorkspace(workspaceId) {
	const storage = new WorkspaceStorage(services, {
		profileId: PROFILE_ID,
		workspaceId,
		defaultTitle: "Untitled",
	});
	const editor = new WorkspaceEditor(storage.workspaceId, storage.loadContent(), services.createId);
	editor.store.subscribe(() => storage.saveContent(editor.getContent()));
	return { storage, editor };
}

/** Adds a voice cell, then a picture cell. */
async function addMediaCells({ storage, editor }) {
	await services.fileStore.writeBytes("draft.m4a", [1]);
	editor.addVoiceCell(await storage.storeRecording({ audioPath: "draft.m4a", durationSec: 3 }));
	await services.fileStore.deleteFile("draft.m4a");
	editor.addMediaCell({
		kind: "picture",
		imagePath: await storage.storeImage({ bytes: [2], format: "png" }),
	});
}

function listTitles() {
	return listWorkspaces(services.database, PROFILE_ID).map((workspace) => workspace.title);
}

test("a new workspace whose edits are all undone leaves nothing behind", async () => {
	const workspace = openWorkspace();
	await addMediaCells(workspace);
	workspace.editor.undoEdit();
	workspace.editor.undoEdit();
	await workspace.storage.deleteUnusedMedia();
	expect([listTitles(), services.fileStore.files.size]).toEqual([[], 0]);
});

test.each([
	["Volcanoes", "Glaciers"],
	["My plan", "My plan"],
])("editing the first cell of %j leaves the title %j", (title, expectedTitle) => {
	const { id, cells } = seedWorkspace(services, { title, cellTexts: ["Volcanoes"] });
	const { editor } = openWorkspace(id);
	editor.selectCell(cells[0].id, "edit");
	editor.changeText("Glaciers");
	expect(listTitles()).toEqual([expectedTitle]);
});

test("redo restores the row of a voice note", async () => {
	const workspace = openWorkspace();
	await addMediaCells(workspace);
	workspace.editor.undoEdit();
	workspace.editor.undoEdit();
	workspace.editor.redoEdit();
	expect(listVoiceNotes(services.database, workspace.storage.workspaceId)).toHaveLength(1);
});

test("deleteUnusedMedia keeps only the files of remaining cells", async () => {
	const workspace = openWorkspace();
	await addMediaCells(workspace);
	workspace.editor.undoEdit();
	await workspace.storage.deleteUnusedMedia();
	expect([...services.fileStore.files.keys()]).toEqual([expect.stringMatching(/\.m4a$/)]);
});

test("a document made from a workspace keeps its media when the workspace is deleted", async () => {
	const workspace = openWorkspace();
	await addMediaCells(workspace);
	const { map, voiceNotes } = workspace.editor.getContent();
	const request = { profileId: PROFILE_ID, title: "Plan", rows: buildOutline(map), voiceNotes };
	const documentId = await createDocumentFromOutline(services, request);
	await deleteItem(services, PROFILE_ID, { type: "workspace", id: workspace.storage.workspaceId });
	expect([...services.fileStore.files.keys()]).toEqual([
		listVoiceNotes(services.database, documentId)[0].audioPath,
		listPictures(services.database, documentId)[0].imagePath,
	]);
});
