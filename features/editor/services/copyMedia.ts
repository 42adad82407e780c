import { findDocumentDetails } from "@/db/repositories/documents";
import { findPicture, findVoiceNote, insertPicture, insertVoiceNote } from "@/db/repositories/media";
import type { PlatformServices } from "@/platform/PlatformServices";
import { getItemDirectory } from "@/shared/data/storagePaths";

/**
 * Gives the stored document `documentId` its own copy of the picture or voice note `sourceId`. Returns the copy's
 * ID, or null when no document of `profileId` owns the source.
 */
export async function copyMedia(
	{ database, fileStore, createId }: Pick<PlatformServices, "database" | "fileStore" | "createId">,
	profileId: string,
	documentId: string,
	sourceId: string,
): Promise<string | null> {
	const picture = findPicture(database, sourceId);
	const voiceNote = findVoiceNote(database, sourceId);
	const sourceDocumentId = (picture ?? voiceNote)?.documentId;
	if (!sourceDocumentId || !findDocumentDetails(database, profileId, sourceDocumentId)) return null;

	const id = createId();
	async function copyFile(sourcePath: string): Promise<string> {
		const targetPath = `${getItemDirectory(profileId, documentId)}/${id}.${sourcePath.split(".").at(-1)}`;
		await fileStore.writeBytes(targetPath, await fileStore.readBytes(sourcePath));
		return targetPath;
	}

	if (picture) {
		insertPicture(database, { ...picture, id, documentId, imagePath: await copyFile(picture.imagePath) });
	} else if (voiceNote) {
		const audioPath = await copyFile(voiceNote.audioPath);
		insertVoiceNote(database, { ...voiceNote, id, documentId, ownerId: documentId, audioPath });
	}
	return id;
}
