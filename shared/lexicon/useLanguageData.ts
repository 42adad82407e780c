import { type UseQueryOptions, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import lexicon from "@/assets/language/lexicon.bin";
import meanings from "@/assets/language/meanings.bin";
import ngrams from "@/assets/language/ngrams.bin";
import sounds from "@/assets/language/sounds.bin";
import topics from "@/assets/language/topics.bin";
import type { AssetReader } from "@/platform/AssetReader";
import { usePlatform } from "@/platform/PlatformContext";
import { createLanguageData, type LanguageData, type LanguageFileName } from "./languageData";

const ASSET_IDS: Record<LanguageFileName, number> = { lexicon, ngrams, topics, sounds, meanings };

export type LanguageDataState =
	{ status: "loading" } | { status: "failed"; retry(): void } | { status: "ready"; data: LanguageData };

async function loadLanguageData(assetReader: AssetReader): Promise<LanguageData> {
	const entries = await Promise.all(
		Object.entries(ASSET_IDS).map(async ([name, assetId]) => [name, await assetReader.readBytes(assetId)]),
	);
	const bytesByName: Record<LanguageFileName, Uint8Array> = Object.fromEntries(entries);
	return createLanguageData((name) => bytesByName[name]);
}

export function getLanguageDataQuery(assetReader: AssetReader): UseQueryOptions<LanguageData> {
	return {
		queryKey: ["languageData"],
		queryFn: () => loadLanguageData(assetReader),
		staleTime: Number.POSITIVE_INFINITY,
		gcTime: Number.POSITIVE_INFINITY,
		structuralSharing: false,
		// A component that mounts because of the failed state must not start another attempt.
		retryOnMount: false,
	};
}

/** Loads the language data once for the whole app. Pass `isEnabled` false to wait, as the editor does until it is usable. */
export function useLanguageData(isEnabled = true): LanguageDataState {
	const { assetReader } = usePlatform();
	const { data, isError, refetch } = useQuery({ ...getLanguageDataQuery(assetReader), enabled: isEnabled });
	return useMemo(() => {
		if (data) return { status: "ready", data };
		return isError ? { status: "failed", retry: () => void refetch() } : { status: "loading" };
	}, [data, isError, refetch]);
}
