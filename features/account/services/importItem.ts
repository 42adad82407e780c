import type { AppDatabase } from "@/db/database";
import {
	type DocumentRows,
	isItemOfAnotherProfile,
	replaceDocument,
	replaceWorksheet,
	replaceWorkspaceVoiceNotes,
} from "@/db/repositories/backupContent";
import { findQueueRow } from "@/db/repositories/backupQueue";
import { findVocabBar, saveVocabBar } from "@/db/repositories/vocabBars";
import { findWorksheet } from "@/db/repositories/worksheets";
import { saveWorkspace } from "@/db/repositories/workspaces";
import type { VoiceNote } from "@/db/schema/media";
import { getItemDirectory } from "@/shared/data/storagePaths";
import { mapMediaIds } from "@/shared/items/mapMediaIds";
import { createBodyColumns } from "@/shared/text/richText";
import type {
	BackupItem,
	DocumentRecord,
	EventRecord,
	VocabBarRecord,
	VoiceNoteRecord,
	WorksheetRecord,
	WorkspaceRecord,
} from "../model/backupFormat";
import { getBackupId, getProfileScopedId } from "../model/backupIds";

/** Where one item's records are written. */
export interface ImportTarget {
	database: AppDatabase;
	profileId: string;
	itemId: string;
	/** Returns the local ID of a row that the item owns. */
	mapId(backupId: string): string;
	/** The events of the item's document. An item has at most one document. */
	events: EventRecord[];
}

/** Returns the ID that an item of the backup has, or would get, in a profile. No other learner's item has it. */
export function resolveItemId(database: AppDatabase, profileId: string, backupId: string): string {
	const scopedId = getProfileScopedId(backupId, profileId);
	if (findQueueRow(database, { profileId, itemId: scopedId })) return scopedId;
	return isItemOfAnotherProfile(database, profileId, backupId) ? scopedId : backupId;
}

export function getAttachmentPath(profileId: string, itemId: string, fileName: string): string {
	return `${getItemDirectory(profileId, itemId)}/${fileName}`;
}

function createVoiceNotes(
	{ profileId, itemId, mapId }: ImportTarget,
	records: VoiceNoteRecord[],
	owner: Pick<VoiceNote, "documentId" | "workspaceId">,
): VoiceNote[] {
	return records.map(({ fileName, ...note }) => ({
		...note,
		...owner,
		id: mapId(note.id),
		ownerId: mapId(note.ownerId),
		audioPath: getAttachmentPath(profileId, itemId, fileName),
	}));
}

/** A reference to a bar or worksheet that the profile does not have becomes null. */
function createDocumentRows(target: ImportTarget, documentId: string, record: DocumentRecord): DocumentRows {
	const { database, profileId, itemId, mapId } = target;
	const { body, voiceNotes, pictures, examSessions, ...columns } = record;
	const resolveId = (backupId: string): string => resolveItemId(database, profileId, backupId);
	const resolveWorksheetId = (backupId: string | null): string | null => {
		if (!backupId) return null;
		const isAnswerDocument = documentId !== itemId;
		return isAnswerDocument ? itemId : (findWorksheet(database, profileId, resolveId(backupId))?.id ?? null);
	};
	const bar = columns.vocabBarId
		? findVocabBar(database, profileId, resolveId(columns.vocabBarId))
		: undefined;
	const tab = bar?.tabs.find(({ id }) => getBackupId(id, profileId) === columns.vocabTabId);
	return {
		columns: {
			...columns,
			...createBodyColumns(mapMediaIds(body, mapId)),
			id: documentId,
			profileId,
			worksheetId: resolveWorksheetId(columns.worksheetId),
			examSessionId: columns.examSessionId && mapId(columns.examSessionId),
			vocabBarId: bar?.id ?? null,
			vocabTabId: tab?.id ?? null,
		},
		voiceNotes: createVoiceNotes(target, voiceNotes, { documentId, workspaceId: null }),
		pictures: pictures.map(({ fileName, ...picture }) => ({
			...picture,
			id: mapId(picture.id),
			documentId,
			imagePath: getAttachmentPath(profileId, itemId, fileName),
		})),
		examSessions: examSessions.map((session) => ({
			...session,
			id: mapId(session.id),
			profileId,
			documentId,
			worksheetId: resolveWorksheetId(session.worksheetId),
			allowedBarIds: session.allowedBarIds.map(resolveId),
		})),
		writingEvents: target.events.map((event) => ({ ...event, id: mapId(event.id), documentId })),
	};
}

function importWorksheet(
	target: ImportTarget,
	{ fileName, answerDocument, ...columns }: WorksheetRecord,
): void {
	const { database, profileId, itemId, mapId } = target;
	replaceWorksheet(
		database,
		{ ...columns, id: itemId, profileId, filePath: getAttachmentPath(profileId, itemId, fileName) },
		answerDocument && createDocumentRows(target, mapId(answerDocument.id), answerDocument),
	);
}

function importVocabBar({ database, profileId, itemId, mapId }: ImportTarget, record: VocabBarRecord): void {
	const tabs = record.tabs.map((tab) => ({ ...tab, id: mapId(tab.id), barId: itemId }));
	saveVocabBar(database, { ...record, id: itemId, profileId, tabs });
}

function importWorkspace(target: ImportTarget, { voiceNotes, ...record }: WorkspaceRecord): void {
	const { database, profileId, itemId: workspaceId, mapId } = target;
	const cells = record.cells.map(({ fileName, ...cell }) => ({
		...cell,
		id: mapId(cell.id),
		workspaceId,
		voiceNoteId: cell.voiceNoteId && mapId(cell.voiceNoteId),
		imagePath: fileName && getAttachmentPath(profileId, workspaceId, fileName),
	}));
	const links = record.links.map((link) => ({
		id: mapId(link.id),
		workspaceId,
		fromCellId: mapId(link.fromCellId),
		toCellId: mapId(link.toCellId),
	}));
	const notes = createVoiceNotes(target, voiceNotes, { documentId: null, workspaceId });
	saveWorkspace(database, { ...record, id: workspaceId, profileId, cells, links });
	replaceWorkspaceVoiceNotes(database, workspaceId, notes);
}

/** Creates or replaces the item's rows. `target.database` is a transaction. */
export function importItem(target: ImportTarget, { kind, record }: BackupItem): void {
	if (kind === "worksheet") importWorksheet(target, record);
	else if (kind === "vocabBar") importVocabBar(target, record);
	else if (kind === "workspace") importWorkspace(target, record);
	else replaceDocument(target.database, createDocumentRows(target, target.itemId, record));
}
