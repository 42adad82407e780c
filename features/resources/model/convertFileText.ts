import type { LibraryFile } from "@/api/contract/library";
import { isEntryTooLong, removeDuplicateEntries } from "@/shared/vocabulary/barContent";

/** Applies `convertText` to everything in `file` that the writer reads. */
export function convertFileText(file: LibraryFile, convertText: (text: string) => string): LibraryFile {
	function convertEntry(entry: string): string {
		const convertedEntry = convertText(entry);
		return isEntryTooLong(convertedEntry) ? entry : convertedEntry;
	}

	const metadata = { title: convertText(file.title), description: convertText(file.description) };
	if (file.type === "workspace")
		return {
			...file,
			...metadata,
			cells: file.cells.map((cell) => ({ ...cell, text: convertText(cell.text) })),
		};
	const tabs = file.tabs.map((tab) => ({
		...tab,
		name: convertText(tab.name),
		words: removeDuplicateEntries(tab.words.map(convertEntry)),
	}));
	return { ...file, ...metadata, tabs };
}
