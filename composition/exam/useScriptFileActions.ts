import { useScriptExport } from "@/features/exam/hooks/useScriptExport";
import type { DocumentFileActions } from "@/features/files/hooks/useDocumentFileActions";
import { useFormatSheet } from "@/features/files/hooks/useFormatSheet";

/** Save as, Share and Print for an ended exam's document, in the script layout. */
export function useScriptFileActions(documentId: string): DocumentFileActions {
	const exportScript = useScriptExport(documentId);
	const { openFormatSheet, formatSheet } = useFormatSheet(exportScript);
	return {
		runFileAction: async (action) => {
			if (action === "print") await exportScript("print", "pdf");
			else openFormatSheet(action === "share" ? "share" : "saveAs");
		},
		formatSheet,
	};
}
