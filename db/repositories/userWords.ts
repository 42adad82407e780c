import { and, eq, sql } from "drizzle-orm";
import type { AppDatabase } from "../database";
import { notifyDataChange } from "../dataChanges";
import { userWords } from "../schema/userWords";

/** Returns the words in case-insensitive alphabetical order. */
export function listUserWords(database: AppDatabase, profileId: string): string[] {
	return database
		.select()
		.from(userWords)
		.where(eq(userWords.profileId, profileId))
		.orderBy(sql`${userWords.word} COLLATE NOCASE`)
		.all()
		.map((row) => row.word);
}

export function insertUserWord(database: AppDatabase, profileId: string, word: string): void {
	database.insert(userWords).values({ profileId, word }).onConflictDoNothing().run();
	notifyDataChange("userWords");
}

export function deleteUserWord(database: AppDatabase, profileId: string, word: string): void {
	database
		.delete(userWords)
		.where(and(eq(userWords.profileId, profileId), eq(userWords.word, word)))
		.run();
	notifyDataChange("userWords");
}
