import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "../atoms/AppText";
import { styles } from "./FieldHeading.styles";

interface FieldHeadingProps {
	label: string;
	value?: string;
	variant?: "strong" | "heading";
}

/** A label with a short secondary value at the trailing edge. */
export function FieldHeading({ label, value, variant = "strong" }: FieldHeadingProps): ReactElement {
	return (
		<View style={styles.row}>
			<AppText role={variant === "heading" ? "heading" : undefined} variant={variant} style={styles.text}>
				{label}
			</AppText>
			{value !== undefined && (
				<AppText variant="caption" tone="textSecondary" style={styles.text}>
					{value}
				</AppText>
			)}
		</View>
	);
}
