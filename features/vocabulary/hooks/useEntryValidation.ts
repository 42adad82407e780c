import { useTranslation } from "react-i18next";
import { VOCAB_BAR_LIMITS } from "@/api/contract/library";
import type { TabContent } from "@/shared/vocabulary/barContent";
import { findEntryProblem } from "../model/entryRules";

/** Returns a function that explains why an entry cannot join a tab. It returns undefined for a valid entry. */
export function useEntryValidation(): (entry: string, tab: TabContent) => string | undefined {
	const { t } = useTranslation("vocabulary");
	return (entry, { name, words }) => {
		const problem = findEntryProblem(entry, words);
		return problem ? t(`word.problems.${problem}`, { ...VOCAB_BAR_LIMITS, name }) : undefined;
	};
}
