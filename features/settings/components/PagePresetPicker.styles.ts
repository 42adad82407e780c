import { createThemedStyles } from "@/ui/theme/theme";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	row: {
		flexDirection: "row",
		justifyContent: "space-between",
		maxWidth: 400,
		marginHorizontal: -SPACING.xs,
	},
	ring: {
		width: 50,
		height: 50,
		padding: 2,
		borderWidth: 2,
		borderRadius: RADIUS.pill,
		borderColor: "transparent",
	},
	selectedRing: { borderColor: colours.accentText },
	swatch: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		borderWidth: 1,
		borderRadius: RADIUS.pill,
		borderColor: colours.border,
	},
}));
