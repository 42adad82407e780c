import { colord, type HslColor } from "colord";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SliderRow } from "@/ui/molecules/SliderRow";
import { useStyles } from "./ColourSliders.styles";

interface ColourSlidersProps {
	colour: HslColor;
	onChange(colour: HslColor): void;
}

// `scaleBase` fixes the other channels of each slider's colour scale, so that it stays legible for a pale or dark choice.
const CHANNELS = [
	{ channel: "h", name: "hue", max: 360, step: 5, unit: "°", scaleBase: { s: 80, l: 65 } },
	{ channel: "s", name: "saturation", max: 100, step: 2, unit: "%", scaleBase: { l: 65 } },
	{ channel: "l", name: "lightness", max: 100, step: 2, unit: "%", scaleBase: {} },
] as const;
const SCALE_FRACTIONS = Array.from({ length: 16 }, (_, index) => index / 15);

export function ColourSliders({ colour, onChange }: ColourSlidersProps): ReactElement[] {
	const { t } = useTranslation("settings");
	const styles = useStyles();
	return CHANNELS.map(({ channel, name, max, step, unit, scaleBase }) => (
		<View key={channel}>
			<SliderRow
				label={t(`colours.${name}`)}
				min={0}
				max={max}
				step={step}
				value={colour[channel]}
				valueText={`${colour[channel]}${unit}`}
				onChange={(value) => onChange({ ...colour, [channel]: value })}
			/>
			<View style={styles.scale}>
				{SCALE_FRACTIONS.map((fraction) => (
					<View
						key={fraction}
						style={[
							styles.scaleStep,
							{ backgroundColor: colord({ ...colour, ...scaleBase, [channel]: fraction * max }).toHex() },
						]}
					/>
				))}
			</View>
		</View>
	));
}
