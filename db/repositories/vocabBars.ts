import { and, desc, eq } from "drizzle-orm";
import type { AppDatabase } from "../database";
import { notifyDataChange } from "../dataChanges";
import { insertRows } from "../insertRows";
import { type VocabBar, type VocabTab, vocabBars, vocabTabs } from "../schema/vocabBars";

export interface VocabBarWithTabs extends VocabBar {
	tabs: VocabTab[];
}

/** Returns bars newest first, without their tabs. */
export function listVocabBars(database: AppDatabase, profileId: string): VocabBar[] {
	return database
		.select()
		.from(vocabBars)
		.where(eq(vocabBars.profileId, profileId))
		.orderBy(desc(vocabBars.updatedAt))
		.all();
}

export function findVocabBar(
	database: AppDatabase,
	profileId: string,
	barId: string,
): VocabBarWithTabs | undefined {
	const bar = database
		.select()
		.from(vocabBars)
		.where(and(eq(vocabBars.profileId, profileId), eq(vocabBars.id, barId)))
		.get();
	if (!bar) return undefined;
	return {
		...bar,
		tabs: database.select().from(vocabTabs).where(eq(vocabTabs.barId, barId)).orderBy(vocabTabs.order).all(),
	};
}

/** Inserts or updates the bar and replaces its tabs, in one transaction. */
export function saveVocabBar(database: AppDatabase, { tabs, ...bar }: VocabBarWithTabs): void {
	database.transaction((transaction) => {
		transaction.insert(vocabBars).values(bar).onConflictDoUpdate({ target: vocabBars.id, set: bar }).run();
		transaction.delete(vocabTabs).where(eq(vocabTabs.barId, bar.id)).run();
		insertRows(transaction, vocabTabs, tabs);
	});
	notifyDataChange("vocabBars");
}
