import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, marginRight: -SPACING.md },
	learner: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingVertical: SPACING.md,
	},
	text: { flex: 1 },
});
