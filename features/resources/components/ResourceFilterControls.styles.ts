import { createThemedStyles } from "@/ui/theme/theme";
import { MIN_TARGET_SIZE, RADIUS, SPACING } from "@/ui/tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	controls: { gap: SPACING.md, paddingBottom: SPACING.xs },
	ageButton: {
		minWidth: MIN_TARGET_SIZE,
		minHeight: MIN_TARGET_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.word,
	},
	activeAgeButton: { paddingHorizontal: SPACING.md, backgroundColor: colours.accent },
}));
