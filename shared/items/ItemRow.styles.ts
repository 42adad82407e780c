import { createThemedStyles } from "@/ui/theme/theme";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		paddingRight: SPACING.xs,
		borderRadius: RADIUS.card,
		backgroundColor: colours.surface,
	},
	raised: { backgroundColor: colours.surfaceRaised },
	item: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingVertical: SPACING.md,
		paddingLeft: SPACING.md,
	},
	text: { flex: 1 },
}));
