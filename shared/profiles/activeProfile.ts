import { insertProfile, listProfiles } from "@/db/repositories/profiles";
import type { PlatformServices } from "@/platform/PlatformServices";
import { TILE_COLOURS } from "@/ui/tokens/colours";

export const ACTIVE_PROFILE_KEY = "activeProfileId";

/** Creates the unnamed default profile on first launch. */
export function ensureDefaultProfile({
	database,
	createId,
}: Pick<PlatformServices, "database" | "createId">): void {
	if (listProfiles(database).length > 0) return;
	insertProfile(database, { id: createId(), name: null, colour: TILE_COLOURS.blue, createdAt: Date.now() });
}
