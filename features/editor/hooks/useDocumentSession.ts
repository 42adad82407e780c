import { useCallback, useEffect, useMemo } from "react";
import { useStore } from "zustand";
import type { DocumentDetails } from "@/db/repositories/documents";
import type { Document } from "@/db/schema/documents";
import type { RichTextNode } from "@/db/schema/richText";
import { usePlatform } from "@/platform/PlatformContext";
import type { Autosave } from "@/shared/autosave/Autosave";
import { useAutosave } from "@/shared/autosave/useAutosave";
import { type RecordWritingEvent, useWritingEventRecorder } from "@/shared/events/useWritingEventRecorder";
import { deleteItem } from "@/shared/items/deleteItem";
import { createBodyColumns } from "@/shared/text/richText";
import type { DocumentColumns, DocumentDraft } from "../services/DocumentDraft";
import type { EditorController } from "../services/EditorController";
import { useEditor } from "./useEditor";
import { useMediaPaste } from "./useMediaPaste";
import { usePictureLoader } from "./usePictureLoader";

/** Every function keeps its identity between renders. */
interface DocumentActions {
	/** Leaves `updatedAt` unchanged. A new document keeps `columns` for its first save. */
	updateColumns(columns: DocumentColumns): void;
	rename(title: string): void;
	/** Creates a new document's row, so that other rows can refer to it. */
	ensureStored(): void;
	/** Logs the word at the caret and saves. The result has every edit, even when the save fails. */
	getLatestDocument(): Promise<Document>;
}

export interface DocumentSession extends DocumentActions {
	details: DocumentDetails;
	/** False until a new document has a row. */
	isStored: boolean;
	isReadOnly: boolean;
	editor: EditorController;
	autosave: Autosave<RichTextNode>;
	recordEvent: RecordWritingEvent;
}

/** Connects a document to an editor, its autosave and its writing events. */
export function useDocumentSession(draft: DocumentDraft, isReadOnly = false): DocumentSession {
	const services = usePlatform();
	const details = useStore(draft.detailsStore);
	const isStored = useStore(draft.isStoredStore);
	const { id, profileId } = details;
	const autosave = useAutosave<RichTextNode>((body) => draft.saveBody(body));
	const recordStoredEvent = useWritingEventRecorder(useCallback(() => id, [id]));
	const recordEvent = useCallback<RecordWritingEvent>(
		(type, count) => draft.writeWhenStored(() => recordStoredEvent(type, count)),
		[draft, recordStoredEvent],
	);

	const editor = useEditor({
		contentId: id,
		initialBody: draft.body,
		isReadOnly,
		// A document that starts from a bar or a worksheet shows that first, instead of the keyboard.
		autoFocus: !isStored && details.vocabBarId === null && details.worksheetId === null,
		recordEvent,
		onChange: (body) => {
			autosave.schedule(body);
			if (!isStored) autosave.flush();
		},
		onFlush: () => autosave.flush(),
	});
	usePictureLoader(editor.bridge, id);
	useMediaPaste(editor.bridge, draft);

	// Declared after useAutosave, so that it runs after the last save.
	useEffect(
		() => () => {
			if (draft.isAbandoned()) void deleteItem(services, profileId, { type: "document", id });
		},
		[draft, services, profileId, id],
	);

	const actions = useMemo<DocumentActions>(
		() => ({
			updateColumns: (columns) => draft.updateColumns(columns),
			rename: (title) => draft.rename(title),
			ensureStored: () => draft.ensureStored(),
			getLatestDocument: async () => {
				const body = await editor.flush();
				autosave.flush();
				return { ...draft.detailsStore.getState(), ...createBodyColumns(body), updatedAt: Date.now() };
			},
		}),
		[draft, editor, autosave],
	);
	return { ...actions, details, isStored, isReadOnly, editor, autosave, recordEvent };
}
