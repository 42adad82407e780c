import { StyleSheet } from "react-native";
import { SPACING } from "../tokens/layout";

export const styles = StyleSheet.create({
	footer: {
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		paddingTop: SPACING.sm,
		paddingBottom: SPACING.md,
	},
});
