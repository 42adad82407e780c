import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { FileFormat } from "@/shared/files/fileFormats";
import { Sheet } from "@/ui/molecules/Sheet";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import { ChoiceCard } from "./ChoiceCard";

export interface FormatSheetProps {
	method: "saveAs" | "share";
	isVisible: boolean;
	onClose(): void;
	onChoose(format: FileFormat): void;
	/** Shown above the formats. */
	children?: ReactNode;
}

export function FormatSheet({ method, onChoose, children, ...sheetProps }: FormatSheetProps): ReactElement {
	const { t } = useTranslation("files");
	return (
		<Sheet {...sheetProps} title={t(`actions.${method}`)}>
			{children}
			<ChoiceCard
				icon="file-word-box"
				colour={TILE_COLOURS.blue}
				label={t("formats.docx")}
				description={t("formats.docxHint")}
				onPress={() => onChoose("docx")}
			/>
			<ChoiceCard
				icon="file-pdf-box"
				colour={TILE_COLOURS.pink}
				label={t("formats.pdf")}
				description={t("formats.pdfHint")}
				onPress={() => onChoose("pdf")}
			/>
		</Sheet>
	);
}
