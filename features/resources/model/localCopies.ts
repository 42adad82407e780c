import type { LibraryItem } from "@/api/contract/library";

/** A stored bar or workspace. */
export interface LocalItem {
	id: string;
	libraryItemId: string | null;
	libraryItemVersion: number | null;
}

export interface LocalCopy {
	/** The ID of the bar or workspace. */
	id: string;
	/** True when the library has a newer version. */
	isOutdated: boolean;
}

/** Returns the copy of `item` with the highest version, and among those the first in `localItems`. */
export function findLocalCopy(
	item: Pick<LibraryItem, "id" | "version">,
	localItems: readonly LocalItem[],
): LocalCopy | null {
	const copies = localItems.filter(({ libraryItemId }) => libraryItemId === item.id);
	const highestVersion = Math.max(...copies.map((copy) => copy.libraryItemVersion ?? 0));
	const copy = copies.find(({ libraryItemVersion }) => (libraryItemVersion ?? 0) === highestVersion);
	return copy ? { id: copy.id, isOutdated: highestVersion < item.version } : null;
}
