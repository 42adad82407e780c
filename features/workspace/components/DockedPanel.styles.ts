import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

/** Shared by the panels that replace the toolbar. */
export const styles = StyleSheet.create({
	panel: {
		width: "100%",
		maxWidth: 520,
		alignSelf: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.sm,
	},
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
	flexible: { flex: 1 },
});
