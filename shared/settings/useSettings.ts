import { createContext, use } from "react";
import { useStore } from "zustand";
import type { Settings } from "./settings";
import type { SettingsStore } from "./settingsStore";

export const SettingsContext = createContext<SettingsStore | null>(null);

/** The active profile's store. `setState` with a partial value changes and saves settings. */
export function useSettingsStore(): SettingsStore {
	const store = use(SettingsContext);
	if (!store) throw new Error("useSettingsStore requires a SettingsContext provider");
	return store;
}

export function useSettings<Selection>(selectValue: (settings: Settings) => Selection): Selection {
	return useStore(useSettingsStore(), selectValue);
}
