import { useTranslation } from "react-i18next";
import { findDocument, updateDocument } from "@/db/repositories/documents";
import { usePlatform } from "@/platform/PlatformContext";
import { applyStorageChange } from "@/shared/data/applyStorageChange";
import { createDocumentFile } from "@/shared/files/createDocumentFile";
import type { FileFormat } from "@/shared/files/fileFormats";
import { type DeliveryMethod, useFileDelivery } from "@/shared/files/useFileDelivery";
import { useProfileId } from "@/shared/profiles/ProfileProvider";
import { requestConfirmation } from "@/ui/molecules/ConfirmationHost";
import { showToast } from "@/ui/molecules/ToastHost";
import { updateSavedCopy } from "../services/savedCopy";

/** Both functions work on the stored document, and report their own result. */
interface DocumentExport {
	/** `format` defaults to the one that Save As last wrote. */
	exportDocument(documentId: string, method: DeliveryMethod, format?: FileFormat): Promise<void>;
	/** Finishes a Save by updating the file that Save As last wrote, if any. */
	completeSave(documentId: string): Promise<void>;
}

export function useDocumentExport(): DocumentExport {
	const { t } = useTranslation("files");
	const services = usePlatform();
	const profileId = useProfileId();
	const deliverFile = useFileDelivery();

	async function exportDocument(
		documentId: string,
		method: DeliveryMethod,
		chosenFormat?: FileFormat,
	): Promise<void> {
		const document = findDocument(services.database, profileId, documentId);
		if (!document) return showToast({ message: t("save.empty") });
		const format = chosenFormat ?? document.sourceFormat ?? "docx";
		const sourceUri = await deliverFile(method, {
			title: document.title,
			format,
			createBytes: (task) => createDocumentFile(services, document, { format, task }),
		});
		if (!sourceUri) return;
		await applyStorageChange(() =>
			updateDocument(services.database, documentId, {
				sourceUri,
				sourceFormat: format,
				isSourceWritePending: false,
			}),
		);
	}

	async function completeSave(documentId: string): Promise<void> {
		// A new document has no row until it has content.
		if (!findDocument(services.database, profileId, documentId))
			return showToast({ message: t("save.empty") });
		const status = await updateSavedCopy(services, profileId, documentId);
		if (status !== "noAccess")
			return showToast({ message: t(`save.${status}`), tone: status === "retrying" ? "info" : "success" });
		const shouldChooseLocation = await requestConfirmation({
			title: t("save.local"),
			message: t("save.noAccess"),
			confirmLabel: t("save.chooseLocation"),
			cancelLabel: t("save.notNow"),
		});
		if (shouldChooseLocation) await exportDocument(documentId, "saveAs");
	}

	return { exportDocument, completeSave };
}
