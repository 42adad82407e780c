import { type QueryFunctionContext, useQueryClient } from "@tanstack/react-query";
import { createApiClient } from "@/api/client";
import type { LibraryFile } from "@/api/contract/library";
import { fetchLibraryFile } from "@/api/library";
import { usePlatform } from "@/platform/PlatformContext";
import { convertSpelling } from "@/shared/lexicon/convertSpelling";
import { getLanguageDataQuery } from "@/shared/lexicon/useLanguageData";
import { getSpellingVariant } from "@/shared/settings/settings";
import { useSettings } from "@/shared/settings/useSettings";
import { convertFileText } from "../model/convertFileText";

interface LibraryFileQuery {
	queryKey: readonly string[];
	queryFn(context: QueryFunctionContext): Promise<LibraryFile>;
}

/** Returns a function that builds the query for an item's validated content, in the writer's spelling. */
export function useLibraryFileQuery(): (itemId: string) => LibraryFileQuery {
	const { apiUrl, assetReader } = usePlatform();
	const queryClient = useQueryClient();
	const variant = useSettings(getSpellingVariant);
	return (itemId) => ({
		queryKey: ["libraryFile", itemId, variant],
		queryFn: async ({ signal }) => {
			const [file, { lexicon }] = await Promise.all([
				fetchLibraryFile(createApiClient(apiUrl), itemId, signal),
				queryClient.ensureQueryData(getLanguageDataQuery(assetReader)),
			]);
			return convertFileText(file, (text) => convertSpelling(lexicon, text, variant));
		},
	});
}
