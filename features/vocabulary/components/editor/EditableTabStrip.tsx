import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { VOCAB_BAR_LIMITS } from "@/api/contract/library";
import { TabStrip } from "@/shared/vocabulary/TabStrip";
import { IconButton } from "@/ui/atoms/IconButton";
import { TextPromptSheet } from "@/ui/molecules/TextPromptSheet";
import { showToast } from "@/ui/molecules/ToastHost";
import type { BarEditor } from "../../hooks/useBarEditor";
import { styles } from "./EditableTabStrip.styles";

/** The draft's tabs, with the button that adds one. */
export function EditableTabStrip({ editor }: { editor: BarEditor }): ReactElement {
	const { t } = useTranslation("vocabulary");
	const [isNamingTab, setIsNamingTab] = useState(false);
	const { tabs } = editor.draft;

	function requestNewTab(): void {
		if (tabs.length < VOCAB_BAR_LIMITS.tabCount) setIsNamingTab(true);
		else showToast({ message: t("tab.limit", { maxCount: VOCAB_BAR_LIMITS.tabCount }) });
	}

	return (
		<View style={styles.row}>
			<TabStrip tabs={tabs} selectedTabId={editor.tab.id} onSelect={editor.selectTab} style={styles.tabs} />
			<IconButton
				variant="raised"
				icon="plus"
				label={t("tab.add")}
				onPress={requestNewTab}
				style={styles.addButton}
			/>
			<TextPromptSheet
				isVisible={isNamingTab}
				onClose={() => setIsNamingTab(false)}
				title={t("tab.add")}
				label={t("tab.name")}
				initialValue=""
				maxLength={VOCAB_BAR_LIMITS.tabNameLength}
				submitLabel={t("tab.addSubmit")}
				onSubmit={editor.addTab}
			/>
		</View>
	);
}
