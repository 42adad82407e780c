import { useCallback, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { listPendingSavedCopies } from "@/db/repositories/savedCopies";
import { usePlatform } from "@/platform/PlatformContext";
import { applyStorageChange } from "@/shared/data/applyStorageChange";
import { useLiveQuery } from "@/shared/data/useLiveQuery";
import { useProfileId } from "@/shared/profiles/ProfileProvider";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";
import { showToast } from "@/ui/molecules/ToastHost";
import { updateSavedCopy } from "../services/savedCopy";
import { useDocumentExport } from "./useDocumentExport";

const RETRY_INTERVAL_MS = 120_000;

/** Retries failed writes to `sourceUri` at launch, on reconnecting, on returning to the foreground and at intervals. */
export function useSavedCopyRetry(): void {
	const { t } = useTranslation("files");
	const services = usePlatform();
	const profileId = useProfileId();
	const { isUnrestricted } = useAllowedTools();
	const { repeatSaveAs } = useDocumentExport();
	const hasPendingCopies = useLiveQuery(
		["documents"],
		useCallback((database) => listPendingSavedCopies(database, profileId).length > 0, [profileId]),
	);

	async function retryCopy(documentId: string, title: string): Promise<void> {
		const status = await updateSavedCopy(services, profileId, documentId);
		if (status === "written") showToast({ message: t("save.retried", { title }), tone: "success" });
		if (status === "noAccess")
			showToast({
				message: t("save.retryNoAccess", { title }),
				tone: "error",
				action: { label: t("save.chooseLocation"), onPress: () => repeatSaveAs(documentId) },
			});
	}

	const retryPendingCopies = useEffectEvent(() => {
		if (!isUnrestricted) return;
		for (const { id, title } of listPendingSavedCopies(services.database, profileId))
			void applyStorageChange(() => retryCopy(id, title));
	});

	useEffect(() => {
		const appStateSubscription = AppState.addEventListener("change", (state) => {
			if (state === "active") retryPendingCopies();
		});
		// The observer reports the current state at once, which is the retry at launch.
		const unsubscribeFromNetwork = services.network.subscribe((isConnected) => {
			if (isConnected) retryPendingCopies();
		});
		return () => {
			appStateSubscription.remove();
			unsubscribeFromNetwork();
		};
	}, [services.network]);

	useEffect(() => {
		if (!hasPendingCopies) return;
		const retryTimer = setInterval(() => retryPendingCopies(), RETRY_INTERVAL_MS);
		return () => clearInterval(retryTimer);
	}, [hasPendingCopies]);
}
