import { createThemedStyles } from "@/ui/theme/theme";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	illustration: { height: 156, flexDirection: "row" },
	card: {
		width: 108,
		height: 134,
		alignItems: "center",
		justifyContent: "center",
		borderWidth: 4,
		borderRadius: RADIUS.sheet,
		borderColor: colours.background,
	},
	leftCard: {
		marginTop: SPACING.lg,
		transform: [{ rotate: "-11deg" }],
		backgroundColor: TILE_COLOURS.purple,
	},
	centreCard: { zIndex: 1, marginHorizontal: -SPACING.xl, backgroundColor: TILE_COLOURS.lime },
	rightCard: {
		marginTop: SPACING.lg,
		transform: [{ rotate: "11deg" }],
		backgroundColor: TILE_COLOURS.orange,
	},
}));
