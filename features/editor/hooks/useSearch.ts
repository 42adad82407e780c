import { useEffect, useState } from "react";
import type { AppBridge } from "@/shared/editor/messages";

interface SearchResult {
	matchCount: number;
	/** -1 when no match is selected. */
	matchIndex: number;
}

/** Highlights the matches of `query` in the page while the calling component is mounted. */
export function useSearch(bridge: AppBridge, query: string): SearchResult {
	const [result, setResult] = useState<SearchResult>({ matchCount: 0, matchIndex: -1 });
	useEffect(() => {
		const sendQuery = (): void => bridge.send({ type: "setSearchQuery", query });
		const unsubscribe = bridge.subscribeAll({ searchResult: setResult, loaded: sendQuery });
		sendQuery();
		return unsubscribe;
	}, [bridge, query]);
	useEffect(() => () => bridge.send({ type: "setSearchQuery", query: "" }), [bridge]);
	return result;
}
