import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { WRITER_FONTS } from "@/shared/fonts/fonts";
import type { ScreenProps } from "@/shared/navigation/routes";
import { FONT_IDS, FONT_SIZE_RANGE, LINE_SPACING_RANGE } from "@/shared/settings/settings";
import { useSettingsStore } from "@/shared/settings/useSettings";
import { AppText } from "@/ui/atoms/AppText";
import { Card } from "@/ui/atoms/Card";
import { SelectionMark } from "@/ui/atoms/SelectionMark";
import { Touchable } from "@/ui/atoms/Touchable";
import { RowGroup } from "@/ui/molecules/RowGroup";
import { Screen } from "@/ui/molecules/Screen";
import { ScreenHeader } from "@/ui/molecules/ScreenHeader";
import { ScreenScroll } from "@/ui/molecules/ScreenScroll";
import { SliderRow } from "@/ui/molecules/SliderRow";
import { PageSample } from "../components/PageSample";
import { styles } from "./FontSettingsScreen.styles";

export function FontSettingsScreen({ navigation }: ScreenProps<"FontSettings">): ReactElement {
	const { t } = useTranslation("settings");
	const store = useSettingsStore();
	const settings = useStore(store);
	return (
		<Screen>
			<ScreenHeader title={t("font.title")} onBack={navigation.goBack} />
			<PageSample isPinned />
			<ScreenScroll>
				<Card>
					<SliderRow
						label={t("font.size")}
						{...FONT_SIZE_RANGE}
						value={settings.fontSize}
						valueText={String(settings.fontSize)}
						onChange={(fontSize) => store.setState({ fontSize })}
					/>
					<SliderRow
						label={t("font.lineSpacing")}
						{...LINE_SPACING_RANGE}
						value={settings.lineSpacing}
						valueText={settings.lineSpacing.toFixed(2)}
						onChange={(lineSpacing) => store.setState({ lineSpacing })}
					/>
				</Card>
				<RowGroup>
					{FONT_IDS.map((font) => (
						<Touchable
							key={font}
							role="radio"
							aria-label={t(`font.names.${font}`)}
							aria-checked={font === settings.font}
							onPress={() => store.setState({ font })}
							style={styles.fontRow}
						>
							<View style={styles.fontText}>
								<AppText style={[styles.fontName, { fontFamily: WRITER_FONTS[font].regularFamily }]}>
									{t(`font.names.${font}`)}
								</AppText>
								<AppText variant="caption" tone="textSecondary">
									{t(`font.descriptions.${font}`)}
								</AppText>
							</View>
							<SelectionMark role="radio" isSelected={font === settings.font} />
						</Touchable>
					))}
				</RowGroup>
			</ScreenScroll>
		</Screen>
	);
}
