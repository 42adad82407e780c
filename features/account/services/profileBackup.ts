import { shallow } from "zustand/vanilla/shallow";
import { findQueueRow, markRowPending, markRowSynced, updateQueueRow } from "@/db/repositories/backupQueue";
import { listProfiles, renameProfile } from "@/db/repositories/profiles";
import { deleteUserWord, insertUserWord, listUserWords } from "@/db/repositories/userWords";
import { parseSettings, type Settings } from "@/shared/settings/settings";
import {
	FORMAT_VERSION,
	type ProfileManifest,
	parseBackupText,
	profileManifestSchema,
} from "../model/backupFormat";
import { PROFILE_KEY } from "../model/backupIds";
import { mergeProfiles } from "../model/mergeProfiles";
import { type BackupPass, downloadText } from "./BackupPass";

type ProfileDependencies = Pick<BackupPass, "database" | "profileId" | "settingsStore">;

/** These depend on one device's screen, voices and speech recogniser. */
const DEVICE_SETTINGS: string[] = [
	"predictorFrame",
	"notifiedFallbackAccents",
	"allowsOnlineDictation",
] satisfies (keyof Settings)[];

function omitDeviceSettings(settings: object): ProfileManifest["settings"] {
	return Object.fromEntries(Object.entries(settings).filter(([name]) => !DEVICE_SETTINGS.includes(name)));
}

export function exportProfile({ database, profileId, settingsStore }: ProfileDependencies): ProfileManifest {
	return {
		formatVersion: FORMAT_VERSION,
		name: listProfiles(database).find((profile) => profile.id === profileId)?.name ?? null,
		settings: omitDeviceSettings(settingsStore.getState()),
		words: listUserWords(database, profileId),
	};
}

function importProfile(
	{ database, profileId, settingsStore }: ProfileDependencies,
	profile: ProfileManifest,
): void {
	const words = new Set(profile.words);
	database.transaction((transaction) => {
		const storedWords = new Set(listUserWords(transaction, profileId));
		for (const word of storedWords) if (!words.has(word)) deleteUserWord(transaction, profileId, word);
		for (const word of words) if (!storedWords.has(word)) insertUserWord(transaction, profileId, word);
		if (profile.name !== null) renameProfile(transaction, profileId, profile.name);
	});
	settingsStore.setState((settings) =>
		parseSettings({ ...settings, ...omitDeviceSettings(profile.settings) }, null),
	);
}

/** Merges the server's name, settings and "My words" into the profile. Local differences stay pending. */
export async function mergeRemoteProfile(pass: BackupPass): Promise<void> {
	const { database, profileId } = pass;
	const remote = await downloadText(pass, PROFILE_KEY);
	if (!remote) return;
	const queueKey = { profileId, itemId: profileId };
	const baseText = findQueueRow(database, queueKey)?.syncedText;
	const mergedProfile = mergeProfiles({
		base: baseText ? parseBackupText(profileManifestSchema, baseText) : null,
		local: exportProfile(pass),
		remote: parseBackupText(profileManifestSchema, remote.text),
	});
	importProfile(pass, mergedProfile);
	database.transaction((transaction) => {
		markRowSynced(transaction, queueKey, remote.etag);
		updateQueueRow(transaction, queueKey, { syncedText: remote.text });
		if (JSON.stringify(exportProfile(pass)) !== remote.text) markRowPending(transaction, queueKey);
	});
}

/** Settings are not in SQLite, so no trigger sees them. Returns the unsubscribe function. */
export function trackSettingsChanges(
	{ database, profileId, settingsStore }: ProfileDependencies,
	onChange: () => void,
): () => void {
	return settingsStore.subscribe((settings, previousSettings) => {
		if (shallow(omitDeviceSettings(settings), omitDeviceSettings(previousSettings))) return;
		markRowPending(database, { profileId, itemId: profileId });
		onChange();
	});
}
