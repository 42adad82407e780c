import { StyleSheet } from "react-native";
import { ON_TILE_COLOUR } from "@/ui/tokens/colours";
import { MIN_TARGET_SIZE, RADIUS, SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	card: { gap: SPACING.xs },
	action: {
		minHeight: MIN_TARGET_SIZE,
		flexDirection: "row",
		alignItems: "center",
		alignSelf: "flex-start",
		gap: SPACING.sm,
		marginTop: SPACING.sm,
	},
	button: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.pill, backgroundColor: ON_TILE_COLOUR },
	actionText: { flexShrink: 1 },
});
