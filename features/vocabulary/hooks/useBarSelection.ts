import { useCallback, useMemo } from "react";
import type { AppDatabase } from "@/db/database";
import { findVocabBar, listVocabBars, type VocabBarWithTabs } from "@/db/repositories/vocabBars";
import type { Document } from "@/db/schema/documents";
import type { VocabBar, VocabTab } from "@/db/schema/vocabBars";
import { useLiveQuery } from "@/shared/data/useLiveQuery";
import { useProfileId } from "@/shared/profiles/ProfileProvider";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";

/** The bar and tab that a document remembers. Either may since have been deleted. */
export type BarChoice = Pick<Document, "vocabBarId" | "vocabTabId">;

export interface BarSelection {
	/** The bars that may open, newest first. */
	availableBars: VocabBar[];
	bar: VocabBarWithTabs | undefined;
	tab: VocabTab | undefined;
	/** The words and phrases of every tab of `bar`. The array changes identity only when a bar is written. */
	entries: readonly string[];
	selectBar(barId: string): void;
	selectTab(tabId: string): void;
}

export function useBarSelection(choice: BarChoice, onChange: (choice: BarChoice) => void): BarSelection {
	const profileId = useProfileId();
	const { vocab: isVocabAllowed, allowedBarIds } = useAllowedTools();
	const bars = useLiveQuery(
		["vocabBars"],
		useCallback((database: AppDatabase) => listVocabBars(database, profileId), [profileId]),
	);
	const availableBars = bars.filter(({ id }) => isVocabAllowed && (allowedBarIds?.includes(id) ?? true));
	const barId = availableBars.find(({ id }) => id === choice.vocabBarId)?.id ?? null;
	const bar = useLiveQuery(
		["vocabBars"],
		useCallback(
			(database: AppDatabase) => (barId ? findVocabBar(database, profileId, barId) : undefined),
			[profileId, barId],
		),
	);
	return {
		availableBars,
		bar,
		tab: bar?.tabs.find(({ id }) => id === choice.vocabTabId) ?? bar?.tabs[0],
		entries: useMemo(() => bar?.tabs.flatMap((tab) => tab.words) ?? [], [bar]),
		selectBar: (vocabBarId) => {
			if (vocabBarId !== barId) onChange({ vocabBarId, vocabTabId: null });
		},
		selectTab: (vocabTabId) => onChange({ vocabBarId: barId, vocabTabId }),
	};
}
