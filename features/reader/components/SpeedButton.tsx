import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { RATE_RANGE } from "@/shared/settings/settings";
import { useSettings, useSettingsStore } from "@/shared/settings/useSettings";
import { AppText } from "@/ui/atoms/AppText";
import { Touchable } from "@/ui/atoms/Touchable";
import { Sheet } from "@/ui/molecules/Sheet";
import { SliderRow } from "@/ui/molecules/SliderRow";
import { useStyles } from "./SpeedButton.styles";

/** Shows the speech rate and opens a sheet to change it. A change applies from the next sentence. */
export function SpeedButton(): ReactElement {
	const { t } = useTranslation("reader");
	const styles = useStyles();
	const settingsStore = useSettingsStore();
	const rate = useSettings((settings) => settings.rate);
	const [isOpen, setIsOpen] = useState(false);
	const valueText = `${rate.toFixed(1)}×`;
	return (
		<>
			<Touchable
				aria-label={`${t("playback.speed")}, ${valueText}`}
				onPress={() => setIsOpen(true)}
				style={styles.button}
			>
				<AppText variant="label" maxFontSizeMultiplier={1.3}>
					{valueText}
				</AppText>
			</Touchable>
			<Sheet
				isVisible={isOpen}
				isScrimHidden
				title={t("playback.speedTitle")}
				onClose={() => setIsOpen(false)}
			>
				<SliderRow
					label={t("playback.speed")}
					{...RATE_RANGE}
					value={rate}
					valueText={valueText}
					onChange={(nextRate) => settingsStore.setState({ rate: nextRate })}
				/>
			</Sheet>
		</>
	);
}
