import type { ReactElement } from "react";
import { type StyleProp, useWindowDimensions, View, type ViewStyle } from "react-native";
import { AppText } from "../atoms/AppText";
import { Touchable } from "../atoms/Touchable";
import { ON_TILE_COLOUR } from "../tokens/colours";
import { useStyles } from "./SegmentedControl.styles";

export interface ChoiceProps<Value> {
	/** The accessible name of the group. */
	label: string;
	options: readonly { value: Value; label: string }[];
	value: Value;
	onChange(value: NoInfer<Value>): void;
}

// Above this system font scale, segments take their label's width and wrap onto further rows.
const MAX_EQUAL_WIDTH_FONT_SCALE = 1.15;

export function SegmentedControl<Value extends string | number>({
	label,
	options,
	value,
	onChange,
	style,
}: ChoiceProps<Value> & { style?: StyleProp<ViewStyle> }): ReactElement {
	const styles = useStyles();
	const hasEqualWidths = useWindowDimensions().fontScale <= MAX_EQUAL_WIDTH_FONT_SCALE;
	return (
		<View role="radiogroup" aria-label={label} style={[styles.track, style]}>
			{options.map((option) => {
				const isSelected = option.value === value;
				return (
					<Touchable
						key={option.value}
						role="radio"
						aria-checked={isSelected}
						onPress={() => onChange(option.value)}
						style={[styles.segment, hasEqualWidths && styles.equalWidth, isSelected && styles.selected]}
					>
						<AppText
							variant="label"
							isCentred
							colour={isSelected ? ON_TILE_COLOUR : undefined}
							style={isSelected ? styles.selectedLabel : styles.label}
						>
							{option.label}
						</AppText>
					</Touchable>
				);
			})}
		</View>
	);
}
