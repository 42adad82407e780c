import type { Worksheet } from "@/db/schema/worksheets";
import { usePlatform } from "@/platform/PlatformContext";
import { showToast } from "@/ui/molecules/ToastHost";
import { runWithProgress } from "../tasks/TaskProgressHost";
import { confirmMissingCharacters } from "./confirmMissingCharacters";
import { exportAnsweredPdf } from "./exportAnsweredPdf";
import { usePdfProcessor } from "./PdfProcessorProvider";

interface FillMessages {
	progressTitle: string;
	failureMessage: string;
}

/** The returned function resolves to a PDF with its answers, or to null after a cancellation or a reported failure. */
export function useAnsweredPdf({
	progressTitle,
	failureMessage,
}: FillMessages): (worksheet: Worksheet) => Promise<Uint8Array | null> {
	const { fileStore } = usePlatform();
	const pdfProcessor = usePdfProcessor();
	return async (worksheet) => {
		try {
			const filledPdf = await runWithProgress({ title: progressTitle, caption: worksheet.title }, (task) =>
				exportAnsweredPdf({ fileStore, pdfProcessor }, worksheet, task),
			);
			if (!filledPdf) return null;
			return (await confirmMissingCharacters(filledPdf.missingCharacters)) ? filledPdf.bytes : null;
		} catch (error) {
			console.warn(`Failed to fill worksheetId ${worksheet.id}`, error);
			showToast({ message: failureMessage, tone: "error" });
			return null;
		}
	};
}
