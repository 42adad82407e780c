import { createThemedStyles } from "../theme/theme";
import { MIN_TARGET_SIZE, RADIUS, SPACING } from "../tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	button: {
		minHeight: 52,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.sm,
		borderRadius: RADIUS.card,
	},
	label: { flexShrink: 1 },
	primary: { backgroundColor: colours.accent },
	secondary: { backgroundColor: colours.surfaceRaised },
	outline: { borderWidth: 1, borderColor: colours.border },
	link: { minHeight: MIN_TARGET_SIZE },
	danger: { backgroundColor: colours.danger },
}));
