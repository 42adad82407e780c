import { findDocumentDetails } from "@/db/repositories/documents";
import { findPicture, findVoiceNote, insertPicture, insertVoiceNote } from "@/db/repositories/media";
import type { PlatformServices } from "@/platform/PlatformServices";
import { copyFileToDirectory } from "@/shared/data/copyFileToDirectory";
import { getItemDirectory } from "@/shared/data/storagePaths";

/**
 * Gives the stored document `documentId` its own copy of the picture or voice note `sourceId`. Returns the copy's
 * ID, or null when no document of `profileId` owns the source.
 */
export async function copyMedia(
	services: Pick<PlatformServices, "database" | "fileStore" | "createId">,
	profileId: string,
	documentId: string,
	sourceId: string,
): Promise<string | null> {
	const { database } = services;
	const picture = findPicture(database, sourceId);
	const voiceNote = findVoiceNote(database, sourceId);
	const sourceDocumentId = (picture ?? voiceNote)?.documentId;
	if (!sourceDocumentId || !findDocumentDetails(database, profileId, sourceDocumentId)) return null;

	const id = services.createId();
	const directory = getItemDirectory(profileId, documentId);
	if (picture) {
		const imagePath = await copyFileToDirectory(services, picture.imagePath, directory);
		insertPicture(database, { ...picture, id, documentId, imagePath });
	} else if (voiceNote) {
		const audioPath = await copyFileToDirectory(services, voiceNote.audioPath, directory);
		insertVoiceNote(database, { ...voiceNote, id, documentId, ownerId: documentId, audioPath });
	}
	return id;
}
