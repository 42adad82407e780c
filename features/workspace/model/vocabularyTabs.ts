import { VOCAB_BAR_LIMITS } from "@/api/contract/library";
import { findWords, normaliseWord } from "@/shared/text/words";
import type { MindMap } from "./mindMap";
import { buildOutline } from "./outline";

interface VocabularyTab {
	name: string;
	colour: string;
	words: string[];
}

const MAX_PHRASE_WORD_COUNT = 3;
const LIST_NUMBER_PATTERN = /^\d+[.)]\s+/;
const STOP_WORDS = new Set(
	`a an and are as at be but by can did do does for from had has have he her his how i if in is it its me my not of on
	or she so than that the their them then there they this to was we were what when where which who why will with would
	you your`.split(/\s+/),
);

/** A short label stays whole, as a phrase. A sentence gives its content words. */
function extractEntries(cellText: string): string[] {
	const text = cellText.replace(LIST_NUMBER_PATTERN, "");
	const words = findWords(text).map((word) => word.text);
	const isPhrase =
		words.length <= MAX_PHRASE_WORD_COUNT &&
		text.length <= VOCAB_BAR_LIMITS.entryLength &&
		!/[,\n]|[.?!]$/.test(text);
	if (isPhrase) return text === "" ? [] : [text];
	return words.filter((word) => !STOP_WORDS.has(normaliseWord(word)));
}

/** Each branch with sub-ideas becomes a tab in its colour. The other cells share the tab named `mainTabName`. */
export function createVocabularyTabs(map: MindMap, mainTabName: string): VocabularyTab[] {
	const rows = buildOutline(map);
	if (!rows[0]) return [];
	const mainTab: VocabularyTab = { name: mainTabName, colour: rows[0].cell.colour, words: [] };
	const tabs = [mainTab];
	let currentTab = mainTab;
	for (const [index, { cell, depth }] of rows.entries()) {
		if (depth <= 1) currentTab = mainTab;
		if (depth === 1 && cell.text && rows[index + 1]?.depth === 2) {
			currentTab = { name: cell.text, colour: cell.colour, words: [] };
			tabs.push(currentTab);
		}
		currentTab.words.push(...extractEntries(cell.text ?? ""));
	}
	return tabs.filter((tab) => tab.words.length > 0);
}
