import { createThemedStyles } from "@/ui/theme/theme";
import { MIN_TARGET_SIZE, RADIUS, SPACING } from "@/ui/tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	button: {
		minHeight: MIN_TARGET_SIZE,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: SPACING.md,
		borderRadius: RADIUS.pill,
		backgroundColor: colours.surface,
	},
}));
