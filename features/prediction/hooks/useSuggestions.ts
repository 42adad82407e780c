import { useCallback, useMemo, useSyncExternalStore } from "react";
import type { LanguageData } from "@/shared/lexicon/languageData";
import { useUserWords } from "@/shared/lexicon/useUserWords";
import { getSpellingVariant } from "@/shared/settings/settings";
import { useSettings } from "@/shared/settings/useSettings";
import type { TextTarget } from "@/shared/text/TextTarget";
import { listCustomWords } from "../model/customWords";
import { Predictor, type Suggestion } from "../model/Predictor";

/** Follows the caret of `target`. `barEntries` should keep its identity while the bar is unchanged. */
export function useSuggestions(
	languageData: LanguageData,
	target: TextTarget,
	barEntries: readonly string[] | undefined,
): { suggestions: Suggestion[]; predictor: Predictor } {
	const readingLevel = useSettings((settings) => settings.readingLevel);
	const variant = useSettings(getSpellingVariant);
	const userWords = useUserWords();
	const subscribe = useCallback((listener: () => void) => target.subscribe(listener), [target]);
	const textBefore = useSyncExternalStore(subscribe, () => target.getCaretContext().textBefore);

	const predictor = useMemo(() => new Predictor(languageData), [languageData]);
	const customWords = useMemo(
		() => listCustomWords(languageData.lexicon, barEntries ?? [], userWords),
		[languageData, barEntries, userWords],
	);
	const suggestions = useMemo(
		() =>
			predictor.predictWords(textBefore, {
				readingLevel,
				variant,
				customWords,
				documentText: target.getText(),
			}),
		[predictor, target, textBefore, readingLevel, variant, customWords],
	);
	return { suggestions, predictor };
}
