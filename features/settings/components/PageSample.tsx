import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, Text } from "react-native";
import { useWriterFont } from "@/shared/fonts/useWriterFont";
import { getHighlightColours } from "@/shared/settings/pageColours";
import { useSettings } from "@/shared/settings/useSettings";
import { useStyles } from "./PageSample.styles";

interface PageSampleProps {
	/** Adds a highlighted sentence and fixes the height, so that controls below stay still while the text changes. */
	isPinned?: boolean;
}

export function PageSample({ isPinned }: PageSampleProps): ReactElement {
	const { t } = useTranslation("settings");
	const styles = useStyles();
	const font = useWriterFont();
	const settings = useSettings((allSettings) => allSettings);
	const { sentenceHighlight, wordHighlight } = getHighlightColours(settings);
	return (
		<ScrollView
			alwaysBounceVertical={false}
			style={[styles.page, isPinned && styles.pinned, { backgroundColor: settings.bgColour }]}
			contentContainerStyle={styles.content}
		>
			{/* The page's size is the writer's own setting, so the system font scale does not apply to it. */}
			<Text
				allowFontScaling={false}
				style={{
					color: settings.textColour,
					fontFamily: font.regularFamily,
					fontSize: settings.fontSize,
					lineHeight: settings.fontSize * settings.lineSpacing,
				}}
			>
				{t("sample.text")}{" "}
				{isPinned && (
					<Text style={{ backgroundColor: sentenceHighlight }}>
						{t("sample.spokenStart")}
						<Text style={{ backgroundColor: wordHighlight }}>{t("sample.spokenWord")}</Text>
						{t("sample.spokenEnd")}
					</Text>
				)}
			</Text>
		</ScrollView>
	);
}
