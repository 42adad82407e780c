import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../atoms/IconButton";
import { Slider, type SliderProps } from "../atoms/Slider";
import { FieldHeading } from "./FieldHeading";
import { styles } from "./SliderRow.styles";

/** A labelled slider with step buttons, so that it also works without dragging. */
export function SliderRow(sliderProps: SliderProps): ReactElement {
	const { t } = useTranslation("common");
	const { label, value, valueText, min, max, step, onChange } = sliderProps;
	// toFixed removes the floating-point error of fractional steps.
	const changeValue = (nextValue: number): void =>
		onChange(Math.min(max, Math.max(min, Number(nextValue.toFixed(2)))));
	return (
		<View style={styles.container}>
			<FieldHeading label={label} value={valueText} />
			<View style={styles.controls}>
				<IconButton
					icon="minus"
					iconSize={20}
					variant="raised"
					label={t("decrease", { label })}
					isDisabled={value <= min}
					onPress={() => changeValue(value - step)}
				/>
				<Slider {...sliderProps} onChange={changeValue} />
				<IconButton
					icon="plus"
					iconSize={20}
					variant="raised"
					label={t("increase", { label })}
					isDisabled={value >= max}
					onPress={() => changeValue(value + step)}
				/>
			</View>
		</View>
	);
}
