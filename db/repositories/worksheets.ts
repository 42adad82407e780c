import { and, eq } from "drizzle-orm";
import type { AppDatabase } from "../database";
import { notifyDataChange } from "../dataChanges";
import { type Worksheet, worksheets } from "../schema/worksheets";

export function findWorksheet(
	database: AppDatabase,
	profileId: string,
	worksheetId: string,
): Worksheet | undefined {
	return database
		.select()
		.from(worksheets)
		.where(and(eq(worksheets.profileId, profileId), eq(worksheets.id, worksheetId)))
		.get();
}

export function insertWorksheet(database: AppDatabase, worksheet: typeof worksheets.$inferInsert): void {
	database.insert(worksheets).values(worksheet).run();
	notifyDataChange("worksheets");
}

/** Throws when no row has `worksheetId`, so that a save is never reported without being written. */
export function updateWorksheet(
	database: AppDatabase,
	worksheetId: string,
	changes: Partial<Omit<Worksheet, "id" | "profileId">>,
): void {
	const updatedRows = database
		.update(worksheets)
		.set(changes)
		.where(eq(worksheets.id, worksheetId))
		.returning({ id: worksheets.id })
		.all();
	if (updatedRows.length === 0) throw new Error(`No worksheet has worksheetId ${worksheetId}`);
	notifyDataChange("worksheets");
}
