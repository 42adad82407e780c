import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	content: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
		padding: SPACING.xl,
	},
	illustration: { marginBottom: SPACING.lg },
	action: { minWidth: 220, marginTop: SPACING.lg },
});
