import { StyleSheet } from "react-native";
import { DARK_COLOURS, ON_TILE_COLOUR } from "@/ui/tokens/colours";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

export const styles = StyleSheet.create({
	controls: {
		position: "absolute",
		right: SPACING.md,
		bottom: SPACING.md,
		flexDirection: "row",
		borderWidth: 1,
		borderRadius: RADIUS.pill,
		borderColor: DARK_COLOURS.border,
		backgroundColor: ON_TILE_COLOUR,
	},
});
