import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { VOCAB_BAR_LIMITS } from "@/api/contract/library";
import { findVocabBar, saveVocabBar, type VocabBarWithTabs } from "@/db/repositories/vocabBars";
import { usePlatform } from "@/platform/PlatformContext";
import type { Autosave } from "@/shared/autosave/Autosave";
import { useAutosave } from "@/shared/autosave/useAutosave";
import { deleteItem } from "@/shared/items/deleteItem";
import { useProfileId } from "@/shared/profiles/ProfileProvider";
import { truncateText } from "@/shared/text/truncateText";
import { cleanEntry, getDefaultTabColour } from "@/shared/vocabulary/barContent";
import { applyBarEdit, type BarDraft, type BarEdit, type DraftTab, hasContent } from "../model/barDraft";

export interface BarEditor {
	draft: BarDraft;
	/** The draft as it is stored, with a valid title. */
	bar: VocabBarWithTabs;
	/** The selected tab. */
	tab: DraftTab;
	/** False for a new bar until it has content. Such a bar leaves nothing behind. */
	isPersistent: boolean;
	autosave: Autosave<VocabBarWithTabs>;
	/** Returns the latest draft, for a callback that outlives its render. */
	getDraft(): BarDraft;
	applyEdit(edit: BarEdit): void;
	selectTab(tabId: string): void;
	addTab(name: string): void;
	deleteBar(): Promise<void>;
}

function createEmptyBar(createId: () => string, profileId: string, tabName: string): VocabBarWithTabs {
	const id = createId();
	return {
		id,
		profileId,
		title: "",
		origin: "user",
		libraryItemId: null,
		libraryItemVersion: null,
		subject: null,
		ageBand: null,
		updatedAt: Date.now(),
		tabs: [{ id: createId(), barId: id, name: tabName, colour: getDefaultTabColour(0), order: 0, words: [] }],
	};
}

/** Edits the bar with `barId`, or a new bar without one. */
export function useBarEditor(barId: string | undefined, initialTabId: string | undefined): BarEditor {
	const { t } = useTranslation("vocabulary");
	const services = usePlatform();
	const { database, createId } = services;
	const profileId = useProfileId();
	const autosave = useAutosave<VocabBarWithTabs>((bar) =>
		saveVocabBar(database, { ...bar, updatedAt: Date.now() }),
	);
	const [initialBar] = useState(
		() =>
			(barId ? findVocabBar(database, profileId, barId) : undefined) ??
			createEmptyBar(createId, profileId, t("tab.firstName")),
	);
	const [draft, setDraft] = useState<BarDraft>(initialBar);
	const draftRef = useRef(draft);
	const [isPersistent, setIsPersistent] = useState(initialBar.id === barId);
	const [selectedTabId, selectTab] = useState(initialTabId);
	// A link can stack a second editor of the same bar above this one.
	useFocusEffect(
		useCallback(() => {
			const storedBar = findVocabBar(database, profileId, initialBar.id);
			if (!storedBar || autosave.statusStore.getState() !== "saved") return;
			draftRef.current = storedBar;
			setDraft(storedBar);
		}, [database, profileId, initialBar.id, autosave]),
	);
	const tab = draft.tabs.find(({ id }) => id === selectedTabId) ?? draft.tabs[0];
	if (!tab) throw new Error(`VocabBar ${initialBar.id} has no tabs`);

	function createRecord({ title, tabs }: BarDraft): VocabBarWithTabs {
		return {
			...initialBar,
			title: truncateText(cleanEntry(title), VOCAB_BAR_LIMITS.titleLength) || t("editor.untitled"),
			tabs: tabs.map((draftTab, order) => ({ ...draftTab, barId: initialBar.id, order })),
		};
	}

	function applyEdit(edit: BarEdit): void {
		draftRef.current = applyBarEdit(draftRef.current, edit);
		setDraft(draftRef.current);
		if (!isPersistent && !hasContent(draftRef.current)) return;
		setIsPersistent(true);
		autosave.schedule(createRecord(draftRef.current));
		// Only typing needs the debounce.
		if (edit.type !== "setTitle") autosave.flush();
	}

	return {
		draft,
		bar: createRecord(draft),
		tab,
		isPersistent,
		autosave,
		getDraft: () => draftRef.current,
		applyEdit,
		selectTab,
		addTab: (name) => {
			const id = createId();
			applyEdit({
				type: "addTab",
				tab: { id, name, colour: getDefaultTabColour(draft.tabs.length), words: [] },
			});
			selectTab(id);
		},
		deleteBar: () => {
			autosave.discard();
			return deleteItem(services, profileId, { type: "vocabBar", id: initialBar.id });
		},
	};
}
