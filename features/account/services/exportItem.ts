import { findAnswerDocumentId } from "@/db/repositories/answers";
import {
	type EventChunk,
	listChunkEvents,
	listEndedExamSessions,
	listEventChunks,
} from "@/db/repositories/backupContent";
import { findDocument } from "@/db/repositories/documents";
import type { ItemType } from "@/db/repositories/items";
import { listPictures, listVoiceNotes } from "@/db/repositories/media";
import { findVocabBar } from "@/db/repositories/vocabBars";
import { findWorksheet } from "@/db/repositories/worksheets";
import { findWorkspace } from "@/db/repositories/workspaces";
import { mapMediaIds } from "@/shared/items/mapMediaIds";
import {
	type Attachment,
	type BackupItem,
	type DocumentRecord,
	EVENTS_PER_CHUNK,
	FORMAT_VERSION,
	type ItemManifest,
	type VocabBarRecord,
	type VoiceNoteRecord,
	type WorksheetRecord,
	type WorkspaceRecord,
} from "../model/backupFormat";
import { getBackupId } from "../model/backupIds";
import type { BackupPass } from "./BackupPass";

export interface LocalAttachment extends Attachment {
	/** Resolves to null for a file that the device no longer has. */
	readBytes(): Promise<Uint8Array | null>;
}

export interface ExportedItem {
	manifest: ItemManifest;
	attachments: LocalAttachment[];
}

type ExportDependencies = Pick<BackupPass, "database" | "fileStore" | "profileId">;
type FindRow<Row> = (database: BackupPass["database"], profileId: string, id: string) => Row | undefined;

/** Converts one item's rows to records, and collects the attachments that they name. */
class ItemExport {
	readonly attachments: LocalAttachment[] = [];

	constructor(private readonly dependencies: ExportDependencies) {}

	exportRecord(kind: ItemType, itemId: string): BackupItem {
		switch (kind) {
			case "document":
				return { kind, record: this.exportDocument(itemId) };
			case "worksheet":
				return { kind, record: this.exportWorksheet(itemId) };
			case "vocabBar":
				return { kind, record: this.exportVocabBar(itemId) };
			case "workspace":
				return { kind, record: this.exportWorkspace(itemId) };
		}
	}

	private readonly mapId = (localId: string): string => getBackupId(localId, this.dependencies.profileId);

	private loadRow<Row>(findRow: FindRow<Row>, id: string): Row {
		const { database, profileId } = this.dependencies;
		const row = findRow(database, profileId, id);
		if (!row) throw new Error(`Profile ${profileId} has no item with id ${id}`);
		return row;
	}

	/** Returns the file's name. */
	private attachFile(kind: Attachment["kind"], path: string): string {
		const { fileStore } = this.dependencies;
		const name = path.slice(path.lastIndexOf("/") + 1);
		this.attachments.push({
			kind,
			name,
			readBytes: async () => ((await fileStore.hasFile(path)) ? fileStore.readBytes(path) : null),
		});
		return name;
	}

	/** Events are only ever appended, so the ID of a chunk's last event identifies its content. */
	private attachEvents(documentId: string): void {
		for (const chunk of listEventChunks(this.dependencies.database, documentId, EVENTS_PER_CHUNK)) {
			this.attachments.push({
				kind: "writingEvents",
				name: this.mapId(chunk.lastEventId),
				readBytes: async () => this.encodeEvents(documentId, chunk),
			});
		}
	}

	private encodeEvents(documentId: string, chunk: EventChunk): Uint8Array {
		const rows = listChunkEvents(this.dependencies.database, documentId, chunk);
		const events = rows.map(({ id, type, at }) => ({ id: this.mapId(id), type, at }));
		return new TextEncoder().encode(JSON.stringify({ formatVersion: FORMAT_VERSION, events }));
	}

	private exportVoiceNotes(ownerItemId: string): VoiceNoteRecord[] {
		const notes = listVoiceNotes(this.dependencies.database, ownerItemId);
		return notes.map(({ documentId, workspaceId, audioPath, ...note }) => ({
			...note,
			id: this.mapId(note.id),
			ownerId: this.mapId(note.ownerId),
			fileName: this.attachFile("voiceNote", audioPath),
		}));
	}

	private exportDocument(localId: string): DocumentRecord {
		const { database } = this.dependencies;
		const { id, profileId, sourceUri, sourceFormat, isSourceWritePending, plainText, wordCount, ...columns } =
			this.loadRow(findDocument, localId);
		const examSessions = listEndedExamSessions(database, id);
		const endedSession = examSessions.find((session) => session.id === columns.examSessionId);
		this.attachEvents(id);
		return {
			...columns,
			worksheetId: columns.worksheetId && this.mapId(columns.worksheetId),
			examSessionId: endedSession ? this.mapId(endedSession.id) : null,
			vocabBarId: columns.vocabBarId && this.mapId(columns.vocabBarId),
			vocabTabId: columns.vocabBarId && columns.vocabTabId && this.mapId(columns.vocabTabId),
			body: mapMediaIds(columns.body, this.mapId),
			voiceNotes: this.exportVoiceNotes(id),
			pictures: listPictures(database, id).map(({ documentId, imagePath, ...picture }) => ({
				...picture,
				id: this.mapId(picture.id),
				fileName: this.attachFile("picture", imagePath),
			})),
			examSessions: examSessions.map(({ profileId, documentId, ...session }) => ({
				...session,
				id: this.mapId(session.id),
				worksheetId: session.worksheetId && this.mapId(session.worksheetId),
				allowedBarIds: session.allowedBarIds.map(this.mapId),
				state: "ended",
			})),
		};
	}

	private exportWorksheet(localId: string): WorksheetRecord {
		const { id, profileId, filePath, ...columns } = this.loadRow(findWorksheet, localId);
		const answerDocumentId = findAnswerDocumentId(this.dependencies.database, id);
		return {
			...columns,
			fileName: this.attachFile("worksheetFile", filePath),
			answerDocument: answerDocumentId
				? { id: this.mapId(answerDocumentId), ...this.exportDocument(answerDocumentId) }
				: null,
		};
	}

	private exportVocabBar(localId: string): VocabBarRecord {
		const { id, profileId, tabs, ...columns } = this.loadRow(findVocabBar, localId);
		return { ...columns, tabs: tabs.map(({ barId, ...tab }) => ({ ...tab, id: this.mapId(tab.id) })) };
	}

	private exportWorkspace(localId: string): WorkspaceRecord {
		const { id, profileId, cells, links, ...columns } = this.loadRow(findWorkspace, localId);
		return {
			...columns,
			cells: cells.map(({ workspaceId, imagePath, ...cell }) => ({
				...cell,
				id: this.mapId(cell.id),
				voiceNoteId: cell.voiceNoteId && this.mapId(cell.voiceNoteId),
				fileName: imagePath && this.attachFile("picture", imagePath),
			})),
			links: links.map((link) => ({
				id: this.mapId(link.id),
				fromCellId: this.mapId(link.fromCellId),
				toCellId: this.mapId(link.toCellId),
			})),
			voiceNotes: this.exportVoiceNotes(id),
		};
	}
}

/** Reads the rows synchronously, so the manifest is consistent. Attachments are read only on demand. */
export function exportItem(dependencies: ExportDependencies, kind: ItemType, itemId: string): ExportedItem {
	const itemExport = new ItemExport(dependencies);
	const item = itemExport.exportRecord(kind, itemId);
	const { attachments } = itemExport;
	const references = attachments.map(({ readBytes, ...reference }) => reference);
	return { manifest: { formatVersion: FORMAT_VERSION, item, attachments: references }, attachments };
}
