import { ApiError } from "./ApiError";
import { type ApiClient, parseResponse } from "./client";
import {
	getLibraryFileUrl,
	type LibraryFile,
	type LibraryItem,
	type LibraryQuery,
	libraryFileSchema,
	libraryItemSchema,
} from "./contract/library";

/** Returns one page of matching items, best match first. */
export async function searchLibrary(
	client: ApiClient,
	query: LibraryQuery,
	signal?: AbortSignal,
): Promise<LibraryItem[]> {
	return parseResponse(libraryItemSchema.array(), await client.get("/library", { params: query, signal }));
}

/** Fetches and validates the content at an item's `fileUrl`. It takes the ID because a link carries nothing else. */
export async function fetchLibraryFile(
	client: ApiClient,
	itemId: string,
	signal?: AbortSignal,
): Promise<LibraryFile> {
	const file = parseResponse(libraryFileSchema, await client.get(getLibraryFileUrl(itemId), { signal }));
	if (file.id !== itemId)
		throw new ApiError("invalidResponse", `Expected item ${itemId}, received ${file.id}`);
	return file;
}
