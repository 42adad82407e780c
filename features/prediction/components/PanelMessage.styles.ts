import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	content: {
		flexGrow: 1,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.md,
		paddingHorizontal: SPACING.sm,
	},
	message: { flexShrink: 1 },
});
