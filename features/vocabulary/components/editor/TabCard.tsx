import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { VOCAB_BAR_LIMITS } from "@/api/contract/library";
import { AppText } from "@/ui/atoms/AppText";
import { Card } from "@/ui/atoms/Card";
import { Icon } from "@/ui/atoms/Icon";
import { IconButton } from "@/ui/atoms/IconButton";
import { Touchable } from "@/ui/atoms/Touchable";
import { TextPromptSheet } from "@/ui/molecules/TextPromptSheet";
import { TileColourPicker } from "@/ui/molecules/TileColourPicker";
import type { BarEditor } from "../../hooks/useBarEditor";
import { styles } from "./TabCard.styles";
import { TabOptionsSheet } from "./TabOptionsSheet";

/** The selected tab's name, word count, colour and options. */
export function TabCard({ editor }: { editor: BarEditor }): ReactElement {
	const { t } = useTranslation("vocabulary");
	const [openSheet, setOpenSheet] = useState<"rename" | "options" | null>(null);
	const { tab, draft, applyEdit } = editor;
	return (
		<Card style={styles.card}>
			<View style={styles.header}>
				<Touchable
					aria-label={t("tab.rename")}
					accessibilityHint={tab.name}
					onPress={() => setOpenSheet("rename")}
					style={styles.renameButton}
				>
					<AppText variant="strong" style={styles.name}>
						{tab.name}
					</AppText>
					<Icon name="pencil-outline" size={18} tone="textSecondary" />
				</Touchable>
				<AppText variant="caption" tone="textSecondary" maxFontSizeMultiplier={1.3}>
					{t("tab.wordCount", { count: tab.words.length, maxCount: VOCAB_BAR_LIMITS.entriesPerTab })}
				</AppText>
				{draft.tabs.length > 1 && (
					<IconButton
						icon="dots-horizontal"
						label={t("tab.options")}
						onPress={() => setOpenSheet("options")}
						style={styles.optionsButton}
					/>
				)}
			</View>
			<TileColourPicker
				colour={tab.colour}
				onChange={(colour) => applyEdit({ type: "updateTab", tabId: tab.id, changes: { colour } })}
			/>
			<TextPromptSheet
				isVisible={openSheet === "rename"}
				onClose={() => setOpenSheet(null)}
				title={t("tab.rename")}
				label={t("tab.name")}
				initialValue={tab.name}
				maxLength={VOCAB_BAR_LIMITS.tabNameLength}
				onSubmit={(name) => applyEdit({ type: "updateTab", tabId: tab.id, changes: { name } })}
			/>
			<TabOptionsSheet
				isVisible={openSheet === "options"}
				onClose={() => setOpenSheet(null)}
				editor={editor}
			/>
		</Card>
	);
}
