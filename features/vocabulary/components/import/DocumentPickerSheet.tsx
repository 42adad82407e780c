import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ItemRow } from "@/shared/items/ItemRow";
import { ITEM_APPEARANCES } from "@/shared/items/itemAppearance";
import { EmptyState } from "@/ui/molecules/EmptyState";
import { Sheet } from "@/ui/molecules/Sheet";
import { useDocumentTexts } from "../../hooks/useDocumentTexts";

interface DocumentListProps {
	onPickText(plainText: string): void;
	onClose(): void;
}

function DocumentList({ onPickText, onClose }: DocumentListProps): ReactElement {
	const { t } = useTranslation("vocabulary");
	const { documents, readText } = useDocumentTexts();
	return (
		<>
			{documents.length === 0 && (
				<EmptyState
					image={ITEM_APPEARANCES.document.icon}
					title={t("passage.noDocuments")}
					message={t("passage.noDocumentsMessage")}
				/>
			)}
			{documents.map((item) => (
				<ItemRow
					key={item.id}
					item={item}
					isRaised
					onPress={() => {
						onClose();
						onPickText(readText(item.id));
					}}
				/>
			))}
		</>
	);
}

export function DocumentPickerSheet({
	isVisible,
	...listProps
}: DocumentListProps & { isVisible: boolean }): ReactElement {
	const { t } = useTranslation("vocabulary");
	return (
		<Sheet isVisible={isVisible} title={t("passage.pickDocument")} onClose={listProps.onClose}>
			<DocumentList {...listProps} />
		</Sheet>
	);
}
