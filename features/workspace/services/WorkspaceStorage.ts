import { deleteItemRows } from "@/db/repositories/items";
import { deleteVoiceNote, insertVoiceNote, listVoiceNotes } from "@/db/repositories/media";
import { findWorkspace, saveWorkspace, type WorkspaceWithCells } from "@/db/repositories/workspaces";
import type { EncodedImage } from "@/platform/ImagePicker";
import type { PlatformServices } from "@/platform/PlatformServices";
import { copyRecording, type OwnerlessVoiceNote, type Recording } from "@/shared/audio/recording";
import { getItemDirectory } from "@/shared/data/storagePaths";
import { deriveTitle } from "../model/title";
import type { WorkspaceContent } from "./WorkspaceEditor";

type StorageServices = Pick<PlatformServices, "database" | "fileStore" | "createId">;

interface StorageOptions {
	profileId: string;
	/** Undefined starts a new workspace, as does an ID that the profile does not have. */
	workspaceId: string | undefined;
	/** The title of a workspace that has no text. */
	defaultTitle: string;
}

/** The rows and files of one open workspace. */
export class WorkspaceStorage {
	readonly workspaceId: string;
	private readonly storedWorkspace: WorkspaceWithCells | undefined;
	private readonly directory: string;
	/** Every picture file that the workspace has had since it was opened. */
	private readonly imagePaths: string[];

	constructor(
		private readonly services: StorageServices,
		private readonly options: StorageOptions,
	) {
		const { profileId, workspaceId } = options;
		this.storedWorkspace = workspaceId ? findWorkspace(services.database, profileId, workspaceId) : undefined;
		this.workspaceId = this.storedWorkspace?.id ?? services.createId();
		this.directory = getItemDirectory(profileId, this.workspaceId);
		this.imagePaths = this.storedWorkspace?.cells.flatMap((cell) => cell.imagePath ?? []) ?? [];
	}

	loadContent(): WorkspaceContent {
		if (!this.storedWorkspace) return { customTitle: null, map: { cells: [], links: [] }, voiceNotes: [] };
		const { title, origin, cells, links } = this.storedWorkspace;
		const isTitleDerived = origin === "user" && title === (deriveTitle(cells) ?? this.options.defaultTitle);
		return {
			customTitle: isTitleDerived ? null : title,
			map: { cells, links },
			voiceNotes: listVoiceNotes(this.services.database, this.workspaceId),
		};
	}

	getTitle({ customTitle, map }: WorkspaceContent): string {
		return customTitle ?? deriveTitle(map.cells) ?? this.options.defaultTitle;
	}

	/** A new workspace has rows only while it has a cell or a title. */
	saveContent(content: WorkspaceContent): void {
		const { workspaceId, storedWorkspace } = this;
		const { map, customTitle, voiceNotes } = content;
		if (!storedWorkspace && map.cells.length === 0 && customTitle === null) {
			deleteItemRows(this.services.database, { type: "workspace", id: workspaceId });
			return;
		}
		this.services.database.transaction((transaction) => {
			saveWorkspace(transaction, {
				id: workspaceId,
				profileId: this.options.profileId,
				origin: "user",
				libraryItemId: null,
				libraryItemVersion: null,
				...storedWorkspace,
				title: this.getTitle(content),
				updatedAt: Date.now(),
				cells: map.cells.map((cell) => ({ ...cell, workspaceId })),
				links: map.links.map((link) => ({ ...link, workspaceId })),
			});
			const storedNoteIds = new Set(listVoiceNotes(transaction, workspaceId).map((note) => note.id));
			for (const note of voiceNotes) if (!storedNoteIds.has(note.id)) insertVoiceNote(transaction, note);
		});
	}

	/** Returns the path of the new file. */
	async storeImage({ bytes, format }: EncodedImage): Promise<string> {
		const imagePath = `${this.directory}/${this.services.createId()}.${format}`;
		await this.services.fileStore.writeBytes(imagePath, bytes);
		this.imagePaths.push(imagePath);
		return imagePath;
	}

	storeRecording(recording: Recording): Promise<OwnerlessVoiceNote> {
		return copyRecording(this.services, recording, this.directory);
	}

	/** Deletes the audio and pictures that no saved cell uses. Call it when the undo history is discarded. */
	async deleteUnusedMedia(): Promise<void> {
		const { database, fileStore } = this.services;
		const workspace = findWorkspace(database, this.options.profileId, this.workspaceId);
		if (!workspace) return fileStore.deleteDirectory(this.directory);
		const references = new Set(workspace.cells.flatMap((cell) => [cell.voiceNoteId, cell.imagePath]));
		const unusedNotes = listVoiceNotes(database, this.workspaceId).filter((note) => !references.has(note.id));
		for (const note of unusedNotes) deleteVoiceNote(database, note.id);
		const unusedPaths = [
			...unusedNotes.map((note) => note.audioPath),
			...this.imagePaths.filter((path) => !references.has(path)),
		];
		await Promise.all(unusedPaths.map((path) => fileStore.deleteFile(path)));
	}
}
