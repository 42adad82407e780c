import { useTranslation } from "react-i18next";
import type { Worksheet } from "@/db/schema/worksheets";
import { usePlatform } from "@/platform/PlatformContext";
import { runWithProgress } from "../tasks/TaskProgressHost";
import { createEditableCopy } from "./createEditableCopy";
import { showImportFailure } from "./ImportFailureHost";

/** The returned function resolves to the new Document's ID, or to null after a cancellation or a reported failure. */
export function useEditableCopy(): (worksheet: Worksheet) => Promise<string | null> {
	const { t } = useTranslation("files");
	const services = usePlatform();
	return async (worksheet) => {
		try {
			const labels = { title: t("progress.copying"), caption: worksheet.title };
			return await runWithProgress(labels, (task) => createEditableCopy(services, worksheet, task));
		} catch (error) {
			await showImportFailure({ error, fileName: worksheet.title });
			return null;
		}
	};
}
