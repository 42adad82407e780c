import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	fill: { flex: 1 },
	summary: { flexDirection: "row", alignItems: "center", gap: SPACING.lg, paddingVertical: SPACING.md },
	recordRow: { flexDirection: "row", gap: SPACING.md, paddingVertical: SPACING.md },
	recordLabel: { maxWidth: "45%" },
	recordValue: { flex: 1, textAlign: "right" },
	actions: { flexDirection: "row", gap: SPACING.sm },
});
