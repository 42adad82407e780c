import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { Chip } from "../atoms/Chip";
import { styles } from "./ChipGroup.styles";
import type { ChoiceProps } from "./SegmentedControl";

/** A single-choice filter. It scrolls sideways under its parent's screen margin. */
export function ChipGroup<Value extends string>({
	label,
	options,
	value,
	onChange,
}: ChoiceProps<Value>): ReactElement {
	return (
		<ScrollView
			role="radiogroup"
			aria-label={label}
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="always"
			style={styles.scroll}
			contentContainerStyle={styles.content}
		>
			{options.map((option) => (
				<Chip
					key={option.value}
					label={option.label}
					isSelected={option.value === value}
					onPress={() => onChange(option.value)}
				/>
			))}
		</ScrollView>
	);
}
