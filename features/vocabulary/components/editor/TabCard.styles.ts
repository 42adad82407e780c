import { StyleSheet } from "react-native";
import { MIN_TARGET_SIZE, SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	card: { gap: 0, paddingTop: 2, paddingBottom: 10, paddingHorizontal: 10 },
	header: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, paddingHorizontal: SPACING.xs },
	renameButton: {
		flex: 1,
		minHeight: MIN_TARGET_SIZE,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.xs,
	},
	name: { flexShrink: 1 },
	optionsButton: { marginRight: -SPACING.xs },
});
