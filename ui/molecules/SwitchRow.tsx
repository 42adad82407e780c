import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { MOTION_DURATION_MS } from "../tokens/layout";
import { ListRow, type ListRowProps } from "./ListRow";
import { useStyles } from "./SwitchRow.styles";

interface SwitchRowProps extends Pick<ListRowProps, "label" | "icon" | "description"> {
	isOn: boolean;
	onChange(isOn: boolean): void;
}

const THUMB_TRAVEL = 20;

/** The whole row is the switch, so the label is part of the touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
	const styles = useStyles();
	const thumbPosition = useAnimatedStyle(
		() => ({
			transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) }],
		}),
		[isOn],
	);
	return (
		<ListRow
			{...rowProps}
			role="switch"
			aria-checked={isOn}
			onPress={() => onChange(!isOn)}
			accessory={
				<View style={[styles.track, isOn && styles.trackOn]}>
					<Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
				</View>
			}
		/>
	);
}
