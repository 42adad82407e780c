import { useFocusEffect } from "@react-navigation/native";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useCallback, useState } from "react";
import { createApiClient } from "@/api/client";
import {
	type AgeBand,
	LIBRARY_PAGE_SIZE,
	type LibraryItem,
	type LibraryItemType,
	MAX_LIBRARY_QUERY_LENGTH,
} from "@/api/contract/library";
import { searchLibrary } from "@/api/library";
import { usePlatform } from "@/platform/PlatformContext";
import { useDebouncedQuery } from "@/shared/data/useDebouncedQuery";
import { useConnectionChange } from "./useConnectionChange";

export interface ResourceFilters {
	text: string;
	type: LibraryItemType;
	subject: string | undefined;
	ageBand: AgeBand | undefined;
}

export interface ResourceSearch {
	filters: ResourceFilters;
	updateFilters(changes: Partial<ResourceFilters>): void;
	status: "pending" | "error" | "success";
	/** The previous results stay until those of changed filters arrive. */
	items: LibraryItem[];
	isFetching: boolean;
	reloadItems(): void;
	loadNextPage(): void;
}

export function useResourceSearch(): ResourceSearch {
	const { apiUrl } = usePlatform();
	const [filters, setFilters] = useState<ResourceFilters>({
		text: "",
		type: "vocabbar",
		subject: undefined,
		ageBand: undefined,
	});
	const { text, type, subject, ageBand } = filters;

	const query = { type, subject, ageBand, q: useDebouncedQuery(text, MAX_LIBRARY_QUERY_LENGTH) };
	const { data, status, isFetching, hasNextPage, refetch, fetchNextPage } = useInfiniteQuery({
		queryKey: ["libraryItems", query],
		queryFn: ({ pageParam, signal }) =>
			searchLibrary(createApiClient(apiUrl), { ...query, offset: pageParam }, signal),
		initialPageParam: 0,
		getNextPageParam: (lastPage, pages) =>
			lastPage.length === LIBRARY_PAGE_SIZE ? pages.length * LIBRARY_PAGE_SIZE : undefined,
		placeholderData: keepPreviousData,
	});
	useConnectionChange(() => void refetch());
	useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

	return {
		filters,
		updateFilters: (changes) => setFilters((previousFilters) => ({ ...previousFilters, ...changes })),
		status,
		items: status === "success" ? data.pages.flat() : [],
		isFetching,
		reloadItems: () => void refetch(),
		loadNextPage: () => {
			if (status === "success" && hasNextPage && !isFetching) void fetchNextPage();
		},
	};
}
