import { useTranslation } from "react-i18next";
import { showToast } from "@/ui/molecules/ToastHost";
import { sortEntries } from "../model/entryRules";
import type { BarEditor } from "./useBarEditor";
import { useEntryValidation } from "./useEntryValidation";

interface WordActions {
	addWords(words: string[]): void;
	deleteWord(word: string): void;
	sortWords(): void;
}

/** The edits of the selected tab that show a toast. Those that lose information offer Undo instead of asking first. */
export function useWordActions({ tab, applyEdit, getDraft }: BarEditor): WordActions {
	const { t } = useTranslation("vocabulary");
	const validateEntry = useEntryValidation();
	const tabId = tab.id;

	function restoreWord(word: string): void {
		const currentTab = getDraft().tabs.find(({ id }) => id === tabId);
		const errorMessage = currentTab && validateEntry(word, currentTab);
		if (errorMessage) showToast({ message: errorMessage });
		else applyEdit({ type: "insertWords", tabId, words: [word], index: tab.words.indexOf(word) });
	}

	return {
		addWords: (words) => {
			applyEdit({ type: "insertWords", tabId, words });
			showToast({ message: t("word.added", { count: words.length, name: tab.name }), tone: "success" });
		},
		deleteWord: (word) => {
			applyEdit({ type: "deleteWord", tabId, word });
			showToast({
				message: t("word.deleted", { word }),
				action: { label: t("editor.undo"), onPress: () => restoreWord(word) },
			});
		},
		sortWords: () => {
			applyEdit({ type: "orderWords", tabId, order: sortEntries(tab.words) });
			showToast({
				message: t("word.sorted"),
				action: {
					label: t("editor.undo"),
					onPress: () => applyEdit({ type: "orderWords", tabId, order: tab.words }),
				},
			});
		},
	};
}
