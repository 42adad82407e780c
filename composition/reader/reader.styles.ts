import { StyleSheet } from "react-native";
import { SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	fill: { flex: 1 },
	viewModeRow: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
	viewModeInHeader: { width: 220, marginHorizontal: SPACING.sm },
	wideView: { marginHorizontal: SPACING.md },
});
