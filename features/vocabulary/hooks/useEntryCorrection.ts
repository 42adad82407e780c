import { useMemo } from "react";
import { useMisspellingFinder } from "@/shared/spelling/useMisspellingFinder";
import { correctEntry } from "../model/entryRules";

/** Returns a cached function from an entry to its likely correct spelling, or to null when it has no likely misspelling. */
export function useEntryCorrection(): (entry: string) => string | null {
	const findWordCorrection = useMisspellingFinder();
	return useMemo(() => {
		const correctedEntries = new Map<string, string>();
		return (entry) => {
			if (!findWordCorrection) return null;
			const correctedEntry = correctedEntries.get(entry) ?? correctEntry(entry, findWordCorrection);
			correctedEntries.set(entry, correctedEntry);
			return correctedEntry === entry ? null : correctedEntry;
		};
	}, [findWordCorrection]);
}
