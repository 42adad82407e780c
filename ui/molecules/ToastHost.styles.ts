import { createThemedStyles } from "../theme/theme";
import { FLOATING_SHADOW, RADIUS, SPACING } from "../tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	layer: { position: "absolute", left: SPACING.sm, right: SPACING.sm, alignItems: "center" },
	toast: {
		width: "100%",
		maxWidth: 520,
		minHeight: 50,
		flexDirection: "row",
		alignItems: "center",
		paddingLeft: SPACING.md,
		borderWidth: 1,
		borderRadius: RADIUS.card,
		borderColor: colours.border,
		backgroundColor: colours.surfaceRaised,
		boxShadow: FLOATING_SHADOW,
	},
	message: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: 6 },
}));
