import { StyleSheet } from "react-native";
import { ON_TILE_COLOUR } from "@/ui/tokens/colours";
import { MIN_TARGET_SIZE, RADIUS, SPACING } from "@/ui/tokens/layout";
import { INTERFACE_FONTS } from "@/ui/tokens/typography";

export const styles = StyleSheet.create({
	card: {
		flexGrow: 1,
		minHeight: 150,
		justifyContent: "space-between",
		gap: SPACING.lg,
		padding: SPACING.md,
		borderRadius: RADIUS.card,
	},
	text: { gap: 2 },
	title: { fontFamily: INTERFACE_FONTS.semibold, fontSize: 17, lineHeight: 21 },
	badge: {
		position: "absolute",
		top: SPACING.sm,
		right: SPACING.sm,
		width: MIN_TARGET_SIZE,
		height: MIN_TARGET_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.pill,
		backgroundColor: `${ON_TILE_COLOUR}1F`,
	},
	downloadedBadge: { backgroundColor: ON_TILE_COLOUR },
});
