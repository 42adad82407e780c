import { VOCAB_BAR_LIMITS } from "@/api/contract/library";
import { findWords, normaliseWord } from "@/shared/text/words";
import { isEntryTooLong, removeDuplicateEntries } from "@/shared/vocabulary/barContent";

export type EntryProblem = "tooLong" | "duplicate" | "tabFull";

/** Every distinct entry of a list, grouped by what adding it to a tab would do. */
export type ImportPlan = Record<EntryProblem | "ready", string[]>;

function includesEntry(tabWords: readonly string[], entry: string): boolean {
	const key = normaliseWord(entry);
	return tabWords.some((word) => normaliseWord(word) === key);
}

/** Returns why `entry` cannot join `tabWords`, or null if it can. */
export function findEntryProblem(entry: string, tabWords: readonly string[]): EntryProblem | null {
	if (isEntryTooLong(entry)) return "tooLong";
	if (includesEntry(tabWords, entry)) return "duplicate";
	return tabWords.length >= VOCAB_BAR_LIMITS.entriesPerTab ? "tabFull" : null;
}

export function planImport(entries: readonly string[], tabWords: readonly string[]): ImportPlan {
	const plan: ImportPlan = { ready: [], duplicate: [], tooLong: [], tabFull: [] };
	for (const entry of removeDuplicateEntries(entries))
		plan[findEntryProblem(entry, [...tabWords, ...plan.ready]) ?? "ready"].push(entry);
	return plan;
}

/** Sorts alphabetically, ignoring case and accents. */
export function sortEntries(entries: readonly string[]): string[] {
	return [...entries].sort(new Intl.Collator("en", { sensitivity: "base", numeric: true }).compare);
}

/** Replaces each word of `entry` for which `findWordCorrection` returns a correction. */
export function correctEntry(entry: string, findWordCorrection: (word: string) => string | null): string {
	return findWords(entry).reduceRight(
		(text, word) =>
			text.slice(0, word.start) + (findWordCorrection(word.text) ?? word.text) + text.slice(word.end),
		entry,
	);
}
