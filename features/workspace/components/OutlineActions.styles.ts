import { StyleSheet } from "react-native";
import { DARK_COLOURS, ON_TILE_COLOUR } from "@/ui/tokens/colours";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	bar: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignSelf: "flex-end",
		margin: SPACING.xs,
		padding: 1,
		borderWidth: 1,
		borderRadius: RADIUS.card,
		borderColor: DARK_COLOURS.border,
		backgroundColor: ON_TILE_COLOUR,
	},
});
