import type { WorkspaceFile } from "@/api/contract/library";
import { saveWorkspace } from "@/db/repositories/workspaces";
import type { PlatformServices } from "@/platform/PlatformServices";

/** Stores `file` as an editable workspace and returns its ID. Cells get new IDs, so a file can be stored twice. */
export function storeLibraryWorkspace(
	{ database, createId }: Pick<PlatformServices, "database" | "createId">,
	profileId: string,
	file: WorkspaceFile,
): string {
	const workspaceId = createId();
	const cellIds = new Map<string, string>();
	function mapCellId(fileCellId: string): string {
		const cellId = cellIds.get(fileCellId) ?? createId();
		cellIds.set(fileCellId, cellId);
		return cellId;
	}

	saveWorkspace(database, {
		id: workspaceId,
		profileId,
		title: file.title,
		updatedAt: Date.now(),
		origin: "library",
		libraryItemId: file.id,
		libraryItemVersion: file.version,
		cells: file.cells.map((cell, order) => ({
			...cell,
			id: mapCellId(cell.id),
			workspaceId,
			kind: "text",
			imagePath: null,
			imageAspectRatio: null,
			voiceNoteId: null,
			order,
		})),
		links: file.links.map((link) => ({
			id: createId(),
			workspaceId,
			fromCellId: mapCellId(link.fromCellId),
			toCellId: mapCellId(link.toCellId),
		})),
	});
	return workspaceId;
}
