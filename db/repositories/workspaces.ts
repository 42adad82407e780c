import { and, desc, eq } from "drizzle-orm";
import type { AppDatabase } from "../database";
import { notifyDataChange } from "../dataChanges";
import { insertRows } from "../insertRows";
import { type Cell, cells, type Link, links, type Workspace, workspaces } from "../schema/workspaces";

export interface WorkspaceWithCells extends Workspace {
	cells: Cell[];
	links: Link[];
}

/** Returns workspaces newest first, without their cells and links. */
export function listWorkspaces(database: AppDatabase, profileId: string): Workspace[] {
	return database
		.select()
		.from(workspaces)
		.where(eq(workspaces.profileId, profileId))
		.orderBy(desc(workspaces.updatedAt))
		.all();
}

export function findWorkspace(
	database: AppDatabase,
	profileId: string,
	workspaceId: string,
): WorkspaceWithCells | undefined {
	const workspace = database
		.select()
		.from(workspaces)
		.where(and(eq(workspaces.profileId, profileId), eq(workspaces.id, workspaceId)))
		.get();
	if (!workspace) return undefined;
	return {
		...workspace,
		cells: database.select().from(cells).where(eq(cells.workspaceId, workspaceId)).orderBy(cells.order).all(),
		links: database.select().from(links).where(eq(links.workspaceId, workspaceId)).all(),
	};
}

/** Inserts or updates the workspace and replaces its cells and links, in one transaction. */
export function saveWorkspace(
	database: AppDatabase,
	{ cells: cellRows, links: linkRows, ...workspace }: WorkspaceWithCells,
): void {
	database.transaction((transaction) => {
		transaction
			.insert(workspaces)
			.values(workspace)
			.onConflictDoUpdate({ target: workspaces.id, set: workspace })
			.run();
		transaction.delete(links).where(eq(links.workspaceId, workspace.id)).run();
		transaction.delete(cells).where(eq(cells.workspaceId, workspace.id)).run();
		insertRows(transaction, cells, cellRows);
		insertRows(transaction, links, linkRows);
	});
	notifyDataChange("workspaces");
}
