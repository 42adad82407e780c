import { StyleSheet } from "react-native";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	totals: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: SPACING.lg },
	unit: { letterSpacing: 0 },
	bar: { flexDirection: "row", gap: 3 },
	segment: { minWidth: SPACING.xs, height: 14, borderRadius: SPACING.xs },
	source: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
	sourceName: { flex: 1 },
});
