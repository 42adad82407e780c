import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { styles } from "./Touchable.styles";

export interface TouchableProps extends Omit<PressableProps, "style"> {
	style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role by default, dimmed while pressed or disabled. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
	return (
		<Pressable
			role="button"
			{...pressableProps}
			style={({ pressed }) => [style, pressed && styles.pressed, pressableProps.disabled && styles.disabled]}
		/>
	);
}
