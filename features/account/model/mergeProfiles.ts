import type { ProfileManifest } from "./backupFormat";

interface ProfileVersions {
	/** The version that both descend from. Null when this device has never exchanged the profile. */
	base: ProfileManifest | null;
	local: ProfileManifest;
	remote: ProfileManifest;
}

/** A three-way merge. Without a base, the backup's settings win, so a new device's defaults replace nothing. */
export function mergeProfiles({ base, local, remote }: ProfileVersions): ProfileManifest {
	const changedSettings = Object.entries(local.settings).filter(
		([name, value]) => base !== null && JSON.stringify(value) !== JSON.stringify(base.settings[name]),
	);
	const baseWords = new Set(base?.words);
	const localWords = new Set(local.words);
	const keptWords = remote.words.filter((word) => localWords.has(word) || !baseWords.has(word));
	const addedWords = local.words.filter((word) => !baseWords.has(word));
	return {
		...remote,
		name: local.name === (base?.name ?? null) ? remote.name : local.name,
		settings: { ...remote.settings, ...Object.fromEntries(changedSettings) },
		words: [...new Set([...keptWords, ...addedWords])],
	};
}
