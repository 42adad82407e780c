import { useState } from "react";
import { useScriptExport } from "@/features/exam/hooks/useScriptExport";
import { FormatSheet, type FormatSheetProps } from "@/features/files/components/FormatSheet";
import type { DocumentFileActions } from "@/features/files/hooks/useDocumentFileActions";

/** Save as, Share and Print for an ended exam's document, in the script layout. */
export function useScriptFileActions(documentId: string): DocumentFileActions {
	const exportScript = useScriptExport(documentId);
	const [method, setMethod] = useState<FormatSheetProps["method"]>("saveAs");
	const [isChoosingFormat, setIsChoosingFormat] = useState(false);
	return {
		runFileAction: async (action) => {
			if (action === "print") return exportScript("print", "pdf");
			setMethod(action === "share" ? "share" : "saveAs");
			setIsChoosingFormat(true);
		},
		formatSheet: (
			<FormatSheet
				method={method}
				isVisible={isChoosingFormat}
				onClose={() => setIsChoosingFormat(false)}
				onChoose={(format) => {
					setIsChoosingFormat(false);
					void exportScript(method, format);
				}}
			/>
		),
	};
}
