import { useMemo } from "react";
import { useSpellChecker } from "./useSpellChecker";

/** Returns `SpellChecker.findCloseCorrection`, or null until the language data has loaded. */
export function useMisspellingFinder(): ((word: string) => string | null) | null {
	const checker = useSpellChecker();
	return useMemo(() => checker && ((word: string) => checker.findCloseCorrection(word)), [checker]);
}
