import { type UseMutationResult, useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ApiError } from "@/api/ApiError";
import type { LibraryFile } from "@/api/contract/library";
import { usePlatform } from "@/platform/PlatformContext";
import { useProfileId } from "@/shared/profiles/ProfileProvider";
import { showToast } from "@/ui/molecules/ToastHost";
import { storeLibraryFile } from "../services/storeLibraryFile";
import { useLibraryFileQuery } from "./useLibraryFileQuery";

/** Copies an item into the Library, for a card, a preview or a link. `loadedFile` saves the request. */
export function useDownload(itemId: string, loadedFile?: LibraryFile): UseMutationResult<void, Error, void> {
	const { t } = useTranslation("resources");
	const services = usePlatform();
	const profileId = useProfileId();
	const queryClient = useQueryClient();
	const createFileQuery = useLibraryFileQuery();
	return useMutation({
		mutationFn: async () => {
			const file = loadedFile ?? (await queryClient.fetchQuery<LibraryFile>(createFileQuery(itemId)));
			if (storeLibraryFile(services, profileId, file))
				showToast({ message: t("downloaded", { title: file.title }), tone: "success" });
		},
		onError: (error) => {
			const isRequestError = error instanceof ApiError;
			if (!isRequestError) console.warn(`Failed to store library item ${itemId}`, error);
			showToast({ message: t(isRequestError ? "downloadFailed" : "saveFailed"), tone: "error" });
		},
	});
}
