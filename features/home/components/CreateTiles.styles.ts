import { StyleSheet } from "react-native";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	tiles: { gap: SPACING.sm },
	sideBySide: { flexDirection: "row" },
	mainColumn: { width: "43%" },
	sideColumn: { flex: 1 },
	mainTile: {
		justifyContent: "space-between",
		padding: 14,
		borderRadius: RADIUS.card,
		backgroundColor: TILE_COLOURS.lime,
	},
	smallTile: {
		minHeight: 50,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingLeft: SPACING.md,
		paddingRight: SPACING.sm,
		paddingVertical: SPACING.xs,
		borderRadius: RADIUS.card,
	},
	smallLabel: { flex: 1 },
});
