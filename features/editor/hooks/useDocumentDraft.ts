import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { dataVersions } from "@/db/dataChanges";
import { usePlatform } from "@/platform/PlatformContext";
import type { RootRoutes } from "@/shared/navigation/routes";
import { useProfileId } from "@/shared/profiles/ProfileProvider";
import { createDraft, type DocumentDraft, openDraft } from "../services/DocumentDraft";

/** Opens the route's document once, or starts a new one. Returns null when the document does not exist. */
export function useDocumentDraft({
	documentId,
	vocabBarId,
	worksheetId,
}: RootRoutes["Document"]): DocumentDraft | null {
	const { t } = useTranslation("editor");
	const { database, createId } = usePlatform();
	const profileId = useProfileId();
	const [draft] = useState(() => {
		const dependencies = { database, createId, profileId, defaultTitle: t("untitled") };
		return documentId
			? openDraft(dependencies, documentId)
			: createDraft(dependencies, { vocabBarId: vocabBarId ?? null, worksheetId: worksheetId ?? null });
	});

	useEffect(() => {
		if (vocabBarId) draft?.updateColumns({ vocabBarId });
	}, [draft, vocabBarId]);
	useEffect(() => {
		if (worksheetId) draft?.updateColumns({ worksheetId });
	}, [draft, worksheetId]);
	useEffect(
		() =>
			dataVersions.subscribe((versions, previousVersions) => {
				if (versions.documents !== previousVersions.documents) draft?.refreshDetails();
			}),
		[draft],
	);
	return draft;
}
