import { findDocument } from "@/db/repositories/documents";
import { listItems } from "@/db/repositories/items";
import { insertVoiceNote, listVoiceNotes } from "@/db/repositories/media";
import { findVocabBar } from "@/db/repositories/vocabBars";
import { findWorksheet, updateWorksheet } from "@/db/repositories/worksheets";
import { findWorkspace } from "@/db/repositories/workspaces";
import { createFakeStorage, PROFILE_ID } from "@/test/createFakeStorage";
import { seedDocument, seedVocabBar, seedWorksheet, seedWorkspace } from "@/test/seedRecords";
import { getItemDirectory } from "../data/storagePaths";
import { copyItem } from "./copyItem";
import { deleteItem } from "./deleteItem";
import { appendTitleSuffix } from "./titles";

const copyOptions = { sourceProfileId: PROFILE_ID, targetProfileId: PROFILE_ID, title: "Copy" };
const audioBytes = new Uint8Array([1, 2, 3]);
let storage;

beforeEach(async () => {
	storage = await createFakeStorage();
});

async function seedDocumentWithVoiceNote() {
	const body = {
		type: "doc",
		content: [{ type: "paragraph", content: [{ type: "voiceNote", attrs: { voiceNoteId: "note-1" } }] }],
	};
	const { id } = seedDocument(storage, { body });
	const audioPath = `${getItemDirectory(PROFILE_ID, id)}/note-1.m4a`;
	await storage.fileStore.writeBytes(audioPath, audioBytes);
	insertVoiceNote(storage.database, {
		id: "note-1",
		ownerType: "document",
		ownerId: id,
		documentId: id,
		workspaceId: null,
		audioPath,
		durationSec: 4,
		createdAt: 1,
	});
	return { type: "document", id, audioPath };
}

describe("copyItem", () => {
	it("points a document's chip at the copied voice note", async () => {
		const copyId = await copyItem(storage, await seedDocumentWithVoiceNote(), copyOptions);
		const chip = findDocument(storage.database, PROFILE_ID, copyId).body.content[0].content[0];
		expect(chip.attrs.voiceNoteId).toBe(listVoiceNotes(storage.database, copyId)[0].id);
	});

	it("keeps the copy's audio after the original is deleted", async () => {
		const original = await seedDocumentWithVoiceNote();
		const copyId = await copyItem(storage, original, copyOptions);
		await deleteItem(storage, PROFILE_ID, original);
		expect(await storage.fileStore.readBytes(listVoiceNotes(storage.database, copyId)[0].audioPath)).toEqual(
			audioBytes,
		);
	});

	it("does not copy a document's save location", async () => {
		const { id } = seedDocument(storage, { sourceUri: "content://essay.docx" });
		const copyId = await copyItem(storage, { type: "document", id }, copyOptions);
		expect(findDocument(storage.database, PROFILE_ID, copyId).sourceUri).toBeNull();
	});

	it("links a workspace's copied cells to each other", async () => {
		const { id } = seedWorkspace(storage);
		const { cells, links } = findWorkspace(
			storage.database,
			PROFILE_ID,
			await copyItem(storage, { type: "workspace", id }, copyOptions),
		);
		expect(links).toMatchObject([{ fromCellId: cells[0].id, toCellId: cells[1].id }]);
	});

	it("copies a bar's tabs", async () => {
		const { id } = seedVocabBar(storage, { tabs: { Inside: ["magma"] } });
		const copyId = await copyItem(storage, { type: "vocabBar", id }, copyOptions);
		expect(findVocabBar(storage.database, PROFILE_ID, copyId).tabs).toMatchObject([
			{ name: "Inside", words: ["magma"] },
		]);
	});

	it("gives a document's copy its own PDF answers", async () => {
		const worksheet = await seedWorksheet(storage, { fieldValues: { q1: "Basalt" } });
		const { id } = seedDocument(storage, { worksheetId: worksheet.id });
		const copy = findDocument(
			storage.database,
			PROFILE_ID,
			await copyItem(storage, { type: "document", id }, copyOptions),
		);
		updateWorksheet(storage.database, worksheet.id, { fieldValues: { q1: "Granite" } });
		expect(findWorksheet(storage.database, PROFILE_ID, copy.worksheetId).fieldValues).toEqual({
			q1: "Basalt",
		});
	});

	it("gives an exam script's copy its own Word paper", async () => {
		const paper = await seedWorksheet(storage, { format: "docx" });
		const { id } = seedDocument(storage, { worksheetId: paper.id, examSessionId: "exam" });
		const copyId = await copyItem(storage, { type: "document", id }, copyOptions);
		await deleteItem(storage, PROFILE_ID, { type: "worksheet", id: paper.id });
		expect(findDocument(storage.database, PROFILE_ID, copyId).worksheetId).not.toBeNull();
	});
});

describe("deleteItem", () => {
	it("deletes a document's audio files", async () => {
		const document = await seedDocumentWithVoiceNote();
		await deleteItem(storage, PROFILE_ID, document);
		expect(await storage.fileStore.hasFile(document.audioPath)).toBe(false);
	});

	it("deletes a document's voice note rows", async () => {
		const document = await seedDocumentWithVoiceNote();
		await deleteItem(storage, PROFILE_ID, document);
		expect(listVoiceNotes(storage.database, document.id)).toEqual([]);
	});

	it("keeps a document when its worksheet is deleted", async () => {
		const worksheet = await seedWorksheet(storage);
		seedDocument(storage, { title: "Essay", worksheetId: worksheet.id });
		await deleteItem(storage, PROFILE_ID, { type: "worksheet", id: worksheet.id });
		expect(listItems(storage.database, PROFILE_ID).map((item) => item.title)).toEqual(["Essay"]);
	});
});

describe("appendTitleSuffix", () => {
	it("shortens a title at the limit to fit the suffix", () => {
		expect(appendTitleSuffix("a".repeat(60), "(copy)", "vocabBar")).toBe(`${"a".repeat(53)} (copy)`);
	});
});
