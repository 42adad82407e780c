import NativeSlider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { useColours } from "../theme/theme";
import { styles } from "./Slider.styles";

export interface SliderProps {
	label: string;
	value: number;
	/** The value as users read it, such as "1.0×". */
	valueText: string;
	min: number;
	max: number;
	step: number;
	onChange(value: number): void;
	onRelease?(value: number): void;
}

export function Slider({
	label,
	value,
	valueText,
	min,
	max,
	step,
	onChange,
	onRelease,
}: SliderProps): ReactElement {
	const colours = useColours();
	return (
		<NativeSlider
			accessibilityLabel={label}
			// React Native maps aria-* props only on its own components.
			accessibilityValue={{ text: valueText }}
			aria-valuemin={min}
			aria-valuemax={max}
			aria-valuenow={value}
			aria-valuetext={valueText}
			value={value}
			minimumValue={min}
			maximumValue={max}
			step={step}
			tapToSeek
			onValueChange={onChange}
			onSlidingComplete={onRelease}
			minimumTrackTintColor={colours.accentText}
			maximumTrackTintColor={colours.border}
			thumbTintColor={colours.text}
			thumbSize={22}
			style={styles.slider}
		/>
	);
}
