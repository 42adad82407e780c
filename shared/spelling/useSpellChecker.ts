import { useMemo } from "react";
import { useLanguageData } from "../lexicon/useLanguageData";
import { useUserWords } from "../lexicon/useUserWords";
import { getSpellingVariant } from "../settings/settings";
import { useSettings } from "../settings/useSettings";
import { SpellChecker } from "./SpellChecker";

/** A checker for the learner's spelling variant, "My words" and `barEntries`. Null until the language data has loaded. */
export function useSpellChecker(barEntries?: readonly string[], isEnabled = true): SpellChecker | null {
	const language = useLanguageData(isEnabled);
	const variant = useSettings(getSpellingVariant);
	const userWords = useUserWords();
	return useMemo(
		() =>
			language.status === "ready"
				? new SpellChecker(language.data, variant, userWords.concat(barEntries ?? []))
				: null,
		[language, variant, userWords, barEntries],
	);
}
