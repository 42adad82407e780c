import { useTranslation } from "react-i18next";
import { usePlatform } from "@/platform/PlatformContext";
import { type DeliveryMethod, useFileDelivery } from "@/shared/files/useFileDelivery";
import { confirmMissingCharacters } from "@/shared/pdf/confirmMissingCharacters";
import { exportAnsweredPdf } from "@/shared/pdf/exportAnsweredPdf";
import { usePdfProcessor } from "@/shared/pdf/PdfProcessorProvider";
import { runWithProgress } from "@/shared/tasks/TaskProgressHost";
import { showToast } from "@/ui/molecules/ToastHost";
import type { ReaderSession } from "./useReaderSession";

/** The returned function saves, shares or prints a copy of the PDF with its latest answers. */
export function useWorksheetExport({
	worksheet,
	viewer,
}: ReaderSession): (method: DeliveryMethod) => Promise<void> {
	const { t } = useTranslation("reader");
	const { fileStore } = usePlatform();
	const pdfProcessor = usePdfProcessor();
	const deliverFile = useFileDelivery();
	return async (method) => {
		const { title } = worksheet;
		const { fieldValues, answerBoxes } = viewer.stateStore.getState();
		try {
			const filledPdf = await runWithProgress({ title: t("export.progress"), caption: title }, (task) =>
				exportAnsweredPdf({ fileStore, pdfProcessor }, { ...worksheet, fieldValues, answerBoxes }, task),
			);
			if (filledPdf && (await confirmMissingCharacters(filledPdf.missingCharacters)))
				await deliverFile(method, { title, format: "pdf", createBytes: async () => filledPdf.bytes });
		} catch (error) {
			console.warn(`Failed to export worksheetId ${worksheet.id}`, error);
			showToast({ message: t("export.failed"), tone: "error" });
		}
	};
}
