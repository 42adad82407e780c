import { findDocument, insertDocument } from "@/db/repositories/documents";
import type { ItemReference } from "@/db/repositories/items";
import { insertPicture, insertVoiceNote, listPictures, listVoiceNotes } from "@/db/repositories/media";
import { findVocabBar, saveVocabBar } from "@/db/repositories/vocabBars";
import { findWorksheet, insertWorksheet } from "@/db/repositories/worksheets";
import { findWorkspace, saveWorkspace } from "@/db/repositories/workspaces";
import type { Document } from "@/db/schema/documents";
import type { VoiceNote } from "@/db/schema/media";
import type { PlatformServices } from "@/platform/PlatformServices";
import { getItemDirectory } from "../data/storagePaths";
import { mapMediaIds } from "./mapMediaIds";

type StorageServices = Pick<PlatformServices, "database" | "fileStore" | "createId">;

interface CopyOptions {
	sourceProfileId: string;
	targetProfileId: string;
	title: string;
}

/** One copy in progress. It gives each source ID one new ID, so references between the copied rows stay consistent. */
class ItemCopy {
	private readonly newIds = new Map<string, string>();

	constructor(
		readonly services: StorageServices,
		readonly sourceId: string,
		readonly options: CopyOptions,
	) {}

	mapId(sourceId: string): string {
		const newId = this.newIds.get(sourceId) ?? this.services.createId();
		this.newIds.set(sourceId, newId);
		return newId;
	}

	getItemColumns(): { id: string; profileId: string; title: string; updatedAt: number } {
		return {
			id: this.mapId(this.sourceId),
			profileId: this.options.targetProfileId,
			title: this.options.title,
			updatedAt: Date.now(),
		};
	}

	loadSource<Row>(
		findRow: (database: StorageServices["database"], profileId: string, id: string) => Row | undefined,
	): Row {
		const row = findRow(this.services.database, this.options.sourceProfileId, this.sourceId);
		if (!row) throw new Error(`Profile ${this.options.sourceProfileId} has no item with id ${this.sourceId}`);
		return row;
	}

	/** Copies a file into the new item's directory and returns its path. */
	async copyFile(sourcePath: string): Promise<string> {
		const { fileStore } = this.services;
		const targetPath = `${getItemDirectory(this.options.targetProfileId, this.mapId(this.sourceId))}/${sourcePath.split("/").at(-1)}`;
		await fileStore.writeBytes(targetPath, await fileStore.readBytes(sourcePath));
		return targetPath;
	}
}

function copyVoiceNotes(copy: ItemCopy): Promise<VoiceNote[]> {
	return Promise.all(
		listVoiceNotes(copy.services.database, copy.sourceId).map(async (note) => ({
			...note,
			id: copy.mapId(note.id),
			ownerId: copy.mapId(note.ownerId),
			documentId: note.documentId && copy.mapId(note.documentId),
			workspaceId: note.workspaceId && copy.mapId(note.workspaceId),
			audioPath: await copy.copyFile(note.audioPath),
		})),
	);
}

/** One learner's documents share a Word worksheet. A PDF holds answers and an exam's paper is deleted with its script, so those are copied. */
async function copyAttachedWorksheet(
	{ services, options }: ItemCopy,
	{ worksheetId, examSessionId }: Document,
): Promise<string | null> {
	const worksheet = worksheetId && findWorksheet(services.database, options.sourceProfileId, worksheetId);
	if (!worksheet) return null;
	const isSameProfile = options.sourceProfileId === options.targetProfileId;
	if (isSameProfile && worksheet.format === "docx" && examSessionId === null) return worksheet.id;
	return copyItem(services, { type: "worksheet", id: worksheet.id }, { ...options, title: worksheet.title });
}

async function copyDocument(copy: ItemCopy): Promise<void> {
	const { database } = copy.services;
	const document = copy.loadSource(findDocument);
	const voiceNotes = await copyVoiceNotes(copy);
	const pictures = await Promise.all(
		listPictures(database, document.id).map(async (picture) => ({
			...picture,
			id: copy.mapId(picture.id),
			documentId: copy.mapId(document.id),
			imagePath: await copy.copyFile(picture.imagePath),
		})),
	);
	const worksheetId = await copyAttachedWorksheet(copy, document);
	const { format, vocabBarId, vocabTabId, wordCount, plainText } = document;
	database.transaction((transaction) => {
		insertDocument(transaction, {
			...copy.getItemColumns(),
			hasCustomTitle: true,
			createdAt: Date.now(),
			format,
			worksheetId,
			vocabBarId,
			vocabTabId,
			wordCount,
			plainText,
			body: mapMediaIds(document.body, (mediaId) => copy.mapId(mediaId)),
		});
		for (const voiceNote of voiceNotes) insertVoiceNote(transaction, voiceNote);
		for (const picture of pictures) insertPicture(transaction, picture);
	});
}

async function copyWorkspace(copy: ItemCopy): Promise<void> {
	const workspace = copy.loadSource(findWorkspace);
	const workspaceId = copy.mapId(workspace.id);
	const voiceNotes = await copyVoiceNotes(copy);
	const cells = await Promise.all(
		workspace.cells.map(async (cell) => ({
			...cell,
			id: copy.mapId(cell.id),
			workspaceId,
			voiceNoteId: cell.voiceNoteId && copy.mapId(cell.voiceNoteId),
			imagePath: cell.imagePath && (await copy.copyFile(cell.imagePath)),
		})),
	);
	const links = workspace.links.map((link) => ({
		id: copy.mapId(link.id),
		workspaceId,
		fromCellId: copy.mapId(link.fromCellId),
		toCellId: copy.mapId(link.toCellId),
	}));
	copy.services.database.transaction((transaction) => {
		saveWorkspace(transaction, { ...workspace, ...copy.getItemColumns(), cells, links });
		for (const voiceNote of voiceNotes) insertVoiceNote(transaction, voiceNote);
	});
}

function copyVocabBar(copy: ItemCopy): void {
	const bar = copy.loadSource(findVocabBar);
	const tabs = bar.tabs.map((tab) => ({ ...tab, id: copy.mapId(tab.id), barId: copy.mapId(bar.id) }));
	saveVocabBar(copy.services.database, { ...bar, ...copy.getItemColumns(), tabs });
}

async function copyWorksheet(copy: ItemCopy): Promise<void> {
	const worksheet = copy.loadSource(findWorksheet);
	insertWorksheet(copy.services.database, {
		...worksheet,
		...copy.getItemColumns(),
		filePath: await copy.copyFile(worksheet.filePath),
	});
}

const COPY_FUNCTIONS = {
	document: copyDocument,
	workspace: copyWorkspace,
	vocabBar: copyVocabBar,
	worksheet: copyWorksheet,
};

/** Copies an item with its own files, and returns the copy's ID. Events, exam sessions and save locations are not copied. */
export async function copyItem(
	services: StorageServices,
	item: ItemReference,
	options: CopyOptions,
): Promise<string> {
	const copy = new ItemCopy(services, item.id, options);
	await COPY_FUNCTIONS[item.type](copy);
	return copy.mapId(item.id);
}
