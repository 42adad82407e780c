import { createThemedStyles } from "@/ui/theme/theme";
import { RADIUS, SPACING } from "@/ui/tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	panel: {
		flexDirection: "row",
		gap: SPACING.md,
		padding: SPACING.md,
		borderWidth: 1,
		borderRadius: RADIUS.card,
		borderColor: colours.border,
	},
	lines: { flex: 1, gap: SPACING.xs },
}));
