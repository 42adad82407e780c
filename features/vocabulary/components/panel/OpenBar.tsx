import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import type { VocabBarWithTabs } from "@/db/repositories/vocabBars";
import type { VocabTab } from "@/db/schema/vocabBars";
import { useSpeech } from "@/shared/speech/SpeechProvider";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";
import { PrintBarSheet } from "@/shared/vocabulary/print/PrintBarSheet";
import { TabStrip } from "@/shared/vocabulary/TabStrip";
import { WordGrid } from "@/shared/vocabulary/WordGrid";
import { AppText } from "@/ui/atoms/AppText";
import { Button } from "@/ui/atoms/Button";
import { Icon } from "@/ui/atoms/Icon";
import { IconButton } from "@/ui/atoms/IconButton";
import { Touchable } from "@/ui/atoms/Touchable";
import { useWindowShape } from "@/ui/layout/useWindowShape";
import { SPACING } from "@/ui/tokens/layout";
import { BarPickerSheet } from "./BarPickerSheet";
import type { BarActions } from "./BarSourceButtons";
import { styles } from "./OpenBar.styles";
import { PunctuationKeys } from "./PunctuationKeys";
import type { VocabBarPanelProps } from "./VocabBarPanel";

interface OpenBarProps extends VocabBarPanelProps {
	bar: VocabBarWithTabs;
	tab: VocabTab;
	actions: BarActions | null;
}

/** The header, tabs, words and keys of the panel. The keys join the header in a wide window, and the tabs in a short one. */
export function OpenBar({
	bar,
	tab,
	actions,
	dock: { selection, showKeyboard },
	target,
	onWordPreviewed,
}: OpenBarProps): ReactElement {
	const { t } = useTranslation("vocabulary");
	const speech = useSpeech();
	const isSpeechAllowed = useAllowedTools().speech;
	const windowShape = useWindowShape();
	const hasTabsInHeader = windowShape === "short";
	const hasKeysInHeader = windowShape !== "narrow";
	const [openSheet, setOpenSheet] = useState<"picker" | "print" | null>(null);

	function previewWord(word: string): void {
		speech.speakNow({ text: word });
		onWordPreviewed();
	}

	const tabStrip = (
		<TabStrip
			tabs={bar.tabs}
			selectedTabId={tab.id}
			onSelect={selection.selectTab}
			inset={SPACING.sm}
			style={hasTabsInHeader && styles.headerTabs}
		/>
	);
	return (
		<View style={styles.content}>
			<View style={styles.header}>
				<Touchable
					aria-label={t("panel.switchBar", { title: bar.title })}
					onPress={() => setOpenSheet("picker")}
					style={[styles.switcher, hasTabsInHeader && styles.compactSwitcher]}
				>
					<AppText variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.title}>
						{bar.title}
					</AppText>
					<Icon name="chevron-down" size={22} />
				</Touchable>
				{hasTabsInHeader && tabStrip}
				{hasKeysInHeader && <PunctuationKeys target={target} />}
				{actions && <IconButton icon="pencil-outline" label={t("panel.edit")} onPress={actions.editBar} />}
				{actions && (
					<IconButton
						icon="printer-outline"
						label={t("print.action")}
						onPress={() => setOpenSheet("print")}
					/>
				)}
				<IconButton icon="keyboard-outline" label={t("panel.keyboard")} onPress={showKeyboard} />
			</View>
			{!hasTabsInHeader && tabStrip}
			<ScrollView
				key={tab.id}
				keyboardShouldPersistTaps="always"
				persistentScrollbar
				contentContainerStyle={styles.words}
			>
				{tab.words.length > 0 ? (
					<WordGrid
						tab={tab}
						onPressWord={(word) => target.insertText(word, "vocabulary")}
						onSpeakWord={isSpeechAllowed ? previewWord : undefined}
					/>
				) : (
					<View style={styles.emptyTab}>
						<AppText tone="textSecondary" isCentred>
							{t("panel.emptyTab")}
						</AppText>
						{actions && (
							<Button
								variant="link"
								icon="plus"
								label={t("addWords", { count: 0 })}
								onPress={actions.editBar}
							/>
						)}
					</View>
				)}
			</ScrollView>
			{!hasKeysInHeader && <PunctuationKeys target={target} />}
			<BarPickerSheet
				isVisible={openSheet === "picker"}
				onClose={() => setOpenSheet(null)}
				selection={selection}
				actions={actions}
			/>
			<PrintBarSheet
				isVisible={openSheet === "print"}
				onClose={() => setOpenSheet(null)}
				bar={bar}
				selectedTab={tab}
			/>
		</View>
	);
}
