import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { LiveText } from "../atoms/LiveText";
import { useColours } from "../theme/theme";
import { styles } from "./LoadingState.styles";

export function LoadingState({ label }: { label: string }): ReactElement {
	const colours = useColours();
	return (
		<View style={styles.container}>
			<ActivityIndicator aria-label={label} size="large" color={colours.accentText} />
			<LiveText tone="textSecondary" isCentred>
				{label}
			</LiveText>
		</View>
	);
}
