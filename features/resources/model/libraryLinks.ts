import { LIBRARY_LINK_PREFIX, libraryItemIdSchema } from "@/api/contract/library";

/** Captures the path. A query or fragment, which a mail app may append, is ignored. */
export const LIBRARY_LINK_PATTERN = new RegExp(`^${LIBRARY_LINK_PREFIX}([^?#]*?)/?(?:[?#]|$)`, "i");

/** Returns the item ID of a library link, or null if `url` is anything else. */
export function parseLibraryLink(url: string): string | null {
	return libraryItemIdSchema.safeParse(LIBRARY_LINK_PATTERN.exec(url)?.[1]).data ?? null;
}
