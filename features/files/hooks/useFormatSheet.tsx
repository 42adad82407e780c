import { type ReactElement, type ReactNode, useState } from "react";
import type { FileFormat } from "@/shared/files/fileFormats";
import { FormatSheet, type FormatSheetProps } from "../components/FormatSheet";

type ExportMethod = FormatSheetProps["method"];

interface FormatChoice {
	openFormatSheet(method: ExportMethod): void;
	formatSheet: ReactElement;
}

/** Asks for Word or PDF. The sheet closes before `onChoose` is called. */
export function useFormatSheet(
	onChoose: (method: ExportMethod, format: FileFormat) => Promise<void>,
	fileNameRow?: ReactNode,
): FormatChoice {
	const [method, setMethod] = useState<ExportMethod>("saveAs");
	const [isVisible, setIsVisible] = useState(false);

	function chooseFormat(format: FileFormat): Promise<void> {
		setIsVisible(false);
		return onChoose(method, format);
	}

	return {
		openFormatSheet: (requestedMethod) => {
			setMethod(requestedMethod);
			setIsVisible(true);
		},
		formatSheet: (
			<FormatSheet
				method={method}
				isVisible={isVisible}
				onClose={() => setIsVisible(false)}
				onChoose={chooseFormat}
			>
				{fileNameRow}
			</FormatSheet>
		),
	};
}
