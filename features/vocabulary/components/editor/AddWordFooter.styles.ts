import { StyleSheet } from "react-native";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: SPACING.sm },
	field: { flex: 1 },
	addButton: { borderRadius: RADIUS.card },
	tools: { marginHorizontal: -SPACING.lg },
	toolsContent: { alignItems: "center", gap: 6, paddingHorizontal: SPACING.lg },
});
