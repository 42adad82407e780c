import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFileImport } from "@/shared/files/useFileImport";
import { ItemRow } from "@/shared/items/ItemRow";
import { AppText } from "@/ui/atoms/AppText";
import { Button } from "@/ui/atoms/Button";
import { Sheet } from "@/ui/molecules/Sheet";
import { useWorksheetItems } from "../hooks/useWorksheet";

interface WorksheetPickerProps {
	title?: string;
	message?: string;
	isVisible: boolean;
	onClose(): void;
	onSelect(worksheetId: string): void;
}

function WorksheetList({ onSelect }: Pick<WorksheetPickerProps, "onSelect">): ReactElement | null {
	const { t } = useTranslation("reader");
	const items = useWorksheetItems();
	if (items.length === 0) return null;
	return (
		<>
			<AppText role="heading" variant="label" tone="textSecondary">
				{t("picker.library")}
			</AppText>
			{items.map((item) => (
				<ItemRow key={item.id} item={item} isRaised onPress={() => onSelect(item.id)} />
			))}
		</>
	);
}

/** Chooses a file from the Library, or opens a new one. */
export function WorksheetPicker({
	title,
	message,
	isVisible,
	onClose,
	onSelect,
}: WorksheetPickerProps): ReactElement {
	const { t } = useTranslation("reader");
	const { pickWorksheet } = useFileImport();

	function selectWorksheet(worksheetId: string): void {
		onClose();
		onSelect(worksheetId);
	}

	async function openFile(): Promise<void> {
		onClose();
		const worksheet = await pickWorksheet();
		if (worksheet) onSelect(worksheet.id);
	}

	return (
		<Sheet isVisible={isVisible} title={title ?? t("picker.title")} onClose={onClose}>
			<AppText tone="textSecondary">{message ?? t("picker.message")}</AppText>
			<Button icon="folder-open-outline" label={t("picker.openFile")} onPress={openFile} />
			<WorksheetList onSelect={selectWorksheet} />
		</Sheet>
	);
}
