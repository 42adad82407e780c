import { useMemo } from "react";
import { useStore } from "zustand";
import type { AppDatabase } from "@/db/database";
import { type DataTopic, dataVersions } from "@/db/dataChanges";
import { usePlatform } from "@/platform/PlatformContext";

/** Runs a synchronous query, and again after each write to `topics`. `runQuery` must keep its identity between renders. */
export function useLiveQuery<Result>(
	topics: readonly DataTopic[],
	runQuery: (database: AppDatabase) => Result,
): Result {
	const { database } = usePlatform();
	const dataVersion = useStore(dataVersions, (versions) =>
		topics.reduce((sum, topic) => sum + (versions[topic] ?? 0), 0),
	);
	// biome-ignore lint/correctness/useExhaustiveDependencies: a new dataVersion invalidates the result.
	return useMemo(() => runQuery(database), [database, runQuery, dataVersion]);
}
