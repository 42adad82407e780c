import { createThemedStyles } from "../theme/theme";
import { MIN_TARGET_SIZE, RADIUS, SPACING } from "../tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	chip: {
		minHeight: MIN_TARGET_SIZE,
		maxWidth: "100%",
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		borderRadius: RADIUS.pill,
		backgroundColor: colours.surface,
	},
	raised: { backgroundColor: colours.surfaceRaised },
	selected: { backgroundColor: colours.text },
	label: { flexShrink: 1 },
}));
