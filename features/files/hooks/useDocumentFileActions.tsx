import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Document } from "@/db/schema/documents";
import { usePlatform } from "@/platform/PlatformContext";
import type { Autosave } from "@/shared/autosave/Autosave";
import { applyStorageChange } from "@/shared/data/applyStorageChange";
import { requestConfirmation } from "@/ui/molecules/ConfirmationHost";
import { showToast } from "@/ui/molecules/ToastHost";
import type { FileAction } from "../components/FileActionTiles";
import { FileNameRow } from "../components/FileNameRow";
import { updateSavedCopy } from "../services/savedCopy";
import { useDocumentExport } from "./useDocumentExport";
import { useFormatSheet } from "./useFormatSheet";

interface OpenDocument {
	details: Pick<Document, "title">;
	rename(title: string): void;
	/** False until a new document has a row. */
	isStored: boolean;
	ensureStored(): void;
	autosave: Pick<Autosave<unknown>, "statusStore">;
	/** Saves locally. The result has every edit even when that fails, so the writing can still be exported. */
	getLatestDocument(): Promise<Document>;
}

export interface DocumentFileActions {
	runFileAction(action: FileAction): Promise<void>;
	/** Render it outside the menu, which closes first. */
	formatSheet: ReactElement;
}

export function useDocumentFileActions({
	details,
	rename,
	isStored,
	ensureStored,
	autosave,
	getLatestDocument,
}: OpenDocument): DocumentFileActions {
	const { t } = useTranslation("files");
	const services = usePlatform();
	const { exportDocument, repeatSaveAs } = useDocumentExport();
	const { openFormatSheet, formatSheet } = useFormatSheet(
		async (method, format) => {
			// An empty document needs a row to hold its sourceUri.
			if (method === "saveAs") await applyStorageChange(ensureStored);
			await exportDocument(await getLatestDocument(), method, format);
		},
		<FileNameRow title={details.title} onRename={rename} />,
	);

	async function saveDocument(): Promise<void> {
		const { id, profileId } = await getLatestDocument();
		if (autosave.statusStore.getState() === "failed")
			throw new Error(`Local save failed for documentId ${id}`);
		if (!isStored) return showToast({ message: t("save.empty") });
		const status = await updateSavedCopy(services, profileId, id);
		if (status !== "noAccess")
			return showToast({ message: t(`save.${status}`), tone: status === "retrying" ? "info" : "success" });
		const shouldChooseLocation = await requestConfirmation({
			title: t("save.local"),
			message: t("save.noAccess"),
			confirmLabel: t("save.chooseLocation"),
			cancelLabel: t("save.notNow"),
		});
		if (shouldChooseLocation) await repeatSaveAs(id);
	}

	async function runFileAction(action: FileAction): Promise<void> {
		if (action === "save") {
			await applyStorageChange(saveDocument);
		} else if (action === "print") {
			await exportDocument(await getLatestDocument(), "print", "pdf");
		} else {
			openFormatSheet(action);
		}
	}

	return { runFileAction, formatSheet };
}
