import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { ApiError } from "@/api/ApiError";
import type { LibraryFile } from "@/api/contract/library";
import { findLocalCopy, type LocalCopy } from "../model/localCopies";
import { useConnectionChange } from "./useConnectionChange";
import { useDownload } from "./useDownload";
import { useLibraryFileQuery } from "./useLibraryFileQuery";
import { useLocalItems } from "./useLocalItems";

export interface LoadedResource {
	file: LibraryFile;
	localCopy: LocalCopy | null;
	downloadItem(): void;
}

type ResourcePreview =
	| { status: "loading" | "notFound" }
	| { status: "offline"; reloadFile(): void }
	| ({ status: "ready" } & LoadedResource);

export function useResourcePreview(itemId: string, shouldDownload: boolean): ResourcePreview {
	const { data: file, error, isFetching, refetch } = useQuery(useLibraryFileQuery()(itemId));
	const { mutate: downloadItem } = useDownload(itemId, file);
	const localItems = useLocalItems();
	useConnectionChange((isConnected) => {
		if (isConnected && !file) void refetch();
	});
	// A cached file may be an older version, so a link's download waits for the request.
	const isReadyToDownload = shouldDownload && file !== undefined && !isFetching;
	useEffect(() => {
		if (isReadyToDownload) downloadItem();
	}, [isReadyToDownload, downloadItem]);

	if (file) return { status: "ready", file, localCopy: findLocalCopy(file, localItems), downloadItem };
	if (!error) return { status: "loading" };
	if (error instanceof ApiError && error.code === "notFound") return { status: "notFound" };
	return { status: "offline", reloadFile: () => void refetch() };
}
