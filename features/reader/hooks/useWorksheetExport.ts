import { useTranslation } from "react-i18next";
import { type DeliveryMethod, useFileDelivery } from "@/shared/files/useFileDelivery";
import { useAnsweredPdf } from "@/shared/pdf/useAnsweredPdf";
import type { ReaderSession } from "./useReaderSession";

/** The returned function saves, shares or prints a copy of the PDF with its latest answers. */
export function useWorksheetExport({
	worksheet,
	viewer,
}: ReaderSession): (method: DeliveryMethod) => Promise<void> {
	const { t } = useTranslation("reader");
	const fillWorksheet = useAnsweredPdf({
		progressTitle: t("export.progress"),
		failureMessage: t("export.failed"),
	});
	const deliverFile = useFileDelivery();
	return async (method) => {
		const { fieldValues, answerBoxes } = viewer.stateStore.getState();
		const bytes = await fillWorksheet({ ...worksheet, fieldValues, answerBoxes });
		if (bytes)
			await deliverFile(method, { title: worksheet.title, format: "pdf", createBytes: async () => bytes });
	};
}
