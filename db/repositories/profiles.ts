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
