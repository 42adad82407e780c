import { findDocument, updateDocument } from "@/db/repositories/documents";
import type { PlatformServices } from "@/platform/PlatformServices";
import { createDocumentFile, type OutputServices } from "@/shared/files/createDocumentFile";

type SavedCopyServices = OutputServices & Pick<PlatformServices, "fileExporter">;

/**
 * - local: the document has no `sourceUri`.
 * - retrying: the write failed, and `isSourceWritePending` stays set.
 * - noAccess: only the save dialog can reach the location.
 */
type SavedCopyStatus = "local" | "written" | "retrying" | "noAccess";

let lastUpdate: Promise<unknown> = Promise.resolve();

async function writeSavedCopy(
	services: SavedCopyServices,
	profileId: string,
	documentId: string,
): Promise<SavedCopyStatus> {
	const { database, fileExporter } = services;
	const document = findDocument(database, profileId, documentId);
	if (!document?.sourceUri || !document.sourceFormat) return "local";
	const { sourceUri, sourceFormat: format } = document;
	// Set first, so that a write cut short by the app closing is also retried.
	updateDocument(database, documentId, { isSourceWritePending: true });
	try {
		const hasAccess = await fileExporter.hasAccess(sourceUri);
		if (hasAccess)
			await fileExporter.overwriteFile(sourceUri, await createDocumentFile(services, document, { format }));
		updateDocument(database, documentId, { isSourceWritePending: false });
		return hasAccess ? "written" : "noAccess";
	} catch (error) {
		console.warn(`Failed to write the saved copy of documentId ${documentId}`, error);
		return "retrying";
	}
}

/** Writes the stored document to its `sourceUri`. Calls run in order, so a slow retry never replaces a newer Save. */
export function updateSavedCopy(
	services: SavedCopyServices,
	profileId: string,
	documentId: string,
): Promise<SavedCopyStatus> {
	const update = lastUpdate.then(() => writeSavedCopy(services, profileId, documentId));
	lastUpdate = update.catch(() => undefined);
	return update;
}
