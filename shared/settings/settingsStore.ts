import { createStore, type StoreApi } from "zustand/vanilla";
import type { PlatformServices } from "@/platform/PlatformServices";
import { parseSettings, type Settings } from "./settings";

export type SettingsStore = StoreApi<Settings>;

export function getSettingsKey(profileId: string): string {
	return `settings.${profileId}`;
}

/** Loads one profile's settings, and persists every later `setState`. */
export function createSettingsStore(
	{ keyValueStore, regionCode }: Pick<PlatformServices, "keyValueStore" | "regionCode">,
	profileId: string,
	fontScale?: number,
): SettingsStore {
	const storageKey = getSettingsKey(profileId);
	const store = createStore<Settings>(() =>
		parseSettings(JSON.parse(keyValueStore.getString(storageKey) ?? "{}"), regionCode, fontScale),
	);
	store.subscribe((settings) => keyValueStore.set(storageKey, JSON.stringify(settings)));
	return store;
}
