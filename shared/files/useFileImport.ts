import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { Worksheet } from "@/db/schema/worksheets";
import type { ExternalFile } from "@/platform/FilePicker";
import { usePlatform } from "@/platform/PlatformContext";
import { showToast } from "@/ui/molecules/ToastHost";
import { usePdfProcessor } from "../pdf/PdfProcessorProvider";
import { useProfileId } from "../profiles/ProfileProvider";
import { runWithProgress } from "../tasks/TaskProgressHost";
import { showImportFailure } from "./ImportFailureHost";
import { type ImportedFile, importFile } from "./importFile";

/** Each function shows its own progress and failures, and resolves to null when nothing was imported. */
interface FileImport {
	importExternalFile(file: ExternalFile): Promise<ImportedFile | null>;
	importPickedFile(): Promise<ImportedFile | null>;
	/** As `importPickedFile`, and reports in a toast what could not be kept. */
	pickWorksheet(): Promise<Worksheet | null>;
}

export function useFileImport(): FileImport {
	const { t } = useTranslation("files");
	const services = usePlatform();
	const profileId = useProfileId();
	const pdfProcessor = usePdfProcessor();
	const isPickerOpen = useRef(false);

	function runImport(file: ExternalFile): Promise<ImportedFile | null> {
		const labels = { title: t("progress.opening"), caption: file.name };
		return runWithProgress(labels, (task) =>
			importFile({ ...services, pdfProcessor }, profileId, file, task),
		);
	}

	/** The system rejects a second picker, which a double tap would request. */
	async function openPickerOnce(): Promise<ExternalFile | null> {
		if (isPickerOpen.current) return null;
		isPickerOpen.current = true;
		try {
			return await services.filePicker.pickFile();
		} finally {
			isPickerOpen.current = false;
		}
	}

	async function importExternalFile(file: ExternalFile): Promise<ImportedFile | null> {
		try {
			return await runImport(file);
		} catch (error) {
			await showImportFailure({ error, fileName: file.name });
			return null;
		}
	}

	async function importPickedFile(): Promise<ImportedFile | null> {
		let file: ExternalFile | null = null;
		try {
			file = await openPickerOnce();
			return file && (await runImport(file));
		} catch (error) {
			const shouldPickAgain = await showImportFailure({ error, fileName: file?.name, canPickAgain: true });
			return shouldPickAgain ? importPickedFile() : null;
		}
	}

	async function pickWorksheet(): Promise<Worksheet | null> {
		const importedFile = await importPickedFile();
		if (!importedFile) return null;
		const omittedParts = importedFile.omissions.map((omission) => t(`omissions.${omission}`)).join(" · ");
		if (omittedParts) showToast({ message: t("omissionSummary", { omittedParts }) });
		return importedFile.worksheet;
	}

	return { importExternalFile, importPickedFile, pickWorksheet };
}
