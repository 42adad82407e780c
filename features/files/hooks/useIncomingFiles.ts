import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { usePlatform } from "@/platform/PlatformContext";
import { useIncomingLinks } from "@/platform/useIncomingLinks";
import type { ImportedFile } from "@/shared/files/importFile";
import { useFileImport } from "@/shared/files/useFileImport";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";
import { showToast } from "@/ui/molecules/ToastHost";
import { dequeueIncomingFile, enqueueIncomingFile } from "../services/incomingFiles";

const FILE_URL_PATTERN = /^(file|content):/i;

/** Imports the files that other apps send with "Open with". During an exam they wait in the queue. */
export function useIncomingFiles(onImport: (file: ImportedFile) => void): void {
	const { t } = useTranslation("files");
	const services = usePlatform();
	const { isUnrestricted } = useAllowedTools();
	const { importExternalFile } = useFileImport();

	const importQueuedFiles = useEffectEvent(async () => {
		if (!isUnrestricted) return;
		for (let file = dequeueIncomingFile(services); file; file = dequeueIncomingFile(services)) {
			const importedFile = await importExternalFile(file);
			if (importedFile) onImport(importedFile);
		}
	});

	useIncomingLinks(FILE_URL_PATTERN, async (url) => {
		try {
			await enqueueIncomingFile(services, await services.filePicker.resolveFileUrl(url));
			await importQueuedFiles();
		} catch (error) {
			console.warn("Failed to copy an incoming file", error);
			showToast({ message: t("failures.unreadable.title"), tone: "error" });
		}
	});

	useEffect(() => {
		if (isUnrestricted) void importQueuedFiles();
	}, [isUnrestricted]);
}
