import { useTranslation } from "react-i18next";
import type { Worksheet } from "@/db/schema/worksheets";
import { usePlatform } from "@/platform/PlatformContext";
import { createDocumentFile } from "@/shared/files/createDocumentFile";
import type { FileFormat } from "@/shared/files/fileFormats";
import { type DeliveryMethod, useFileDelivery } from "@/shared/files/useFileDelivery";
import { confirmMissingCharacters } from "@/shared/pdf/confirmMissingCharacters";
import { exportAnsweredPdf } from "@/shared/pdf/exportAnsweredPdf";
import { usePdfProcessor } from "@/shared/pdf/PdfProcessorProvider";
import { useProfileId } from "@/shared/profiles/ProfileProvider";
import { runWithProgress } from "@/shared/tasks/TaskProgressHost";
import { showToast } from "@/ui/molecules/ToastHost";
import { loadExamScript } from "../services/examScript";
import { createCoverSheet, createHeaderText, createWordBody, getTypedBody } from "../services/scriptContent";

/** The returned function saves, shares or prints an ended exam's cover sheet, typed text and answered paper as one file. */
export function useScriptExport(
	documentId: string,
): (method: DeliveryMethod, format: FileFormat) => Promise<void> {
	const { t } = useTranslation("exam");
	const services = usePlatform();
	const profileId = useProfileId();
	const pdfProcessor = usePdfProcessor();
	const deliverFile = useFileDelivery();

	/** Resolves to null after a cancellation or a failure. */
	async function fillPaper(paper: Worksheet): Promise<Uint8Array | null> {
		try {
			const filledPdf = await runWithProgress({ title: t("script.progress"), caption: paper.title }, (task) =>
				exportAnsweredPdf({ fileStore: services.fileStore, pdfProcessor }, paper, task),
			);
			return filledPdf && (await confirmMissingCharacters(filledPdf.missingCharacters))
				? filledPdf.bytes
				: null;
		} catch (error) {
			console.warn(`Failed to fill the exam paper with worksheetId ${paper.id}`, error);
			showToast({ message: t("script.failed"), tone: "error" });
			return null;
		}
	}

	return async (method, format) => {
		const script = loadExamScript(services.database, profileId, documentId);
		const { document, paper, candidate } = script;
		const appendixPdf = format === "pdf" && paper?.format === "pdf" ? await fillPaper(paper) : undefined;
		if (appendixPdf === null) return;
		const body = format === "pdf" ? getTypedBody(script) : createWordBody(script);
		const layout = {
			coverSheet: createCoverSheet(script),
			headerText: createHeaderText(candidate),
			isDoubleSpaced: true,
			appendixPdf,
		};
		await deliverFile(method, {
			title: [document.title, candidate.name].filter(Boolean).join(" - "),
			format,
			createBytes: (task) => createDocumentFile(services, { ...document, body }, { ...layout, format, task }),
		});
	};
}
