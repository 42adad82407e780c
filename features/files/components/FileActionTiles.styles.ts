import { createThemedStyles } from "@/ui/theme/theme";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
	tile: {
		flexGrow: 1,
		flexBasis: "20%",
		minHeight: 76,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.xs,
		paddingVertical: SPACING.sm,
		borderRadius: RADIUS.card,
		backgroundColor: colours.surfaceRaised,
	},
	halfWidth: { flexBasis: "40%" },
}));
