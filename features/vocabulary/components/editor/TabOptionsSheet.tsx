import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/ui/atoms/Button";
import { requestConfirmation } from "@/ui/molecules/ConfirmationHost";
import { Sheet } from "@/ui/molecules/Sheet";
import type { BarEditor } from "../../hooks/useBarEditor";
import { ReorderButtons } from "./ReorderButtons";

interface TabOptionsSheetProps {
	isVisible: boolean;
	onClose(): void;
	editor: BarEditor;
}

/** Reorders or deletes the selected tab. It stays open between moves. */
export function TabOptionsSheet({ isVisible, onClose, editor }: TabOptionsSheetProps): ReactElement {
	const { t } = useTranslation(["vocabulary", "common"]);
	const { tab, draft, applyEdit } = editor;
	const tabIndex = draft.tabs.indexOf(tab);

	async function confirmDeletion(): Promise<void> {
		onClose();
		const isConfirmed = await requestConfirmation({
			title: t("editor.deleteTitle", { name: tab.name }),
			message: t("tab.deleteMessage", { count: tab.words.length }),
			confirmLabel: t("common:delete"),
			isDestructive: true,
		});
		if (isConfirmed) applyEdit({ type: "deleteTab", tabId: tab.id });
	}

	return (
		<Sheet
			isVisible={isVisible}
			onClose={onClose}
			caption={t("tab.position", { number: tabIndex + 1, count: draft.tabs.length })}
			title={tab.name}
		>
			<ReorderButtons
				axis="horizontal"
				index={tabIndex}
				itemCount={draft.tabs.length}
				onMove={(toIndex) => applyEdit({ type: "moveTab", tabId: tab.id, toIndex })}
			/>
			<Button variant="outline" icon="trash-can-outline" label={t("tab.delete")} onPress={confirmDeletion} />
		</Sheet>
	);
}
