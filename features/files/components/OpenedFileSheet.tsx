import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ImportedFile } from "@/shared/files/importFile";
import { Notice } from "@/ui/molecules/Notice";
import { Sheet } from "@/ui/molecules/Sheet";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import { ChoiceCard } from "./ChoiceCard";
import { OmissionList } from "./OmissionList";

export type OpenMode = "read" | "worksheet" | "edit";

interface OpenedFileSheetProps {
	file: ImportedFile;
	isVisible: boolean;
	onClose(): void;
	onChoose(mode: OpenMode): void;
}

export function OpenedFileSheet({ file, onChoose, ...sheetProps }: OpenedFileSheetProps): ReactElement {
	const { t } = useTranslation("files");
	const { worksheet, hasText, omissions } = file;
	const isPdf = worksheet.format === "pdf";
	const answerHint = t(hasText ? "opened.answerHint" : "opened.answerScanHint");
	return (
		<Sheet {...sheetProps} caption={t("opened.caption")} title={worksheet.title}>
			{!hasText && <Notice isError icon="volume-off" message={t("opened.noText")} />}
			<ChoiceCard
				icon="book-open-page-variant-outline"
				colour={TILE_COLOURS.blue}
				label={t(isPdf ? "opened.answer" : "opened.read")}
				description={isPdf ? answerHint : t("opened.readHint")}
				onPress={() => onChoose("read")}
			/>
			<ChoiceCard
				icon="view-split-horizontal"
				colour={TILE_COLOURS.green}
				label={t("opened.worksheet")}
				description={t("opened.worksheetHint")}
				onPress={() => onChoose("worksheet")}
			/>
			{!isPdf && (
				<ChoiceCard
					icon="fountain-pen-tip"
					colour={TILE_COLOURS.lime}
					label={t("opened.edit")}
					description={t("opened.editHint")}
					onPress={() => onChoose("edit")}
				/>
			)}
			{omissions.length > 0 && <OmissionList omissions={omissions} />}
		</Sheet>
	);
}
