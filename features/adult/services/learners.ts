import { deleteProfileRows, insertProfile, listProfiles } from "@/db/repositories/profiles";
import type { PlatformServices } from "@/platform/PlatformServices";
import { getProfileDirectory } from "@/shared/data/storagePaths";
import { getSessionTokenKey } from "@/shared/profiles/getSessionTokenKey";
import { getSettingsKey } from "@/shared/settings/settingsStore";
import { TILE_COLOURS } from "@/ui/tokens/colours";

type LearnerStores = Pick<PlatformServices, "database" | "fileStore" | "keyValueStore" | "secureStore">;

/** Creates a profile in the least used colour, and returns its ID. */
export function createLearner(
	{ database, createId }: Pick<PlatformServices, "database" | "createId">,
	name: string,
): string {
	const profiles = listProfiles(database);
	const countUses = (colour: string): number =>
		profiles.filter((profile) => profile.colour === colour).length;
	const colour = Object.values(TILE_COLOURS).reduce((leastUsed, candidate) =>
		countUses(candidate) < countUses(leastUsed) ? candidate : leastUsed,
	);
	const id = createId();
	insertProfile(database, { id, name, colour, createdAt: Date.now() });
	return id;
}

/** Removes everything that the device holds for a learner. Their backup is left alone. */
export async function deleteLearner(
	{ database, fileStore, keyValueStore, secureStore }: LearnerStores,
	profileId: string,
): Promise<void> {
	deleteProfileRows(database, profileId);
	keyValueStore.remove(getSettingsKey(profileId));
	await secureStore.deleteSecret(getSessionTokenKey(profileId));
	await fileStore.deleteDirectory(getProfileDirectory(profileId));
}
