import { deleteItemRows, type ItemReference } from "@/db/repositories/items";
import type { PlatformServices } from "@/platform/PlatformServices";
import { getItemDirectory } from "../data/storagePaths";

/** Deletes the rows before the files, so that no row ever points at a missing file. */
export async function deleteItem(
	{ database, fileStore }: Pick<PlatformServices, "database" | "fileStore">,
	profileId: string,
	item: ItemReference,
): Promise<void> {
	deleteItemRows(database, item);
	await fileStore.deleteDirectory(getItemDirectory(profileId, item.id));
}
