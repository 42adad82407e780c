import { StyleSheet } from "react-native";
import { MIN_TARGET_SIZE, SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	bar: { flexDirection: "row", flexWrap: "wrap", gap: 6, paddingHorizontal: SPACING.sm, paddingVertical: 6 },
	// Both rows share one line on a tablet or a phone in landscape.
	row: { flexGrow: 1, flexBasis: 300, flexDirection: "row", alignItems: "center" },
	// With large system text, the buttons move below the field.
	wrapping: { flexWrap: "wrap", justifyContent: "flex-end", rowGap: 6 },
	field: { flex: 1 },
	input: { minHeight: MIN_TARGET_SIZE, paddingVertical: SPACING.sm, paddingRight: 0 },
	result: { paddingRight: SPACING.sm },
	button: {
		minHeight: MIN_TARGET_SIZE,
		marginLeft: 6,
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.sm,
	},
});
