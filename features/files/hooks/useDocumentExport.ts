import { findDocument, updateDocument } from "@/db/repositories/documents";
import type { Document } from "@/db/schema/documents";
import { usePlatform } from "@/platform/PlatformContext";
import { applyStorageChange } from "@/shared/data/applyStorageChange";
import { createDocumentFile } from "@/shared/files/createDocumentFile";
import type { FileFormat } from "@/shared/files/fileFormats";
import { type DeliveryMethod, useFileDelivery } from "@/shared/files/useFileDelivery";
import { useProfileId } from "@/shared/profiles/ProfileProvider";

interface DocumentExport {
	/** A completed "saveAs" becomes the document's `sourceUri`. */
	exportDocument(document: Document, method: DeliveryMethod, format: FileFormat): Promise<void>;
	/** Opens the save dialog for the stored document, in the format that Save As last wrote. */
	repeatSaveAs(documentId: string): Promise<void>;
}

export function useDocumentExport(): DocumentExport {
	const services = usePlatform();
	const profileId = useProfileId();
	const deliverFile = useFileDelivery();

	async function exportDocument(
		document: Document,
		method: DeliveryMethod,
		format: FileFormat,
	): Promise<void> {
		const sourceUri = await deliverFile(method, {
			title: document.title,
			format,
			createBytes: (task) => createDocumentFile(services, document, { format, task }),
		});
		if (!sourceUri) return;
		const changes = { sourceUri, sourceFormat: format, isSourceWritePending: false };
		await applyStorageChange(() => updateDocument(services.database, document.id, changes));
	}

	async function repeatSaveAs(documentId: string): Promise<void> {
		const document = findDocument(services.database, profileId, documentId);
		if (document?.sourceFormat) await exportDocument(document, "saveAs", document.sourceFormat);
	}

	return { exportDocument, repeatSaveAs };
}
