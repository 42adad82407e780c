import { StyleSheet } from "react-native";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	card: {
		flexDirection: "row",
		alignItems: "flex-start",
		overflow: "hidden",
		borderWidth: 2,
		borderRadius: RADIUS.card,
		borderColor: TILE_COLOURS.blue,
	},
	fill: { flex: 1 },
	text: { paddingVertical: 10, paddingLeft: SPACING.md },
	topPane: { marginHorizontal: SPACING.sm, marginBottom: SPACING.sm },
	sidePane: { width: "40%", marginRight: SPACING.lg },
	row: { flexDirection: "row" },
});
