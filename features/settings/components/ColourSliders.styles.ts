import { createThemedStyles } from "@/ui/theme/theme";
import { MIN_TARGET_SIZE, RADIUS, SPACING } from "@/ui/tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	scale: {
		height: 12,
		flexDirection: "row",
		overflow: "hidden",
		marginHorizontal: MIN_TARGET_SIZE + SPACING.md,
		borderWidth: 1,
		borderRadius: RADIUS.pill,
		borderColor: colours.border,
	},
	scaleStep: { flex: 1 },
}));
