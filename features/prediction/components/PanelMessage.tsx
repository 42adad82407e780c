import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView } from "react-native";
import { LiveText } from "@/ui/atoms/LiveText";
import { styles } from "./PanelMessage.styles";

export function PanelMessage({ message, children }: PropsWithChildren<{ message: string }>): ReactElement {
	return (
		<ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
			<LiveText variant="caption" tone="textSecondary" style={styles.message}>
				{message}
			</LiveText>
			{children}
		</ScrollView>
	);
}
