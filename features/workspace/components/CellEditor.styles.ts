import { StyleSheet } from "react-native";
import { CELL_METRICS } from "@/shared/workspace/cellAppearance";
import { ON_TILE_COLOUR } from "@/ui/tokens/colours";
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, SPACING } from "@/ui/tokens/layout";

export const PLACEHOLDER_COLOUR = `${ON_TILE_COLOUR}B3`;

export const styles = StyleSheet.create({
	container: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
	panel: { gap: SPACING.xs, padding: SPACING.sm },
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: MIN_TARGET_SIZE,
		paddingHorizontal: SPACING.md,
		paddingTop: 10,
		paddingBottom: 10,
		borderRadius: CELL_METRICS.radius,
		outlineStyle: "solid",
		outlineWidth: 0,
		color: ON_TILE_COLOUR,
	},
});
