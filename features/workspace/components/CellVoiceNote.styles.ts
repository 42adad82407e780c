import { StyleSheet } from "react-native";
import { DARK_COLOURS, ON_TILE_COLOUR } from "@/ui/tokens/colours";
import { SPACING } from "@/ui/tokens/layout";
import { TEXT_VARIANTS } from "@/ui/tokens/typography";

export const styles = StyleSheet.create({
	chip: {
		minHeight: 40,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.xs,
		paddingLeft: SPACING.sm,
		paddingRight: SPACING.md,
		borderRadius: 10,
		backgroundColor: ON_TILE_COLOUR,
	},
	time: { ...TEXT_VARIANTS.label, minWidth: 32, color: DARK_COLOURS.text },
});
