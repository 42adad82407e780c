import type { TabContent } from "@/shared/vocabulary/barContent";

export interface DraftTab extends TabContent {
	id: string;
}

/** A bar while it is edited. `title` is as typed, so it may be empty or too long. */
export interface BarDraft {
	title: string;
	/** Never empty. */
	tabs: DraftTab[];
}

export type BarEdit =
	| { type: "setTitle"; title: string }
	| { type: "addTab"; tab: DraftTab }
	| { type: "updateTab"; tabId: string; changes: Partial<Pick<DraftTab, "name" | "colour">> }
	| { type: "moveTab"; tabId: string; toIndex: number }
	| { type: "deleteTab"; tabId: string }
	/** Appends, unless `index` is given. */
	| { type: "insertWords"; tabId: string; words: string[]; index?: number }
	| { type: "replaceWord"; tabId: string; word: string; replacement: string }
	| { type: "deleteWord"; tabId: string; word: string }
	| { type: "moveWord"; tabId: string; word: string; toIndex: number }
	| { type: "moveWordToTab"; tabId: string; word: string; toTabId: string }
	/** Words that `order` lacks follow the others. */
	| { type: "orderWords"; tabId: string; order: string[] };

function moveItem<Item>(items: Item[], isMoved: (item: Item) => boolean, toIndex: number): Item[] {
	const otherItems = items.filter((item) => !isMoved(item));
	return [...otherItems.slice(0, toIndex), ...items.filter(isMoved), ...otherItems.slice(toIndex)];
}

function updateWords(draft: BarDraft, tabId: string, getWords: (words: string[]) => string[]): BarDraft {
	return {
		...draft,
		tabs: draft.tabs.map((tab) => (tab.id === tabId ? { ...tab, words: getWords(tab.words) } : tab)),
	};
}

/** Callers validate entries first, with `findEntryProblem`. */
export function applyBarEdit(draft: BarDraft, edit: BarEdit): BarDraft {
	const { tabs } = draft;
	switch (edit.type) {
		case "setTitle":
			return { ...draft, title: edit.title };
		case "addTab":
			return { ...draft, tabs: [...tabs, edit.tab] };
		case "updateTab":
			return {
				...draft,
				tabs: tabs.map((tab) => (tab.id === edit.tabId ? { ...tab, ...edit.changes } : tab)),
			};
		case "moveTab":
			return { ...draft, tabs: moveItem(tabs, (tab) => tab.id === edit.tabId, edit.toIndex) };
		case "deleteTab":
			return tabs.length > 1 ? { ...draft, tabs: tabs.filter((tab) => tab.id !== edit.tabId) } : draft;
		case "insertWords":
			return updateWords(draft, edit.tabId, (words) => {
				const index = edit.index ?? words.length;
				return [...words.slice(0, index), ...edit.words, ...words.slice(index)];
			});
		case "replaceWord":
			return updateWords(draft, edit.tabId, (words) =>
				words.map((word) => (word === edit.word ? edit.replacement : word)),
			);
		case "deleteWord":
			return updateWords(draft, edit.tabId, (words) => words.filter((word) => word !== edit.word));
		case "moveWord":
			return updateWords(draft, edit.tabId, (words) =>
				moveItem(words, (word) => word === edit.word, edit.toIndex),
			);
		case "moveWordToTab":
			return updateWords(applyBarEdit(draft, { ...edit, type: "deleteWord" }), edit.toTabId, (words) => [
				...words,
				edit.word,
			]);
		case "orderWords":
			return updateWords(draft, edit.tabId, (words) => [
				...edit.order.filter((word) => words.includes(word)),
				...words.filter((word) => !edit.order.includes(word)),
			]);
	}
}

export function hasContent({ title, tabs }: BarDraft): boolean {
	return title.trim() !== "" || tabs.length > 1 || tabs.some((tab) => tab.words.length > 0);
}
