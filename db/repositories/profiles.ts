import { eq } from "drizzle-orm";
import type { AppDatabase } from "../database";
import { notifyDataChange } from "../dataChanges";
import { type Profile, profiles } from "../schema/profiles";

/** Returns profiles in creation order. */
export function listProfiles(database: AppDatabase): Profile[] {
	return database.select().from(profiles).orderBy(profiles.createdAt).all();
}

export function insertProfile(database: AppDatabase, profile: Profile): void {
	database.insert(profiles).values(profile).run();
	notifyDataChange("profiles");
}

export function renameProfile(database: AppDatabase, profileId: string, name: string): void {
	database.update(profiles).set({ name }).where(eq(profiles.id, profileId)).run();
	notifyDataChange("profiles");
}

/** Foreign keys cascade to every record of the profile. */
export function deleteProfileRows(database: AppDatabase, profileId: string): void {
	database.delete(profiles).where(eq(profiles.id, profileId)).run();
	notifyDataChange("profiles");
}
