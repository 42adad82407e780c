import { useTranslation } from "react-i18next";
import { usePlatform } from "@/platform/PlatformContext";
import { showToast } from "@/ui/molecules/ToastHost";
import { runWithProgress } from "../tasks/TaskProgressHost";
import type { Task } from "../tasks/task";
import { type FileFormat, MIME_TYPES } from "./fileFormats";
import { createFileName } from "./fileNames";

/** "print" requires the "pdf" format. */
export type DeliveryMethod = "saveAs" | "share" | "print";

export interface DeliverableFile {
	title: string;
	format: FileFormat;
	createBytes(task: Task): Promise<Uint8Array>;
}

/** The returned function shows its own progress and result. It resolves to the URI that "saveAs" wrote, and otherwise to null. */
export function useFileDelivery(): (method: DeliveryMethod, file: DeliverableFile) => Promise<string | null> {
	const { t } = useTranslation("files");
	const { fileExporter, printer } = usePlatform();
	return async (method, { title, format, createBytes }) => {
		try {
			const labels = { title: t(`progress.${method === "print" ? "print" : format}`), caption: title };
			const bytes = await runWithProgress(labels, createBytes);
			if (!bytes) return null;
			const file = { name: createFileName(title, format), mimeType: MIME_TYPES[format], bytes };
			if (method !== "saveAs") {
				await (method === "print" ? printer.printPdf(bytes) : fileExporter.shareFile(file));
				return null;
			}
			const uri = await fileExporter.saveFile(file);
			if (uri) showToast({ message: t(`savedAs.${format}`), tone: "success" });
			return uri;
		} catch (error) {
			console.warn(`File delivery failed for method ${method} and format ${format}`, error);
			showToast({ message: t(`deliveryFailures.${method}`), tone: "error" });
			return null;
		}
	};
}
