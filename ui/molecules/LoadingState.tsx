import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { AppText } from "../atoms/AppText";
import { useColours } from "../theme/theme";
import { styles } from "./LoadingState.styles";

export function LoadingState({ label }: { label: string }): ReactElement {
	const colours = useColours();
	return (
		<View style={styles.container}>
			<ActivityIndicator aria-label={label} size="large" color={colours.accentText} />
			<AppText aria-live="polite" tone="textSecondary" isCentred>
				{label}
			</AppText>
		</View>
	);
}
