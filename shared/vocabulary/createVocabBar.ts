import { VOCAB_BAR_LIMITS, type VocabBarFile } from "@/api/contract/library";
import { saveVocabBar } from "@/db/repositories/vocabBars";
import type { PlatformServices } from "@/platform/PlatformServices";
import { truncateText } from "../text/truncateText";
import {
	cleanEntry,
	getDefaultTabColour,
	isEntryTooLong,
	removeDuplicateEntries,
	splitIntoChunks,
	type TabContent,
} from "./barContent";

interface WordList {
	name: string;
	words: readonly string[];
	colour?: string;
}

interface NewVocabBar {
	title: string;
	tabs: readonly WordList[];
	/** The library item that the bar is a copy of. */
	libraryItem?: Pick<VocabBarFile, "id" | "version" | "subject" | "ageBand">;
}

interface CreatedVocabBar {
	barId: string;
	/** Entries over the length limit or beyond the last tab. The caller tells the user about them. */
	omittedWords: string[];
}

/** A list over the limit continues in numbered tabs: "Causes", "Causes 2". */
function splitIntoTabs({ name, colour, words }: TabContent): TabContent[] {
	const chunks = words.length > 0 ? splitIntoChunks(words, VOCAB_BAR_LIMITS.entriesPerTab) : [[]];
	return chunks.map((chunk, index) => {
		const suffix = index === 0 ? "" : ` ${index + 1}`;
		const stem = truncateText(name, VOCAB_BAR_LIMITS.tabNameLength - suffix.length);
		return { name: stem + suffix, colour, words: chunk };
	});
}

/** Stores a bar within the limits, shortening its title and tab names and removing duplicates within a tab. */
export function createVocabBar(
	{ database, createId }: Pick<PlatformServices, "database" | "createId">,
	profileId: string,
	{ title, tabs: wordLists, libraryItem }: NewVocabBar,
): CreatedVocabBar {
	const cleanLists = wordLists.map(({ name, words, colour }, index) => ({
		name: cleanEntry(name),
		colour: colour ?? getDefaultTabColour(index),
		words: removeDuplicateEntries(words.map(cleanEntry).filter((word) => word !== "")),
	}));
	const longWords = cleanLists.flatMap((list) => list.words.filter(isEntryTooLong));
	const tabs = cleanLists.flatMap((list) =>
		splitIntoTabs({ ...list, words: list.words.filter((word) => !isEntryTooLong(word)) }),
	);
	const excessWords = tabs.slice(VOCAB_BAR_LIMITS.tabCount).flatMap((tab) => tab.words);

	const barId = createId();
	saveVocabBar(database, {
		id: barId,
		profileId,
		title: truncateText(cleanEntry(title), VOCAB_BAR_LIMITS.titleLength),
		origin: libraryItem ? "library" : "user",
		libraryItemId: libraryItem?.id ?? null,
		libraryItemVersion: libraryItem?.version ?? null,
		subject: libraryItem?.subject ?? null,
		ageBand: libraryItem?.ageBand ?? null,
		updatedAt: Date.now(),
		tabs: tabs
			.slice(0, VOCAB_BAR_LIMITS.tabCount)
			.map((tab, order) => ({ ...tab, id: createId(), barId, order })),
	});
	return { barId, omittedWords: [...longWords, ...excessWords] };
}
