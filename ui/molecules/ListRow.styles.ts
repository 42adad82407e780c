import { StyleSheet } from "react-native";
import { SPACING } from "../tokens/layout";

export const styles = StyleSheet.create({
	row: {
		minHeight: 56,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingVertical: SPACING.sm,
	},
	// The value wraps below the label when large text leaves no room beside it.
	content: {
		flex: 1,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: SPACING.md,
	},
	labels: { flexShrink: 1 },
	value: { flexShrink: 1 },
});
