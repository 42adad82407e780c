import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { applyStorageChange } from "@/shared/data/applyStorageChange";
import { PrintBarSheet } from "@/shared/vocabulary/print/PrintBarSheet";
import { useWriteWithBar } from "@/shared/vocabulary/useWriteWithBar";
import { IconButton } from "@/ui/atoms/IconButton";
import { requestConfirmation } from "@/ui/molecules/ConfirmationHost";
import { MenuSheet } from "@/ui/molecules/MenuSheet";
import { ScreenHeader } from "@/ui/molecules/ScreenHeader";
import type { BarEditor } from "../../hooks/useBarEditor";

export function BarEditorHeader({ editor }: { editor: BarEditor }): ReactElement {
	const { t } = useTranslation(["vocabulary", "common"]);
	const navigation = useNavigation();
	const writeWithBar = useWriteWithBar();
	const { bar, tab, isPersistent, autosave } = editor;
	const saveStatus = useStore(autosave.statusStore);
	const [openSheet, setOpenSheet] = useState<"menu" | "print" | null>(null);

	function startWriting(): void {
		if (autosave.flush()) writeWithBar(bar.id);
	}

	async function confirmDeletion(): Promise<void> {
		const isConfirmed = await requestConfirmation({
			title: t("editor.deleteTitle", { name: bar.title }),
			message: t("editor.deleteBarMessage"),
			confirmLabel: t("common:delete"),
			isDestructive: true,
		});
		if (isConfirmed && (await applyStorageChange(editor.deleteBar))) navigation.goBack();
	}

	return (
		<>
			<ScreenHeader
				title={t(isPersistent ? "editor.editTitle" : "editor.newTitle")}
				subtitle={isPersistent ? t(`editor.status.${saveStatus}`) : undefined}
				subtitleTone={saveStatus === "failed" ? "danger" : "textSecondary"}
				onBack={navigation.goBack}
			>
				{isPersistent && (
					<>
						<IconButton
							icon="printer-outline"
							label={t("print.action")}
							onPress={() => setOpenSheet("print")}
						/>
						<IconButton icon="dots-vertical" label={t("editor.menu")} onPress={() => setOpenSheet("menu")} />
					</>
				)}
			</ScreenHeader>
			<PrintBarSheet
				isVisible={openSheet === "print"}
				onClose={() => setOpenSheet(null)}
				bar={bar}
				selectedTab={tab}
			/>
			<MenuSheet
				isVisible={openSheet === "menu"}
				onClose={() => setOpenSheet(null)}
				caption={t("common:items.types.vocabBar")}
				title={bar.title}
				actions={[
					{ icon: "fountain-pen-tip", label: t("writeWithBar"), onPress: startWriting },
					{
						icon: "trash-can-outline",
						label: t("editor.deleteBar"),
						isDestructive: true,
						onPress: confirmDeletion,
					},
				]}
			/>
		</>
	);
}
