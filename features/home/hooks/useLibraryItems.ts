import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useDeferredValue, useMemo, useReducer, useState } from "react";
import { dataVersions } from "@/db/dataChanges";
import { ITEM_TOPICS, type ItemSummary, type ItemType, listItems } from "@/db/repositories/items";
import { usePlatform } from "@/platform/PlatformContext";
import { useProfileId } from "@/shared/profiles/ProfileProvider";

export type TypeFilter = ItemType | "all";

interface LibraryItems {
	items: ItemSummary[];
	isLibraryEmpty: boolean;
	/** Null while the search field is closed. */
	query: string | null;
	setQuery(query: string | null): void;
	typeFilter: TypeFilter;
	setTypeFilter(typeFilter: TypeFilter): void;
}

/** Counts item changes while the screen is focused, so that an autosave in the editor never queries the Library. */
function useFocusedRevision(): number {
	const [revision, incrementRevision] = useReducer((previousRevision: number) => previousRevision + 1, 0);
	useFocusEffect(
		useCallback(() => {
			incrementRevision();
			return dataVersions.subscribe((versions, previousVersions) => {
				if (ITEM_TOPICS.some((topic) => versions[topic] !== previousVersions[topic])) incrementRevision();
			});
		}, []),
	);
	return revision;
}

export function useLibraryItems(): LibraryItems {
	const { database } = usePlatform();
	const profileId = useProfileId();
	const revision = useFocusedRevision();
	const [query, setQuery] = useState<string | null>(null);
	const [typeFilter, setTypeFilter] = useState<TypeFilter>("all");
	const appliedQuery = useDeferredValue(query ?? "");
	// biome-ignore lint/correctness/useExhaustiveDependencies: a new revision invalidates the result.
	const matchingItems = useMemo(
		() => listItems(database, profileId, appliedQuery),
		[database, profileId, appliedQuery, revision],
	);
	return {
		items: matchingItems.filter((item) => typeFilter === "all" || item.type === typeFilter),
		isLibraryEmpty: query === null && appliedQuery === "" && matchingItems.length === 0,
		query,
		setQuery,
		typeFilter,
		setTypeFilter,
	};
}
