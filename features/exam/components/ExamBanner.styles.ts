import { StyleSheet } from "react-native";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import { MIN_TARGET_SIZE, RADIUS, SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	banner: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingLeft: SPACING.md,
		borderRadius: RADIUS.word,
		backgroundColor: TILE_COLOURS.yellow,
	},
	title: { flex: 1 },
	endButton: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.xs,
		minHeight: MIN_TARGET_SIZE,
		paddingLeft: SPACING.xs,
		paddingRight: SPACING.md,
	},
});
