import { insertDocument } from "@/db/repositories/documents";
import { insertPicture, insertVoiceNote } from "@/db/repositories/media";
import type { Picture, VoiceNote } from "@/db/schema/media";
import type { RichTextNode } from "@/db/schema/richText";
import type { PlatformServices } from "@/platform/PlatformServices";
import { assignToDocument, copyRecording } from "@/shared/audio/recording";
import { copyFileToDirectory } from "@/shared/data/copyFileToDirectory";
import { getItemDirectory } from "@/shared/data/storagePaths";
import { createBodyColumns } from "@/shared/text/richText";
import { createDocumentBody, type DocumentPoint } from "../model/documentBody";
import type { MapCell } from "../model/mindMap";
import type { OutlineRow } from "../model/outline";

interface DocumentRequest {
	profileId: string;
	title: string;
	rows: readonly OutlineRow[];
	voiceNotes: readonly VoiceNote[];
}

/** The longer side of a picture on the page, in CSS pixels. */
const PICTURE_SIDE = 220;

function getPictureColumns(cell: MapCell, imagePath: string): Omit<Picture, "id" | "documentId"> {
	const aspectRatio = cell.imageAspectRatio ?? 1;
	return {
		imagePath,
		mimeType: imagePath.endsWith(".png") ? "image/png" : "image/jpeg",
		width: Math.ceil(PICTURE_SIDE * Math.min(1, aspectRatio)),
		height: Math.ceil(PICTURE_SIDE / Math.max(1, aspectRatio)),
		altText: cell.text ?? "",
	};
}

/** Creates a document with its own copies of the rows' audio and pictures, and returns its ID. */
export async function createDocumentFromOutline(
	services: Pick<PlatformServices, "database" | "fileStore" | "createId">,
	{ profileId, title, rows, voiceNotes }: DocumentRequest,
): Promise<string> {
	const documentId = services.createId();
	const directory = getItemDirectory(profileId, documentId);
	const copiedNotes: VoiceNote[] = [];
	const copiedPictures: Picture[] = [];

	async function copyMedia(cell: MapCell): Promise<RichTextNode | undefined> {
		const sourceNote = voiceNotes.find((note) => note.id === cell.voiceNoteId);
		if (sourceNote) {
			const note = assignToDocument(await copyRecording(services, sourceNote, directory), documentId);
			copiedNotes.push(note);
			return { type: "voiceNote", attrs: { voiceNoteId: note.id } };
		}
		if (!cell.imagePath) return undefined;
		const imagePath = await copyFileToDirectory(services, cell.imagePath, directory);
		const picture = { id: services.createId(), documentId, ...getPictureColumns(cell, imagePath) };
		copiedPictures.push(picture);
		return { type: "picture", attrs: { pictureId: picture.id } };
	}

	try {
		const points: DocumentPoint[] = [];
		for (const { cell, depth } of rows)
			points.push({ depth, text: cell.text ?? "", media: await copyMedia(cell) });
		const now = Date.now();
		services.database.transaction((transaction) => {
			insertDocument(transaction, {
				id: documentId,
				profileId,
				title,
				hasCustomTitle: true,
				createdAt: now,
				updatedAt: now,
				...createBodyColumns(createDocumentBody(points)),
			});
			for (const note of copiedNotes) insertVoiceNote(transaction, note);
			for (const picture of copiedPictures) insertPicture(transaction, picture);
		});
		return documentId;
	} catch (error) {
		await services.fileStore.deleteDirectory(directory);
		throw error;
	}
}
