import { VOCAB_BAR_LIMITS } from "@/api/contract/library";
import type { VocabBar, VocabTab } from "@/db/schema/vocabBars";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import { normaliseWord } from "../text/words";

export type TabContent = Pick<VocabTab, "name" | "colour" | "words">;

/** What a stored bar and a library file have in common. */
export interface BarContent extends Pick<VocabBar, "title" | "subject" | "ageBand"> {
	tabs: readonly TabContent[];
}

// Soft hyphen, zero-width space, direction marks, word joiner and byte order mark.
const INVISIBLE_CHARACTERS_PATTERN = /[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g;
const TAB_COLOURS: string[] = Object.values(TILE_COLOURS);

export function removeInvisibleCharacters(text: string): string {
	return text.replace(INVISIBLE_CHARACTERS_PATTERN, "");
}

/** Returns a word or phrase as a bar stores it: composed, trimmed and with single spaces. */
export function cleanEntry(text: string): string {
	return removeInvisibleCharacters(text).normalize("NFC").replace(/\s+/g, " ").trim();
}

export function isEntryTooLong(entry: string): boolean {
	return entry.length > VOCAB_BAR_LIMITS.entryLength;
}

/** Keeps the first of the entries that differ only in case or apostrophe style. */
export function removeDuplicateEntries(entries: readonly string[]): string[] {
	const entriesByKey = new Map<string, string>();
	for (const entry of entries) {
		const key = normaliseWord(entry);
		if (!entriesByKey.has(key)) entriesByKey.set(key, entry);
	}
	return [...entriesByKey.values()];
}

export function getDefaultTabColour(tabIndex: number): string {
	return TAB_COLOURS[tabIndex % TAB_COLOURS.length] ?? TILE_COLOURS.orange;
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
	return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, chunkIndex) =>
		items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
	);
}
