import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { useSettingsStore } from "@/shared/settings/useSettings";
import { AppText } from "@/ui/atoms/AppText";
import { Touchable } from "@/ui/atoms/Touchable";
import { PAGE_PRESETS } from "../model/pagePresets";
import { useStyles } from "./PagePresetPicker.styles";

export function PagePresetPicker(): ReactElement {
	const { t } = useTranslation("settings");
	const styles = useStyles();
	const store = useSettingsStore();
	const settings = useStore(store);
	return (
		<View role="radiogroup" aria-label={t("colours.presetsLabel")} style={styles.row}>
			{PAGE_PRESETS.map(({ name, textColour, bgColour }) => {
				const isSelected = textColour === settings.textColour && bgColour === settings.bgColour;
				return (
					<Touchable
						key={name}
						role="radio"
						aria-label={t(`colours.presets.${name}`)}
						aria-checked={isSelected}
						onPress={() => store.setState({ textColour, bgColour })}
						style={[styles.ring, isSelected && styles.selectedRing]}
					>
						<View style={[styles.swatch, { backgroundColor: bgColour }]}>
							<AppText variant="strong" colour={textColour} allowFontScaling={false}>
								{t("sample.letters")}
							</AppText>
						</View>
					</Touchable>
				);
			})}
		</View>
	);
}
