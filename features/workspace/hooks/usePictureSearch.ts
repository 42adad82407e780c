import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { createApiClient } from "@/api/client";
import { MAX_PICTURE_QUERY_LENGTH, type PictureResult } from "@/api/contract/pictures";
import { downloadPicture, searchPictures } from "@/api/pictures";
import type { EncodedImage } from "@/platform/ImagePicker";
import { usePlatform } from "@/platform/PlatformContext";
import { useDebouncedQuery } from "@/shared/data/useDebouncedQuery";
import { showToast } from "@/ui/molecules/ToastHost";

export type ChoosePicture = (image: EncodedImage, title: string) => Promise<void>;

export interface PictureSearch {
	status: "idle" | "pending" | "error" | "success";
	results: PictureResult[];
	downloadingId: string | undefined;
	choosePicture(picture: PictureResult): void;
	retrySearch(): void;
}

export function usePictureSearch(typedQuery: string, onChoose: ChoosePicture): PictureSearch {
	const { t } = useTranslation("workspace");
	const { apiUrl } = usePlatform();
	const client = useMemo(() => createApiClient(apiUrl), [apiUrl]);
	const query = useDebouncedQuery(typedQuery, MAX_PICTURE_QUERY_LENGTH);

	const search = useQuery({
		queryKey: ["pictures", query],
		queryFn: ({ signal }) => searchPictures(client, query, signal),
		enabled: query !== "",
		placeholderData: keepPreviousData,
	});
	const download = useMutation({
		mutationFn: async (picture: PictureResult) => {
			const bytes = await downloadPicture(client, picture);
			await onChoose({ bytes, format: "png", aspectRatio: picture.width / picture.height }, picture.title);
		},
		onError: () => showToast({ message: t("pictures.failed"), tone: "error" }),
	});

	return {
		status: query === "" ? "idle" : search.status,
		results: search.data ?? [],
		downloadingId: download.isPending ? download.variables.id : undefined,
		choosePicture: download.mutate,
		retrySearch: () => void search.refetch(),
	};
}
