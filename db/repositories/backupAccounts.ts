import { eq } from "drizzle-orm";
import { createBackupTriggers, enqueueExistingItems } from "../backupTriggers";
import type { AppDatabase } from "../database";
import { notifyDataChange } from "../dataChanges";
import { type BackupAccount, backupAccounts } from "../schema/backup";

export function findBackupAccount(database: AppDatabase, profileId: string): BackupAccount | undefined {
	return database.select().from(backupAccounts).where(eq(backupAccounts.profileId, profileId)).get();
}

/** Replaces the profile's account and queue. Backup starts switched off, with every item pending. */
export function replaceBackupAccount(database: AppDatabase, profileId: string, email: string): void {
	database.transaction((transaction) => {
		transaction.delete(backupAccounts).where(eq(backupAccounts.profileId, profileId)).run();
		transaction
			.insert(backupAccounts)
			.values({ profileId, email, sessionState: "active", needsComparison: true })
			.run();
		createBackupTriggers(transaction);
		enqueueExistingItems(transaction, profileId);
	});
	notifyDataChange("backup");
}

export function updateBackupAccount(
	database: AppDatabase,
	profileId: string,
	changes: Partial<Omit<BackupAccount, "profileId" | "email">>,
): void {
	database.update(backupAccounts).set(changes).where(eq(backupAccounts.profileId, profileId)).run();
	notifyDataChange("backup");
}

/** A foreign key cascades to the queue. */
export function deleteBackupAccount(database: AppDatabase, profileId: string): void {
	database.delete(backupAccounts).where(eq(backupAccounts.profileId, profileId)).run();
	notifyDataChange("backup");
}
