import { createContext, use } from "react";
import { useStore } from "zustand";
import type { AdultPinService, AdultPinState } from "./AdultPinService";

export type AccessReason =
	"analytics" | "examSetup" | "examEnd" | "scriptDeletion" | "learners" | "account" | "pin" | "settings";

export interface AdultGate {
	pinService: AdultPinService;
	/** Asks for the PIN. Resolves to true once it is entered, or at once when none is set. */
	requestAdultAccess(reason: AccessReason): Promise<boolean>;
	/** Asks for a new PIN and shows its recovery code. Resolves to whether a PIN was set. Replacing a PIN needs adult access first. */
	requestNewPin(): Promise<boolean>;
}

export const AdultGateContext = createContext<AdultGate | null>(null);

export function useAdultGate(): AdultGate {
	const adultGate = use(AdultGateContext);
	if (!adultGate) throw new Error("useAdultGate requires an AdultGateProvider");
	return adultGate;
}

export function useAdultPinState<Selection>(selectValue: (state: AdultPinState) => Selection): Selection {
	return useStore(useAdultGate().pinService.store, selectValue);
}

export function useHasAdultPin(): boolean {
	return useAdultPinState((state) => state.credentials !== null);
}
