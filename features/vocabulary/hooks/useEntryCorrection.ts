import { useMemo } from "react";
import { useSpellChecker } from "@/shared/spelling/useSpellChecker";
import { correctEntry } from "../model/entryRules";

/** Returns a cached function from an entry to its likely correct spelling, or to null when it has no likely misspelling. */
export function useEntryCorrection(): (entry: string) => string | null {
	const checker = useSpellChecker();
	return useMemo(() => {
		const correctedEntries = new Map<string, string>();
		return (entry) => {
			if (!checker) return null;
			const correctedEntry =
				correctedEntries.get(entry) ?? correctEntry(entry, (word) => checker.findCloseCorrection(word));
			correctedEntries.set(entry, correctedEntry);
			return correctedEntry === entry ? null : correctedEntry;
		};
	}, [checker]);
}
