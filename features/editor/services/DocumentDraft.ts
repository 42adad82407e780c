import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { AppDatabase } from "@/db/database";
import {
	type DocumentDetails,
	findDocument,
	findDocumentDetails,
	insertDocument,
	updateDocument,
} from "@/db/repositories/documents";
import { listPictures, listVoiceNotes } from "@/db/repositories/media";
import { findVocabBar } from "@/db/repositories/vocabBars";
import { findWorksheet } from "@/db/repositories/worksheets";
import type { Document } from "@/db/schema/documents";
import type { RichTextNode } from "@/db/schema/richText";
import type { PlatformServices } from "@/platform/PlatformServices";
import { createBodyColumns, createPlainBody } from "@/shared/text/richText";
import { deriveTitle, hasContent } from "../model/documentContent";

/** Columns that do not derive from the body. */
export type DocumentColumns = Partial<Omit<DocumentDetails, "id" | "profileId">>;

interface DraftDependencies extends Pick<PlatformServices, "database" | "createId"> {
	profileId: string;
	/** The title while the document has no text and no custom title. */
	defaultTitle: string;
}

/** A bar or worksheet can be deleted while a document that refers to it has no row to cascade to. */
function dropDeletedReferences(database: AppDatabase, details: DocumentDetails): DocumentDetails {
	const { profileId, vocabBarId, worksheetId } = details;
	return {
		...details,
		vocabBarId: vocabBarId && findVocabBar(database, profileId, vocabBarId) ? vocabBarId : null,
		worksheetId: worksheetId && findWorksheet(database, profileId, worksheetId) ? worksheetId : null,
	};
}

/** An open document. A new one has no row until it has content, so a crash leaves no empty document. */
export class DocumentDraft {
	readonly detailsStore;
	readonly isStoredStore;
	private readonly isNew: boolean;
	private readonly deferredWrites: (() => void)[] = [];

	constructor(
		private readonly dependencies: DraftDependencies,
		details: DocumentDetails,
		/** The body as last saved. */
		public body: RichTextNode,
		isStored: boolean,
	) {
		this.detailsStore = createStore(() => details);
		this.isStoredStore = createStore<boolean>(() => isStored);
		this.isNew = !isStored;
	}

	/** Throws when the write fails. */
	saveBody(body: RichTextNode): void {
		this.body = body;
		if (this.isStoredStore.getState()) this.updateRow(this.createContentColumns());
		else if (hasContent(body)) this.ensureStored();
	}

	/** Leaves `updatedAt` unchanged. A document without a row keeps `columns` for its first save. */
	updateColumns(columns: DocumentColumns): void {
		if (this.isStoredStore.getState()) this.updateRow(columns);
		else this.detailsStore.setState(columns);
	}

	rename(title: string): void {
		this.ensureStored();
		this.updateRow({ title, hasCustomTitle: true, updatedAt: Date.now() });
	}

	/** Creates the row of a new document, so that other rows can refer to it. */
	ensureStored(): void {
		if (this.isStoredStore.getState()) return;
		const { database } = this.dependencies;
		const details = dropDeletedReferences(database, this.detailsStore.getState());
		insertDocument(database, { ...details, ...this.createContentColumns() });
		this.isStoredStore.setState(true);
		for (const write of this.deferredWrites.splice(0)) write();
	}

	/** Runs `write` now, or when the row is created. It never runs for a document that stays untouched. */
	writeWhenStored(write: () => void): void {
		if (this.isStoredStore.getState()) write();
		else this.deferredWrites.push(write);
	}

	/** Follows a write to the row. Subscribers are notified only of a real change. */
	refreshDetails(): void {
		const details = this.detailsStore.getState();
		const storedDetails = findDocumentDetails(this.dependencies.database, details.profileId, details.id);
		if (storedDetails && !shallow(storedDetails, details)) this.detailsStore.setState(storedDetails);
	}

	/** True for a new document that was stored, but ends with no content, media, custom title, worksheet or exam. */
	isAbandoned(): boolean {
		const { hasCustomTitle, worksheetId, examSessionId } = this.detailsStore.getState();
		const isInUse = hasContent(this.body) || hasCustomTitle || worksheetId !== null || examSessionId !== null;
		return this.isNew && this.isStoredStore.getState() && !isInUse && !this.ownsMedia();
	}

	/** Media that was cut from the body can still be pasted into another document. */
	private ownsMedia(): boolean {
		const { database } = this.dependencies;
		const { id } = this.detailsStore.getState();
		return listVoiceNotes(database, id).length > 0 || listPictures(database, id).length > 0;
	}

	private updateRow(changes: Partial<Document>): void {
		updateDocument(this.dependencies.database, this.detailsStore.getState().id, changes);
		this.refreshDetails();
	}

	private createContentColumns(): Pick<Document, "body" | "plainText" | "wordCount" | "title" | "updatedAt"> {
		const bodyColumns = createBodyColumns(this.body);
		const { title, hasCustomTitle } = this.detailsStore.getState();
		return {
			...bodyColumns,
			title: hasCustomTitle ? title : (deriveTitle(bodyColumns.plainText) ?? this.dependencies.defaultTitle),
			updatedAt: Date.now(),
		};
	}
}

export function createDraft(dependencies: DraftDependencies, columns: DocumentColumns): DocumentDraft {
	const details: DocumentDetails = {
		id: dependencies.createId(),
		profileId: dependencies.profileId,
		title: dependencies.defaultTitle,
		hasCustomTitle: false,
		format: "native",
		sourceUri: null,
		sourceFormat: null,
		isSourceWritePending: false,
		worksheetId: null,
		examSessionId: null,
		vocabBarId: null,
		vocabTabId: null,
		createdAt: Date.now(),
		...columns,
	};
	return new DocumentDraft(dependencies, details, createPlainBody(""), false);
}

/** Returns null when the profile has no document with `documentId`. */
export function openDraft(dependencies: DraftDependencies, documentId: string): DocumentDraft | null {
	const row = findDocument(dependencies.database, dependencies.profileId, documentId);
	if (!row) return null;
	const { body, plainText, wordCount, updatedAt, ...details } = row;
	return new DocumentDraft(dependencies, details, body, true);
}
