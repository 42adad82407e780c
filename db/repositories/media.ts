import { eq, or } from "drizzle-orm";
import type { AppDatabase } from "../database";
import { notifyDataChange } from "../dataChanges";
import { type Picture, pictures, type VoiceNote, voiceNotes } from "../schema/media";

/** `itemId` is a document ID or a workspace ID. */
export function listVoiceNotes(database: AppDatabase, itemId: string): VoiceNote[] {
	return database
		.select()
		.from(voiceNotes)
		.where(or(eq(voiceNotes.documentId, itemId), eq(voiceNotes.workspaceId, itemId)))
		.orderBy(voiceNotes.id)
		.all();
}

export function findVoiceNote(database: AppDatabase, voiceNoteId: string): VoiceNote | undefined {
	return database.select().from(voiceNotes).where(eq(voiceNotes.id, voiceNoteId)).get();
}

export function insertVoiceNote(database: AppDatabase, voiceNote: VoiceNote): void {
	database.insert(voiceNotes).values(voiceNote).run();
	notifyDataChange("media");
}

export function deleteVoiceNote(database: AppDatabase, voiceNoteId: string): void {
	database.delete(voiceNotes).where(eq(voiceNotes.id, voiceNoteId)).run();
	notifyDataChange("media");
}

export function listPictures(database: AppDatabase, documentId: string): Picture[] {
	return database
		.select()
		.from(pictures)
		.where(eq(pictures.documentId, documentId))
		.orderBy(pictures.id)
		.all();
}

export function findPicture(database: AppDatabase, pictureId: string): Picture | undefined {
	return database.select().from(pictures).where(eq(pictures.id, pictureId)).get();
}

export function insertPicture(database: AppDatabase, picture: Picture): void {
	database.insert(pictures).values(picture).run();
	notifyDataChange("media");
}
