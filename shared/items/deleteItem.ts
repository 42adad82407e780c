import { findExamSession } from "@/db/repositories/examSessions";
import { deleteItemRows, type ItemReference } from "@/db/repositories/items";
import type { PlatformServices } from "@/platform/PlatformServices";
import { getItemDirectory } from "../data/storagePaths";

/** Deletes the rows before the files, so that no row ever points at a missing file. An exam script's paper is deleted with it. */
export async function deleteItem(
	{ database, fileStore }: Pick<PlatformServices, "database" | "fileStore">,
	profileId: string,
	item: ItemReference,
): Promise<void> {
	const examPaperId = findExamSession(database, profileId, item.id)?.worksheetId;
	deleteItemRows(database, item);
	await fileStore.deleteDirectory(getItemDirectory(profileId, item.id));
	if (examPaperId)
		await deleteItem({ database, fileStore }, profileId, { type: "worksheet", id: examPaperId });
}
