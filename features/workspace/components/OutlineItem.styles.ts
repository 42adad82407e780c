import { StyleSheet } from "react-native";
import { CELL_METRICS } from "@/shared/workspace/cellAppearance";
import { ON_TILE_COLOUR } from "@/ui/tokens/colours";
import { MIN_TARGET_SIZE, SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	row: { flexDirection: "row" },
	depthGuide: { width: SPACING.xs, marginLeft: SPACING.lg, borderLeftWidth: 2, opacity: 0.2 },
	ring: {
		flex: 1,
		padding: 2,
		borderWidth: 2,
		borderRadius: CELL_METRICS.radius + 4,
		borderColor: "transparent",
	},
	tile: { flexDirection: "row", alignItems: "center", borderRadius: CELL_METRICS.radius },
	content: {
		flex: 1,
		minHeight: MIN_TARGET_SIZE + SPACING.xs,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		padding: 6,
	},
	thumbnail: { width: 52, height: 52 },
	text: {
		flex: 1,
		paddingLeft: SPACING.sm,
		paddingVertical: SPACING.xs,
		fontSize: 18,
		color: ON_TILE_COLOUR,
	},
});
