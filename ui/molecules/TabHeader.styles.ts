import { StyleSheet } from "react-native";
import { SPACING } from "../tokens/layout";

export const styles = StyleSheet.create({
	header: {
		minHeight: 68,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.md,
	},
	title: { flex: 1 },
});
