import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView } from "react-native";
import { AppText } from "@/ui/atoms/AppText";
import { styles } from "./PanelMessage.styles";

export function PanelMessage({ message, children }: PropsWithChildren<{ message: string }>): ReactElement {
	return (
		<ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
			<AppText variant="caption" tone="textSecondary" aria-live="polite" style={styles.message}>
				{message}
			</AppText>
			{children}
		</ScrollView>
	);
}
